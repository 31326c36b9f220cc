import type { PresenceEvents } from './device';

export function watchPresence({ onReturn, onNetworkLost }: PresenceEvents): () => void {
  const watching = new AbortController();
  const { signal } = watching;
  addEventListener('online', onReturn, { signal });
  addEventListener('offline', onNetworkLost, { signal });
  document.addEventListener('visibilitychange', () => document.hidden || onReturn(), { signal });
  return () => watching.abort();
}
