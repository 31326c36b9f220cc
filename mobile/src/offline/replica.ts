import type { Collection, Row } from '@porchlight/domain/core/collection';
import type { Command } from '@porchlight/domain/execute';
import type { ChangesPage } from '@porchlight/domain/protocol';
import { actionNamed } from '@porchlight/domain/registry';
import type { Outbox } from './outbox';
import { Overlay, type Outcome, type SpaceIdentity } from './overlay';
import type { SpaceCache } from './spaceCache';
import { oneAtATime } from './stored';

/** One space as its person sees it: the confirmed rows, with the outbox replayed on top. */
export class Replica {
  private overlay: Overlay;
  private readonly views = new Map<Collection, readonly Row[]>();
  private readonly inTurn = oneAtATime();
  /** Entries that a pull has confirmed, which stay stored until the cache that holds them is. */
  private settled: string[] = [];

  constructor(
    readonly space: SpaceIdentity,
    readonly cache: SpaceCache,
    private readonly outbox: Outbox,
    private readonly onChange: () => void,
  ) {
    this.overlay = new Overlay(space, cache);
  }

  async open(): Promise<void> {
    await this.outbox.remove(await this.cache.open());
    await this.replay();
  }

  /** The same array until the collection changes. Undefined until it has been loaded. */
  peek<R extends Row>(collection: Collection<R>): readonly R[] | undefined {
    const shelf = this.cache.loaded(collection);
    if (shelf && !this.views.has(collection)) this.views.set(collection, this.overlay.over(collection, shelf));
    return this.views.get(collection) as readonly R[] | undefined;
  }

  async read<R extends Row>(collection: Collection<R>): Promise<readonly R[]> {
    if (!this.cache.loaded(collection)) await this.cache.load(collection).then(this.onChange);
    return this.peek(collection) ?? [];
  }

  /** Shows a command's result. `queue` puts it in the outbox before any replay can run. */
  perform<R extends Row>(command: Command<R>, now: string, queue: (outcome: Outcome<R>) => void): Promise<R | null> {
    return this.inTurn(async () => {
      const outcome = await this.overlay.run(command, now);
      queue(outcome);
      this.show(outcome.changes.map((change) => change.collection));
      return outcome.record;
    });
  }

  /** Lays the outbox over the confirmed rows afresh, which is how a dropped entry is rolled back. */
  replay(): Promise<void> {
    return this.inTurn(() => this.rebuild([]));
  }

  /** Takes in a pull and, in the same step, lets go of the entries whose effects it holds. */
  absorb(since: string, pages: readonly ChangesPage[], answered: readonly string[]): Promise<void> {
    return this.inTurn(async () => {
      const apply = await this.cache.prepare(since, pages);
      this.outbox.forget(answered);
      this.settled = [...this.settled, ...answered];
      await this.rebuild(apply());
    });
  }

  async save(): Promise<void> {
    await this.cache.save(this.settled);
    await this.outbox.remove(this.settled);
    this.settled = [];
  }

  private async rebuild(pulled: readonly Collection[]): Promise<void> {
    const fresh = new Overlay(this.space, this.cache);
    for (const entry of this.outbox.all()) {
      const action =
        entry.spaceId === this.space.id && entry.state !== 'refused' && actionNamed(entry.collection, entry.action);
      // A change that no longer fits shows nothing. Whether it stands is for the server to say.
      if (action) await fresh.run({ ...entry, action }, entry.at).catch(() => undefined);
    }
    const changed = [...pulled, ...this.overlay.written.keys(), ...fresh.written.keys()];
    this.overlay = fresh;
    this.show(changed);
  }

  private show(changed: readonly Collection[]): void {
    for (const collection of changed) this.views.delete(collection);
    this.onChange();
  }
}
