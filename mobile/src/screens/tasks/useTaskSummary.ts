import { isOverdue } from '@porchlight/domain/tasks/listing';
import { tasks } from '@porchlight/domain/tasks/task';
import { useMemo } from 'react';
import { useDates } from '../../state/dates';
import { useRecords } from '../../state/records';

export function useTaskSummary(): string {
  const all = useRecords(tasks);
  const dates = useDates();
  return useMemo(() => {
    const open = all.filter((task) => task.status === 'active');
    const overdue = open.filter((task) => isOverdue(task, dates)).length;
    return open.length === 0 ? 'Nothing to do' : `${open.length} to do${overdue > 0 ? ` · ${overdue} overdue` : ''}`;
  }, [all, dates]);
}
