import { groupBy } from '@porchlight/domain/core/lists';
import { medications, type Medication } from '@porchlight/domain/medication/medication';
import { logMisses } from '@porchlight/domain/medication/missed';
import { MISSED_AFTER } from '@porchlight/domain/medication/schedule';
import { isoInstant } from '@porchlight/domain/time/moments';
import type { Backend } from '../backend';
import { UpTo } from '../models/storage';
import { tableOf } from '../models/tables';
import { ownSpace } from '../services/spaces';

const PAGE = { orderBy: ['uncheckedFrom', 'userId', 'id'], limit: 500 } as const;

/** Each is read again under its owner's lock, so a second server finds nothing left to do. */
function checkMedications({ ledger }: Backend, userId: string, due: readonly Medication[]): Promise<void> {
  return ledger.write([ownSpace(userId)], async ({ spaces, now }) => {
    const draft = spaces.get(userId)?.draft;
    if (!draft) return;
    for (const { id } of due) {
      const medication = await draft.get(medications, id);
      if (medication) draft.put(medications, await logMisses(draft, medication, now));
    }
  });
}

/** Reads only the medications that have a dose to check, so a quiet minute costs one look at an index. */
export async function logMissedDoses(backend: Backend, stopping?: AbortSignal): Promise<void> {
  const { storage, clock, log } = backend;
  const isDue = { uncheckedFrom: new UpTo(isoInstant(clock.now() - MISSED_AFTER)) };
  let after: string[] | undefined;
  do {
    const page = await storage.find(tableOf(medications), isDue, { ...PAGE, after });
    for (const [userId, due] of groupBy(page, (medication) => medication.userId)) {
      if (stopping?.aborted) return;
      await checkMedications(backend, userId, due).catch((fault: unknown) =>
        log.error({ fault, userId }, 'A check for missed doses failed'),
      );
    }
    const last = page[PAGE.limit - 1];
    after = last?.uncheckedFrom ? [last.uncheckedFrom, last.userId, last.id] : undefined;
  } while (after);
}
