import { entryOf } from '@porchlight/domain/core/lists';
import type { Visit } from '../auth/gate';
import { useDevice, useVisit } from '../state/contexts';
import { PhoneCalendarSync } from './sync';

const syncs = new WeakMap<Visit, PhoneCalendarSync>();

/** The signed-in person's one sync, or null in a browser. */
export function usePhoneSync(): PhoneCalendarSync | null {
  const [visit, device] = [useVisit(), useDevice()];
  const app = device.phoneCalendar;
  return app && entryOf(syncs, visit, () => new PhoneCalendarSync(app, visit, device));
}
