import { shorten } from '@porchlight/domain/core/text';
import { mayTick, taskActions } from '@porchlight/domain/tasks/actions';
import { nextDue, remainingRepeat } from '@porchlight/domain/tasks/repeats';
import { taskFields, type Task } from '@porchlight/domain/tasks/task';
import { confirmFirst } from '../../components/ask';
import type { Exit } from '../../components/EditorPage';
import { toast } from '../../components/toast';
import { useAct } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import type { FormStatus } from '../../state/useForm';
import { useVerdicts } from './useVerdicts';

/** The buttons under a task's editor. */
export function useTaskExits(task: Task | undefined, form: FormStatus): (Exit | false)[] {
  const act = useAct();
  const dates = useDates();
  const { me } = useHousehold();
  const { approve, reject } = useVerdicts();
  if (!task) return [];
  if (task.status === 'pending_approval' && me.role === 'admin') {
    const saveAndApprove = async (): Promise<unknown> => (await form.submit()) && approve(task);
    return [
      { label: 'Approve', icon: 'checkmark', kind: 'quiet', run: saveAndApprove },
      { label: 'Reject', run: () => reject(task) },
    ];
  }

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
    const putBack = (): unknown =>
      act(taskActions.create, { ...taskFields.parse(task), id: task.id, rrule: remainingRepeat(task) });
    if (canUndo && result === null) toast(`Deleted: ${shorten(task.title, 40)}`, { label: 'Undo', onPress: putBack });
    return result;
  };
  const canSkip = !form.isDirty && task.status === 'active' && mayTick(me, task) && nextDue(task) !== null;
  return [
    canSkip && { label: 'Skip this time', icon: 'play-skip-forward-outline', kind: 'quiet', run: skip },
    { label: 'Delete task', run: remove },
  ];
}
