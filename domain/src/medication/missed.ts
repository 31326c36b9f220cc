import type { Draft } from '../core/draft';
import { isoInstant } from '../time/moments';
import { doseLogId, doseLogs, type DoseLog, type Medication } from './medication';
import { expectedDoses, firstDoseFrom, MISSED_AFTER } from './schedule';

/** The log that each unchecked dose gets if it has none, once its time for an answer has run out. */
export function uncheckedMisses(medication: Medication, now: number): DoseLog[] {
  const { id: medicationId, userId, dose, uncheckedFrom } = medication;
  if (uncheckedFrom === null) return [];
  return expectedDoses(medication, Date.parse(uncheckedFrom), now - MISSED_AFTER).map((scheduledAt) => ({
    id: doseLogId(medication, scheduledAt),
    userId,
    medicationId,
    scheduledAt,
    action: 'missed',
    at: isoInstant(Date.parse(scheduledAt) + MISSED_AFTER),
    dose,
    tookStock: false,
    asNeeded: false,
  }));
}

/** Logs the misses, however long ago. Returns the medication, checked up to now. */
export async function logMisses(draft: Draft, medication: Medication, now: string): Promise<Medication> {
  const cutoff = Date.parse(now) - MISSED_AFTER;
  if (medication.uncheckedFrom === null || Date.parse(medication.uncheckedFrom) > cutoff) return medication;
  for (const miss of uncheckedMisses(medication, Date.parse(now))) {
    if (!(await draft.get(doseLogs, miss.id))) draft.put(doseLogs, miss);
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
