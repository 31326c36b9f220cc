import { z } from 'zod';
import { callFor } from './online';
import type { Transport } from './transport';

const trackingReply = z.object({ automatic: z.boolean() });

export async function checksCarriers(server: Pick<Transport, 'call'>): Promise<boolean> {
  return (await callFor(trackingReply, server, { method: 'get', path: '/me/parcel-tracking' })).automatic;
}
