import { households, members } from '@porchlight/domain/households/household';
import { isoInstant } from '@porchlight/domain/time/moments';
import type { Surroundings } from '../backend';
import { OneOf, type Reader, type Transaction } from '../models/storage';
import { spaces, tableOf } from '../models/tables';
import type { SpaceRef } from './spaces';
import { stageChanges } from './staging';
import { Write } from './write';

/** The spaces to lock. A function is asked again under the lock, in case its answer has grown meanwhile. */
export type SpacesToLock = readonly SpaceRef[] | ((reader: Reader) => Promise<readonly SpaceRef[]>);

/** The one path by which records change: for requests, jobs and imports alike. */
export class Ledger {
  private readonly lastInLine = new Map<string, Promise<unknown>>();

  constructor(private readonly world: Pick<Surroundings, 'storage' | 'clock'>) {}

  /** Locks spaces, lets `work` fill their drafts, commits, and then tells the devices. `work` must not use the network. */
  async write<Result>(wanted: SpacesToLock, work: (write: Write) => Promise<Result> | Result): Promise<Result> {
    const { storage } = this.world;
    const refs = typeof wanted === 'function' ? await wanted(storage) : wanted;
    let finished: { write: Write; result: Result } | undefined;
    await this.inTurn(refs, () =>
      storage.transaction(async (transaction) => {
        const write = await this.lock(transaction, refs);
        const needed = typeof wanted === 'function' ? await wanted(transaction) : [];
        if (needed.some(({ id }) => !refs.some((ref) => ref.id === id))) return [];
        finished = { write, result: await work(write) };
        for (const space of write.spaces.values()) stageChanges(write, space);
        return write.edits;
      }),
    );
    if (!finished) return this.write(wanted, work);
    storage.publish(finished.write.signals);
    return finished.result;
  }

  private async lock(transaction: Transaction, refs: readonly SpaceRef[]): Promise<Write> {
    const ids = new OneOf(refs.map((ref) => ref.id));
    const [heads, homes, people] = await Promise.all([
      transaction.lock(spaces, { id: ids }),
      transaction.find(tableOf(households), { id: ids }),
      transaction.find(tableOf(members), { householdId: ids }),
    ]);
    const write = new Write(transaction, isoInstant(this.world.clock.now()));
    for (const head of heads) {
      const household = homes.find((home) => home.id === head.id) ?? null;
      const here = people.filter((member) => member.householdId === head.id);
      write.open({ kind: household ? 'household' : 'user', id: head.id }, head, household, here);
    }
    return write;
  }

  /** Queues here rather than in the database, so that one busy household can't take every connection. */
  private async inTurn(refs: readonly SpaceRef[], work: () => Promise<void>): Promise<void> {
    const turn = Promise.allSettled(refs.flatMap(({ id }) => this.lastInLine.get(id) ?? [])).then(work);
    for (const { id } of refs) this.lastInLine.set(id, turn);
    try {
      await turn;
    } finally {
      for (const { id } of refs) if (this.lastInLine.get(id) === turn) this.lastInLine.delete(id);
    }
  }
}
