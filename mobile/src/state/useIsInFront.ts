import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watch(onChange: () => void): () => void {
  const listening = AppState.addEventListener('change', onChange);
  return () => listening.remove();
}

/** False while the app is in the background, or its browser tab is hidden. */
export function useIsInFront(): boolean {
  return useSyncExternalStore(watch, () => AppState.currentState !== 'background');
}
