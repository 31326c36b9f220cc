import { tasks } from '@porchlight/domain/tasks/task';
import { useMemo } from 'react';
import type { Section } from '../../navigation/section';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';
import { NewTaskPage, TaskPage } from './TaskPage';
import { TasksPage } from './TasksPage';
import { useTaskSummary } from './useTaskSummary';

declare module '../../navigation/section' {
  interface RouteParams {
    Tasks: { show?: 'pending' } | undefined;
    NewTask: { due?: 'today' } | undefined;
    Task: { id: string };
  }
}

export const tasksSection: Section = {
  module: 'tasks',
  title: 'Tasks',
  icon: 'checkbox',
  pages: [
    { name: 'Tasks', path: 'tasks', page: () => TasksPage },
    { name: 'NewTask', path: 'tasks/new', page: () => NewTaskPage, coversTabs: true },
    { name: 'Task', path: 'tasks/:id', page: () => TaskPage, coversTabs: true },
  ],
  useSummary: useTaskSummary,
  useBadge() {
    const all = useRecords(tasks);
    const waiting = useMemo(() => all.filter((task) => task.status === 'pending_approval').length, [all]);
    return useHousehold().me.role === 'admin' ? waiting : 0;
  },
};
