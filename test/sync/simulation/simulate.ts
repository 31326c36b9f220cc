import assert from 'node:assert';
import { setImmediate } from 'node:timers/promises';
import { MODULES, ROLES } from '@porchlight/domain/core/modules';
import { Refusal } from '@porchlight/domain/core/refusal';
import { compareText } from '@porchlight/domain/core/text';
import { actionNamed, COLLECTIONS } from '@porchlight/domain/registry';
import { shoppingActions } from '@porchlight/domain/shopping/actions';
import { shoppingItems } from '@porchlight/domain/shopping/item';
import { DAY, MINUTE } from '@porchlight/domain/time/zones';
import { START } from '../../support/clock';
import { EVERY_ACTION, exampleInput, SECRECY } from '../../support/everyAction';
import { UnluckyDevice } from './device';
import type { Stage } from './stage';
import { World } from './world';

const STEPS = 30;
/** Adding one of these is the change that shows most plainly when it is lost or doubled. */
const COUNTER = { name: 'Counter', qty: '1' };
const countIn = (items: readonly any[]) => Number(items.find(({ name }) => name === COUNTER.name)?.qty ?? 0);
const byId = (rows: readonly any[]) => [...rows].sort((a, b) => compareText(a.id, b.id));

/** Ids differ from run to run, so records are put in order without them, and a seed picks the same one each time. */
const withoutIds = (row: object) => JSON.stringify(row).replace(/[\da-f-]{36}/g, '');

class Story {
  private readonly devices: UnluckyDevice[];
  private readonly queuedKeys = new Set<string>();
  private counted = 0;
  private restore?: () => Promise<void>;

  constructor(private readonly world: World) {
    const people = Object.values(world.stage.family);
    const owners = [...people, world.pick(people), world.pick(people)].slice(0, world.pick([3, 4, 5]));
    this.devices = owners.map((user) => new UnluckyDevice(world, user));
  }

  async run() {
    const { world, devices } = this;
    await world.oracle.look();
    for (const device of devices) await device.start();
    for (let count = devices.length * 10; count > 0; count -= 1) await world.deliverOne();
    for (let step = 0; step < STEPS; step += 1) {
      await this.happen(world.pick(devices), step);
      await setImmediate();
      for (let count = world.pick([0, 2, 6, 14]); count > 0; count -= 1) await world.deliverOne();
      for (const device of devices) {
        if (device.isDead) await device.start();
        device.clock.advance(500);
        assert(countIn(await this.rowsOn(device, shoppingItems)) <= this.counted, 'A device showed a change twice');
      }
    }
    await this.settle();
    await this.checkTheEnd();
  }

  private async happen(device: UnluckyDevice, step: number) {
    const { pick, random, stage } = this.world;
    const roll = random();
    if (roll < 0.46) return this.change(device, pick(EVERY_ACTION), step);
    if (roll < 0.56) return this.change(device, actionNamed(pick(Object.keys(SECRECY)), 'edit')!, step);
    if (roll < 0.72)
      return void ((await this.submit(device, shoppingActions.create, null, COUNTER)) && (this.counted += 1));
    if (roll < 0.82) return device.dieAfter(pick([-1, 0, 1, 2, 3, 4, 5, 6]));
    if (roll < 0.85) return void (device.clockError = pick([-DAY, -MINUTE, MINUTE, DAY]));
    if (roll < 0.87) return stage.server.clock.advance(pick([6, 70]) * MINUTE);
    if (roll < 0.94) return this.changeSomeonesPlace();
    if (this.restore) return this.restore();
    this.restore = this.world.backUp();
  }

  private async changeSomeonesPlace() {
    const { pick, random, stage } = this.world;
    const { admin, member, child } = stage.family;
    const [who, home] = [pick([member, child]), `/households/${admin.householdId}`];
    const body = { role: pick(ROLES), allowedModules: MODULES.filter(() => random() < 0.7) };
    const { status } = await this.world.serve(admin, {
      method: random() < 0.25 ? 'delete' : 'patch',
      path: `${home}/members/${who.id}`,
      body,
    });
    if (status !== 404) return;
    const { invite } = (await this.world.serve(admin, { method: 'post', path: `${home}/invites` })).body;
    await this.world.serve(who, { method: 'post', path: '/households/join', body: invite });
  }

