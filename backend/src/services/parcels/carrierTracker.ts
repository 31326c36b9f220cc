import * as field from '@porchlight/domain/core/fields';
import { LIMITS } from '@porchlight/domain/core/limits';
import { shorten } from '@porchlight/domain/core/text';
import { PARCEL_LIMITS, stageField } from '@porchlight/domain/parcels/parcel';
import type { CarrierReport } from '@porchlight/domain/parcels/progress';
import axios from 'axios';
import { z } from 'zod';

/** All that leaves the server about a parcel. Carriers reuse numbers, and `addedAt` tells which parcel is meant. */
export interface Shipment {
  carrier: string;
  trackingNo: string;
  addedAt: string;
}

export interface CarrierTracker {
  /** Null for a carrier or a number that it doesn't know. It rejects when the carrier can't be reached. */
  track(shipment: Shipment): Promise<CarrierReport | null>;
}

const REPLY_BYTES = 1024 * 1024;
const REPLY_MS = 20_000;

const words = field.line(REPLY_BYTES);
const reply = z.object({
  status: stageField,
  events: z
    .array(
      z.object({
        at: field.instant,
        text: words.min(1).transform((text) => shorten(text, PARCEL_LIMITS.eventText)),
        location: words.nullish().transform((place) => (place ? shorten(place, LIMITS.name) : null)),
      }),
    )
    .nullish()
    .transform((events) => events ?? []),
});

/** Asks a service that the operator runs, which may well be on a private address. */
export function trackerAt(
  url: string,
  timeLimit: () => AbortSignal = () => AbortSignal.timeout(REPLY_MS),
): CarrierTracker {
  const client = axios.create({
    proxy: false,
    maxRedirects: 0,
    maxContentLength: REPLY_BYTES,
    validateStatus: (status) => status === 200 || status === 404,
    headers: { Accept: 'application/json', 'User-Agent': 'Porchlight' },
  });
  return {
    async track(shipment) {
      const { status, data } = await client.post<unknown>(url, shipment, { signal: timeLimit() });
      return status === 404 ? null : reply.parse(data);
    },
  };
}
