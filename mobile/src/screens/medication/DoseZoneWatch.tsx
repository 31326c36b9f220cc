import type { ReactNode } from 'react';

export function DoseZoneWatch(): ReactNode {
  return null;
}
