import type { ReactNode } from 'react';

export function ParcelsTile(): ReactNode {
  return null;
}
