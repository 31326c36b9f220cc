import { useDevice, useVisit } from '../state/contexts';
import { phoneSyncFor } from './forVisit';
import type { PhoneCalendarSync } from './sync';

export function usePhoneSync(): PhoneCalendarSync | null {
  return phoneSyncFor(useDevice(), useVisit());
}
