import { counted } from '@porchlight/domain/core/text';
import { confirmFirst } from '../../components/ask';
import { toastProblem } from '../../components/toast';
import { startAfresh } from '../../navigation/go';
import { UNSENT_PHOTO_KEYS } from '../../photos/photoQueue';
import { useGate, useVisit } from '../../state/contexts';

/** Asks first, and says so if changes would be lost. */
export function useSignOut(): () => Promise<void> {
  const gate = useGate();
  const visit = useVisit();
  return async () => {
    await visit.engine.outbox.adopt();
    const changes = visit.engine.outbox.all().filter(({ state }) => state === 'waiting' || state === 'parked');
    const unsent = changes.length + (await visit.store.keys(UNSENT_PHOTO_KEYS)).length;
    const message =
      unsent > 0
        ? `${counted(unsent, 'change hasn’t', 'changes haven’t')} been sent yet, and will be lost. Go online first to keep everything.`
        : 'Your households will be cleared from this device. They’ll be here when you sign in again.';
    if (!(await confirmFirst('Sign out?', message, unsent > 0 ? 'Sign out anyway' : 'Sign out'))) return;
    startAfresh();
    await gate.signOut(visit).catch(toastProblem);
  };
}
