import { addDays, dayOf, daysBetween, isoInstant, momentOn, timeOf, type Day } from '../time/moments';
import { DAY, HOUR, zoneNamed, type Zone } from '../time/zones';
import type { Medication } from './medication';

/** How long a dose waits for an answer before it is missed. */
export const MISSED_AFTER = 2 * HOUR;

type DoseSchedule = Pick<Medication, 'times' | 'timesSince' | 'timeZone' | 'stoppedAt'>;

export interface DoseTime {
  at: number;
  /** False earlier on the day that its time was added: it can be logged, but is never missed. */
  isExpected: boolean;
}

function doseTimesOn({ times, timesSince, timeZone }: DoseSchedule, day: Day): DoseTime[] {
  const zone = zoneNamed(timeZone);
  const found: DoseTime[] = [];
  for (const time of times) {
    const since = timesSince[time];
    if (since === undefined || day < dayOf(since, zone)) continue;
    const moment = momentOn(day, time, zone);
    const shown = timeOf(moment, zone);
    // A 01:30 that the clocks skip falls at 02:30. A second later keeps it apart from any dose that is really at 02:30.
    const at = Date.parse(moment) + (times.some((other) => other !== time && other === shown) ? 1000 : 0);
    found.push({ at, isExpected: at >= Date.parse(since) });
  }
  return found;
}

/** In order, with both ends included. Each time of day comes once a day, whatever the clocks do. */
export function doseTimesBetween(schedule: DoseSchedule, from: number, to: number): DoseTime[] {
  if (schedule.stoppedAt !== null) return [];
  const zone = zoneNamed(schedule.timeZone);
  // A time that the clocks skip late in the evening falls on the next day.
  const first = addDays(dayOf(from, zone), -1);
  return Array.from({ length: daysBetween(first, dayOf(to, zone)) + 1 }, (_, index) => addDays(first, index))
    .flatMap((day) => doseTimesOn(schedule, day))
    .filter(({ at }) => from <= at && at <= to)
    .sort((a, b) => a.at - b.at);
}

/** The doses that are reminded of, and missed if they get no answer. */
export function expectedDoses(schedule: DoseSchedule, from: number, to: number): string[] {
  return doseTimesBetween(schedule, from, to).flatMap(({ at, isExpected }) => (isExpected ? isoInstant(at) : []));
}

export function firstDoseFrom(schedule: DoseSchedule, from: number): string | null {
  return expectedDoses(schedule, from, from + 3 * DAY)[0] ?? null;
}

/** Whether its times of day are, just now, other than what a clock in this zone shows for them. */
export function isOnOtherClock(
  { times, timeZone }: Pick<Medication, 'times' | 'timeZone'>,
  { now, zone }: { now: number; zone: Zone },
): boolean {
  return times.length > 0 && zoneNamed(timeZone).offsetAt(now) !== zone.offsetAt(now);
}
