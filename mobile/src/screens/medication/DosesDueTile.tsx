import type { ReactNode } from 'react';

export function DosesDueTile(): ReactNode {
  return null;
}
