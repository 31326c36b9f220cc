import { shorten } from '@porchlight/domain/core/text';
import { taskActions } from '@porchlight/domain/tasks/actions';
import type { Task } from '@porchlight/domain/tasks/task';
import { confirmFirst } from '../../components/ask';
import { ignoreSecondTap } from '../../components/TapShield';
import { toast } from '../../components/toast';
import { useAct } from '../../state/actions';

/** An administrator's two answers to a child's task. */
export function useVerdicts(): Record<'approve' | 'reject', (task: Task) => Promise<unknown>> {
  const act = useAct();
  return {
    async approve({ id }) {
      ignoreSecondTap();
      const approved = await act(taskActions.approve, id);
      if (approved) toast(`Approved: ${shorten(approved.title, 40)}`);
      return approved;
    },
    reject: async ({ id, title }) =>
      (await confirmFirst('Reject this task?', `“${title}” will be deleted.`, 'Reject')) && act(taskActions.reject, id),
  };
}
