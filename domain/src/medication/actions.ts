import { z } from 'zod';
import { ActionsOn, mustFind, noInput } from '../core/action';
import * as field from '../core/fields';
import { sameValue } from '../core/lists';
import { invalid, limitReached } from '../core/refusal';
import { counted } from '../core/text';
import { mustHaveMedicationOpen } from './access';
import { doseEntry, logDose, noLaterThan, withStockBack } from './logging';
import {
  doseCount,
  doseLogFields,
  doseLogs,
  MEDICATION_LIMITS,
  medicationFields,
  medications,
  type Medication,
} from './medication';
import { reopenDose } from './missed';
import { endSchedule, rescheduled, startingNow } from './rescheduling';
import { recounted } from './stock';

const newMedication = medicationFields.partial().extend({ id: field.id.optional(), name: medicationFields.shape.name });
const topUp = z.object({ amount: doseCount.refine((amount) => amount !== 0, 'Enter how many doses to add.') });
/** `at` is when the person made the change, which offline may be days before the server hears of it. */
const timed = z.object({ at: field.instant.optional() });
const on = new ActionsOn(medications);

function withinLifeOf({ createdAt }: Medication, now: string, at = now): string {
  return at < createdAt ? createdAt : noLaterThan(now, at);
}

export const medicationActions = {
  create: on.create(newMedication, async (input, { draft, now, spaceId }) => {
    await mustHaveMedicationOpen(draft);
    if ((await draft.where(medications, {})).length >= MEDICATION_LIMITS.medications)
      throw limitReached(`You can keep up to ${MEDICATION_LIMITS.medications} medications. Delete one first.`);
    const typed = { dose: null, times: [], timeZone: 'UTC', stock: null, lowStock: 0, ...input };
    const kept = { userId: spaceId, createdAt: now, stoppedAt: null, fullStock: 0, refillNoticeSent: false };
    return recounted(draft, startingNow({ ...typed, ...kept, timesSince: {} }, now), null);
  }),

  edit: on.record('edit', medicationFields.partial().extend(timed.shape), async (before, { at, ...sent }, context) => {
    await mustHaveMedicationOpen(context.draft);
    const edited = { ...before, ...sent };
    const keepsTimes = edited.timeZone === before.timeZone && sameValue(edited.times, before.times);
    const after = keepsTimes
      ? edited
      : await rescheduled(edited, before, withinLifeOf(before, context.now, at), context);
    return recounted(context.draft, after, before.stock);
  }),

  delete: on.delete((_medication, { draft }) => mustHaveMedicationOpen(draft)),

  /** Open to a child who is denied the module, as their reminders keep firing. */
  log: on.record('log', doseEntry, async (medication, entry, context) => {
    return (await logDose(context, medication, entry)).medication;
  }),

  refill: on.record('refill', topUp, async (medication, { amount }, { draft }) => {
    await mustHaveMedicationOpen(draft);
    const stock = (medication.stock ?? 0) + amount;
    if (stock > MEDICATION_LIMITS.stock)
      throw invalid('amount', `The stock can’t go above ${counted(MEDICATION_LIMITS.stock, 'dose')}.`);
    return recounted(draft, { ...medication, stock }, medication.stock);
  }),

  stop: on.record('stop', timed, async (medication, { at }, context) => {
    await mustHaveMedicationOpen(context.draft);
    if (medication.stoppedAt !== null) return medication;
    const stoppedAt = withinLifeOf(medication, context.now, at);
    await endSchedule(medication, stoppedAt, context);
    return { ...medication, stoppedAt, uncheckedFrom: null };
  }),

  resume: on.record('resume', noInput, async (medication, _input, { draft, now }) => {
    await mustHaveMedicationOpen(draft);
    if (medication.stoppedAt === null) return medication;
    return recounted(draft, startingNow({ ...medication, stoppedAt: null }, now), medication.stock);
  }),
};

const onLogs = new ActionsOn(doseLogs);

export const doseLogActions = {
  create: onLogs.list('create', doseEntry.extend({ medicationId: field.id }), async (entry, context) => {
    return (await logDose(context, await mustFind(context, medications, entry.medicationId), entry)).log;
  }),

  edit: onLogs.edit(doseLogFields.omit({ scheduledAt: true }).partial(), async (edited, _before, context) => {
    const { log } = await logDose(context, await mustFind(context, medications, edited.medicationId), edited);
    return { ...log, at: noLaterThan(context.now, edited.at) };
  }),

  delete: onLogs.delete(async (log, context) => {
    const medication = await mustFind(context, medications, log.medicationId);
    context.draft.put(medications, reopenDose(withStockBack(medication, log), log.scheduledAt));
  }),
};
