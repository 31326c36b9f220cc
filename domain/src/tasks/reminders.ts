import type { Reminder, ReminderSource } from '../alerts/reminder';
import { isWithin, minutesBefore, whenInWords } from '../alerts/timing';
import { linkToTask, tasks } from './task';

export const taskReminders: ReminderSource = {
  space: 'household',
  module: 'tasks',
  reads: [tasks],
  plan(view, horizon, writeTime) {
    const { userId } = view.me;
    const reminders: Reminder[] = [];
    for (const task of view.rows(tasks)) {
      const { dueAt, reminderMinutes, assignees } = task;
      if (task.status !== 'active' || dueAt === null || reminderMinutes === null) continue;
      if (assignees.length > 0 ? !assignees.includes(userId) : task.createdBy !== userId) continue;
      const at = minutesBefore(dueAt, reminderMinutes, horizon.zone);
      if (!isWithin(at, horizon)) continue;
      reminders.push({
        kind: 'task',
        key: `${task.id}/${dueAt}/${reminderMinutes}`,
        at,
        title: task.title,
        body: `Due ${whenInWords(dueAt, at, horizon.zone, writeTime)}`,
        link: linkToTask(task),
      });
    }
    return reminders;
  },
};
