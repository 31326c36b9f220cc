import { daysTouched, fillsDay, type Occurrence } from '@porchlight/domain/calendar/occurrences';
import { daysBetween, type Day } from '@porchlight/domain/time/moments';
import type { Dates } from '../../state/dates';

/** When an occurrence is on one of its days, as two short lines. */
export function timesOn(day: Day, occurrence: Occurrence, dates: Dates): [string, string] {
  const { start, end } = occurrence;
  const [first, last] = daysTouched(occurrence, dates.zone);
  const isWhole = fillsDay(occurrence, day, dates.zone);
  if (first === last) return isWhole ? ['All day', ''] : [dates.time(start), end === start ? '' : dates.time(end)];
  const progress = `${daysBetween(first, day) + 1} of ${daysBetween(first, last) + 1}`;
  if (!isWhole && day === last) return ['Until', dates.time(end)];
  return [!isWhole && day === first ? dates.time(start) : 'All day', progress];
}

/** The whole of an occurrence's time, as a heading and a line under it. */
export function spanInWords(occurrence: Occurrence, dates: Dates): [string, string] {
  const { start, end } = occurrence;
  const [first, last] = daysTouched(occurrence, dates.zone);
  const isWhole = [first, last].every((day) => fillsDay(occurrence, day, dates.zone));
  const days = first === last ? dates.fullDate(first, 'long') : `${dates.fullDate(first)} – ${dates.fullDate(last)}`;
  return [days, isWhole ? 'All day' : end === start ? dates.time(start) : `${dates.time(start)} – ${dates.time(end)}`];
}
