import type { ReactNode } from 'react';

export function PhoneCalendarKeeper(): ReactNode {
  return null;
}
