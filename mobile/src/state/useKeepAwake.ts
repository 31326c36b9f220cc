import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import type { ScreenHold } from '../device/display/port';
import { useDevice } from './contexts';

/** Holds the screen while this page is the one shown and the app is in front. */
export function useScreenHold(hold: ScreenHold | undefined): void {
  useFocusEffect(
    useCallback(() => {
      let release = hold?.();
      const changes = AppState.addEventListener('change', (state) => {
        release?.();
        release = state === 'active' ? hold?.() : undefined;
      });
      return () => {
        changes.remove();
        release?.();
      };
    }, [hold]),
  );
}

export function useKeepAwake(): void {
  useScreenHold(useDevice().display.keepAwake);
}
