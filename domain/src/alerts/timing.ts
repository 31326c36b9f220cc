import { dayOf, daysBetween, isDay, timeOf, weekdayOf, type Moment } from '../time/moments';
import { weekdayName } from '../time/repeatWords';
import { HOUR, MINUTE, toInstant, type Zone } from '../time/zones';
import type { Horizon, WriteTime } from './reminder';

/** Where in its day a date without a time is counted from. */
export const MORNING = 9 * HOUR;

/** Before a date it counts on the wall clock, so that "a week before" is at 09:00 even across a clock change. */
export function minutesBefore(moment: Moment, minutes: number, zone: Zone, timeOfDay = MORNING): number {
  const earlier = Date.parse(moment) - minutes * MINUTE;
  return isDay(moment) ? toInstant(earlier + timeOfDay, zone) : earlier;
}

export function isWithin(at: number, { from, to }: Horizon): boolean {
  return at > from && at <= to;
}

/** "today at 17:30", "on Friday" or "in 14 days", for someone who reads it at `readAt`. */
export function whenInWords(moment: Moment, readAt: number, zone: Zone, writeTime: WriteTime): string {
  const day = dayOf(moment, zone);
  const ahead = daysBetween(dayOf(readAt, zone), day);
  const date =
    ['today', 'tomorrow'][ahead] ??
    (ahead < 7 ? `on ${weekdayName(weekdayOf(Date.parse(day)), 'long')}` : `in ${ahead} days`);
  const time = timeOf(moment, zone);
  return time === null ? date : `${date} at ${writeTime(time)}`;
}
