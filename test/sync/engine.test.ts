import { Refusal } from '@porchlight/domain/core/refusal';
import { shoppingActions } from '@porchlight/domain/shopping/actions';
import { shoppingItems } from '@porchlight/domain/shopping/item';
import { taskActions } from '@porchlight/domain/tasks/actions';
import { tasks } from '@porchlight/domain/tasks/task';
import type { ApiUser } from '../../dev/apiUser';
import { bodyOfReply } from '../../mobile/src/api/transport';
import { memoryStorage } from '../support/memoryStorage';
import { serverPerFile } from '../support/serverPerFile';
import { LOSES_REPLIES, OFFLINE, ONLINE, SyncingDevice } from '../support/syncingDevice';

const server = serverPerFile({ storage: memoryStorage() });
let admin: ApiUser;
let phone: SyncingDevice;

beforeEach(async () => {
  const family = await server.family();
  admin = family.admin;
  phone = await new SyncingDevice(family.member).start();
});

const titles = async (device = phone) => (await device.shows(tasks)).map((task) => task.title).sort();
const storedKeys = (part: string) => [...phone.store.values.keys()].filter((key) => key.includes(part));
const addMilk = () => phone.act(shoppingActions.create, { name: 'Milk', qty: '2' });
const failWrites = (part: string) => (key: string) => {
  if (key.includes(part)) throw new Error('No room');
};
async function wait(span: number) {
  phone.clock.advance(span);
  await phone.engine.idle();
}

describe('the outbox', () => {
  it('survives a restart offline, and arrives once and in order even if the clock goes back', async () => {
    await phone.useNetwork(OFFLINE);
    const { id } = await phone.act(taskActions.create, { title: 'First' });
    phone.clock.advance(-60_000);
    await phone.act(taskActions.edit, id, { title: 'Second' });
    await phone.start();
    expect(await titles()).toEqual(['Second']);
    await phone.useNetwork(ONLINE);
    expect(await admin.list('tasks')).toMatchObject([{ id, title: 'Second' }]);
    expect(storedKeys('outbox')).toEqual([]);
  });

  it('keeps both edits when two people change different fields', async () => {
    const { id } = await phone.act(taskActions.create, { title: 'Mow' });
    await phone.useNetwork(OFFLINE);
    await phone.act(taskActions.edit, id, { notes: 'Front only' });
    await admin.patch(`tasks/${id}`, { title: 'Mow the lawn' });
    await phone.useNetwork(ONLINE);
    expect(await phone.shows(tasks)).toMatchObject([{ title: 'Mow the lawn', notes: 'Front only' }]);
  });

  it('pulls nothing while a reply is lost, and applies the change once', async () => {
    phone.network = LOSES_REPLIES;
    phone.calls.length = 0;
    await addMilk();
    await phone.engine.syncNow();
    expect(phone.calls.map((call) => call.method)).toEqual(['post', 'post']);
    await phone.useNetwork(ONLINE);
    expect(await phone.shows(shoppingItems)).toMatchObject([{ qty: '2' }]);
  });

  it('shows a change without a flicker from the tap until it is confirmed', async () => {
    const seen = new Set<string>();
    const replica = phone.engine.spaces.get(admin.householdId)!;
    phone.engine.spaces.subscribe(() => seen.add(String(replica.peek(shoppingItems)?.map((item) => item.qty))));
    await addMilk();
    expect([[...seen], phone.states()]).toEqual([['2'], []]);
  });

  it('rolls back a refused change, says why, and keeps what was typed', async () => {
    const { id } = await phone.act(taskActions.create, { title: 'Mow' });
    await admin.ok('DELETE', `tasks/${id}`);
    await phone.act(taskActions.edit, id, { notes: 'A long thought' });
    expect([await titles(), phone.refusals]).toEqual([[], ['That task no longer exists.']]);
    expect(phone.engine.outbox.all()).toMatchObject([{ state: 'refused', input: { notes: 'A long thought' } }]);
  });

  it.each([
    ['a proxy’s 404', 404, '<h1>Not found</h1>'],
    ['a hotel’s sign-in page', 200, '<h1>Welcome</h1>'],
    ['somebody else’s JSON', 200, { ok: true }],
    ['a 429', 429, { error: { code: 'too_fast', message: 'Wait' } }],
    ['a 503', 503, { error: { code: 'unavailable', message: 'Wait' } }],
  ])('keeps trying through %s', async (_what, status, body) => {
    phone.network = async () => bodyOfReply(status, body);
    await addMilk();
    for (let round = 0; round < 8; round += 1) await wait(10_000);
    expect(phone.states()).toEqual(['waiting']);
    phone.network = ONLINE;
    await wait(10_000);
    expect(await admin.list('shopping-items')).toHaveLength(1);
  });

  it('parks a change that keeps failing with later ones to its record, sends the rest, and can retry', async () => {
    phone.network = (deliver, call) =>
      JSON.stringify(call).includes('Cursed') ? Promise.reject(new Refusal(500, 'internal', 'Oops')) : deliver();
    const { id } = await phone.act(taskActions.create, { title: 'Cursed' });
    await phone.act(taskActions.complete, id);
    await phone.act(taskActions.create, { title: 'Fine' });
    for (let round = 0; round < 4; round += 1) await wait(10_000);
    expect([phone.states(), await titles()]).toEqual([
      ['parked', 'parked'],
      ['Cursed', 'Fine'],
    ]);
    expect(await admin.list('tasks')).toMatchObject([{ title: 'Fine' }]);
    phone.network = ONLINE;
    await phone.engine.retryParked();
    expect(await admin.ok('GET', `tasks/${id}`)).toMatchObject({ record: { status: 'done' } });
  });

  it('pauses when the session ends, and resumes when the same person signs in again', async () => {
    const { user } = phone;
    await user.ok('POST', '/auth/logout');
    await addMilk();
    expect([phone.engine.health.getState().isSignedOut, phone.states()]).toEqual([true, ['waiting']]);
    user.token = (await user.ok<any>('POST', '/auth/login', { email: user.email, password: user.password })).token;
    await phone.start();
    expect(await admin.list('shopping-items')).toHaveLength(1);
  });

  it('says that the device is full rather than pretending to save', async () => {
    phone.store.beforeWrite = failWrites('');
    await expect(addMilk()).rejects.toMatchObject({ code: 'device_full' });
    expect([await phone.shows(shoppingItems), await admin.list('shopping-items')]).toEqual([[], []]);
  });
});

