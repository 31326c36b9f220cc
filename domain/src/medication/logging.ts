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
  medications,
  type DoseLog,
  type Medication,
} from './medication';
import { noticeIfLow } from './stock';

export const doseEntry = doseLogFields.partial({ at: true }).extend({
  /** For a notification's buttons, which may be pressed on a device that hasn't heard of an earlier answer. */
  unlessAnswered: z.boolean().optional(),
});

/** The time of a tap, from a device whose clock may run ahead. */
export function noLaterThan(now: string, at = now): string {
  return at < now ? at : now;
}

const LATEST_LIKELY = 18 * HOUR;

/** When a dose was taken, from only a time of day: 00:30 for a 23:00 dose is the next day's. It is never still to come. */
export function takenAtTime(time: string, scheduledAt: string, { now, zone }: { now: number; zone: Zone }): string {
  const latest = isoInstant(Math.min(now, Date.parse(scheduledAt) + LATEST_LIKELY));
  const day = dayOf(latest, zone);
  const thatDay = momentOn(day, time, zone);
  return thatDay <= latest ? thatDay : momentOn(addDays(day, -1), time, zone);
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
  { scheduledAt, action, at, unlessAnswered }: z.output<typeof doseEntry>,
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
      dose: (earlier ?? before).dose,
      tookStock,
    }),
  };
}
