import { Info } from 'luxon';
import { listed } from '../core/text';
import { weekdayOf, type Day } from './moments';
import { parseRule, type Frequency, type Rule, type RuleDay } from './rule';
import { WEEK } from './zones';

const WORDS: Record<Frequency, [every: string, unit: string]> = {
  YEARLY: ['Yearly', 'year'],
  MONTHLY: ['Monthly', 'month'],
  WEEKLY: ['Weekly', 'week'],
  DAILY: ['Daily', 'day'],
  HOURLY: ['Hourly', 'hour'],
  MINUTELY: ['Every minute', 'minute'],
  SECONDLY: ['Every second', 'second'],
};
const POSITIONS: Record<number, string> = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  5: 'fifth',
  [-1]: 'last',
};

export function unitOf(frequency: Frequency): string {
  return WORDS[frequency][1];
}

export function weekdayName(weekday: number, length: 'long' | 'short' = 'long'): string {
  return Info.weekdays(length, { locale: 'en' })[weekday] ?? '';
}

export function ordinal(number: number): string {
  const suffix = number >= 11 && number <= 13 ? 'th' : (['th', 'st', 'nd', 'rd'][number % 10] ?? 'th');
  return `${number}${suffix}`;
}

/** "second Tuesday" */
export function positionWords({ weekday, nth = 1 }: RuleDay): string | undefined {
  return POSITIONS[nth] && `${POSITIONS[nth]} ${weekdayName(weekday)}`;
}

/** The ways to name a date by its weekday: 26 January 2027 is both the fourth and the last Tuesday. */
export function positionsOf(day: Day): RuleDay[] {
  const wall = Date.parse(day);
  const nth = Math.ceil(new Date(wall).getUTCDate() / 7);
  const isLast = new Date(wall + WEEK).getUTCDate() <= 7;
  return [...(nth < 5 ? [nth] : []), ...(isLast ? [-1] : [])].map((each) => ({ weekday: weekdayOf(wall), nth: each }));
}

function howOften({ FREQ, INTERVAL = 1 }: Rule): string {
  return INTERVAL === 1 ? WORDS[FREQ][0] : `Every ${INTERVAL} ${unitOf(FREQ)}s`;
}

/** "Weekly", "Every 2 weeks": for a row in a list. */
export function repeatInBrief(rrule: string): string {
  const rule = parseRule(rrule);
  return rule ? howOften(rule) : 'Repeats';
}

/** "Every Thursday", "Monthly on the last Friday". Leaves out when it ends. */
export function repeatInFull(rrule: string, start: Day): string {
  const rule = parseRule(rrule);
  if (!rule) return 'Repeats';
  if (rule.FREQ === 'WEEKLY') {
    const days = (rule.BYDAY?.map((day) => day.weekday) ?? [weekdayOf(Date.parse(start))]).sort();
    const names = listed(days.map((day) => weekdayName(day, days.length > 1 ? 'short' : 'long')));
    if ((rule.INTERVAL ?? 1) > 1) return `${howOften(rule)} on ${names}`;
    return `Every ${{ '01234': 'weekday', '0123456': 'day' }[days.join('')] ?? names}`;
  }
  if (rule.FREQ !== 'MONTHLY' || rule.BYSETPOS) return howOften(rule);
  const dates = rule.BYMONTHDAY ?? [Number(start.slice(8))];
  const parts = rule.BYDAY
    ? rule.BYDAY.map((day) => (day.nth ? positionWords(day) : undefined))
    : dates.map((date) => (date > 0 ? ordinal(date) : date === -1 ? 'last day' : undefined));
  return parts.every((part) => part !== undefined) ? `${howOften(rule)} on the ${listed(parts)}` : howOften(rule);
}