  private async change(device: UnluckyDevice, action, step: number) {
    const { pick, stage } = this.world;
    const anyOf = async (collection) => {
      const rows = (await this.rowsOn(device, collection)).filter(({ name }) => name !== COUNTER.name);
      return pick(rows.sort((a, b) => compareText(withoutIds(a), withoutIds(b))));
    };
    const { collection, name, target } = action;
    const record = await anyOf(collection);
    if (target === 'record' && !record) return;
    const parentId = collection.parent && (await anyOf(collection.parent.collection))?.id;
    const input = exampleInput(action, {
      word: `Step ${step}`,
      now: device.now(),
      people: [pick(Object.values(stage.family)).id],
      record,
      parentId,
    });
    const secrecy = /^(create|edit)$/.test(name) ? pick(SECRECY[collection.name] ?? [{}]) : {};
    await this.submit(device, action, target === 'record' ? record.id : null, { ...input, ...secrecy });
  }

  /** Returns whether the device took the change, and so owes it to the server. */
  private async submit({ engine, user }: UnluckyDevice, action, recordId: string | null, input: object) {
    try {
      await engine.submit(action.collection.space === 'user' ? user.id : user.householdId, action, recordId, input);
    } catch (error) {
      if (error instanceof Refusal) return false;
      throw error;
    }
    this.queuedKeys.add(engine.outbox.all().at(-1)!.key);
    return true;
  }

  private async rowsOn({ engine, user }: UnluckyDevice, collection): Promise<readonly any[]> {
    return (await engine.spaces.get(collection.space === 'user' ? user.id : user.householdId)?.read(collection)) ?? [];
  }

  /** The faults stop and time passes. Nobody prods the devices: they must find their own way back. */
  private async settle() {
    const { world, devices } = this;
    world.hasFaults = false;
    const isTroubled = ({ engine, isDead }: UnluckyDevice) =>
      isDead || Object.values(engine.health.getState()).some(Boolean);
    for (let round = 0; world.inFlight.length > 0 || devices.some(isTroubled); round += 1) {
      assert(round < 2000, 'The devices never settled');
      for (const device of world.inFlight.length > 0 ? [] : devices.filter(isTroubled)) {
        await (device.isDead ? device.start() : device.clock.advance(2000));
      }
      await world.deliverOne();
    }
  }

  private async checkTheEnd() {
    const { oracle, everAnswered } = this.world;
    assert(
      [...this.queuedKeys].every((key) => everAnswered.has(key)),
      'A change was lost before it reached the server',
    );
    for (const device of this.devices) {
      assert.deepEqual(
        device.engine.outbox.all().filter(({ state }) => state !== 'refused'),
        [],
        'An outbox was not emptied',
      );
      // Once as it stands, and once from its storage alone.
      for (const restarts of [false, true]) {
        if (restarts) await device.start();
        for (const collection of COLLECTIONS) {
          const wanted = byId(oracle.readable(device.user.id, collection));
          assert.deepEqual(
            byId(await this.rowsOn(device, collection)),
            wanted,
            `A device’s ${collection.name} differ from the server’s`,
          );
        }
      }
    }
  }
}

export async function simulate(stage: Stage, seed: number) {
  stage.rewind();
  stage.server.clock.set(START);
  const world = new World(stage, seed);
  // Backoff is scattered at random.
  const { random } = Math;
  Math.random = world.random;
  try {
    await new Story(world).run();
  } catch (cause) {
    throw new Error(
      `Seed ${seed}: ${(cause as Error).message.split('\n')[0]}. See it again with: npm run simulate -- ${seed} 1`,
      { cause },
    );
  } finally {
    Math.random = random;
    world.rooms.stop();
  }
}
