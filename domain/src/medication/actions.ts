import { z } from 'zod';
import { ActionsOn, mustFind, noInput } from '../core/action';
import * as field from '../core/fields';
import { sameValue } from '../core/lists';
import { invalid, limitReached } from '../core/refusal';
import { counted } from '../core/text';
import { mustHaveMedicationOpen } from './access';
import { doseEntry, logDose, noLaterThan, withStockBack } from './logging';
import { doseCount, doseLogFields, doseLogs, MEDICATION_LIMITS, medicationFields, medications } from './medication';
import { logMisses, reopenDose, withdrawMisses } from './missed';
import { rescheduled, startingNow } from './rescheduling';
import { recounted } from './stock';

const newMedication = medicationFields.partial().extend({ id: field.id.optional(), name: medicationFields.shape.name });
const topUp = z.object({ amount: doseCount.refine((amount) => amount !== 0, 'Enter how many doses to add.') });
const on = new ActionsOn(medications);

export const medicationActions = {
  create: on.create(newMedication, async (input, { draft, now, spaceId }) => {
    await mustHaveMedicationOpen(draft);
    if ((await draft.where(medications, {})).length >= MEDICATION_LIMITS.medications)
      throw limitReached(`You can keep up to ${MEDICATION_LIMITS.medications} medications. Delete one first.`);
    const typed = { dose: null, times: [], timeZone: 'UTC', stock: null, lowStock: 0, ...input };
    const kept = { userId: spaceId, createdAt: now, stoppedAt: null, fullStock: 0, refillNoticeSent: false };
    return recounted(draft, startingNow({ ...typed, ...kept }, now), null);
  }),

  edit: on.edit(medicationFields.partial(), async (edited, before, context) => {
    await mustHaveMedicationOpen(context.draft);
    const keepsTimes = edited.timeZone === before.timeZone && sameValue(edited.times, before.times);
    return recounted(context.draft, keepsTimes ? edited : await rescheduled(edited, before, context), before.stock);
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

  stop: on.record('stop', z.object({ at: field.instant.optional() }), async (medication, { at }, { draft, now }) => {
    await mustHaveMedicationOpen(draft);
    if (medication.stoppedAt !== null) return medication;
    const stoppedAt = at !== undefined && at < medication.createdAt ? medication.createdAt : noLaterThan(now, at);
    await logMisses(draft, medication, stoppedAt);
    await withdrawMisses(draft, medication, stoppedAt, now);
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
