import assert from 'node:assert/strict';
import type { Peer } from '../../../backend/src/realtime/rooms';
import type { ApiUser } from '../../../dev/apiUser';
import { bodyOfReply, Unreachable, type Call, type SocketEvents } from '../../../mobile/src/api/transport';
import { SyncEngine } from '../../../mobile/src/offline/engine';
import { SOLE_CLAIM } from '../../../mobile/src/offline/ports';
import { TestClock } from '../../support/clock';
import { MemoryStore } from '../../support/memoryStore';
import type { World } from './world';

/** The real sync engine on an unreliable network, with storage that can die between any two writes. */
export class UnluckyDevice {
  engine!: SyncEngine;
  readonly clock = new TestClock();
  /** How far out its time of day is. Its timers aren't affected. */
  clockError = 0;
  readonly now = () => this.clock.now() + this.clockError;
  private readonly disk = new Map<string, string>();
  private life = { writesLeft: Infinity };

  constructor(
    private readonly world: World,
    readonly user: ApiUser,
  ) {}

  get isDead() {
    return this.life.writesLeft < 0;
  }

  dieAfter(writes: number) {
    this.life.writesLeft = Math.min(writes, this.life.writesLeft);
  }

  async start() {
    this.dieAfter(-1);
    this.engine?.stop();
    const life = (this.life = { writesLeft: Infinity });
    const store = new MemoryStore(this.disk);
    store.beforeWrite = () => assert((life.writesLeft -= 1) >= 0);
    const { deviceWrites = (_key, value) => value } = this.world.stage.sabotage;
    this.engine = new SyncEngine({
      userId: this.user.id,
      clock: { now: this.now, after: this.clock.after },
      claim: SOLE_CLAIM,
      store: {
        ...store,
        set: async (key, value) => void (deviceWrites(key, value) && (await store.set(key, deviceWrites(key, value)!))),
      },
      transport: {
        call: (call) => (life.writesLeft < 0 ? Promise.reject(new Unreachable()) : this.call(call)),
        openSocket: (events) => this.openSocket(events),
      },
      newKey: () => String(this.world.random()),
      onRefused: () => undefined,
    });
    await this.engine.open();
    void this.engine.wake();
  }

  private call(call: Call) {
    const { world, user } = this;
    return new Promise<{ status: number; body: unknown }>((resolve, reject) => {
      world.inFlight.push(async () => {
        if (world.goesWrong(0.06)) return reject(new Unreachable());
        if (call.idempotencyKey && world.goesWrong(0.1)) world.inFlight.push(() => world.serve(user, call));
        const answer = await world.serve(user, call);
        world.inFlight.push(() => (world.goesWrong(0.1) ? reject(new Unreachable()) : resolve(answer)));
      });
    }).then(({ status, body }) => bodyOfReply(status, world.stage.sabotage.replies?.(body) ?? body));
  }

  private openSocket(events: SocketEvents) {
    const { world, user } = this;
    let isOpen = true;
    const close = () => {
      isOpen = false;
      world.rooms.leave(peer);
    };
    const drop = () => {
      close();
      world.inFlight.push(events.onClose);
    };
    const carry = (arrive: () => unknown) =>
      void world.inFlight.push(() => isOpen && (world.goesWrong(0.03) ? drop() : arrive()));
    const peer: Peer = {
      session: { userId: user.id } as Peer['session'],
      households: new Set(),
      close: drop,
      send: (text) =>
        carry(() => {
          const { id, type } = JSON.parse(text);
          assert(!id || world.oracle.mayKnowOf(user.id, id), `A ${type} event leaked`);
          events.onMessage(text);
        }),
    };
    carry(() => {
      world.rooms.enter(peer);
      events.onOpen();
    });
    return { close, send: (text: string) => carry(() => world.rooms.answer(peer, text)) };
  }
}
