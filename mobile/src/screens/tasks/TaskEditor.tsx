import { shorten } from '@porchlight/domain/core/text';
import { mayTick, taskActions } from '@porchlight/domain/tasks/actions';
import { nextDue, placeInRepeat, remainingRepeat } from '@porchlight/domain/tasks/repeats';
import { taskFields, type Task } from '@porchlight/domain/tasks/task';
import { dayOf, momentOn, timeOf, type Day } from '@porchlight/domain/time/moments';
import { followStart } from '@porchlight/domain/time/repeatChanges';
import type { ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { DateField, TimeField } from '../../components/DateField';
import { EditorPage, type Exit } from '../../components/EditorPage';
import { Field } from '../../components/Field';
import { Columns } from '../../components/layout';
import { PeoplePicker } from '../../components/PeoplePicker';
import { ReminderPicker } from '../../components/ReminderPicker';
import { RepeatPicker } from '../../components/RepeatPicker';
import { TitleField } from '../../components/TitleField';
import { toast } from '../../components/toast';
import { useAct, useSubmit } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useForm } from '../../state/useForm';

function useExits(task: Task | undefined, isDirty: boolean): (Exit | false)[] {
  const act = useAct();
  const dates = useDates();
  const { me } = useHousehold();
  if (!task) return [];

  const skip = async (): Promise<unknown> => {
    const moved = await act(taskActions.skip, task.id, { from: task.dueAt ?? undefined });
    if (moved?.dueAt) toast(`Next due: ${dates.dayAndTime(moved.dueAt)}`);
    return moved;
  };
  const remove = async (): Promise<unknown> => {
    // Adding it again could not bring back who did it and when, or that it awaits approval.
    const canUndo = task.status === 'active';
    if (!canUndo && !(await confirmFirst('Delete this task?', `“${task.title}” will go for everyone.`, 'Delete')))
      return false;
    const result = await act(taskActions.delete, task.id);
    const putBack = (): unknown => act(taskActions.create, { ...taskFields.parse(task), rrule: remainingRepeat(task) });
    if (canUndo && result === null) toast(`Deleted: ${shorten(task.title, 40)}`, { label: 'Undo', onPress: putBack });
    return result;
  };
  const canSkip = !isDirty && task.status === 'active' && mayTick(me, task) && nextDue(task) !== null;
  return [
    canSkip && { label: 'Skip this time', icon: 'play-skip-forward-outline', kind: 'quiet', run: skip },
    { label: 'Delete task', run: remove },
  ];
}

export function TaskEditor({ task }: { task?: Task }): ReactNode {
  const submit = useSubmit();
  const { zone, today, region } = useDates();
  const { me, household } = useHousehold();
  const form = useForm(
    {
      title: task?.title ?? '',
      notes: task?.notes ?? '',
      assignees: task?.assignees ?? [],
      dueAt: task?.dueAt ?? null,
      timeZone: task?.timeZone ?? region.timeZone,
      rrule: task?.rrule ?? null,
      reminderMinutes: task?.reminderMinutes ?? null,
    },
    (values, changes) => (task ? submit(taskActions.edit, task.id, changes) : submit(taskActions.create, values)),
  );
  const { dueAt, rrule, reminderMinutes } = form.values;
  const day = dueAt && dayOf(dueAt, zone);
  const time = dueAt && timeOf(dueAt, zone);
  const repeatsFrom = (task && placeInRepeat(form.values, task).repeatsFrom) ?? dueAt ?? today;

  // The person chose the time on their own clock, so that is the clock that it repeats by.
  const setDue = (newDay: Day, newTime: string | null): void =>
    form.set({
      dueAt: momentOn(newDay, newTime, zone),
      timeZone: region.timeZone,
      rrule: rrule && followStart(rrule, day ?? newDay, newDay),
    });

  return (
    <EditorPage title={task ? 'Edit task' : 'New task'} form={form} exits={useExits(task, form.isDirty)}>
      {me.role === 'child' && household.childTaskApproval && (
        <Callout
          kind="warning"
          icon="hourglass-outline"
          text={
            task?.status === 'pending_approval'
              ? 'This task is waiting for an administrator.'
              : 'An administrator will check this once you save it.'
          }
        />
      )}
      <TitleField label="Title" placeholder="What needs doing?" autoFocus={!task} {...form.bind('title')} />
      <PeoplePicker label="Who" {...form.bind('assignees')} />
      <Columns>
        <DateField
          label="Due"
          value={day}
          error={form.errors.dueAt}
          onChange={(picked) => setDue(picked, time)}
          onClear={() => form.set({ dueAt: null, rrule: null, reminderMinutes: null })}
        />
        <TimeField
          label="Time"
          placeholder="Any time"
          value={time}
          onChange={(picked) => setDue(day ?? today, picked)}
          onClear={() => setDue(day ?? today, null)}
        />
      </Columns>
      <Rows>
        <RepeatPicker
          {...form.bind('rrule')}
          start={dayOf(repeatsFrom, zone)}
          onStartChange={(first) => setDue(first, time)}
          onChange={(rule) => form.set({ rrule: rule, dueAt: dueAt ?? (rule && today) })}
        />
        <ReminderPicker
          isSingle
          isDateOnly={time === null}
          value={reminderMinutes === null ? [] : [reminderMinutes]}
          onChange={([minutes = null]) =>
            form.set({ reminderMinutes: minutes, dueAt: dueAt ?? (minutes === null ? null : today) })
          }
        />
      </Rows>
      <Field label="Notes" multiline {...form.bind('notes')} />
    </EditorPage>
  );
}
