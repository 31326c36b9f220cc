import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { PresenceEvents } from './device';

// Left alone, NetInfo keeps asking a Google address whether the internet is there. Once only, as it drops all listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchPresence({ onReturn, onNetworkLost }: PresenceEvents): () => void {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? onNetworkLost() : onReturn(),
  );
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && onReturn());
  return () => {
    stopNetwork();
    foreground.remove();
  };
}
