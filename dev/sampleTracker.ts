import type { CarrierTracker } from '../backend/src/services/parcels/carrierTracker';

export function sampleTracker(_clock: { now(): number }): CarrierTracker {
  return {};
}
