export const PARCEL_STATUSES = ['registered', 'in_transit', 'out_for_delivery', 'delivered', 'exception'] as const;
type ParcelStatus = (typeof PARCEL_STATUSES)[number];

/** The statuses, and one more: a parcel that waits at a locker or a shop is out for delivery until it is fetched. */
export const STAGES = [
  'registered',
  'in_transit',
  'out_for_delivery',
  'ready_to_collect',
  'delivered',
  'exception',
] as const;
export type Stage = (typeof STAGES)[number];

export const STAGE_NAMES: Record<Stage, string> = {
  registered: 'Registered',
  in_transit: 'In transit',
  out_for_delivery: 'Out for delivery',
  ready_to_collect: 'Ready to collect',
  delivered: 'Delivered',
  exception: 'Needs attention',
};

/** How far along its way a parcel is. */
export const STAGE_STEPS: Record<Stage, number> = {
  registered: 1,
  in_transit: 2,
  exception: 2,
  out_for_delivery: 3,
  ready_to_collect: 3,
  delivered: 4,
};

interface Standing {
  status: ParcelStatus;
  readyToCollect: boolean;
}

export function stageOf({ status, readyToCollect }: Standing): Stage {
  return readyToCollect ? 'ready_to_collect' : status;
}

export function standingAt(stage: Stage): Standing {
  const readyToCollect = stage === 'ready_to_collect';
  return { status: readyToCollect ? 'out_for_delivery' : stage, readyToCollect };
}
