import type { RuleContext } from '../core/action';
import { addDays, dayOf, momentOn } from '../time/moments';
import { zoneNamed } from '../time/zones';
import { doseLogId, doseLogs, isAnswered, type Medication } from './medication';
import { logMisses, withdrawMisses } from './missed';
import { firstDoseFrom, MISSED_AFTER } from './schedule';

type Unchecked = Omit<Medication, 'uncheckedFrom'>;

const later = (one: string, other = one): string => (other > one ? other : one);

function scheduled(medication: Unchecked, timesSince: Medication['timesSince'], from: string): Medication {
  const timed = { ...medication, timesSince };
  return { ...timed, uncheckedFrom: firstDoseFrom(timed, Date.parse(from) - MISSED_AFTER) };
}

/** A time that was put off until tomorrow stays put off. */
export function startingNow(medication: Unchecked, now: string): Medication {
  const starts = medication.times.map((time) => [time, later(now, medication.timesSince[time])] as const);
  return scheduled(medication, Object.fromEntries(starts), now);
}

/** Settles what was missed up to the moment that a schedule ended, which the server may hear of much later. */
export async function endSchedule(medication: Medication, at: string, { draft, now }: RuleContext): Promise<void> {
  await logMisses(draft, medication, at);
  await withdrawMisses(draft, medication, at, now);
}

const minutesInto = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** From each new time to the dropped time whose place it takes, the closest pairs first. */
function movedTimes(before: readonly string[], after: readonly string[]): Map<string, string> {
  const dropped = new Set(before.filter((time) => !after.includes(time)));
  const pairs = after
    .filter((to) => !before.includes(to))
    .flatMap((to) => [...dropped].map((from) => ({ from, to, gap: Math.abs(minutesInto(to) - minutesInto(from)) })));
  const moves = new Map<string, string>();
  for (const { from, to } of pairs.sort((a, b) => a.gap - b.gap))
    if (!moves.has(to) && dropped.delete(from)) moves.set(to, from);
  return moves;
}

/**
 * After a change of times or zone, made `at` some moment. A new time counts from then. One that was moved counts from
 * the next day if that day's dose has been answered at its old time, so that nobody is prompted to take it twice.
 */
export async function rescheduled(
  edited: Medication,
  before: Medication,
  at: string,
  context: RuleContext,
): Promise<Medication> {
  const { draft, now } = context;
  await endSchedule(before, at, context);
  const zone = zoneNamed(edited.timeZone);
  const day = dayOf(at, zone);
  const moves = movedTimes(before.times, edited.times);

  async function startOf(time: string): Promise<string> {
    const oldTime = moves.get(time) ?? time;
    const since = before.timesSince[oldTime];
    if (since === undefined) return at;
    if (oldTime === time && edited.timeZone === before.timeZone) return since;
    const log = await draft.get(doseLogs, doseLogId(before, momentOn(day, oldTime, zoneNamed(before.timeZone))));
    const wasPutOff = since > now;
    return isAnswered(log) || wasPutOff ? momentOn(addDays(day, 1), '00:00', zone) : later(at, since);
  }

  const timesSince: Medication['timesSince'] = {};
  for (const time of edited.times) timesSince[time] = await startOf(time);
  return logMisses(draft, scheduled(edited, timesSince, at), now);
}
