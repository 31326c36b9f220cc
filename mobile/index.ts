import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';

// The splash stays until the person's theme and font are ready.
void preventAutoHideAsync();

registerRootComponent(App);
