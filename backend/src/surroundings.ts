import type { Surroundings } from './backend';
import { feedFetcher } from './services/calendarImport/fetchFeed';

/** Adds production's ways of reaching the outside world. */
export function realSurroundings(basics: Pick<Surroundings, 'settings' | 'storage' | 'clock' | 'log'>): Surroundings {
  return {
    ...basics,
    fetchFeed: feedFetcher(basics.settings.FEED_ALLOWED_ADDRESSES),
  };
}
