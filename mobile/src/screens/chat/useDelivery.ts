import { useStore } from 'zustand';
import type { IconName } from '../../components/Icon';
import { useEngine } from '../../state/contexts';

/** How far a message has got towards the server, as an icon and its meaning. */
export function useDelivery(messageId: string): { name: IconName; label: string } {
  const state = useStore(
    useEngine().outbox.entries,
    (entries) => entries.find(({ action, touches }) => action === 'create' && touches.includes(messageId))?.state,
  );
  if (state === 'waiting') return { name: 'time-outline', label: 'Waiting to send' };
  return state === 'parked'
    ? { name: 'alert-circle', label: 'Couldn’t be sent' }
    : { name: 'checkmark', label: 'Sent' };
}
