import { unusedFeedColour } from '@porchlight/domain/calendar/colours';
import { calendarFeeds, type CalendarFeed } from '@porchlight/domain/calendar/feed';
import { briefly } from '../../components/briefly';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';

/** For a new calendar. */
export function useUnusedColour(): string {
  return unusedFeedColour(useRecords(calendarFeeds));
}

/** Says who can see a calendar, and whose it is if it isn't the reader's. */
export function useAudience(): (feed: CalendarFeed) => string {
  const { me, person } = useHousehold();
  return ({ ownerId, visibility }) => {
    if (ownerId !== me.id) return `Shared by ${briefly(person(ownerId)?.displayName ?? 'someone')}`;
    return visibility === 'shared' ? 'Shared' : 'Only me';
  };
}
