import type { Action } from '@porchlight/domain/core/action';
import type { Row } from '@porchlight/domain/core/collection';
import { entryOf, unique } from '@porchlight/domain/core/lists';
import { notAMember, Refusal, refusal } from '@porchlight/domain/core/refusal';
import { isoInstant } from '@porchlight/domain/time/moments';
import { createStore } from 'zustand/vanilla';
import type { Call, Transport } from '../api/transport';
import { backoff } from './backoff';
import { Channel } from './channel';
import { fetchChanges } from './fetchChanges';
import { Outbox, type OutboxEntry } from './outbox';
import type { CacheClaim, Clock, KeyValue } from './ports';
import type { Replica } from './replica';
import { Sender } from './sender';
import { Spaces } from './spaces';
import { within } from './stored';
import { labelOf } from './typedText';

export const CACHE_KEYS = 'cache/';
export const OUTBOX_KEYS = 'outbox/';
const MOST_TOUCHES_NOTED = 200;

const deviceFull = refusal(
  507,
  'device_full',
  'This device has no room left, so that wasn’t saved. Free some space and try again.',
);

export interface EngineOptions {
  userId: string;
  /** This person's part of the device's storage. */
  store: KeyValue;
  claim: CacheClaim;
  transport: Transport;
  clock: Clock;
  newKey(): string;
  onRefused(entry: OutboxEntry, reason: string): void;
}

export interface Health {
  isSocketDown: boolean;
  isRetrying: boolean;
  /** The server no longer knows this session. The outbox waits for the same person to sign in again. */
  isSignedOut: boolean;
  isStorageFull: boolean;
}

/** Keeps one person's spaces in step with the server. One loop sends the outbox in order, and then pulls. */
export class SyncEngine {
  readonly userId: string;
  readonly outbox: Outbox;
  readonly spaces: Spaces;
  readonly health = createStore<Health>(() => ({
    isSocketDown: false,
    isRetrying: false,
    isSignedOut: false,
    isStorageFull: false,
  }));
  private readonly channel: Channel;
  private readonly sender: Sender;
  /** Spaces to pull, each with whoever is waiting for that. */
  private readonly stale = new Map<string, (() => void)[]>();
  private loop: Promise<void> | null = null;
  private isRunning = false;
  private failures = 0;
  private serverIsAheadBy = 0;
  private cancelRetry: (() => void) | null = null;

  constructor(private readonly options: EngineOptions) {
    const { userId, store, transport, clock, onRefused } = options;
    this.userId = userId;
    this.outbox = new Outbox(within(store, OUTBOX_KEYS));
    this.spaces = new Spaces({
      ...options,
      store: within(store, CACHE_KEYS),
      outbox: this.outbox,
      onNeedsPull: (id) => this.markStale(id),
    });
    this.sender = new Sender(this, this.outbox, this.spaces, onRefused);
    this.channel = new Channel(transport, clock, {
      onUp: () => {
        this.health.setState({ isSocketDown: false });
        this.joinRooms();
        void this.syncNow();
      },
      // A refused handshake doesn't say why, so a pull finds out. It also keeps a device without sockets up to date.
      onDown: () => {
        this.health.setState({ isSocketDown: true });
        for (const { space } of this.spaces.all()) this.markStale(space.id);
      },
      // After a refused join, the person's own space says whether to ask again.
      onMessage: ({ type, householdId }) => this.markStale(type === 'error' ? userId : (householdId ?? userId)),
    });
  }

  /** Reads what the device has stored. It needs no network. */
  async open(): Promise<void> {
    await this.outbox.adopt();
    await this.spaces.open();
    this.isRunning = true;
  }

  /** Connects the socket and syncs. For the start, and for whenever the app or the network comes back. */
  async wake(): Promise<void> {
    if (!this.isRunning) return;
    this.channel.wake();
    await this.syncNow();
  }

  noteNetworkLost(): void {
    if (this.isRunning) this.channel.drop();
  }

  /** Sends and pulls everything, without waiting out a backoff. Resolves when that is done or has failed. */
  async syncNow(): Promise<void> {
    const hasAdopted = await this.outbox.adopt().catch(() => false);
    if (hasAdopted) await Promise.all(this.spaces.all().map((replica) => replica.replay()));
    this.endBackoff();
    for (const { space } of this.spaces.all()) this.markStale(space.id);
    await this.idle();
  }

  /** Resolves when the space has next been pulled, or that has failed. */
  refresh(spaceId: string): Promise<void> {
    if (!this.isRunning) return Promise.resolve();
    this.endBackoff();
    return new Promise((resolve) => this.markStale(spaceId, resolve));
  }

  /** The server's time as the last pull told it, so that a wrong clock here neither closes a poll nor holds a lock. */
  serverNow(): number {
    return this.options.clock.now() + this.serverIsAheadBy;
  }

  async idle(): Promise<void> {
    while (this.loop) await this.loop;
  }

  /** After this, nothing more is sent or stored. */
  stop(): void {
    this.isRunning = false;
    this.endBackoff();
    this.channel.close();
  }

