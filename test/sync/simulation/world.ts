import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { collectionNamed } from '@porchlight/domain/registry';
import { Rooms } from '../../../backend/src/realtime/rooms';
import type { ApiUser } from '../../../dev/apiUser';
import type { Call } from '../../../mobile/src/api/transport';
import { Oracle } from './oracle';
import type { Stage } from './stage';

/** One seed's luck, what is in flight, and the checks on everything that the server does. */
export class World {
  /** Requests, replies and socket messages. They arrive in whatever order luck has it. */
  readonly inFlight: (() => unknown)[] = [];
  readonly oracle: Oracle;
  readonly rooms: Rooms;
  hasFaults = true;
  /** The keys that the server has answered for good, and those of them that its present database knows of. */
  readonly everAnswered = new Set<string>();
  private answered = new Set<string>();
  private luck: number;

  constructor(
    readonly stage: Stage,
    seed: number,
  ) {
    this.luck = Math.imul(seed + 1, 0x9e3779b1) || 1;
    this.oracle = new Oracle(
      stage.storage,
      Object.values(stage.family).map(({ id }) => id),
    );
    this.rooms = new Rooms(stage.storage);
  }

  /** Xorshift. */
  random = () => {
    this.luck ^= this.luck << 13;
    this.luck ^= this.luck >>> 17;
    this.luck ^= this.luck << 5;
    return (this.luck >>> 0) / 2 ** 32;
  };

  pick = <Item>(items: readonly Item[]) => items[Math.floor(this.random() * items.length)];

  goesWrong = (chance: number) => this.hasFaults && this.random() < chance;

  async deliverOne() {
    await this.inFlight.splice(Math.floor(this.random() * this.inFlight.length), 1)[0]?.();
    await setImmediate();
  }

  async serve(user: ApiUser, call: Call) {
    const { oracle } = this;
    const before = oracle.versions;
    const { status, body } = await this.stage.send(user, call);
    if (call.method !== 'get') await oracle.look();
    assert(status < 500, `${call.path} answered ${status}`);

    const key = call.idempotencyKey;
    if (key) {
      assert(!this.answered.has(key) || oracle.versions === before, `${call.path} was applied twice`);
      if (body.error?.code !== 'not_a_member') this.answered.add(key);
      this.everAnswered.add(key);
    }
    for (const [name, rows] of Object.entries<any[]>(body.changed ?? {})) {
      const readable = oracle.readable(user.id, collectionNamed(name)!);
      assert(
        rows.every((row) => readable.some(({ id }) => id === row.id)),
        `One of the ${name} leaked`,
      );
    }
    const named = [...Object.values<string[]>(body.removed ?? {}).flat(), ...(body.record ? [body.record.id] : [])];
    assert(
      named.every((id) => oracle.mayKnowOf(user.id, id)),
      `An id leaked from ${call.path}`,
    );
    return { status, body };
  }

  /** Returns a function that restores the database to what it is now. */
  backUp() {
    const [restore, answered] = [this.stage.storage.backUp(), [...this.answered]];
    return async () => {
      restore();
      this.answered = new Set(answered);
      await this.oracle.look();
      this.stage.storage.publish([{ kind: 'gap' }]);
    };
  }
}
