import type { RuleContext } from '../core/action';
import { addDays, dayOf, momentOn } from '../time/moments';
import { zoneNamed } from '../time/zones';
import { doseLogId, doseLogs, isAnswered, type Medication } from './medication';
import { logMisses } from './missed';
import { firstDoseFrom, MISSED_AFTER } from './schedule';

type Unscheduled = Omit<Medication, 'timesSince' | 'uncheckedFrom'>;

function scheduled(medication: Unscheduled, timesSince: Medication['timesSince'], now: string): Medication {
  const timed = { ...medication, timesSince };
  return { ...timed, uncheckedFrom: firstDoseFrom(timed, Date.parse(now) - MISSED_AFTER) };
}

export function startingNow(medication: Unscheduled, now: string): Medication {
  return scheduled(medication, Object.fromEntries(medication.times.map((time) => [time, now])), now);
}

/**
 * After a change of times or zone. A new time counts from now. One that was moved counts from tomorrow if today's dose
 * has been answered at its old time, so that nobody is prompted to take it twice.
 */
export async function rescheduled(
  edited: Medication,
  before: Medication,
  { draft, now }: RuleContext,
): Promise<Medication> {
  await logMisses(draft, before, now);
  const zone = zoneNamed(edited.timeZone);
  const today = dayOf(now, zone);
  const dropped = before.times.filter((time) => !edited.times.includes(time));

  async function startOf(time: string): Promise<string> {
    const since = before.timesSince[time];
    if (since !== undefined && edited.timeZone === before.timeZone) return since;
    const oldTime = since === undefined ? dropped.shift() : time;
    if (oldTime === undefined) return now;
    const log = await draft.get(doseLogs, doseLogId(before, momentOn(today, oldTime, zoneNamed(before.timeZone))));
    const wasPutOff = (before.timesSince[oldTime] ?? now) > now;
    return isAnswered(log) || wasPutOff ? momentOn(addDays(today, 1), '00:00', zone) : now;
  }

  const timesSince: Medication['timesSince'] = {};
  for (const time of edited.times) timesSince[time] = await startOf(time);
  return scheduled(edited, timesSince, now);
}
