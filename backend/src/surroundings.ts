import type { Basics, Surroundings } from './backend';
import { feedFetcher } from './services/calendarImport/fetchFeed';
import { storedNotices } from './services/notices/pushGateway';
import { trackerAt } from './services/parcels/carrierTracker';

/** Adds production's ways of reaching the outside world. */
export function realSurroundings(basics: Basics): Surroundings {
  const { FEED_ALLOWED_ADDRESSES, PARCEL_TRACKER_URL } = basics.settings;
  return {
    ...basics,
    fetchFeed: feedFetcher(FEED_ALLOWED_ADDRESSES),
    push: storedNotices(basics),
    tracker: PARCEL_TRACKER_URL === undefined ? null : trackerAt(PARCEL_TRACKER_URL),
  };
}
