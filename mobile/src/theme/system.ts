import type { Prefs } from '@porchlight/domain/account/profile';
import * as SplashScreen from 'expo-splash-screen';
import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Look } from './look';

/** Carries the look to what the platform draws: pickers, the keyboard and the status bar. */
export function dressSystem({ scheme, colours }: Look, theme: Prefs['theme']): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  setStatusBarStyle(scheme === 'dark' ? 'light' : 'dark');
  void setBackgroundColorAsync(colours.page);
  SplashScreen.hide();
}
