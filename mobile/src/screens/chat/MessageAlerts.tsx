import { useEffect, type ReactNode } from 'react';
import { useDevice, useVisit } from '../../state/contexts';
import { keepAnnouncing } from '../../notifications/announcer';

export function MessageAlerts(): ReactNode {
  const visit = useVisit();
  const { notifier } = useDevice();
  useEffect(() => keepAnnouncing(visit, notifier), [visit, notifier]);
  return null;
}
