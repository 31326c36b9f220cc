import type { Reminder, ReminderSource } from '../alerts/reminder';
import { isoInstant, timeOf } from '../time/moments';
import { doseLogs, medications, type Medication } from './medication';
import { expectedDoses } from './schedule';
import { doseKey } from './today';

/** It names its time, since the morning's may still be showing beside the evening's. */
function reminderOf({ id, name, dose }: Medication, scheduledAt: string, time: string): Reminder {
  return {
    kind: 'dose',
    key: `dose:${doseKey(id, scheduledAt)}`,
    at: Date.parse(scheduledAt),
    title: name,
    body: dose === null ? `Time for your ${time} dose.` : `Time for your ${time} dose: ${dose}`,
    link: { householdId: null, page: 'Dose', params: { medicationId: id, scheduledAt } },
  };
}

/** Each dose has a dated reminder of its own, so one that was answered early never prompts. */
export const doseReminders: ReminderSource = {
  space: 'user',
  module: 'medication',
  reads: [medications, doseLogs],
  plan(view, { from, to, zone }, writeTime) {
    const start = isoInstant(from);
    const ahead = view.rows(doseLogs).filter((log) => log.scheduledAt > start && log.action !== 'missed');
    const logged = new Set(ahead.map((log) => doseKey(log.medicationId, log.scheduledAt)));
    return view.rows(medications).flatMap((medication) =>
      expectedDoses(medication, from + 1, to)
        .filter((scheduledAt) => !logged.has(doseKey(medication.id, scheduledAt)))
        .map((scheduledAt) => reminderOf(medication, scheduledAt, writeTime(timeOf(scheduledAt, zone) ?? ''))),
    );
  },
};
