import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useDevice } from '../state/contexts';
import type { Section } from './section';

/** Loads the lazy parts: soon if they must come from a network that may go, and otherwise once Home has settled. */
export function usePreloading(sections: readonly Section[]): void {
  const { clock } = useDevice();
  useEffect(() => {
    const areOnDevice = Platform.OS !== 'web' || Boolean(navigator.serviceWorker?.controller);
    return clock.after(areOnDevice ? 1200 : 250, () => {
      void Promise.allSettled(sections.flatMap((section) => section.preloads?.() ?? []).map((part) => part.preload()));
    });
  }, [clock, sections]);
}
