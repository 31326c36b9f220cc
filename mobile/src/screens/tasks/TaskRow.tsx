import { shorten } from '@porchlight/domain/core/text';
import { mayTick, taskActions } from '@porchlight/domain/tasks/actions';
import { isOverdue } from '@porchlight/domain/tasks/listing';
import type { Task } from '@porchlight/domain/tasks/task';
import { dayOf, isDay, isoInstant } from '@porchlight/domain/time/moments';
import { repeatInBrief } from '@porchlight/domain/time/repeatWords';
import { memo, type ReactNode } from 'react';
import { Avatars } from '../../components/Avatar';
import { briefly } from '../../components/briefly';
import { Facts, type Fact } from '../../components/Facts';
import { reminderInWords } from '../../components/ReminderPicker';
import { Row } from '../../components/Row';
import { ignoreSecondTap } from '../../components/TapShield';
import { Text } from '../../components/Text';
import { Tick } from '../../components/Tick';
import { toast } from '../../components/toast';
import { go } from '../../navigation/go';
import { useAct } from '../../state/actions';
import { useDevice } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';

export function useTaskFacts(task: Task): Fact[] {
  const dates = useDates();
  const { person } = useHousehold();
  const { dueAt, rrule, reminderMinutes, completedAt } = task;
  if (completedAt !== null)
    return [`Done by ${briefly(person(task.completedBy)?.displayName ?? 'someone')}`, dates.day(completedAt)];
  if (dueAt === null) return [];
  const isLaterToday = !isDay(dueAt) && dayOf(dueAt, dates.zone) === dates.today;
  const isLate = isOverdue(task, dates);
  return [
    {
      text: isLaterToday && !isLate ? dates.time(dueAt) : dates.dayAndTime(dueAt),
      tone: isLate ? 'danger' : undefined,
    },
    rrule && { icon: 'repeat', text: repeatInBrief(rrule) },
    !rrule &&
      reminderMinutes !== null && {
        icon: 'notifications-outline',
        text: reminderInWords(reminderMinutes, isDay(dueAt)),
      },
  ];
}

export function TaskTick({ task }: { task: Task }): ReactNode {
  const act = useAct();
  const { me } = useHousehold();
  const { clock } = useDevice();
  const reopen = (): unknown => act(taskActions.reopen, task.id);
  async function complete(): Promise<void> {
    const done = await act(taskActions.complete, task.id, { at: isoInstant(clock.now()) });
    if (done) toast(`Done: ${shorten(task.title, 40)}`, { label: 'Undo', onPress: reopen });
  }
  function toggle(isDone: boolean): unknown {
    ignoreSecondTap();
    return isDone ? complete() : reopen();
  }
  const isDisabled = task.status === 'pending_approval' || !mayTick(me, task);
  return <Tick label={task.title} value={task.status === 'done'} isDisabled={isDisabled} onChange={toggle} />;
}

export const TaskRow = memo(function TaskRow({ task }: { task: Task }): ReactNode {
  const { person } = useHousehold();
  const facts = useTaskFacts(task);
  const isDone = task.status === 'done';
  return (
    <Row
      before={<TaskTick task={task} />}
      title={
        <Text type={isDone ? 'body' : 'strong'} tone={isDone ? 'faint' : 'ink'} isStruck={isDone} lines={2}>
          {task.title}
        </Text>
      }
      detail={<Facts facts={facts} />}
      trailing={<Avatars people={task.assignees.flatMap((id) => person(id) ?? [])} />}
      onPress={() => go('Task', { id: task.id })}
    />
  );
});
