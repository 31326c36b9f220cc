import type { Alert } from '../alerts/alert';
import type { RuleContext } from '../core/action';
import { mayOpen } from '../core/modules';
import { currentMembers, type Member } from '../households/household';
import { linkToTask, type Task } from './task';

/** Nobody is told of what they did themselves, or of a task that they couldn't open. */
function tell({ members, actor, draft }: RuleContext, isConcerned: (member: Member) => boolean, alert: Alert): void {
  const told = currentMembers(members)
    .filter((member) => member.id !== actor.userId && mayOpen(member, 'tasks') && isConcerned(member))
    .map((member) => member.id);
  draft.notify(told, alert);
}

function nameOf(userId: string, { members }: RuleContext): string {
  return members.find((member) => member.id === userId)?.displayName ?? 'Someone';
}

function tellAssigned(task: Task, byId: string, except: readonly string[], context: RuleContext): void {
  tell(context, ({ id }) => task.assignees.includes(id) && !except.includes(id), {
    kind: 'assigned',
    title: `${nameOf(byId, context)} assigned you a task`,
    body: task.title,
    link: linkToTask(task),
  });
}

/** Tells those whom a new or edited task has come to concern, and returns it. */
export function announced(task: Task, before: Task | null, context: RuleContext): Task {
  const { userId } = context.actor;
  if (task.status === 'active') tellAssigned(task, userId, before?.assignees ?? [], context);
  if (task.status === 'pending_approval' && before?.status !== task.status) {
    tell(context, ({ role }) => role === 'admin', {
      kind: 'approval',
      title: `${nameOf(userId, context)}’s task needs approval`,
      body: task.title,
      link: { householdId: task.householdId, page: 'Tasks', params: { show: 'pending', id: task.id } },
    });
  }
  return task;
}

export function announceVerdict(task: Task, verdict: 'approved' | 'rejected', context: RuleContext): void {
  tell(context, ({ id }) => id === task.createdBy, {
    kind: 'verdict',
    title: `${nameOf(context.actor.userId, context)} ${verdict} your task`,
    body: task.title,
    link: verdict === 'approved' ? linkToTask(task) : { householdId: task.householdId, page: 'Tasks', params: {} },
  });
  if (verdict === 'approved') tellAssigned(task, task.createdBy, [task.createdBy], context);
}
