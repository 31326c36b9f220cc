import { z } from 'zod';
import { useKeptReply } from '../../state/useKeptReply';

export type Tracking = 'automatic' | 'byHand' | 'unknown';

const trackingReply = z.object({ automatic: z.boolean() });

/** Whether the server asks carriers for news. */
export function useTracking(): Tracking {
  const { reply } = useKeptReply('/me/parcel-tracking', trackingReply);
  if (!reply) return 'unknown';
  return reply.automatic ? 'automatic' : 'byHand';
}
