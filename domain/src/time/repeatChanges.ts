import { dayOfWall, weekdayOf, type Day } from './moments';
import { expandSeries, explicitRule, nextInSeries, periodsBetween, periodsOn, repeatsWithinADay } from './recurrence';
import type { Series } from './recurrence';
import { positionsOf } from './repeatWords';
import { parseRule, ruleText, withoutEnd, type Rule } from './rule';
import { seriesProblem } from './screening';
import { UTC } from './zones';

/** rrule misreads years of fewer than three digits. */
const EARLIEST = Date.UTC(100, 0);

const dateInMonth = (day: Day): number => Number(day.slice(8));
const monthOf = (day: Day): number => Number(day.slice(5, 7));

/** Whether two repeats differ in nothing but when they end. */
export function havePatternAlike(a: string | null, b: string | null): boolean {
  const [first, second] = [parseRule(a ?? ''), parseRule(b ?? '')];
  return first !== null && second !== null && ruleText(withoutEnd(first)) === ruleText(withoutEnd(second));
}

function partsFollowing({ FREQ, BYDAY = [], BYMONTHDAY, BYMONTH }: Rule, from: Day, to: Day): Partial<Rule> {
  const parts: Partial<Rule> = {};
  if (FREQ === 'MONTHLY' || (FREQ === 'YEARLY' && BYMONTH)) {
    if (FREQ === 'YEARLY' && BYMONTH?.length === 1) parts.BYMONTH = [monthOf(to)];
    if (BYMONTHDAY?.length === 1) parts.BYMONTHDAY = [dateInMonth(to)];
    if (BYDAY.length === 1 && BYDAY[0]?.nth) {
      const same = positionsOf(to).filter(({ nth }) => nth === BYDAY[0]?.nth);
      parts.BYDAY = [...same, ...positionsOf(to)].slice(0, 1);
    }
  }
  const [old, weekday] = [weekdayOf(Date.parse(from)), weekdayOf(Date.parse(to))];
  if (FREQ === 'WEEKLY' && BYDAY.length > 0 && !BYDAY.some((day) => day.weekday === weekday))
    parts.BYDAY = BYDAY.map((day) => (day.weekday === old ? { weekday } : day)).sort((a, b) => a.weekday - b.weekday);
  return parts;
}

/** The rule once its start has moved to a day that it doesn't name, so that "every Tuesday" can become Wednesday. */
export function followStart(rrule: string, from: Day, to: Day): string {
  const rule = parseRule(rrule);
  const parts = rule && from !== to ? partsFollowing(rule, from, to) : {};
  return rule && Object.keys(parts).length > 0 ? ruleText({ ...rule, ...parts }) : rrule;
}

/** The dates that a rule gives when it is counted from one day, with a start moved back to before another. */
function reachingBack(rule: Rule | null, day: Day, to: Day): Series | null {
  const series = rule && { rule, start: Date.parse(day), zone: UTC, keepsShortMonths: true };
  if (!series || repeatsWithinADay(rule) || seriesProblem(series)) return null;
  const start = periodsOn(rule, series.start, periodsBetween(rule, series.start, Date.parse(to)) - 2);
  return start < EARLIEST ? null : { ...series, rule: explicitRule(series), start };
}

/** The day itself if the repeat falls on it, or else the next that it does. */
export function firstDayOfRepeat(rrule: string, day: Day): Day {
  const rule = parseRule(rrule);
  const series = reachingBack(rule && { ...rule, INTERVAL: 1 }, day, day);
  const first = series ? nextInSeries(series, Date.parse(day) - 1) : undefined;
  return first === undefined ? day : dayOfWall(first);
}

/** A rule counted from another of its dates. "The 31st" can't be told from a start in a shorter month, so it is said. */
export function restarted(rule: Rule, from: Day, to: Day): Rule {
  const { BYMONTH, BYMONTHDAY } = explicitRule({ rule, start: Date.parse(from), zone: UTC, keepsShortMonths: false });
  return dateInMonth(from) === dateInMonth(to) ? rule : { ...rule, BYMONTH, BYMONTHDAY };
}

/** How to write a repeat that was chosen for `day`, so that it begins about `from` and still falls on that day. */
export function startedEarlier(
  rrule: string,
  day: Day,
  from: Day,
  takes: 'next' | 'nearest',
): { first: Day; rrule: string } {
  const rule = parseRule(rrule);
  const series = reachingBack(rule, day, from);
  if (from >= day) return { first: day, rrule };
  if (!rule || !series) return { first: from, rrule };
  const wanted = Date.parse(from);
  const next = Math.min(nextInSeries(series, wanted - 1) ?? Infinity, Date.parse(day));
  const nearer = expandSeries(series, Math.max(series.start, 2 * wanted - next) + 1, wanted).at(-1);
  const first = dayOfWall(takes === 'nearest' ? (nearer ?? next) : next);
  return { first, rrule: ruleText(restarted(rule, day, first)) };
}
