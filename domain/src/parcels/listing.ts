import { compareText } from '../core/text';
import type { Parcel } from './parcel';
import { stageOf, type Stage } from './stages';

const BY_URGENCY: Stage[] = [
  'exception',
  'ready_to_collect',
  'out_for_delivery',
  'in_transit',
  'registered',
  'delivered',
];

/** Those that need someone come first, then the nearest to the door, then the latest to have moved. */
export function byUrgency(a: Parcel, b: Parcel): number {
  return (
    BY_URGENCY.indexOf(stageOf(a)) - BY_URGENCY.indexOf(stageOf(b)) ||
    compareText(b.statusAt, a.statusAt) ||
    compareText(a.id, b.id)
  );
}

export function isExpected(parcel: Parcel): boolean {
  return parcel.status !== 'delivered';
}
