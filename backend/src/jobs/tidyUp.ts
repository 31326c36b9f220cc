import { isoInstant } from '@porchlight/domain/time/moments';
import { DAY } from '@porchlight/domain/time/zones';
import type { Backend } from '../backend';
import { remove, UpTo, type Storage } from '../models/storage';
import { changeMarks, invites, pastVersions, receipts, sessions, type Receipt } from '../models/tables';

const KEPT_FOR = 90 * DAY;

/** Keeps each device's last, since it may have gone away without hearing that answer. */
async function pruneReceipts(storage: Storage, cutoff: string): Promise<void> {
  const lastOfDevice = new Map<string, Receipt>();
  const crowded = new Set<string>();
  let after: string[] | undefined;
  do {
    const page = await storage.find(
      receipts,
      { createdAt: new UpTo(cutoff) },
      { orderBy: ['userId', 'key'], after, limit: 5000 },
    );
    for (const receipt of page) {
      const other = lastOfDevice.get(receipt.sessionId);
      if (other) crowded.add(receipt.sessionId);
      if (!other || other.createdAt < receipt.createdAt) lastOfDevice.set(receipt.sessionId, receipt);
    }
    const last = page.at(-1);
    after = last && [last.userId, last.key];
  } while (after);
  for (const { userId, sessionId, createdAt } of lastOfDevice.values()) {
    if (!crowded.has(sessionId)) continue;
    await storage.apply([
      remove(receipts, { userId, sessionId, createdAt: new UpTo(isoInstant(Date.parse(createdAt) - 1)) }),
    ]);
  }
}

export async function tidyUp({ storage, clock }: Backend): Promise<void> {
  const ago = (span: number): UpTo<string> => new UpTo(isoInstant(clock.now() - span));
  await storage.apply([
    remove(sessions, { expiresAt: ago(0) }),
    remove(invites, { expiresAt: ago(0) }),
    remove(pastVersions, { endedAt: ago(KEPT_FOR) }),
    // A removal outlives every version before it, so a cursor that is still known has missed none.
    remove(changeMarks, { removedAt: ago(KEPT_FOR + DAY) }),
  ]);
  await pruneReceipts(storage, ago(KEPT_FOR).bound);
}
