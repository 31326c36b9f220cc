import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { PresenceEvents } from './device';

export function watchPresence({ onReturn, onNetworkLost }: PresenceEvents): () => void {
  // Left alone, NetInfo keeps asking a Google address whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? onNetworkLost() : onReturn(),
  );
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && onReturn());
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
