import { counted } from '@porchlight/domain/core/text';
import { confirmFirst } from '../../components/ask';
import { toastProblem } from '../../components/toast';
import { startAfresh } from '../../navigation/go';
import { UNSENT_PHOTO_KEYS } from '../../photos/photoQueue';
import { useGate, useVisit } from '../../state/contexts';
import { KEPT_STEPS, type KeptStep } from '../notes/keptText';

/** Asks first, and says so if changes would be lost. */
export function useSignOut(): () => Promise<void> {
  const gate = useGate();
  const visit = useVisit();
  return async () => {
    await visit.engine.outbox.adopt();
    const changes = visit.engine.outbox.all().filter(({ state }) => state === 'waiting' || state === 'parked');
    const unsent = changes.length + (await visit.store.keys(UNSENT_PHOTO_KEYS)).length;
    const kept = visit.remembered.getState()[KEPT_STEPS] as KeptStep[] | undefined;
    const hasKeptText = Boolean(kept?.length) || visit.engine.outbox.all().some(({ state }) => state === 'refused');
    const losses = [
      unsent > 0 &&
        `${counted(unsent, 'change hasn’t', 'changes haven’t')} been sent yet, and will be lost. Go online first to keep everything.`,
      hasKeptText && 'Text that couldn’t be saved is waiting in Notes or Unsent changes, and will be lost.',
    ].filter(Boolean);
    const message =
      losses.join(' ') || 'Your households will be cleared from this device. They’ll be here when you sign in again.';
    if (!(await confirmFirst('Sign out?', message, losses.length > 0 ? 'Sign out anyway' : 'Sign out'))) return;
    startAfresh();
    await gate.signOut(visit).catch(toastProblem);
  };
}
