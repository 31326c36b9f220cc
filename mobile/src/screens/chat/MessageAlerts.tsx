import { useEffect, type ReactNode } from 'react';
import { useDevice, useVisit } from '../../state/contexts';
import { announceMessages } from './announcer';

export function MessageAlerts(): ReactNode {
  const visit = useVisit();
  const { notifier } = useDevice();
  useEffect(() => announceMessages(visit, notifier), [visit, notifier]);
  return null;
}
