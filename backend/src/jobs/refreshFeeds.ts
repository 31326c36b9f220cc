import { Refusal } from '@porchlight/domain/core/refusal';
import { isoInstant } from '@porchlight/domain/time/moments';
import { HOUR } from '@porchlight/domain/time/zones';
import type { Backend } from '../backend';
import { UpTo } from '../models/storage';
import { feedAddresses } from '../models/tables';
import { refreshFeed } from '../services/calendarImport/feeds';
import { householdSpace } from '../services/spaces';

/** Enough that one slow host holds up little, and few enough to bound the memory. */
const AT_ONCE = 3;

export async function refreshDueFeeds(backend: Backend, stopping?: AbortSignal): Promise<void> {
  const { storage, clock } = backend;
  async function work(): Promise<void> {
    while (!stopping?.aborted) {
      const isDue = { nextRefreshAt: new UpTo(isoInstant(clock.now())) };
      const [due] = await storage.update(feedAddresses, isDue, { nextRefreshAt: isoInstant(clock.now() + HOUR) }, 1);
      if (!due) return;
      await refreshFeed(backend, { userId: due.ownerId, space: householdSpace(due.householdId) }, due.feedId).catch(
        (fault: unknown) => {
          // A refusal is already on the calendar's record, where its owner will see it.
          if (!(fault instanceof Refusal))
            backend.log.error({ fault, feedId: due.feedId }, 'A calendar refresh failed');
        },
      );
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, work));
}
