import { carrierWithId } from '@porchlight/domain/parcels/carriers';
import type { CarrierTracker } from '../backend/src/services/parcels/carrierTracker';
import { scriptedTracker, type Journey } from '../test/support/scriptedTracker';

const JOURNEY: Journey = [
  [-36.5, 'registered', 'The sender has booked a collection'],
  [-14.9, 'in_transit', 'Sorted at the national hub', 'Rugby'],
  [-6.3, 'in_transit', 'Reached your local depot', 'Bristol'],
  [1.2, 'out_for_delivery', 'On the van', 'Bristol'],
  [3.6, 'delivered', 'Left in the porch'],
];

/** Sends any listed carrier's parcel on the same journey, which is well under way when the parcel is added. */
export function sampleTracker(clock: { now(): number }): CarrierTracker {
  return scriptedTracker(clock, ({ carrier }) => carrierWithId(carrier) && JOURNEY);
}
