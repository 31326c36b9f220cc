import { randomUUID } from 'node:crypto';
import type { Action } from '@porchlight/domain/core/action';
import type { Collection, Row } from '@porchlight/domain/core/collection';
import type { ApiUser } from '../../dev/apiUser';
import { bodyOfReply, Unreachable, type Call } from '../../mobile/src/api/transport';
import { SyncEngine } from '../../mobile/src/offline/engine';
import { SOLE_CLAIM } from '../../mobile/src/offline/ports';
import { TestClock } from './clock';
import { FakeSocket } from './fakeSocket';
import { MemoryStore } from './memoryStore';

/** What happens to a request. `deliver` takes it to the server and gives the reply. */
export type Network = (deliver: () => Promise<unknown>, call: Call) => Promise<unknown>;

export const ONLINE: Network = (deliver) => deliver();
export const OFFLINE: Network = () => Promise.reject(new Unreachable());
export const LOSES_REPLIES: Network = (deliver, call) => deliver().finally(() => OFFLINE(deliver, call));

/** The real sync engine, with a network, socket, clock and storage that its test controls. */
export class SyncingDevice {
  engine!: SyncEngine;
  socket!: FakeSocket;
  network = ONLINE;
  claim = SOLE_CLAIM;
  readonly clock = new TestClock();
  readonly calls: Call[] = [];
  readonly refusals: string[] = [];

  constructor(
    readonly user: ApiUser,
    readonly store = new MemoryStore(),
  ) {}

  /** Starts the app, or starts it again with only what it had stored. */
  async start() {
    this.engine?.stop();
    const { user, store, clock, claim } = this;
    const deliver = async ({ method, path, body, idempotencyKey }: Call) => {
      const answer = await user.send(
        method.toUpperCase(),
        path,
        body,
        idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {},
      );
      return bodyOfReply(answer.status, answer.body);
    };
    const transport = {
      call: (call: Call) => {
        this.calls.push(call);
        return this.network(() => deliver(call), call);
      },
      openSocket: (events) => (this.socket = new FakeSocket(events)),
    };
    this.engine = new SyncEngine({
      userId: user.id,
      store,
      clock,
      claim,
      transport,
      newKey: randomUUID,
      onRefused: (_entry, reason) => this.refusals.push(reason),
    });
    await this.engine.open();
    await this.engine.wake();
    return this;
  }

  async useNetwork(network: Network) {
    await this.engine.idle();
    this.network = network;
    await this.engine.syncNow();
  }

  /** Takes an action and its input, with a record's id between them if it acts on one. Waits for any sending. */
  async act<R extends Row>(action: Action<R>, ...rest: any[]) {
    const [recordId, input] = action.target === 'list' ? [null, ...rest] : rest;
    const record = await this.engine.submit(this.spaceOf(action.collection), action, recordId, input);
    await this.engine.idle();
    return record as R;
  }

  async shows<R extends Row>(collection: Collection<R>) {
    return (await this.engine.spaces.get(this.spaceOf(collection))?.read(collection)) ?? [];
  }

  states() {
    return this.engine.outbox.all().map((entry) => entry.state);
  }

  private spaceOf(collection: Collection) {
    return collection.space === 'user' ? this.user.id : this.user.householdId;
  }
}
