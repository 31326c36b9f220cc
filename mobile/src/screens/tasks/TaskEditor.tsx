import { taskActions } from '@porchlight/domain/tasks/actions';
import { placeInRepeat } from '@porchlight/domain/tasks/repeats';
import type { Task } from '@porchlight/domain/tasks/task';
import { dayOf, momentOn, timeOf, type Day } from '@porchlight/domain/time/moments';
import { followStart } from '@porchlight/domain/time/repeatChanges';
import type { ReactNode } from 'react';
import { briefly } from '../../components/briefly';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { DateField, TimeField } from '../../components/DateField';
import { EditorPage } from '../../components/EditorPage';
import { Field } from '../../components/Field';
import { Columns } from '../../components/layout';
import { PeoplePicker } from '../../components/PeoplePicker';
import { ReminderPicker } from '../../components/ReminderPicker';
import { RepeatPicker } from '../../components/RepeatPicker';
import { TitleField } from '../../components/TitleField';
import { toast } from '../../components/toast';
import { useSubmit } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useForm } from '../../state/useForm';
import { useTaskExits } from './useTaskExits';

/** Says so if a task is done, or has to be approved. */
function Standing({ task }: { task?: Task }): ReactNode {
  const dates = useDates();
  const { me, household, person } = useHousehold();
  if (task?.status === 'pending_approval')
    return (
      <Callout
        kind="warning"
        icon="hourglass-outline"
        text={`This task is waiting for ${me.role === 'admin' ? 'your approval' : 'an administrator'}.`}
      />
    );
  if (me.role === 'child' && household.childTaskApproval)
    return (
      <Callout kind="warning" icon="hourglass-outline" text="An administrator will check this once you save it." />
    );
  if (!task?.completedAt) return null;
  const doer = briefly(person(task.completedBy)?.displayName ?? 'someone');
  return (
    <Callout
      kind="good"
      icon="checkmark-circle-outline"
      text={`Done by ${doer} · ${dates.dayAndTime(task.completedAt)}`}
    />
  );
}

export function TaskEditor({ task, isForToday }: { task?: Task; isForToday?: boolean }): ReactNode {
  const submit = useSubmit();
  const { zone, today, region } = useDates();
  const form = useForm(
    {
      title: task?.title ?? '',
      notes: task?.notes ?? '',
      assignees: task?.assignees ?? [],
      dueAt: task?.dueAt ?? (isForToday ? today : null),
      timeZone: task?.timeZone ?? region.timeZone,
      rrule: task?.rrule ?? null,
      reminderMinutes: task?.reminderMinutes ?? null,
    },
    async (values, changes) => {
      if (task) return submit(taskActions.edit, task.id, changes);
      await submit(taskActions.create, values);
      toast('Task added');
    },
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
    <EditorPage title={task ? 'Edit task' : 'New task'} form={form} exits={useTaskExits(task, form)}>
      <Standing task={task} />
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
