import { z } from 'zod';
import { inOwnSpace, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { derivedId } from '../core/ids';
import { unique } from '../core/lists';
import { typedNumber } from '../core/numbers';
import { inFigures } from '../core/text';
import { timeOfDay } from '../time/timeOfDay';

export const MEDICATION_LIMITS = { medications: 200, timesADay: 24, stock: 100_000 } as const;

export const doseCount = z
  .int('Enter a whole number of doses.')
  .min(0, 'Enter 0 or more.')
  .max(MEDICATION_LIMITS.stock, { error: () => `Enter ${inFigures(MEDICATION_LIMITS.stock)} or fewer.` });

/** A count as people type it. Doses are whole, so `1,000` and `1.000` are a thousand. Null if it is left empty. */
export function typedCount(typed: string): number | null {
  return typed.trim() === '' ? null : typedNumber(typed.trim().replace(/^([1-9]\d{0,2})[.,](\d{3})$/, '$1$2'));
}

export const medicationFields = z.object({
  name: field.name('Give the medication a name.'),
  dose: field.orNull(field.line()),
  /** With none, it is taken as needed. */
  times: z
    .array(timeOfDay, 'Give a list of times.')
    .max(MEDICATION_LIMITS.timesADay, `Use ${MEDICATION_LIMITS.timesADay} times a day or fewer.`)
    .overwrite((times) => unique(times).sort()),
  timeZone: field.timeZone,
  /** In doses, or null when the person keeps no count. */
  stock: doseCount.nullable(),
  lowStock: doseCount,
});

const medicationSchema = medicationFields.extend({
  ...inOwnSpace,
  createdAt: field.instant,
  stoppedAt: field.instant.nullable(),
  /** When each of its times began to count. Nothing is missed from before then. */
  timesSince: z.record(z.string(), field.instant),
  /** The first dose that hasn't yet been checked for being missed. Null when none is coming. */
  uncheckedFrom: field.instant.nullable(),
  /** The stock when it was last topped up. */
  fullStock: z.int(),
  /** The Refill notice has gone, and there has been no top-up since. */
  refillNoticeSent: z.boolean(),
});
export type Medication = z.output<typeof medicationSchema>;

export const medications: Collection<Medication> = {
  name: 'medications',
  noun: 'medication',
  space: 'user',
  module: 'medication',
  schema: medicationSchema,
  event: () => 'medication.changed',
};

export const DOSE_ACTIONS = ['taken', 'skipped', 'missed'] as const;
export type DoseAction = (typeof DOSE_ACTIONS)[number];
/** What a person says of a dose. */
export type DoseAnswer = Exclude<DoseAction, 'missed'>;

export const doseLogFields = z.object({
  scheduledAt: field.instant,
  action: z.enum(DOSE_ACTIONS, 'A dose is taken, skipped or missed.'),
  at: field.instant,
});

const doseLogSchema = doseLogFields.extend({
  ...inOwnSpace,
  medicationId: field.id,
  /** The medication's dose at the time, so that a new prescription doesn't rewrite the history. */
  dose: medicationFields.shape.dose,
  /** Whether it took one from the stock, which is all that a correction may give back. */
  tookStock: z.boolean(),
  /** It was outside the schedule, so it has no part in the share of doses taken. */
  asNeeded: z.boolean(),
});
export type DoseLog = z.output<typeof doseLogSchema>;

export const doseLogs: Collection<DoseLog> = {
  name: 'dose-logs',
  noun: 'dose',
  space: 'user',
  module: 'medication',
  schema: doseLogSchema,
  event: () => 'dose.changed',
  firstSync: 'last',
  parent: { collection: medications, field: 'medicationId' },
};

/** A dose has one log, whichever device or server makes it. */
export function doseLogId({ userId, id }: Medication, scheduledAt: string): string {
  return derivedId(userId, doseLogs.name, id, scheduledAt);
}

export function isAnswered(log: DoseLog | undefined): log is DoseLog & { action: DoseAnswer } {
  return log !== undefined && log.action !== 'missed';
}
