import { isSameShipment, parcels, type Parcel } from '@porchlight/domain/parcels/parcel';
import { announceStage, isLongDelivered, withReport } from '@porchlight/domain/parcels/progress';
import { stageOf } from '@porchlight/domain/parcels/stages';
import type { Backend } from '../../backend';
import { householdSpace } from '../spaces';
import type { OpenSpace } from '../write';
import type { CarrierTracker } from './carrierTracker';

/** Asks after one parcel and stores what is new, or ends its checks if it was delivered long enough ago. */
export async function checkParcel({ ledger, clock }: Backend, tracker: CarrierTracker, claimed: Parcel): Promise<void> {
  // While the carrier was answering, the parcel may have been deleted or given another number.
  const change = (edit: (parcel: Parcel, space: OpenSpace, now: string) => void): Promise<void> =>
    ledger.write([householdSpace(claimed.householdId)], async ({ spaces, now }) => {
      const space = spaces.get(claimed.householdId);
      const parcel = await space?.draft.get(parcels, claimed.id);
      if (space && parcel && isSameShipment(parcel, claimed)) edit(parcel, space, now);
    });

  if (isLongDelivered(claimed, clock.now())) {
    return change((parcel, { draft }) => {
      if (isLongDelivered(parcel, clock.now())) draft.put(parcels, { ...parcel, nextCheckAt: null });
    });
  }

  const { carrier, trackingNo, createdAt } = claimed;
  const report = await tracker.track({ carrier, trackingNo, addedAt: createdAt });
  if (!report) return;
  await change((parcel, space, now) => {
    const checked = space.draft.put(parcels, withReport(parcel, report, now));
    if (stageOf(checked) !== stageOf(parcel)) announceStage(checked, space);
  });
}
