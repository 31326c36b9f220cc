import type { AlertKind } from '@porchlight/domain/alerts/alert';
import type { Role } from '@porchlight/domain/core/modules';
import type { IconName } from '../../components/Icon';

interface KindLook {
  title: string;
  detail: string;
  icon: IconName;
  /** The only role that ever gets it. */
  role?: Role;
}

export const KIND_LOOKS: Record<AlertKind, KindLook> = {
  task: { title: 'Tasks', detail: 'When one of yours is due', icon: 'checkbox' },
  event: { title: 'Events', detail: 'Before they start', icon: 'calendar' },
  dose: { title: 'Medication', detail: 'At the time of each dose', icon: 'medkit' },
  bin: { title: 'Bins', detail: 'The evening before a collection', icon: 'trash' },
  vaccine: { title: 'Pet vaccines', detail: 'A week before, and on the day', icon: 'paw' },
  message: { title: 'Chat messages', detail: 'While you aren’t in the chat', icon: 'chatbubbles' },
  assigned: { title: 'Assigned tasks', detail: 'When someone gives you one', icon: 'person-add' },
  approval: { title: 'Tasks to approve', detail: 'When a child suggests one', icon: 'hourglass', role: 'admin' },
  verdict: { title: 'Your suggestions', detail: 'When one is approved or rejected', icon: 'clipboard', role: 'child' },
  parcel: { title: 'Parcels', detail: 'At each stage of a delivery', icon: 'cube' },
  refill: { title: 'Refills', detail: 'When a medicine runs low', icon: 'bag-add' },
};
