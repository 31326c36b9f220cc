import type { CalendarEvent } from '@porchlight/domain/calendar/event';
import { lengthOf } from '@porchlight/domain/calendar/occurrences';
import { LIMITS } from '@porchlight/domain/core/limits';
import { unique } from '@porchlight/domain/core/lists';
import { compareText, counted } from '@porchlight/domain/core/text';
import { dayOfWall, isoInstant, midnightOf, momentAt, type Moment } from '@porchlight/domain/time/moments';
import { untilWall } from '@porchlight/domain/time/recurrence';
import { parseRule, ruleText, untilText, type Rule } from '@porchlight/domain/time/rule';
import { NEVER, overlapProblem, seriesProblem, UNREADABLE_RULE } from '@porchlight/domain/time/screening';
import { DAY, toInstant } from '@porchlight/domain/time/zones';
import type { Component, Property } from './components';
import { IN_UTC, type FileZone, type FileZones } from './fileZones';
import { BrokenEvent } from './problems';
import { readLength, readTime, type WrittenTime } from './values';

/** `place` is null for a floating time, which takes its event's zone. */
export type PlacedTime = Omit<WrittenTime, 'isUtc'> & { place: FileZone | null };
export type Start = PlacedTime & { place: FileZone };

const END_OF_TIME = Date.UTC(9999, 0, 1);

export function placedTime({ value, parameters }: Property, zones: FileZones, what: string): PlacedTime {
  const time = readTime(value);
  if (!time) throw new BrokenEvent(`Its ${what} isn’t a real date.`);
  const { wall, isDate, isUtc } = time;
  return { wall, isDate, place: isDate ? null : isUtc ? IN_UTC : zones.find(parameters.tzid) };
}

export function readStart(event: Component, zones: FileZones): Start {
  const [written] = event.properties.DTSTART ?? event.properties['RECURRENCE-ID'] ?? [];
  if (!written) throw new BrokenEvent('It has no start date.');
  const start = placedTime(written, zones, 'start');
  if (start.wall >= END_OF_TIME - 2 * DAY) throw new BrokenEvent('Its start is too far in the future.');
  return { wall: start.wall, isDate: start.isDate, place: start.place ?? zones.floating };
}

const instantOf = (time: PlacedTime, start: Start): number => toInstant(time.wall, (time.place ?? start.place).zone);

/** The end that a DTEND, a DURATION or the second half of a period gives. */
function endAfter(start: Start, written: Property | undefined, zones: FileZones): Moment {
  const text = written?.value.trim() ?? '';
  const isLength = /^[+-]?P/i.test(text);
  const length = isLength ? readLength(text) : { onTheClock: 0, elapsed: 0 };
  if (!length) throw new BrokenEvent('Its length can’t be read.');
  const end =
    written && text && !isLength
      ? placedTime(written, zones, 'end')
      : { ...start, wall: start.wall + length.onTheClock };
  end.wall = Math.min(Math.max(end.wall, start.wall - 2 * DAY), END_OF_TIME);
  if (start.isDate) {
    const dayAfter = Math.ceil((end.wall + length.elapsed) / DAY) * DAY;
    return dayOfWall(Math.min(END_OF_TIME, Math.max(dayAfter, start.wall + DAY)));
  }
  return isoInstant(Math.min(END_OF_TIME, Math.max(instantOf(end, start) + length.elapsed, instantOf(start, start))));
}

/** How a series names the occurrence at a time: by its date when either of them is a date. */
export function occurrenceAt(time: PlacedTime, start: Start): Moment {
  return time.isDate || start.isDate ? dayOfWall(time.wall) : isoInstant(instantOf(time, start));
}

function eachValue(properties: readonly Property[] = []): Property[] {
  const values = properties.flatMap(({ value, parameters }) =>
    value.split(',').flatMap((one) => (one.trim() === '' ? [] : { value: one, parameters })),
  );
  if (values.length > LIMITS.seriesDates)
    throw new BrokenEvent(`It lists more than ${counted(LIMITS.seriesDates, 'date')}.`);
  return values;
}

function extraDate(
  { value, parameters }: Property,
  start: Start,
  zones: FileZones,
): CalendarEvent['extraDates'][number] {
  const [from = '', until] = value.split('/');
  const time = placedTime({ value: from, parameters }, zones, 'extra date');
  if (start.isDate) return { start: dayOfWall(time.wall), end: null };
  const wall = time.isDate ? time.wall + start.wall - midnightOf(start.wall) : time.wall;
  const begins: Start = { ...start, wall, place: time.place ?? start.place };
  return {
    start: occurrenceAt(begins, start),
    end: until ? endAfter(begins, { value: until, parameters }, zones) : null,
  };
}

/** An all-day series has no times. An end given as some zone's midnight means that date, wherever the household is. */
function forDates(rule: Rule, { zone }: FileZone): Rule {
  const dated = { ...rule, BYHOUR: undefined, BYMINUTE: undefined, BYSECOND: undefined };
  if (!rule.UNTIL?.endsWith('000Z')) return dated;
  const last = Math.max(untilWall({ rule, zone }), untilWall({ rule, zone: IN_UTC.zone }));
  return { ...dated, UNTIL: untilText(dayOfWall(Math.min(last, END_OF_TIME))) };
}

/** The rules that give any dates, screened and in one spelling. */
function rulesOf(event: Component, start: Start, length: number): string[] {
  if (event.properties.EXRULE)
    throw new BrokenEvent('It leaves dates out by a rule (EXRULE), which calendars no longer use.');
  const texts = (event.properties.RRULE ?? []).map(({ value }) => value.trim()).filter(Boolean);
  if (texts.length > 10) throw new BrokenEvent('It has too many repeat rules.');
  const rules = texts.flatMap((text) => {
    const written = parseRule(text);
    if (!written) throw new BrokenEvent(UNREADABLE_RULE);
    const rule = start.isDate ? forDates(written, start.place) : written;
    const series = { rule, start: start.wall, zone: start.place.zone, keepsShortMonths: false };
    const problem = seriesProblem(series) ?? overlapProblem(series, length);
    if (problem !== null && problem !== NEVER) throw new BrokenEvent(problem);
    return problem ? [] : ruleText(rule);
  });
  return unique(rules).sort();
}

export type EventTimes = Pick<CalendarEvent, 'allDay' | 'startAt' | 'endAt' | 'excludedDates' | 'extraDates'> & {
  rules: string[];
};

export function readTimes(event: Component, start: Start, zones: FileZones): EventTimes {
  const { DTEND, DURATION, EXDATE, RDATE } = event.properties;
  // Some programs copy a series' rule and dates into each of its changed occurrences.
  const isOverride = event.properties['RECURRENCE-ID'] !== undefined;
  const startAt = momentAt(start.wall, start.isDate, start.place.zone);
  const endAt = endAfter(start, (DTEND ?? DURATION)?.[0], zones);
  return {
    allDay: start.isDate,
    startAt,
    endAt,
    rules: isOverride || !event.properties.RRULE ? [] : rulesOf(event, start, lengthOf({ startAt, endAt })),
    excludedDates: eachValue(isOverride ? [] : EXDATE).map((date) =>
      occurrenceAt(placedTime(date, zones, 'excluded date'), start),
    ),
    extraDates: eachValue(isOverride ? [] : RDATE)
      .map((date) => extraDate(date, start, zones))
      .sort((a, b) => compareText(a.start, b.start)),
  };
}
