import { RRule, Weekday, type Options } from 'rrule';
import { boundedMemo } from '../core/lists';
import { midnightOf, weekdayOf } from './moments';
import { untilAsIso, WEEKDAY_CODES, withoutEnd, type Frequency, type Rule, type RuleDay } from './rule';
import { DAY, HOUR, MINUTE, toWall, WEEK, type Wall, type Zone } from './zones';

/** A rule and where it begins. It repeats in wall-clock time; the zone only places an UNTIL given in UTC. */
export interface Series {
  rule: Rule;
  start: Wall;
  zone: Zone;
  /** "The 31st" falls on a shorter month's last day, where the standard would skip that month. */
  keepsShortMonths: boolean;
}

/** How long one period is, where that doesn't vary. */
export const PERIOD_LENGTH: Partial<Record<Frequency, number>> = {
  WEEKLY: WEEK,
  DAILY: DAY,
  HOURLY: HOUR,
  MINUTELY: MINUTE,
  SECONDLY: 1000,
};

export function repeatsWithinADay(rule: Rule): boolean {
  return (PERIOD_LENGTH[rule.FREQ] ?? DAY) < DAY || Boolean(rule.BYHOUR ?? rule.BYMINUTE ?? rule.BYSECOND);
}

/** Spells out what the rule takes from its start, so that the start can then be moved. */
export function explicitRule({ rule, start, keepsShortMonths }: Series): Rule {
  const full = withoutEnd(rule);
  const date = new Date(start);
  const byMonths = rule.FREQ === 'MONTHLY' || rule.FREQ === 'YEARLY';
  if (!(rule.BYYEARDAY ?? rule.BYMONTHDAY ?? rule.BYDAY)) {
    if (rule.FREQ === 'WEEKLY' || rule.BYWEEKNO) full.BYDAY = [{ weekday: weekdayOf(start) }];
    else if (byMonths) full.BYMONTHDAY = [date.getUTCDate()];
    if (rule.FREQ === 'YEARLY' && !rule.BYWEEKNO) full.BYMONTH ??= [date.getUTCMonth() + 1];
  }
  const [monthDay = 0, ...otherDays] = full.BYMONTHDAY ?? [];
  const oneMonthAtATime = rule.FREQ === 'MONTHLY' || (byMonths && full.BYMONTH?.length === 1);
  if (
    keepsShortMonths &&
    monthDay > 28 &&
    otherDays.length === 0 &&
    oneMonthAtATime &&
    !(full.BYDAY ?? full.BYSETPOS)
  ) {
    return { ...full, BYMONTHDAY: [28, 29, 30, 31].filter((day) => day <= monthDay), BYSETPOS: [-1] };
  }
  return full;
}

/** rrule takes `MO,1FR` to mean both at once, so next to a counted weekday a plain one is counted out too. */
function weekdaysOf(rule: Rule, days: RuleDay[]): Weekday[] {
  const mixed = days.some((day) => day.nth) && !PERIOD_LENGTH[rule.FREQ];
  const length = rule.FREQ === 'YEARLY' && !rule.BYMONTH ? 53 : 5;
  return days.flatMap(({ weekday, nth }) =>
    mixed && !nth ? Array.from({ length }, (_, index) => new Weekday(weekday, index + 1)) : new Weekday(weekday, nth),
  );
}

/** Up to `limit` results of an explicit rule, from `start` to `last`. */
export function walk(rule: Rule, start: Wall, last: Wall, limit: number, from = start): Wall[] {
  const options: Partial<Options> = {
    dtstart: new Date(start),
    freq: RRule[rule.FREQ],
    interval: rule.INTERVAL ?? 1,
    wkst: WEEKDAY_CODES.indexOf(rule.WKST ?? 'MO'),
    bymonth: rule.BYMONTH ?? null,
    byweekno: rule.BYWEEKNO ?? null,
    byyearday: rule.BYYEARDAY ?? null,
    bymonthday: rule.BYMONTHDAY ?? null,
    byweekday: rule.BYDAY ? weekdaysOf(rule, rule.BYDAY) : null,
    byhour: rule.BYHOUR ?? null,
    byminute: rule.BYMINUTE ?? null,
    bysecond: rule.BYSECOND ?? null,
    bysetpos: rule.BYSETPOS ?? null,
  };
  const found: Wall[] = [];
  new RRule(options, true).all((date) => {
    const wall = date.getTime();
    if (wall >= from && wall <= last && wall !== found.at(-1)) found.push(wall);
    return wall < last && found.length < limit;
  });
  return found;
}

const monthNumber = (wall: Wall): number => new Date(wall).getUTCFullYear() * 12 + new Date(wall).getUTCMonth();
const monthsInPeriod = ({ FREQ, INTERVAL = 1 }: Rule): number => (FREQ === 'YEARLY' ? 12 : 1) * INTERVAL;

