import { addDays, dayOf, dayOfWall, daysBetween, momentAt, momentOn, timeOf, wallOf } from '../time/moments';
import type { Day, Moment } from '../time/moments';
import { expandSeries, untilWall } from '../time/recurrence';
import { followStart, havePatternAlike, startedEarlier } from '../time/repeatChanges';
import { parseRule, ruleText, untilText, withoutEnd } from '../time/rule';
import { DAY, WEEK } from '../time/zones';
import { zoneOfEvent, type CalendarEvent } from './event';
import { endFrom, seriesOf } from './occurrences';

type Times = Pick<CalendarEvent, 'allDay' | 'startAt' | 'endAt'>;

const firstDayOf = (event: CalendarEvent): Day => dayOf(event.startAt, zoneOfEvent(event));
const startTimeOf = (event: CalendarEvent): string | null => timeOf(event.startAt, zoneOfEvent(event));

export function daysMoved(before: CalendarEvent, after: CalendarEvent): number {
  return daysBetween(firstDayOf(before), firstDayOf(after));
}

/** An event's times if it started at another moment. */
export function timesFrom(startAt: Moment, event: CalendarEvent): Times {
  return { allDay: event.allDay, startAt, endAt: endFrom(startAt, event) };
}

/** Where an occurrence belongs once its series has moved by so many days. */
export function movedWithSeries(start: Moment, before: CalendarEvent, after: CalendarEvent, days: number): Moment {
  const [oldZone, zone] = [zoneOfEvent(before), zoneOfEvent(after)];
  const laterInDay = wallOf(after.startAt, zone) - wallOf(before.startAt, oldZone) - daysMoved(before, after) * DAY;
  const retimed = wallOf(start, oldZone) + laterInDay;
  const shifted = retimed + days * DAY;
  const series = seriesOf(after);
  const near = (wall: number, reach: number): number | undefined =>
    series ? expandSeries(series, wall - reach, wall + reach)[0] : undefined;
  // A date that is still in the series stays. Otherwise "second Tuesday" can become a Wednesday a week away.
  const byMonths = series?.rule.FREQ === 'MONTHLY' || series?.rule.FREQ === 'YEARLY';
  return momentAt(near(retimed, 0) ?? near(shifted, byMonths ? WEEK : 0) ?? shifted, after.allDay, zone);
}

/** The moved series' rule, with its last day put off if its last occurrence would otherwise be lost. */
function keepingTheLast(before: CalendarEvent, after: CalendarEvent, days: number): string | null {
  const [old, moved] = [seriesOf(before), seriesOf(after)];
  if (!old?.rule.UNTIL || moved?.rule.UNTIL !== old.rule.UNTIL) return after.rrule;
  const last = expandSeries(old, untilWall(old) - 366 * DAY, untilWall(old)).at(-1);
  if (last === undefined) return after.rrule;
  const endless = { ...after, rrule: ruleText(withoutEnd(moved.rule)) };
  const movedLast = movedWithSeries(momentAt(last, before.allDay, old.zone), before, endless, days);
  // A series that is put off by whole turns still has its old last date, and needs as many more.
  const isPutOff = daysMoved(before, after) === days && (moved.rule.BYDAY?.length ?? 1) === 1;
  const needed = Math.max(wallOf(movedLast, moved.zone), isPutOff || days % 7 === 0 ? last + days * DAY : last);
  return needed > untilWall(moved) ? ruleText({ ...moved.rule, UNTIL: untilText(dayOfWall(needed)) }) : after.rrule;
}

interface OccurrenceEdit {
  /** The start that the series' rule gives the occurrence. */
  start: Moment;
  /** The occurrence as the person opened it, and as they left it. */
  shown: CalendarEvent;
  edited: CalendarEvent;
  /** A new repeat, counted from this occurrence. */
  rrule?: string;
}

/** The series, once it has changed its times and repeat as one of its occurrences did. */
export function movedLike(series: CalendarEvent, { start, shown, edited, rrule }: OccurrenceEdit): CalendarEvent {
  // An occurrence that was moved before passes on only what has changed this time.
  const days = daysMoved(shown, edited);
  const keepsTime = startTimeOf(shown) === startTimeOf(edited) && edited.allDay === series.allDay;
  const keepsLength = edited.endAt === endFrom(edited.startAt, shown) && edited.allDay === series.allDay;

  const [oldFirst, oldDay] = [firstDayOf(series), dayOf(start, zoneOfEvent(series))];
  const [shifted, day] = [addDays(oldFirst, days), addDays(oldDay, days)];
  const followed = followStart(series.rrule ?? '', oldDay, day);
  const isNewPattern = rrule !== undefined && !havePatternAlike(rrule, followed);
  const movesOneWeekday =
    followed !== series.rrule && (parseRule(followed)?.BYDAY?.length ?? 1) > 1 && Math.abs(days) < 7;

  let begun = { first: oldFirst, rrule: rrule ?? followed };
  if (isNewPattern) begun = startedEarlier(begun.rrule, day, start === series.startAt ? day : oldFirst, 'next');
  else if (movesOneWeekday) begun = startedEarlier(begun.rrule, day, days < 0 ? shifted : oldFirst, 'next');
  else if (days !== 0) begun = startedEarlier(begun.rrule, day, shifted, 'nearest');

  const startAt = momentOn(begun.first, startTimeOf(keepsTime ? series : edited), zoneOfEvent(edited));
  const times = timesFrom(startAt, keepsLength ? series : edited);
  const moved = { ...series, ...times, timeZone: edited.timeZone, rrule: begun.rrule };
  return isNewPattern ? moved : { ...moved, rrule: keepingTheLast(series, moved, days) };
}
