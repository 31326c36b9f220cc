import type { ReactNode } from 'react';

export function BinDutyTile(): ReactNode {
  return null;
}
