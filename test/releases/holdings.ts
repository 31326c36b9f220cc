import { COLLECTIONS } from '@porchlight/domain/registry';
import type { SyncingDevice } from '../support/syncingDevice';

/** All that a device shows, by collection and id. */
export async function holdingsOf(device: SyncingDevice) {
  const holdings = {};
  for (const collection of COLLECTIONS) {
    for (const row of await device.shows(collection)) holdings[`${collection.name} ${row.id}`] = row;
  }
  return holdings;
}
