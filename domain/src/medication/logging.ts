import { z } from 'zod';
import type { RuleContext } from '../core/action';
import { addDays, dayOf, isoInstant, momentOn } from '../time/moments';
import { HOUR, type Zone } from '../time/zones';
import {
  doseLogFields,
  doseLogId,
  doseLogs,
  isAnswered,
  MEDICATION_LIMITS,
  medicationFields,
  medications,
  type DoseLog,
  type Medication,
} from './medication';
import { noticeIfLow } from './stock';

export const doseEntry = doseLogFields.partial({ at: true }).extend({
  /** For a notification's buttons, which may be pressed on a device that hasn't heard of an earlier answer. */
  unlessAnswered: z.boolean().optional(),
  asNeeded: z.boolean().optional(),
  /** For a new log, where it isn't the medication's present dose. */
  dose: medicationFields.shape.dose.optional(),
});

/** The time of a tap, from a device whose clock may run ahead. */
export function noLaterThan(now: string, at = now): string {
  return at < now ? at : now;
}

const [EARLIEST_LIKELY, LATEST_LIKELY] = [6 * HOUR, 18 * HOUR];

/** When a dose was taken, from only a time of day: 00:30 for a 23:00 dose is the next day's. Null if it is still to come. */
export function takenAtTime(
  time: string,
  scheduledAt: string,
  { now, zone }: { now: number; zone: Zone },
): string | null {
  const latest = isoInstant(Math.min(now, Date.parse(scheduledAt) + LATEST_LIKELY));
  const day = dayOf(latest, zone);
  const thatDay = momentOn(day, time, zone);
  const at = thatDay <= latest ? thatDay : momentOn(addDays(day, -1), time, zone);
  const isFarTooEarly = Date.parse(scheduledAt) - Date.parse(at) > EARLIEST_LIKELY;
  return isFarTooEarly && dayOf(at, zone) < dayOf(scheduledAt, zone) ? null : at;
}

export function withStockBack(medication: Medication, log: DoseLog | undefined): Medication {
  const { stock } = medication;
  return log?.tookStock && stock !== null
    ? { ...medication, stock: Math.min(stock + 1, MEDICATION_LIMITS.stock) }
    : medication;
}

/** Makes or corrects a dose's one log, and keeps the stock in step. Saying the same again changes nothing. */
export async function logDose(
  { draft, now }: RuleContext,
  before: Medication,
  { scheduledAt, action, at, unlessAnswered, asNeeded = false, dose = before.dose }: z.output<typeof doseEntry>,
): Promise<{ medication: Medication; log: DoseLog }> {
  const id = doseLogId(before, scheduledAt);
  const earlier = await draft.get(doseLogs, id);
  if (earlier && (earlier.action === action || (unlessAnswered && isAnswered(earlier))))
    return { medication: before, log: earlier };

  const restored = withStockBack(before, earlier);
  const stock = restored.stock ?? 0;
  const tookStock = action === 'taken' && stock > 0;
  return {
    medication: draft.put(medications, tookStock ? noticeIfLow(draft, { ...restored, stock: stock - 1 }) : restored),
    log: draft.put(doseLogs, {
      id,
      userId: before.userId,
      medicationId: before.id,
      scheduledAt,
      action,
      at: noLaterThan(now, at),
      dose: earlier ? earlier.dose : dose,
      tookStock,
      asNeeded: earlier?.asNeeded ?? asNeeded,
    }),
  };
}
