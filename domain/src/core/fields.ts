import { z } from 'zod';
import { isKnownZone } from '../time/zones';
import { LIMITS } from './limits';
import { unique } from './lists';
import { counted, fitsIn } from './text';

// With the u flag the range matches only halves of broken pairs. PostgreSQL can store neither those nor a NUL.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;
// Pasted text can bring zero-width spaces and direction marks, which trimming leaves.
const VISIBLE = /[^\s\u00AD\u200B-\u200F\u2060]/;

function bounded(base: z.ZodString, max: number): z.ZodString {
  return base
    .refine((value) => fitsIn(value, max), { error: () => `Use ${counted(max, 'character')} or fewer.` })
    .refine((value) => !UNSTORABLE.test(value), 'That holds a character that can’t be saved. Try typing it again.');
}

/** Text that keeps its spaces and line breaks. */
export function text(max: number): z.ZodString {
  return bounded(z.string('Enter some text.'), max);
}

/** One trimmed line, which may be empty. */
export function line(max: number = LIMITS.name, whenMissing = 'Enter some text.'): z.ZodString {
  const oneLine = z.string(whenMissing).overwrite((value) => value.replace(/[\r\n\t]+/g, ' ').trim());
  return bounded(oneLine, max);
}

/** A required title or name. */
export function name(whenMissing = 'Enter a name.'): z.ZodString {
  return line(LIMITS.name, whenMissing).regex(VISIBLE, whenMissing);
}

/** Blank means absent. */
export function orNull(base: z.ZodString): z.ZodType<string | null, string | null> {
  return base.nullable().transform((value) => value?.trim() || null);
}

export const notes = orNull(text(LIMITS.notes));

export const id = z.guid('That isn’t a valid id.').toLowerCase();

export const people = z.array(id).max(LIMITS.members).overwrite(unique);

const inRange = (value: string): boolean => value >= '1000' && value < '9999';
const OUT_OF_RANGE = 'Choose a year from 1000 to 9998.';

export const day = z.iso.date('Enter a real date.').refine(inRange, OUT_OF_RANGE);

export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a real date and time, with its offset from UTC.' })
  .refine(inRange, OUT_OF_RANGE)
  .transform((value) => new Date(value).toISOString());

const NOT_A_MOMENT = 'Enter a real date, or a date and time with its offset from UTC.';

/** A date or an instant. */
export const moment = z.union([z.iso.date(NOT_A_MOMENT).refine(inRange, OUT_OF_RANGE), instant], NOT_A_MOMENT);

export const timeZone = z.string().max(64).refine(isKnownZone, 'That isn’t a time zone that we know.');

export const colour = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i, 'A colour is written like #1F5F5B.')
  .toUpperCase();

export const visibility = z.enum(['shared', 'personal']);
export type Visibility = z.output<typeof visibility>;

/** Minutes before. */
export const reminderOffset = z
  .int()
  .min(0, 'A reminder can’t come afterwards.')
  .max(LIMITS.reminderMinutes, 'A reminder can be up to four weeks before.');
