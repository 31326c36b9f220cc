import { events } from '@porchlight/domain/calendar/event';
import {
  occurrencesByDay,
  occurrencesIn,
  windowOfDays,
  type Occurrence,
} from '@porchlight/domain/calendar/occurrences';
import { addDays, type Day } from '@porchlight/domain/time/moments';
import { useMemo } from 'react';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';

export const daysFrom = (first: Day, count: number): Day[] =>
  Array.from({ length: count }, (_, index) => addDays(first, index));

export const keyOf = ({ event, start }: Occurrence): string => `${event.id} ${start}`;

export const openOccurrence = ({ event, start }: Occurrence): void => go('Event', { id: event.id, start });

export function useOccurrencesByDay(first: Day, count: number): Map<Day, Occurrence[]> {
  const all = useRecords(events);
  const { zone } = useDates();
  const { me } = useHousehold();
  return useMemo(() => {
    const window = windowOfDays(first, count, zone);
    return occurrencesByDay(occurrencesIn(all, window, me.id), window);
  }, [all, first, count, zone, me.id]);
}

/** A busy calendar has its answer in the first of these, so the longer ones are rarely worked out. */
const DAYS_AHEAD = [2, 14, 90];

/** The next occurrences that haven't ended. One that began before today gives way to those still to come. */
export function useUpcoming(count: number): Occurrence[] {
  const all = useRecords(events);
  const { zone, today, now } = useDates();
  const { me } = useHousehold();
  const fromToday = useMemo(() => {
    const { from, to: tomorrow } = windowOfDays(today, 1, zone);
    let found: Occurrence[] = [];
    for (const days of DAYS_AHEAD) {
      found = occurrencesIn(all, windowOfDays(today, days, zone), me.id);
      if (found.filter(({ startsAt }) => startsAt >= tomorrow).length >= count) break;
    }
    const rank = ({ startsAt }: Occurrence): number => (startsAt < from ? 1 : startsAt < tomorrow ? 0 : 2);
    return found.sort((a, b) => rank(a) - rank(b));
  }, [all, today, zone, me.id, count]);
  return fromToday.filter(({ endsAt }) => endsAt > now).slice(0, count);
}
