import type { SpaceKind } from '@porchlight/domain/core/collection';
import { memberships } from '@porchlight/domain/households/household';
import { collectionsIn } from '@porchlight/domain/registry';
import type { Outbox } from './outbox';
import type { CacheClaim, KeyValue } from './ports';
import { Replica } from './replica';
import { SpaceCache } from './spaceCache';
import { within } from './stored';

interface SpacesOptions {
  userId: string;
  store: KeyValue;
  claim: CacheClaim;
  outbox: Outbox;
  newKey(): string;
  /** A space is new here, or its stored copy was damaged. */
  onNeedsPull(spaceId: string): void;
}

/** The person's own space, and one for each household that it lists. */
export class Spaces {
  readonly own: Replica;
  private readonly homes = new Map<string, Replica>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: SpacesOptions) {
    this.own = this.replicaOf(options.userId, 'user');
  }

  async open(): Promise<void> {
    await this.prime(this.own);
    await this.followMemberships();
  }

  get(spaceId: string): Replica | undefined {
    return spaceId === this.options.userId ? this.own : this.homes.get(spaceId);
  }

  households(): Replica[] {
    return [...this.homes.values()];
  }

  all(): Replica[] {
    return [this.own, ...this.homes.values()];
  }

  /** False until every first sync has finished. */
  areWhole(): boolean {
    return this.all().every(({ cache }) => cache.isWhole);
  }

  /** Hears of every change to what any space shows. Compare `peek` results to tell which. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Opens the households that the person has joined, and closes those that they have left. */
  async followMemberships(): Promise<void> {
    const joined = new Set((await this.own.read(memberships)).map(({ id }) => id));
    for (const id of this.homes.keys()) if (!joined.has(id)) this.homes.delete(id);
    const opening = [...joined].filter((id) => !this.homes.has(id)).map((id) => this.replicaOf(id, 'household'));
    await Promise.all(opening.map((replica) => this.prime(replica)));
    for (const replica of opening) {
      this.homes.set(replica.space.id, replica);
      this.options.onNeedsPull(replica.space.id);
    }
    this.announce();
  }

  /** Erases what is stored of households that the person is no longer in. */
  async sweep(): Promise<void> {
    const { store, outbox } = this.options;
    const answered = outbox.all().filter(({ state, spaceId }) => state === 'answered' && !this.get(spaceId));
    await outbox.remove(answered.map(({ key }) => key));
    await store.removeMany((await store.keys('')).filter((key) => !this.get(key.split('/')[0] ?? '')));
  }

  /** Loads what every screen needs, such as who the members are. */
  private async prime(replica: Replica): Promise<void> {
    await replica.open();
    const basics = collectionsIn(replica.space.kind).filter(({ firstSync }) => firstSync === 'first');
    await Promise.all(basics.map((collection) => replica.read(collection)));
  }

  private replicaOf(id: string, kind: SpaceKind): Replica {
    const { userId, store, claim, outbox, newKey, onNeedsPull } = this.options;
    const cache = new SpaceCache({
      kind,
      store: within(store, `${id}/`),
      claim,
      newKey,
      onDamage: () => onNeedsPull(id),
    });
    return new Replica({ id, kind, userId }, cache, outbox, () => this.announce());
  }

  private announce(): void {
    for (const listener of [...this.listeners]) listener();
  }
}
