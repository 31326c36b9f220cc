import type { ReactNode } from 'react';

export function MoodButton(): ReactNode {
  return null;
}
