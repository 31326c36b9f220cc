import { z } from 'zod';
import type { Link } from '../alerts/alert';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';

export const taskFields = z.object({
  title: field.name('Give the task a title.'),
  notes: field.notes,
  assignees: field.people,
  dueAt: field.moment.nullable(),
  timeZone: field.timeZone,
  reminderMinutes: field.reminderOffset.nullable(),
  rrule: field.orNull(field.line(500)),
});

const taskSchema = taskFields.extend({
  ...inHousehold,
  status: z.enum(['pending_approval', 'active', 'done']),
  createdBy: field.id,
  createdAt: field.instant,
  completedBy: field.id.nullable(),
  completedAt: field.instant.nullable(),
  /** The due date that the repeat counts from, so that a short month or a clock change leaves no trace. */
  repeatsFrom: field.moment.nullable(),
  /** Which time this is, for a repeat that ends after so many. */
  turn: z.int(),
  /** Made by ticking the one before, and not changed since. */
  untouched: z.boolean(),
});
export type Task = z.output<typeof taskSchema>;

export const tasks: Collection<Task> = {
  name: 'tasks',
  noun: 'task',
  space: 'household',
  module: 'tasks',
  schema: taskSchema,
  event: () => 'task.changed',
  author: (task) => task.createdBy,
  withoutMember: (task, userId) =>
    task.assignees.includes(userId) ? { ...task, assignees: task.assignees.filter((id) => id !== userId) } : task,
};

export function linkToTask({ id, householdId }: Task): Link {
  return { householdId, page: 'Task', params: { id } };
}
