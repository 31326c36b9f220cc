import type { Stage } from '@porchlight/domain/parcels/stages';
import { isoInstant } from '@porchlight/domain/time/moments';
import { HOUR } from '@porchlight/domain/time/zones';
import type { CarrierTracker, Shipment } from '../../backend/src/services/parcels/carrierTracker';

/** What happens to a parcel, in order, and how many hours after it was added. */
export type Journey = [hours: number, status: Stage, text: string, location?: string][];

interface ScriptedTracker extends CarrierTracker {
  asked: Shipment[];
  /** The carriers that can't be reached just now. */
  down: Set<string>;
}

/** Tells as much of each parcel's journey as has happened by the clock. A number with no journey is unknown to it. */
export function scriptedTracker(
  clock: { now(): number },
  journeyOf: (shipment: Shipment) => Journey | undefined,
): ScriptedTracker {
  return {
    asked: [],
    down: new Set(),
    async track(shipment) {
      this.asked.push(shipment);
      if (this.down.has(shipment.carrier)) throw new Error(`${shipment.carrier} can’t be reached`);
      const steps = journeyOf(shipment)
        ?.map(([hours, status, text, location = null]) => {
          return { at: isoInstant(Date.parse(shipment.addedAt) + hours * HOUR), status, text, location };
        })
        .filter(({ at }) => Date.parse(at) <= clock.now());
      return steps ? { status: steps.at(-1)?.status ?? 'registered', events: steps } : null;
    },
  };
}
