import type { ReactNode } from 'react';

export function MessageAlerts(): ReactNode {
  return null;
}
