import type { Change } from '@porchlight/domain/core/draft';
import { sameValue } from '@porchlight/domain/core/lists';
import { isoInstant } from '@porchlight/domain/time/moments';
import { OneOf, type Reader, type Transaction } from '../models/storage';
import { spaces, type SpaceHead } from '../models/tables';
import { deliverPending, stageNotices, type NoticeWorld } from './notices/pending';
import { outlivedBy, withdrawNotices } from './notices/withdrawal';
import { Rosters } from './rosters';
import type { SpaceRef } from './spaces';
import { stageChanges } from './staging';
import { Write } from './write';

/** The spaces to lock. A function is asked again under the lock, in case its answer has grown meanwhile. */
export type SpacesToLock = readonly SpaceRef[] | ((reader: Reader) => Promise<readonly SpaceRef[]>);

type Work<Result> = (write: Write) => Promise<Result> | Result;

/** The one path by which records change: for requests, jobs and imports alike. */
export class Ledger {
  private readonly lastInLine = new Map<string, Promise<unknown>>();
  private readonly rosters = new Rosters();
  private noticeWork: Promise<void> = Promise.resolve();

  constructor(private readonly world: NoticeWorld) {}

  /** Locks spaces, lets `work` fill their drafts, commits, and then tells the devices. `work` must not use the network. */
  async write<Result>(wanted: SpacesToLock, work: Work<Result>, { mayRunTwice = false } = {}): Promise<Result> {
    const { storage } = this.world;
    const refs = typeof wanted === 'function' ? await wanted(storage) : wanted;
    let finished: { write: Write; result: Result; changes: Change[]; hasNotices: boolean } | undefined;
    await this.inTurn(refs, () =>
      storage.transaction(async (transaction) => {
        const locking = transaction.lock(spaces, { id: new OneOf(refs.map((ref) => ref.id)) });
        // Started from the heads last seen here, its reads follow the lock in the same round trip.
        const expected = mayRunTwice ? refs.flatMap(({ id }) => this.rosters.lastHead(id) ?? []) : [];
        const early = expected.length > 0 && this.workFrom(expected, transaction, work);
        await Promise.allSettled([locking, early]);
        const heads = await locking;
        const needed = typeof wanted === 'function' ? await wanted(transaction) : [];
        if (needed.some(({ id }) => !refs.some((ref) => ref.id === id))) return [];
        const { write, result } = await (early && sameValue(heads, expected)
          ? early
          : this.workFrom(heads, transaction, work));
        const changes = [...write.spaces.values()].flatMap((space) => stageChanges(write, space));
        finished = { write, result, changes, hasNotices: stageNotices(write) };
        return write.edits;
      }),
    );
    if (!finished) return this.write(wanted, work);
    this.rosters.carryForward(finished.write, finished.changes);
    storage.publish(finished.write.signals);
    if (finished.hasNotices) this.afterwards(() => deliverPending(this.world));
    for (const outlived of outlivedBy(finished.changes))
      this.afterwards(() => withdrawNotices(storage, this, outlived));
    return finished.result;
  }

  /** Resolves once the notices that follow from the writes so far have been dealt with. */
  settled(): Promise<void> {
    return this.noticeWork;
  }

  /** In order, and without keeping the write's answer waiting. */
  private afterwards(work: () => Promise<void>): void {
    this.noticeWork = this.noticeWork
      .then(work)
      .catch((fault: unknown) => this.world.log.error({ fault }, 'Notices were left for later'));
  }

  private async workFrom<Result>(
    heads: readonly SpaceHead[],
    transaction: Transaction,
    work: Work<Result>,
  ): Promise<{ write: Write; result: Result }> {
    const write = new Write(transaction, isoInstant(this.world.clock.now()));
    for (const head of heads) {
      const { household, members } = await this.rosters.at(head, transaction);
      write.open({ kind: household ? 'household' : 'user', id: head.id }, head, household, members);
    }
    return { write, result: await work(write) };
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
