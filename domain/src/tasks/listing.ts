import { boundedMemo, entryOf, groupBy } from '../core/lists';
import { compareText, fold, searchFor } from '../core/text';
import { isDay, midnightOf, wallOf, type Day } from '../time/moments';
import { DAY, toWall, WEEK, type Wall, type Zone } from '../time/zones';
import type { Task } from './task';

export interface TaskFilter {
  query?: string;
  /** A member's id, or `nobody`. */
  assignee?: string;
  status?: 'open' | 'overdue' | 'done';
  dueFrom?: Day;
  dueTo?: Day;
}

const GROUPS = ['overdue', 'today', 'week', 'later', 'undated', 'done'] as const;
export type TaskGroup = (typeof GROUPS)[number];

/** Where and when the list is looked at. */
export interface Viewpoint {
  now: number;
  zone: Zone;
}

const deadlines = new WeakMap<Zone, ReturnType<typeof boundedMemo<string, Wall>>>();

/** On the viewer's clock. A date is due at its very end, since it is overdue only once it has passed. */
function deadline({ dueAt }: Task, zone: Zone): Wall {
  if (dueAt === null) return Infinity;
  const known = entryOf(deadlines, zone, () => boundedMemo<string, Wall>(50_000));
  return known(dueAt, () => wallOf(dueAt, zone) + (isDay(dueAt) ? DAY - 1 : 0));
}

export function isOverdue(task: Task, { now, zone }: Viewpoint): boolean {
  return task.status === 'active' && deadline(task, zone) < toWall(now, zone);
}

const searchable = new WeakMap<Task, string>();

export function filterTasks(all: readonly Task[], filter: TaskFilter, view: Viewpoint): Task[] {
  const { query, assignee, status, dueFrom, dueTo } = filter;
  const matches = query?.trim() ? searchFor(query) : null;
  const earliest = dueFrom ? Date.parse(dueFrom) : -Infinity;
  const tooLate = dueTo ? Date.parse(dueTo) + DAY : Infinity;
  return all.filter((task) => {
    if (status && (status === 'done') !== (task.status === 'done')) return false;
    if (status === 'overdue' && !isOverdue(task, view)) return false;
    if (assignee && !(assignee === 'nobody' ? task.assignees.length === 0 : task.assignees.includes(assignee)))
      return false;
    if (dueFrom ?? dueTo) {
      const due = deadline(task, view.zone);
      if (due < earliest || due >= tooLate) return false;
    }
    return !matches || matches(entryOf(searchable, task, () => fold(`${task.title} ${task.notes ?? ''}`)));
  });
}

const byAge = (a: Task, b: Task): number => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export function inOrderOfAsking(pending: readonly Task[]): Task[] {
  return [...pending].sort(byAge);
}

/** The groups that have tasks, in order: the soonest due first, and the latest completed first. */
export function groupTasks(all: readonly Task[], { now, zone }: Viewpoint): { group: TaskGroup; tasks: Task[] }[] {
  const wallNow = toWall(now, zone);
  const today = midnightOf(wallNow);
  const groups = groupBy(
    all.map((task) => ({ task, due: deadline(task, zone) })),
    ({ task, due }): TaskGroup => {
      if (task.status === 'done') return 'done';
      if (due === Infinity) return 'undated';
      if (due < wallNow) return 'overdue';
      return due < today + DAY ? 'today' : due < today + WEEK ? 'week' : 'later';
    },
  );
  return GROUPS.flatMap((group) => {
    const sorted = groups
      .get(group)
      ?.sort(
        (a, b) =>
          compareText(b.task.completedAt ?? '', a.task.completedAt ?? '') || a.due - b.due || byAge(a.task, b.task),
      );
    return sorted ? [{ group, tasks: sorted.map(({ task }) => task) }] : [];
  });
}

/** What is still to do by the end of today. */
export function tasksForToday(all: readonly Task[], view: Viewpoint): Task[] {
  const tomorrow = midnightOf(toWall(view.now, view.zone)) + DAY;
  const due = all.filter((task) => task.status === 'active' && deadline(task, view.zone) < tomorrow);
  return groupTasks(due, view).flatMap((group) => group.tasks);
}
