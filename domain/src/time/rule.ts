import { z } from 'zod';
import { boundedMemo, unique } from '../core/lists';

export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
const FREQUENCIES = ['YEARLY', 'MONTHLY', 'WEEKLY', 'DAILY', 'HOURLY', 'MINUTELY', 'SECONDLY'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** Monday is 0. `nth` counts within the month or year, from its end when negative. */
export interface RuleDay {
  weekday: number;
  nth?: number;
}

const whole = (min: number, max: number): z.ZodType<number, string> =>
  z
    .string()
    .regex(/^[+-]?\d+$/)
    .transform(Number)
    .pipe(z.number().min(min).max(max));

const fromEitherEnd = (max: number): z.ZodType<number, string> => whole(-max, max).refine((value) => value !== 0);

const listOf = <Item>(item: z.ZodType<Item, string>): z.ZodType<Item[], string> =>
  z
    .string()
    .transform((value) => unique(value.split(',').filter(Boolean)))
    .pipe(z.array(item).min(1));

const numbers = (item: z.ZodType<number, string>): z.ZodOptional<z.ZodType<number[], string>> =>
  listOf(item)
    .transform((values) => unique(values).sort((a, b) => a - b))
    .optional();

const weekday = z.enum(WEEKDAY_CODES).transform((code) => WEEKDAY_CODES.indexOf(code));

const ruleDay: z.ZodType<RuleDay, string> = z
  .string()
  .transform((value): unknown => ({ weekday: value.slice(-2), nth: value.slice(0, -2) || undefined }))
  .pipe(z.object({ weekday, nth: fromEitherEnd(53).optional() }));

/** `20270131T090000Z` as ISO text, with no zone. */
export function untilAsIso(until: string): string {
  return until.replace(/^(\d{4})(\d\d)(\d\d)/, '$1-$2-$3').replace(/T(\d\d)(\d\d)(\d\d)Z?$/, 'T$1:$2:$3');
}

/** A date or an ISO instant, as UNTIL has it. */
export function untilText(moment: string): string {
  return moment.replace(/[-:]|\.\d+/g, '');
}

const ruleSchema = z.strictObject({
  FREQ: z.enum(FREQUENCIES),
  INTERVAL: whole(1, 10_000).optional(),
  BYMONTH: numbers(whole(1, 12)),
  BYWEEKNO: numbers(fromEitherEnd(53)),
  BYYEARDAY: numbers(fromEitherEnd(366)),
  BYMONTHDAY: numbers(fromEitherEnd(31)),
  BYDAY: listOf(ruleDay).optional(),
  BYHOUR: numbers(whole(0, 23)),
  BYMINUTE: numbers(whole(0, 59)),
  BYSECOND: numbers(whole(0, 59)),
  BYSETPOS: numbers(fromEitherEnd(366)),
  WKST: z.enum(WEEKDAY_CODES).optional(),
  COUNT: whole(1, 2 ** 31).optional(),
  UNTIL: z
    .string()
    .regex(/^\d{8}(T\d{6}Z?)?$/)
    .refine((value) => !Number.isNaN(Date.parse(untilAsIso(value))))
    .optional(),
});

/** An RFC 5545 recurrence rule, under the standard's own names. */
export type Rule = z.output<typeof ruleSchema>;

const SAYS_NOTHING = /^$|=$|^X-|^RSCALE=GREGORIAN$/;

const parsedRules = boundedMemo<string, Rule | null>(5000);

/** Null when the text is not a valid rule. rrule's own parser lets through values that hang it. */
export function parseRule(text: string): Rule | null {
  return parsedRules(text, () => {
    const parts = text
      .toUpperCase()
      .replace(/^\s*RRULE:|[\s\\]/g, '')
      .split(';')
      .filter((part) => !SAYS_NOTHING.test(part))
      .map((part) => (part.startsWith('UNTIL=') ? untilText(part).replace(/(=\d{8})Z$/, '$1') : part));
    return ruleSchema.safeParse(Object.fromEntries(parts.map((part) => part.split('=')))).data ?? null;
  });
}

export function ruleText({ FREQ, BYDAY, COUNT, UNTIL, INTERVAL, ...rest }: Rule): string {
  const days = BYDAY?.map((day) => `${day.nth ?? ''}${WEEKDAY_CODES[day.weekday]}`);
  return Object.entries({ FREQ, INTERVAL: INTERVAL === 1 ? undefined : INTERVAL, BYDAY: days, ...rest, COUNT, UNTIL })
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${String(value)}`)
    .join(';');
}

export function withoutEnd(rule: Rule): Rule {
  return { ...rule, COUNT: undefined, UNTIL: undefined };
}