describe('the cache', () => {
  it('stays whole when the app dies between the rows and the cursor', async () => {
    await phone.act(taskActions.create, { title: 'Old' });
    phone.store.beforeWrite = failWrites('manifest');
    await phone.act(taskActions.create, { title: 'New' });
    phone.store.beforeWrite = () => undefined;
    phone.network = OFFLINE;
    await phone.start();
    expect(await titles()).toEqual(['New', 'Old']);
  });

  it('doesn’t apply a change twice when the app dies before its entry is removed', async () => {
    phone.store.beforeWrite = (key) =>
      void (key.includes('manifest') && (phone.store.beforeWrite = failWrites('outbox')));
    await addMilk();
    expect(storedKeys('outbox')).toHaveLength(1);
    phone.store.beforeWrite = () => undefined;
    phone.network = OFFLINE;
    await phone.start();
    expect(await phone.shows(shoppingItems)).toMatchObject([{ qty: '2' }]);
  });

  it.each([
    ['a damaged chunk', (text: string) => (text.includes('Synced') ? text.slice(0, 20) : text)],
    ['an older format', (text: string) => text.replace('"format":"', '"format":"old')],
  ])('is fetched again after %s, and the outbox is kept', async (_what, spoil) => {
    await phone.act(taskActions.create, { title: 'Synced' });
    await phone.useNetwork(OFFLINE);
    await phone.act(taskActions.create, { title: 'Unsent' });
    for (const key of storedKeys('cache')) phone.store.values.set(key, spoil(phone.store.values.get(key)!));
    await phone.start();
    await phone.useNetwork(ONLINE);
    expect(await titles()).toEqual(['Synced', 'Unsent']);
  });

  it('follows a restored server even once its version has caught up', async () => {
    const restore = (server.backend.storage as any).backUp();
    await phone.act(taskActions.create, { title: 'Lost in the restore' });
    restore();
    await admin.post('tasks', { title: 'After' });
    await phone.engine.syncNow();
    expect(await titles()).toEqual(['After']);
  });

  it('keeps nothing of a deleted record, or of a household that the person has left', async () => {
    const stored = () => [...phone.store.values.values()].join();
    await phone.act(taskActions.create, { title: 'Shared' });
    await phone.act(taskActions.delete, (await phone.act(taskActions.create, { title: 'Regretted' })).id);
    expect(stored()).not.toContain('Regretted');
    await admin.ok('DELETE', `members/${phone.user.id}`);
    await phone.engine.syncNow();
    expect([await titles(), stored().includes('Shared')]).toEqual([[], false]);
  });

  it.each(['waiting', 'shared'] as const)('serves two tabs when the second one’s claim is %s', async (standing) => {
    const tab = new SyncingDevice(phone.user, phone.store);
    tab.claim = { standing: () => standing, release: () => undefined };
    await phone.act(taskActions.create, { title: 'A' });
    await tab.start();
    await tab.act(taskActions.create, { title: 'B' });
    await addMilk();
    await tab.useNetwork(OFFLINE);
    await tab.act(taskActions.create, { title: 'C' });
    await phone.engine.syncNow();
    phone.network = OFFLINE;
    await phone.start();
    expect([await titles(), (await admin.list('tasks')).length]).toEqual([['A', 'B', 'C'], 3]);
  });
});

describe('the socket', () => {
  beforeEach(async () => {
    phone.socket.accept();
    await phone.engine.syncNow();
  });

  it('joins the household, and pulls when it hears an event', async () => {
    const { id } = await admin.post('tasks', { title: 'News' });
    expect([phone.socket.sent, await titles()]).toEqual([[{ type: 'join', householdId: admin.householdId }], []]);
    phone.socket.emit({ type: 'task.changed', householdId: admin.householdId, id });
    await phone.engine.idle();
    expect(await titles()).toEqual(['News']);
  });

  it('is opened again after a drop, and what was missed is fetched', async () => {
    const first = phone.socket;
    first.drop();
    await wait(400);
    expect([phone.engine.health.getState().isSocketDown, phone.socket === first]).toEqual([true, false]);
    await admin.post('tasks', { title: 'Missed' });
    phone.socket.accept();
    phone.socket.emit({ type: 'joined', householdId: admin.householdId });
    await phone.engine.idle();
    expect([phone.engine.health.getState().isSocketDown, await titles()]).toEqual([false, ['Missed']]);
  });

  it('asks again to join a household that refused it while the person was briefly out of it', async () => {
    phone.socket.emit({ type: 'error', householdId: admin.householdId });
    await phone.engine.idle();
    expect(phone.socket.sent).toEqual(Array(2).fill({ type: 'join', householdId: admin.householdId }));
  });

  it('is given up when a ping gets no answer', async () => {
    const stalled = phone.socket;
    await wait(15_000);
    expect([stalled.sent.at(-1), stalled.isClosed]).toEqual([{ type: 'ping' }, false]);
    await wait(7000);
    expect(stalled.isClosed).toBe(true);
  });
});
