import type { Draft } from '../core/draft';
import { isoInstant } from '../time/moments';
import { doseLogId, doseLogs, type Medication } from './medication';
import { expectedDoses, firstDoseFrom, MISSED_AFTER } from './schedule';

/** Logs each dose whose time for an answer has run out, however long ago. Returns the medication, checked up to now. */
export async function logMisses(draft: Draft, medication: Medication, now: string): Promise<Medication> {
  const { id: medicationId, userId, dose, uncheckedFrom } = medication;
  const cutoff = Date.parse(now) - MISSED_AFTER;
  if (uncheckedFrom === null || Date.parse(uncheckedFrom) > cutoff) return medication;
  for (const scheduledAt of expectedDoses(medication, Date.parse(uncheckedFrom), cutoff)) {
    const id = doseLogId(medication, scheduledAt);
    if (await draft.get(doseLogs, id)) continue;
    const at = isoInstant(Date.parse(scheduledAt) + MISSED_AFTER);
    draft.put(doseLogs, {
      id,
      userId,
      medicationId,
      scheduledAt,
      action: 'missed',
      at,
      dose,
      tookStock: false,
      asNeeded: false,
    });
  }
  return { ...medication, uncheckedFrom: firstDoseFrom(medication, cutoff + 1) };
}

/** For a medication stopped or rescheduled offline: takes back what the server logged as missed before it heard. */
export async function withdrawMisses(draft: Draft, medication: Medication, since: string, now: string): Promise<void> {
  const [from, to] = [Date.parse(since) - MISSED_AFTER + 1, Date.parse(now) - MISSED_AFTER];
  for (const scheduledAt of expectedDoses(medication, from, to)) {
    const log = await draft.get(doseLogs, doseLogId(medication, scheduledAt));
    if (log?.action === 'missed') draft.remove(doseLogs, log);
  }
}

/** Has a dose checked again, once its answer has been taken back. */
export function reopenDose(medication: Medication, scheduledAt: string): Medication {
  const { uncheckedFrom } = medication;
  const at = Date.parse(scheduledAt);
  const wasChecked = uncheckedFrom !== null && scheduledAt < uncheckedFrom;
  return wasChecked && expectedDoses(medication, at, at).length > 0
    ? { ...medication, uncheckedFrom: scheduledAt }
    : medication;
}
