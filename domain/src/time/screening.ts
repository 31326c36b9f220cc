import { boundedMemo } from '../core/lists';
import { invalid } from '../core/refusal';
import { isDay, midnightOf, wallOf, type Moment } from './moments';
import {
  expandSeries,
  explicitRule,
  filtersDates,
  PERIOD_LENGTH,
  repeatsWithinADay,
  untilWall,
  walk,
  type Series,
} from './recurrence';
import { parseRule } from './rule';
import { DAY, HOUR, MINUTE, zoneNamed, type Wall } from './zones';

const MOST_IN_A_DAY = 96;
const MOST_IN_A_BURST = 1500;
const MOST_POSITIONS = 31;
const MOST_STEPS_TO_COUNT = 40_000;

export const NEVER = 'That repeat never falls on a real date.';
const TOO_OFTEN = 'That repeats more often than every 15 minutes.';
const TOO_MANY = 'That repeats too many times. Give it an end date instead.';
export const UNREADABLE_RULE = 'That repeat rule can’t be read.';

/** For rules that step by hours or less. rrule loops for ever looking for a time of day that the steps can't reach. */
function stepProblem(series: Series, step: number): string | null {
  const { rule, start } = series;
  const filtersTimes = Boolean(rule.BYHOUR ?? rule.BYMINUTE ?? rule.BYSECOND);
  if (step < DAY / MOST_IN_A_DAY) {
    const total = Math.min(rule.COUNT ?? Infinity, (untilWall(series) - start) / step);
    return total > MOST_IN_A_BURST || filtersTimes || filtersDates(rule) || rule.BYDAY ? TOO_OFTEN : null;
  }
  if (rule.BYSETPOS) return UNREADABLE_RULE;
  const allows = (values: number[] | undefined, value: number): boolean => values?.includes(Math.floor(value)) ?? true;
  const first = start - midnightOf(start);
  let time = first;
  do {
    const minuteFits = rule.FREQ === 'HOURLY' || allows(rule.BYMINUTE, (time % HOUR) / MINUTE);
    const secondFits = rule.FREQ !== 'SECONDLY' || allows(rule.BYSECOND, (time % MINUTE) / 1000);
    if (allows(rule.BYHOUR, time / HOUR) && minuteFits && secondFits) return null;
    time = (time + step) % DAY;
  } while (time !== first);
  return NEVER;
}

/**
 * The same date and weekday shortly before the year 10000. rrule gives up there and nowhere else, so a trial from
 * this date ends soon even if the rule never matches.
 */
function nearTheEndOfTime(wall: Wall, yearsNeeded: number): Wall {
  const layoutOf = (year: number): string => [0, 2].map((month) => new Date(Date.UTC(year, month)).getUTCDay()).join();
  const date = new Date(wall);
  let year = 9999 - yearsNeeded;
  while (layoutOf(year) !== layoutOf(date.getUTCFullYear())) year -= 1;
  return date.setUTCFullYear(year);
}

const trials = boundedMemo<string, Wall[]>(2000);
const TRIAL_RESULTS = 4;

function dateProblem(series: Series): string | null {
  const { rule } = series;
  const step = (PERIOD_LENGTH[rule.FREQ] ?? (rule.FREQ === 'MONTHLY' ? 30 : 365) * DAY) * (rule.INTERVAL ?? 1);
  const mayMiss = filtersDates(rule) || (rule.BYDAY !== undefined && rule.FREQ !== 'WEEKLY');
  let stepsForEach = 1;
  if (mayMiss) {
    const explicit = explicitRule(series);
    const start = nearTheEndOfTime(series.start, Math.min(400, 29 + Math.ceil(step / (365 * DAY))));
    const found = trials(JSON.stringify([explicit, start]), () => walk(explicit, start, Infinity, TRIAL_RESULTS));
    const last = found.at(-1);
    if (last === undefined) return NEVER;
    stepsForEach = Math.max(1, (last - start) / step / found.length);
  }
  return (rule.COUNT ?? 0) * stepsForEach > MOST_STEPS_TO_COUNT ? TOO_MANY : null;
}

/** Why a series must not be stored, or null when expanding it is sure to be quick. */
export function seriesProblem(series: Series): string | null {
  const { rule } = series;
  const length = PERIOD_LENGTH[rule.FREQ] ?? DAY;
  const [hours, minutes = 1, seconds = 1] = [rule.BYHOUR?.length, rule.BYMINUTE?.length, rule.BYSECOND?.length];
  const hoursInADay = hours ?? (length < DAY ? 24 : 1);
  if (hoursInADay * minutes * seconds > MOST_IN_A_DAY) return TOO_OFTEN;
  if ((rule.BYSETPOS?.length ?? 0) > MOST_POSITIONS) return UNREADABLE_RULE;
  return (length < DAY ? stepProblem(series, length * (rule.INTERVAL ?? 1)) : null) ?? dateProblem(series);
}

/** Why an event this long can't repeat like this: every window would hold all of its overlapping occurrences. */
export function overlapProblem(series: Series, length: number): string | null {
  if (length <= DAY) return null;
  const overlapping = expandSeries(series, series.start, series.start + length, MOST_IN_A_DAY + 1);
  return overlapping.length > MOST_IN_A_DAY ? 'It lasts so long that its repeats would pile up. Check its end.' : null;
}

/** Refuses a repeat made in the app that can't be kept. */
export function mustRepeatSafely(rrule: string, from: Moment, timeZone: string): void {
  const rule = parseRule(rrule);
  if (!rule) throw invalid('rrule', UNREADABLE_RULE);
  if (isDay(from) && repeatsWithinADay(rule)) throw invalid('rrule', 'Set a time to repeat more than once a day.');
  const zone = zoneNamed(timeZone);
  const problem = seriesProblem({ rule, start: wallOf(from, zone), zone, keepsShortMonths: true });
  if (problem) throw invalid('rrule', problem);
}