  /** A request as this person. A session that has ended pauses the engine. */
  async call(call: Call): Promise<unknown> {
    try {
      return await this.options.transport.call(call);
    } catch (error) {
      if (error instanceof Refusal && error.code === 'not_signed_in' && this.isRunning) {
        this.stop();
        this.health.setState({ isSignedOut: true });
      }
      throw error;
    }
  }

  /** Shows a change at once and queues it. Resolves when it is stored, and throws a `Refusal` if it can't be made. */
  async submit<R extends Row>(
    spaceId: string,
    action: Action<R>,
    recordId: string | null,
    given: unknown = {},
  ): Promise<R | null> {
    const replica = this.spaces.get(spaceId);
    if (!replica) throw notAMember();
    const { clock, newKey } = this.options;
    // As JSON, so that the rule sees here exactly what it will see on the server.
    const change = {
      key: newKey(),
      recordId,
      input: JSON.parse(JSON.stringify(given)) as unknown,
      at: isoInstant(this.serverNow()),
    };
    let stored = Promise.resolve(true);
    const result = await replica.perform({ ...change, action }, change.at, ({ record, changes }) => {
      const entry: OutboxEntry = {
        ...change,
        format: 1,
        order: this.outbox.nextOrder(clock.now()),
        spaceId,
        collection: action.collection.name,
        action: action.name,
        label: labelOf(record ?? changes.find(({ id }) => id === recordId)?.before),
        touches: unique([recordId ?? [], changes.slice(0, MOST_TOUCHES_NOTED).map(({ id }) => id)].flat()),
        state: 'waiting',
      };
      stored = this.outbox.add(entry).then(
        () => true,
        () => false,
      );
    });
    if (!(await stored)) {
      await replica.replay();
      throw deviceFull();
    }
    this.run();
    return result;
  }

  async retryParked(): Promise<void> {
    await Promise.all(
      this.outbox.all().flatMap((entry) => (entry.state === 'parked' ? this.outbox.mark(entry, 'waiting') : [])),
    );
    await this.syncNow();
  }

  /** Gives up a parked or refused change. */
  async discard(entry: OutboxEntry): Promise<void> {
    await this.outbox.remove([entry.key]);
    await this.spaces.get(entry.spaceId)?.replay();
  }

  private markStale(spaceId: string, ...waiting: (() => void)[]): void {
    entryOf(this.stale, spaceId, () => []).push(...waiting);
    this.run();
  }

  private joinRooms(): void {
    this.channel.join(this.spaces.households().map(({ space }) => space.id));
  }

  private endBackoff(): void {
    this.cancelRetry?.();
    this.cancelRetry = null;
  }

  private run(): void {
    const hasWork = this.stale.size > 0 || this.outbox.all().some((entry) => entry.state === 'waiting');
    if (this.loop || this.cancelRetry || !this.isRunning || !hasWork) return;
    this.loop = this.step()
      .then(
        () => this.noteOutcome(0),
        () => this.noteOutcome(this.failures + 1),
      )
      .finally(() => {
        this.loop = null;
        this.run();
      });
  }

  private noteOutcome(failures: number): void {
    if (failures !== this.failures) this.health.setState({ isRetrying: failures > 0 });
    this.failures = failures;
    if (failures === 0) return;
    for (const waiting of this.stale.values()) waiting.splice(0).forEach((resolve) => resolve());
    if (!this.isRunning) return;
    this.cancelRetry = this.options.clock.after(backoff(failures), () => {
      this.cancelRetry = null;
      this.run();
    });
  }

  /** Nothing is pulled while a write is waiting: if its reply was lost, the pull would show its effect twice. */
  private async step(): Promise<void> {
    const entry = await this.outbox.nextToSend();
    if (entry) {
      this.markStale(entry.spaceId);
      return this.sender.send(entry);
    }
    const [next] = this.stale;
    if (!next) return;
    const [spaceId, waiting] = next;
    const replica = this.spaces.get(spaceId);
    this.stale.delete(spaceId);
    try {
      await (replica ? this.pull(replica) : this.spaces.sweep());
    } catch (error) {
      const isOut = error instanceof Refusal && error.code === 'not_a_member';
      this.markStale(isOut ? this.userId : spaceId);
      if (!isOut) throw error;
    } finally {
      waiting.forEach((resolve) => resolve());
    }
  }

  private async pull(replica: Replica): Promise<void> {
    const { space, cache } = replica;
    const since = cache.cursor;
    const answered = this.outbox.all().filter((entry) => entry.spaceId === space.id && entry.state === 'answered');
    const { pages, last: page } = await fetchChanges(this, replica);
    if (!this.isRunning) return;
    if (page.now) this.serverIsAheadBy = Date.parse(page.now) - this.options.clock.now();

    await replica.absorb(since, pages, page.more ? [] : answered.map((entry) => entry.key));
    const isOwn = replica === this.spaces.own;
    if (isOwn) await this.spaces.followMemberships().then(() => this.joinRooms());
    if (page.more) this.markStale(space.id);
    const isStorageFull = await replica.save().then(
      () => false,
      () => true,
    );
    if (isStorageFull !== this.health.getState().isStorageFull) this.health.setState({ isStorageFull });
    if (isOwn) await this.spaces.sweep();
  }
}
