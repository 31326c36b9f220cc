import { useEffect, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a view that is outside the navigator, where Android's Back would otherwise close the app. */
export function AndroidBack({ onBack }: { onBack(): void }): ReactNode {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listening = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listening.remove();
  }, [onBack]);
  return null;
}
