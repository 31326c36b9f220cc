import { derivedId } from '../core/ids';
import { dayOf, isDay, momentAt, momentOn, timeOf, wallOf, type Moment } from '../time/moments';
import { nextInSeries } from '../time/recurrence';
import { havePatternAlike } from '../time/repeatChanges';
import { parseRule, ruleText } from '../time/rule';
import { zoneNamed } from '../time/zones';
import { tasks, type Task } from './task';

/** The first date of the repeat that is after both the due date and `after`, or null when this is the last time. */
export function nextDue(task: Task, after: Moment | null = task.dueAt): Moment | null {
  const rule = task.rrule === null ? null : parseRule(task.rrule);
  if (!rule || task.dueAt === null || after === null || task.turn >= (rule.COUNT ?? Infinity)) return null;
  const zone = zoneNamed(task.timeZone);
  const start = wallOf(task.repeatsFrom ?? task.dueAt, zone);
  // Turns are counted as they are done, so that ticking late uses up none.
  const series = { rule: { ...rule, COUNT: undefined }, start, zone, keepsShortMonths: true };
  const next = nextInSeries(series, Math.max(wallOf(task.dueAt, zone), wallOf(after, zone)));
  return next === undefined ? null : momentAt(next, isDay(task.dueAt), zone);
}

/** Where an edited task stands in its repeat. A new time or ending forgets neither "the 31st" nor the turns done. */
export function placeInRepeat(
  { dueAt, rrule, timeZone }: Pick<Task, 'dueAt' | 'rrule' | 'timeZone'>,
  before: Task,
): Pick<Task, 'repeatsFrom' | 'turn'> {
  const isCounted = [rrule, before.rrule].every((each) => parseRule(each ?? '')?.COUNT);
  const turn = isCounted || rrule === before.rrule ? before.turn : 1;
  if (!dueAt || !before.dueAt || !before.repeatsFrom || !havePatternAlike(rrule, before.rrule))
    return { turn, repeatsFrom: null };
  if (dueAt === before.dueAt && timeZone === before.timeZone) return { turn, repeatsFrom: before.repeatsFrom };
  const [oldZone, zone] = [zoneNamed(before.timeZone), zoneNamed(timeZone)];
  if (dayOf(dueAt, zone) !== dayOf(before.dueAt, oldZone)) return { turn, repeatsFrom: null };
  return { turn, repeatsFrom: momentOn(dayOf(before.repeatsFrom, oldZone), timeOf(dueAt, zone), zone) };
}

/** Two people who tick the same task offline both make this one record. */
export function nextInstanceId(task: Task): string {
  return derivedId(task.householdId, tasks.name, task.id);
}

/** The repeat for a fresh copy of a task, which has only the turns that this one has left. */
export function remainingRepeat({ rrule, turn }: Task): string | null {
  const rule = rrule === null ? null : parseRule(rrule);
  return rule?.COUNT ? ruleText({ ...rule, COUNT: Math.max(1, rule.COUNT - turn + 1) }) : rrule;
}
