import { isLastAdmin } from '@porchlight/domain/households/departure';
import { ask, confirmFirst } from '../../components/ask';
import { toast, toastProblem } from '../../components/toast';
import { startAfresh } from '../../navigation/go';
import { useEngine } from '../../state/contexts';
import { useChosenHouseholdId, useHousehold } from '../../state/household';
import { useDesk } from '../members/useDesk';

/** Goes back to the picker, once the server has agreed that the open household is no longer this person's. */
export function useFarewell(): (message: string) => Promise<void> {
  const engine = useEngine();
  const [, choose] = useChosenHouseholdId();
  return async (message) => {
    startAfresh();
    await engine.refresh(engine.userId);
    choose('');
    toast(message);
  };
}

/** Asks first, or says why they can't yet. */
export function useLeave(): () => Promise<unknown> {
  const { household, members, me } = useHousehold();
  const desk = useDesk();
  const farewell = useFarewell();
  return async () => {
    if (isLastAdmin(members, me.id)) {
      const message = 'Choose someone in Members and make them an administrator. Then you can leave.';
      return ask({ title: 'You’re the only administrator', message, answers: [], cancelLabel: 'OK' });
    }
    const message =
      'What you shared stays, under your name. Your personal records here are deleted, and you’ll need a new invite to come back.';
    if (await confirmFirst(`Leave ${household.name}?`, message, 'Leave'))
      await desk.leave().then(() => farewell(`You left ${household.name}`), toastProblem);
  };
}
