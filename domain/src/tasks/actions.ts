import { z } from 'zod';
import { ActionsOn, householdOf, mustBeAdmin, mustBeFreeToChange, noInput, type RuleContext } from '../core/action';
import * as field from '../core/fields';
import { sameValue } from '../core/lists';
import type { Actor } from '../core/modules';
import { invalid, notAllowed, refusal } from '../core/refusal';
import { onlyMembers } from '../households/household';
import { mustRepeatSafely } from '../time/screening';
import { announced, announceVerdict } from './notices';
import { nextDue, nextInstanceId, placeInRepeat } from './repeats';
import { taskFields, tasks, type Task } from './task';

const awaitingApproval = refusal(409, 'awaiting_approval', 'That task is still waiting for approval.');
const alreadyApproved = refusal(409, 'already_approved', 'That task has already been approved.');
const nothingToSkipTo = refusal(409, 'nothing_to_skip_to', 'That task has no next date to move to.');

export function mayTick(actor: Actor, task: Task): boolean {
  return actor.role !== 'child' || task.assignees.length === 0 || task.assignees.includes(actor.userId);
}

function mustBeTickable(task: Task, { actor }: RuleContext): void {
  if (task.status === 'pending_approval') throw awaitingApproval();
  if (!mayTick(actor, task)) throw notAllowed('That task is someone else’s to do.');
}

function needsApproval(context: RuleContext): boolean {
  return context.actor.role === 'child' && householdOf(context).childTaskApproval;
}

function checked(task: Task, context: RuleContext): Task {
  if (task.rrule !== null) {
    if (task.dueAt === null) throw invalid('dueAt', 'A repeating task needs a due date.');
    mustRepeatSafely(task.rrule, task.repeatsFrom ?? task.dueAt, task.timeZone);
  }
  return { ...task, assignees: onlyMembers(task.assignees, context.members, 'assignees') };
}

const NOT_DONE = { completedBy: null, completedAt: null };
const on = new ActionsOn(tasks);

export const taskActions = {
  create: on.create(
    taskFields.partial().extend({ id: field.id.optional(), title: taskFields.shape.title }),
    (input, context) => {
      const task: Task = {
        notes: null,
        assignees: [],
        dueAt: null,
        timeZone: householdOf(context).timeZone,
        reminderMinutes: null,
        rrule: null,
        ...input,
        ...NOT_DONE,
        householdId: context.spaceId,
        status: needsApproval(context) ? 'pending_approval' : 'active',
        createdBy: context.actor.userId,
        createdAt: context.now,
        repeatsFrom: null,
        turn: 1,
        untouched: false,
      };
      return announced(checked(task, context), null, context);
    },
  ),

  edit: on.edit(taskFields.partial(), (edited, before, context) => {
    if (sameValue(edited, before)) return before;
    const task = { ...edited, ...placeInRepeat(edited, before), untouched: false };
    const saved: Task = needsApproval(context) ? { ...task, ...NOT_DONE, status: 'pending_approval' } : task;
    return announced(checked(saved, context), before, context);
  }),

  delete: on.delete(),

  complete: on.record('complete', z.object({ at: field.instant.optional() }), async (task, { at }, context) => {
    mustBeTickable(task, context);
    if (task.status === 'done') return task;
    // A device whose clock runs ahead must not skip dates.
    const completedAt = at !== undefined && at < context.now ? at : context.now;
    const dueAt = nextDue(task, completedAt);
    const id = nextInstanceId(task);
    if (dueAt !== null && !(await context.draft.get(tasks, id))) {
      const repeatsFrom = task.repeatsFrom ?? task.dueAt;
      context.draft.put(tasks, { ...task, id, dueAt, repeatsFrom, turn: task.turn + 1, untouched: true });
    }
    return { ...task, status: 'done', completedBy: context.actor.userId, completedAt, untouched: false };
  }),

  reopen: on.record('reopen', noInput, async (task, _input, context) => {
    mustBeTickable(task, context);
    if (task.status !== 'done') return task;
    const next = await context.draft.get(tasks, nextInstanceId(task));
    if (next?.untouched) context.draft.remove(tasks, next);
    return { ...task, ...NOT_DONE, status: 'active' };
  }),

  skip: on.record('skip', z.object({ from: field.moment.optional() }), (task, { from = task.dueAt }, context) => {
    mustBeTickable(task, context);
    mustBeFreeToChange(context.actor, tasks, task);
    if (task.status === 'done' || from !== task.dueAt) return task;
    const dueAt = nextDue(task);
    if (dueAt === null) throw nothingToSkipTo();
    return { ...task, dueAt, repeatsFrom: task.repeatsFrom ?? task.dueAt, turn: task.turn + 1, untouched: false };
  }),

  approve: on.record('approve', noInput, (task, _input, context) => {
    mustBeAdmin(context);
    if (task.status !== 'pending_approval') return task;
    announceVerdict(task, 'approved', context);
    return { ...task, status: 'active' };
  }),

  reject: on.record('reject', noInput, (task, _input, context) => {
    mustBeAdmin(context);
    if (task.status !== 'pending_approval') throw alreadyApproved();
    announceVerdict(task, 'rejected', context);
    context.draft.remove(tasks, task);
    return null;
  }),
};
