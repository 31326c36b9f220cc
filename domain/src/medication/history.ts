import { addDays, dayOf, momentOn, type Day } from '../time/moments';
import type { Zone } from '../time/zones';
import type { DoseAction, DoseLog, Medication } from './medication';
import { uncheckedMisses } from './missed';
import { byDoseTime, loggedDose, type Dose } from './today';

export type LoggedDose = Required<Dose>;

/** Both days are included. */
export interface DaySpan {
  from: Day;
  to: Day;
}

export interface DoseTally extends Record<DoseAction, number> {
  /** The scheduled doses, which are all that the three actions and the share count. */
  total: number;
  /** Taken outside the schedule. Counting these would make a week of painkillers hide a week of misses. */
  asNeeded: number;
  /** Null with no scheduled doses. It is 100 only if every one was taken, and 0 only if none was. */
  percentTaken: number | null;
}

/** The logs of these medications, oldest first, with the misses that the server hasn't yet told this device of. */
export function doseHistory(chosen: readonly Medication[], logs: readonly DoseLog[], now: number): LoggedDose[] {
  const misses = chosen.flatMap((medication) => uncheckedMisses(medication, now));
  const logged = new Set(misses.length > 0 ? logs.map(({ id }) => id) : []);
  const byId = new Map(chosen.map((medication) => [medication.id, medication]));
  const history: LoggedDose[] = [];
  for (const log of logs.concat(misses.filter(({ id }) => !logged.has(id)))) {
    const medication = byId.get(log.medicationId);
    if (medication) history.push(loggedDose(medication, log));
  }
  return history.sort(byDoseTime);
}

export function lastDays(count: number, today: Day): DaySpan {
  return { from: addDays(today, 1 - count), to: today };
}

/** From the first log, or today if there is none, to today or any later log. */
export function wholeSpan(history: readonly LoggedDose[], today: Day, zone: Zone): DaySpan {
  const first = dayOf(history[0]?.scheduledAt ?? today, zone);
  const last = dayOf(history.at(-1)?.scheduledAt ?? today, zone);
  return { from: first < today ? first : today, to: last > today ? last : today };
}

const endOf = (day: Day, zone: Zone): string => momentOn(addDays(day, 1), '00:00', zone);

export function dosesWithin(history: readonly LoggedDose[], { from, to }: DaySpan, zone: Zone): LoggedDose[] {
  const [start, end] = [momentOn(from, '00:00', zone), endOf(to, zone)];
  return history.filter(({ scheduledAt }) => start <= scheduledAt && scheduledAt < end);
}

/** The history is in order, so a date is worked out once for each day and not for each dose. */
export function dosesByDay(history: readonly LoggedDose[], zone: Zone): Map<Day, LoggedDose[]> {
  const days = new Map<Day, LoggedDose[]>();
  let [doses, end]: [LoggedDose[], string] = [[], ''];
  for (const dose of history) {
    if (dose.scheduledAt >= end) {
      const day = dayOf(dose.scheduledAt, zone);
      [doses, end] = [[], endOf(day, zone)];
      days.set(day, doses);
    }
    doses.push(dose);
  }
  return days;
}

export function tallyDoses(doses: readonly LoggedDose[]): DoseTally {
  const counts = { taken: 0, skipped: 0, missed: 0, asNeeded: 0 };
  for (const { log } of doses) counts[log.asNeeded && log.action === 'taken' ? 'asNeeded' : log.action] += 1;
  const total = doses.length - counts.asNeeded;
  const exact = (counts.taken / total) * 100;
  const rounded = exact < 1 ? Math.ceil(exact) : exact > 99 ? Math.floor(exact) : Math.round(exact);
  return { ...counts, total, percentTaken: total === 0 ? null : rounded };
}
