import type { ReactNode } from 'react';

export function PhotoKeeper(): ReactNode {
  return null;
}
