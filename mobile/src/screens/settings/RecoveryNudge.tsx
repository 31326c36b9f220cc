import type { ReactNode } from 'react';

export function RecoveryNudge(): ReactNode {
  return null;
}