/** In whole periods of the rule, rounded down. */
export function periodsBetween(rule: Rule, start: Wall, to: Wall): number {
  const length = PERIOD_LENGTH[rule.FREQ];
  if (length) return Math.floor((to - start) / (length * (rule.INTERVAL ?? 1)));
  return Math.floor((monthNumber(to) - monthNumber(start)) / monthsInPeriod(rule));
}

/** A start from which an explicit rule gives the same dates, so many periods later or earlier. */
export function periodsOn(rule: Rule, start: Wall, periods: number): Wall {
  const length = PERIOD_LENGTH[rule.FREQ];
  if (length) return start + periods * length * (rule.INTERVAL ?? 1);
  const month = monthNumber(start) + periods * monthsInPeriod(rule);
  return new Date(start - midnightOf(start)).setUTCFullYear(0, month);
}

/** The start moved on by whole periods to just short of `from`, since rrule walks every step of the way. */
function skipAhead(rule: Rule, start: Wall, from: Wall): Wall {
  const periods = periodsBetween(rule, start, from) - (PERIOD_LENGTH[rule.FREQ] ? 1 : 0);
  return periods < 1 ? start : periodsOn(rule, start, periods);
}

export function untilWall({ rule, zone }: Pick<Series, 'rule' | 'zone'>): Wall {
  if (!rule.UNTIL) return Infinity;
  if (rule.UNTIL.length === 8) return Date.parse(untilAsIso(rule.UNTIL)) + DAY - 1;
  const written = Date.parse(`${untilAsIso(rule.UNTIL)}Z`);
  return rule.UNTIL.endsWith('Z') ? toWall(written, zone) : written;
}

const walks = boundedMemo<string, Wall[]>(4000);
const LONGEST_SHARED_WALK = 400 * DAY;

/** Most series differ only in their time of day, so they share one walk over the dates. */
function sharedWalk(rule: Rule, start: Wall, last: Wall, limit: number): Wall[] {
  if (repeatsWithinADay(rule) || (last - start > LONGEST_SHARED_WALK && limit > 400))
    return walk(rule, start, last, limit);
  const [firstDay, lastDay] = [midnightOf(start), midnightOf(last)];
  const days = walks(JSON.stringify([rule, firstDay, lastDay, limit]), () => walk(rule, firstDay, lastDay, limit));
  return days.map((day) => day + start - firstDay);
}

export function filtersDates(rule: Rule): boolean {
  return Boolean(rule.BYMONTH ?? rule.BYWEEKNO ?? rule.BYYEARDAY ?? rule.BYMONTHDAY ?? rule.BYSETPOS);
}

/** A time by which a counted series is surely over, where each of its periods is sure to use up a turn. */
function countedOutBy({ rule, start }: Series): Wall {
  const mayMiss = filtersDates(rule) || repeatsWithinADay(rule) || (rule.BYDAY && rule.FREQ !== 'WEEKLY');
  const period = (!mayMiss && PERIOD_LENGTH[rule.FREQ]) || Infinity;
  return start + (rule.COUNT ?? Infinity) * (rule.INTERVAL ?? 1) * period;
}

/** False when no day in the span has a month and date that the rule names, which spares most birthdays a walk. */
function namesADayIn({ BYMONTH, BYMONTHDAY }: Rule, from: Wall, to: Wall): boolean {
  for (let day = midnightOf(from); day <= to; day += DAY) {
    const date = new Date(day);
    const hasDate = BYMONTHDAY?.some((named) => named < 0 || named === date.getUTCDate()) ?? true;
    if (hasDate && (BYMONTH?.includes(date.getUTCMonth() + 1) ?? true)) return true;
  }
  return false;
}

/**
 * When a screened series happens from `from` to `to`, both included, in order and no more than `limit` times.
 * Its start always counts, whether or not the rule would give it.
 */
export function expandSeries(series: Series, from: Wall, to: Wall, limit = Infinity): Wall[] {
  const { start, rule } = series;
  const first = start >= from && start <= to ? [start] : [];
  const last = Math.min(to, untilWall(series), countedOutBy(series));
  if (last < from || last <= start) return first;
  const explicit = explicitRule(series);
  const after = Math.max(from, start + 1);
  const isShort = last - after <= LONGEST_SHARED_WALK;
  if (isShort && !namesADayIn(explicit, after, last)) return first;
  let later: Wall[];
  if (rule.COUNT) {
    const counted = sharedWalk(explicit, start, last, rule.COUNT).filter((wall) => wall > start);
    later = counted.slice(0, rule.COUNT - 1);
  } else {
    const nearer = skipAhead(explicit, start, after);
    later = isShort ? sharedWalk(explicit, nearer, last, Infinity) : walk(explicit, nearer, last, limit, after);
  }
  return [...first, ...later.filter((wall) => wall >= after && wall <= last)].slice(0, limit);
}

export function nextInSeries(series: Series, after: Wall): Wall | undefined {
  return expandSeries(series, after + 1, Infinity, 1)[0];
}
