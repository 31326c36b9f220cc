import { groupBy, unique } from '../core/lists';
import { byName, compareText } from '../core/text';
import { addDays, dayOf, instantOf, isoInstant } from '../time/moments';
import { HOUR, type Zone } from '../time/zones';
import { isAnswered, type DoseAction, type DoseLog, type Medication } from './medication';
import { doseTimesBetween, MISSED_AFTER, type DoseTime } from './schedule';

/** `unlogged` is a time that had passed when it was added: it can be logged, but isn't missed. */
export type DoseState = DoseAction | 'later' | 'due' | 'unlogged';

export interface Dose {
  id: string;
  medication: Medication;
  scheduledAt: string;
  state: DoseState;
  log?: DoseLog;
}

export function doseKey(medicationId: string, scheduledAt: string): string {
  return `${medicationId}@${scheduledAt}`;
}

export function loggedDose(medication: Medication, log: DoseLog): Required<Dose> {
  const { scheduledAt, action } = log;
  return { id: doseKey(medication.id, scheduledAt), medication, scheduledAt, state: action, log };
}

export function byDoseTime(a: Dose, b: Dose): number {
  return compareText(a.scheduledAt, b.scheduledAt) || byName(a.medication, b.medication);
}

function doseWithoutLog(medication: Medication, { at, isExpected }: DoseTime, now: number): Dose {
  const scheduledAt = isoInstant(at);
  const whenOver = isExpected ? 'missed' : 'unlogged';
  const state = now < at ? 'later' : now < at + MISSED_AFTER ? 'due' : whenOver;
  return { id: doseKey(medication.id, scheduledAt), medication, scheduledAt, state };
}

/** Undefined if the medication has neither a dose nor a log at that instant. */
export function doseAt(
  medication: Medication,
  scheduledAt: string,
  logs: readonly DoseLog[],
  now: number,
): Dose | undefined {
  const log = logs.find((each) => each.scheduledAt === scheduledAt && each.medicationId === medication.id);
  const [time] = doseTimesBetween(medication, Date.parse(scheduledAt), Date.parse(scheduledAt));
  return log ? loggedDose(medication, log) : time && doseWithoutLog(medication, time, now);
}

/** Without last night's dose in view, someone who is up late would answer tonight's in its place. */
const STAYS_PAST_MIDNIGHT = 8 * HOUR;

/** The day's doses by the device's clock, in order. In the small hours, last night's are among them. */
export function dosesToday(
  all: readonly Medication[],
  logs: readonly DoseLog[],
  { now, zone }: { now: number; zone: Zone },
): Dose[] {
  const today = dayOf(now, zone);
  const from = Math.min(instantOf(today, zone), now - STAYS_PAST_MIDNIGHT);
  const to = instantOf(addDays(today, 1), zone) - 1;
  const doses = new Map<string, Dose>();
  for (const medication of all) {
    for (const time of doseTimesBetween(medication, from, to)) {
      const dose = doseWithoutLog(medication, time, now);
      doses.set(dose.id, dose);
    }
  }
  const [first, last] = [isoInstant(from), isoInstant(to)];
  for (const log of logs) {
    if (log.scheduledAt < first || log.scheduledAt > last) continue;
    const medication = all.find(({ id }) => id === log.medicationId);
    if (medication) doses.set(doseKey(medication.id, log.scheduledAt), loggedDose(medication, log));
  }
  return [...doses.values()].sort(byDoseTime);
}

/**
 * The doses to ask about: those that are due, then each medication's nearest in time if it has no answer. So answering
 * the morning's never puts the evening's under the same finger. Of those still to come, only the soonest are asked.
 */
export function dosesToAsk(doses: readonly Dose[], now: number): Dose[] {
  const distance = (dose: Dose): number => Math.abs(Date.parse(dose.scheduledAt) - now);
  const nearest = [...groupBy(doses, (dose) => dose.medication.id).values()].map((own) =>
    own.reduce((best, dose) => (distance(dose) < distance(best) ? dose : best)),
  );
  const due = doses.filter(({ state }) => state === 'due');
  const open = unique([...due, ...doses.filter((dose) => nearest.includes(dose) && !isAnswered(dose.log))]);
  const soonest = open.find(({ state }) => state === 'due' || state === 'later');
  return open.filter(({ state, scheduledAt }) => state !== 'later' || scheduledAt === soonest?.scheduledAt);
}
