import { entryOf } from '@porchlight/domain/core/lists';
import type { Visit } from '../auth/gate';
import type { Device } from '../device/device';
import { PhoneCalendarSync } from './sync';

type Phone = Pick<Device, 'phoneCalendar' | 'clock' | 'newKey'>;
type Person = Pick<Visit, 'engine' | 'remembered'>;

const syncs = new WeakMap<Person, PhoneCalendarSync>();

/** The signed-in person's one sync, or null in a browser. */
export function phoneSyncFor(device: Phone, visit: Person): PhoneCalendarSync | null {
  const app = device.phoneCalendar;
  return app && entryOf(syncs, visit, () => new PhoneCalendarSync(app, visit, device));
}

/** The calendar's share of a background turn, once the engine has synced. */
export async function syncCalendarUnseen(device: Phone, visit: Person): Promise<void> {
  const sync = phoneSyncFor(device, visit);
  await (visit.engine.health.getState().isSignedOut ? sync?.clearPhone() : sync?.syncBothWays());
}
