import Constants from 'expo-constants';
import { Platform } from 'react-native';

/**
 * The server that the app was built for, or else the one that served the page. `localhost` there means the machine
 * that served the app, which to a phone is not itself.
 */
export function defaultServer(): string {
  const isWeb = Platform.OS === 'web';
  const address: string = process.env.EXPO_PUBLIC_API_URL ?? (isWeb ? location.origin : '');
  const servedBy = isWeb ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return address.replace(/\/+$/, '').replace(/\/\/localhost(?=:|$)/, `//${servedBy ?? 'localhost'}`);
}
