import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { thisDevice } from './src/device/thisDevice';
import { takeBackgroundTurn } from './src/notifications/background';

// The splash stays until the person's theme and font are ready.
void preventAutoHideAsync();

// Here, since the system may start the app for this alone, and then draws nothing.
thisDevice.notifier.runInBackground?.(() => takeBackgroundTurn(thisDevice));

registerRootComponent(App);
