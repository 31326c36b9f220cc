import { z } from 'zod';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { carrierIdFor, plainTrackingNo } from './carriers';
import { PARCEL_STATUSES, STAGES } from './stages';

export const PARCEL_LIMITS = { trackingNo: 50, events: 200, eventText: 300 } as const;

const NO_NUMBER = 'Enter the tracking number.';

export const parcelFields = z.object({
  trackingNo: z
    .string(NO_NUMBER)
    .overwrite(plainTrackingNo)
    .min(1, NO_NUMBER)
    .regex(/^(?:[\w./-]*\w)?$/, 'Enter just the number: its letters and digits, and not a link.')
    .max(PARCEL_LIMITS.trackingNo, `A tracking number has up to ${PARCEL_LIMITS.trackingNo} characters.`),
  carrier: field.name('Choose a carrier.').overwrite(carrierIdFor),
  label: field.name('Say what is in the parcel.'),
});

export const stageField = z.enum(STAGES, `Choose one of these statuses: ${STAGES.join(', ')}.`);

const eventSchema = z.object({
  at: field.instant,
  text: z.string(),
  location: z.string().nullable(),
  /** Who set it by hand. Null for the carrier's own. */
  by: field.id.nullable(),
});
export type ParcelEvent = z.output<typeof eventSchema>;

const parcelSchema = parcelFields.extend({
  ...inHousehold,
  createdBy: field.id,
  createdAt: field.instant,
  status: z.enum(PARCEL_STATUSES),
  readyToCollect: z.boolean(),
  statusAt: field.instant,
  /** Who set the status, if that was done by hand. */
  statusBy: field.id.nullable(),
  /** What the carrier last said, which someone may since have corrected. */
  reportedStage: stageField.nullable(),
  /** Oldest first. */
  events: z.array(eventSchema),
  /** When the carrier last answered. */
  lastCheckedAt: field.instant.nullable(),
  /** Null once checks have stopped. A server moves it on without telling devices. */
  nextCheckAt: field.instant.nullable(),
});
export type Parcel = z.output<typeof parcelSchema>;

export const parcels: Collection<Parcel> = {
  name: 'parcels',
  noun: 'parcel',
  space: 'household',
  module: 'parcels',
  schema: parcelSchema,
  event: () => 'parcel.updated',
  author: (parcel) => parcel.createdBy,
};

export function isSameShipment(a: Parcel, b: Parcel): boolean {
  return a.carrier === b.carrier && a.trackingNo === b.trackingNo;
}
