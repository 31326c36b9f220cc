import type { ReactNode } from 'react';

export function AlertKeeper(): ReactNode {
  return null;
}
