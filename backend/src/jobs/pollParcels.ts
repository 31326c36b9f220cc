import { groupBy, unique } from '@porchlight/domain/core/lists';
import { carrierWithId } from '@porchlight/domain/parcels/carriers';
import { parcels } from '@porchlight/domain/parcels/parcel';
import { isoInstant } from '@porchlight/domain/time/moments';
import { HOUR, MINUTE } from '@porchlight/domain/time/zones';
import type { Backend } from '../backend';
import { OneOf, UpTo } from '../models/storage';
import { tableOf } from '../models/tables';
import { checkParcel } from '../services/parcels/checkParcel';

const CHECK_EVERY = 2 * HOUR;
const AT_ONCE_PER_CARRIER = 3;
/** What a slow carrier has left by then waits for the next round, in which the other carriers get a turn too. */
const LONGEST_ROUND = MINUTE;

/** Each carrier has a queue of its own, so one that doesn't answer holds up no other. */
export async function pollParcels(backend: Backend, stopping?: AbortSignal): Promise<void> {
  const { storage, clock, tracker, log } = backend;
  if (!tracker) return;
  const table = tableOf(parcels);
  const startedAt = clock.now();
  const isDue = { nextCheckAt: new UpTo(isoInstant(startedAt)) };

  const work = async (carriers: string[]): Promise<void> => {
    while (!stopping?.aborted && clock.now() - startedAt < LONGEST_ROUND) {
      const nextCheckAt = isoInstant(clock.now() + CHECK_EVERY);
      const [parcel] = await storage.update(table, { ...isDue, carrier: new OneOf(carriers) }, { nextCheckAt }, 1);
      if (!parcel) return;
      await checkParcel(backend, tracker, parcel).catch((fault: unknown) =>
        log.warn({ fault, parcelId: parcel.id }, 'A parcel couldn’t be checked'),
      );
    }
  };

  const due = await storage.find({ ...table, columns: ['carrier'] }, isDue);
  const queues = [...groupBy(unique(due.map(({ carrier }) => carrier)), carrierWithId).values()];
  await Promise.all(queues.flatMap((carriers) => Array.from({ length: AT_ONCE_PER_CARRIER }, () => work(carriers))));
}
