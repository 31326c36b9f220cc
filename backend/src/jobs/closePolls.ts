import { polls } from '@porchlight/domain/chat/poll';
import { groupBy } from '@porchlight/domain/core/lists';
import { isoInstant } from '@porchlight/domain/time/moments';
import type { Backend } from '../backend';
import { UpTo } from '../models/storage';
import { tableOf } from '../models/tables';
import { householdSpace } from '../services/spaces';

/** Each poll is read again under its household's lock, so of two servers only one changes it and tells the devices. */
export async function closePolls({ storage, ledger, clock }: Backend, stopping?: AbortSignal): Promise<void> {
  const due = await storage.find(tableOf(polls), { closed: false, closesAt: new UpTo(isoInstant(clock.now())) });
  for (const [householdId, itsPolls] of groupBy(due, (poll) => poll.householdId)) {
    if (stopping?.aborted) return;
    await ledger.write([householdSpace(householdId)], async (write) => {
      // The household or the poll may have been deleted meanwhile.
      const draft = write.spaces.get(householdId)?.draft;
      for (const { id } of itsPolls) {
        const poll = await draft?.get(polls, id);
        if (poll) draft?.put(polls, { ...poll, closed: true });
      }
    });
  }
}
