import { randomUUID } from 'node:crypto';
import { isoInstant } from '@porchlight/domain/time/moments';
import { HOUR, MINUTE } from '@porchlight/domain/time/zones';
import type { ApiUser } from '../../dev/apiUser';
import { TestClock } from '../../test/support/clock';
import { FakeSocket } from '../../test/support/fakeSocket';
import { memoryStorage } from '../../test/support/memoryStorage';
import { MemoryStore } from '../../test/support/memoryStore';
import { serverPerFile } from '../../test/support/serverPerFile';
import { bodyOfReply, Unreachable } from '../src/api/transport';
import { Gate } from '../src/auth/gate';
import { lendToBackground, takeBackgroundTurn } from '../src/notifications/background';
import { bellringerFor } from '../src/notifications/bellringer';
import { standInNotifier } from './support/standInNotifier';

const server = serverPerFile({ storage: memoryStorage() });
let [admin, member]: ApiUser[] = [];
beforeEach(async () => void ({ admin, member } = await server.family()));

/** The member's phone, signed in and with the app closed. */
async function closedPhone(notifier = standInNotifier()) {
  const account = { ...(await member.ok<object>('GET', '/me')), token: member.token, server: server.origin };
  async function call({ method, path, body }) {
    if (phone.isOffline) throw new Unreachable();
    const answer = await member.send(method.toUpperCase(), path, body);
    return bodyOfReply(answer.status, answer.body);
  }
  const phone: any = {
    notifier,
    timeZone: 'Europe/London',
    store: new MemoryStore(),
    clock: new TestClock(),
    secret: { read: async () => JSON.stringify(account), write: async () => undefined },
    connect: jest.fn(() => ({ call, openSocket: (events) => new FakeSocket(events) })),
    newKey: randomUUID,
    claimCache: async () => ({ standing: () => 'sole', release: () => undefined }),
    watchPresence: () => () => undefined,
    region: () => ({ timeZone: phone.timeZone, uses24Hours: false }),
    turn: () => server.backend.ledger.settled().then(() => takeBackgroundTurn(phone)),
    waitUntil(instant: string) {
      phone.clock.set(instant);
      notifier.ringUpTo(phone.clock.now());
    },
    booked: () => [...notifier.bookings.values()].sort((a, b) => a.at - b.at).map(({ title }) => title),
    shown: () => notifier.shown.map(({ title }) => title),
  };
  return phone;
}

async function openApp(phone) {
  const gate = new Gate(phone, () => undefined);
  await gate.open();
  const { visit } = gate.state.getState() as any;
  const ringer = bellringerFor(phone, visit);
  ringer.watch();
  async function syncAndWait(span = 1000) {
    await visit.engine.syncNow();
    phone.clock.advance(span);
    await visit.engine.idle();
    await new Promise(setImmediate);
  }
  await syncAndWait();
  return { ringer, syncAndWait };
}

const addTask = (title: string, dueAt: string) => member.post('tasks', { title, dueAt, reminderMinutes: 0 });

it('books what a background sync brings, touches only what changed, and unbooks what is done', async () => {
  const phone = await closedPhone();
  const [mow, dust] = [await addTask('Mow', '2027-01-07T17:30:00Z'), await addTask('Dust', '2027-01-09')];
  await phone.turn();
  expect(await phone.notifier.booked()).toMatchObject([{ body: 'Due today at 5:30\u00a0pm' }, { body: 'Due today' }]);
  const [book, unbook] = [jest.spyOn(phone.notifier, 'book'), jest.spyOn(phone.notifier, 'unbook')];
  phone.clock.advance(HOUR);
  await phone.turn();
  expect([book.mock.calls, unbook.mock.calls]).toEqual([[], []]);
  await admin.patch(`tasks/${mow.id}`, { title: 'Mow the lawn' });
  await phone.turn();
  expect(book).toHaveBeenCalledTimes(1);
  await admin.post(`tasks/${dust.id}/complete`);
  await phone.turn();
  expect(phone.booked()).toEqual(['Mow the lawn']);
});

it('tops up a full phone with no network, and takes back its request to open the app', async () => {
  const phone = await closedPhone();
  for (let hours = 1; hours <= 70; hours += 1)
    await addTask(String(hours), isoInstant(phone.clock.now() + hours * HOUR));
  await phone.turn();
  phone.isOffline = true;
  phone.waitUntil('2027-01-10T01:30:00Z');
  expect(phone.shown().slice(62)).toEqual(['63', 'Open Porchlight to keep reminders coming']);
  await phone.turn();
  expect(phone.booked()).toEqual(['64', '65', '66', '67', '68', '69', '70']);
  expect([...phone.notifier.showing.values()].at(-1).title).toBe('63');
});

it.each([
  ['its clock is put back', (phone) => phone.clock.set('2027-01-08T08:30:00Z')],
  ['it travels west', (phone) => (phone.timeZone = 'America/New_York')],
])('doesn’t ring again when %s', async (_what, change) => {
  const phone = await closedPhone();
  await addTask('Tax', '2027-01-08');
  await phone.turn();
  phone.waitUntil('2027-01-08T09:30:00Z');
  await phone.turn();
  change(phone);
  await phone.turn();
  phone.waitUntil('2027-01-08T20:00:00Z');
  await phone.turn();
  expect(phone.shown()).toEqual(['Tax']);
});

it.each([
  ['its clock jumps past it', (phone) => phone.clock.set('2027-01-08T09:30:00Z')],
  ['it travels east past it', (phone) => (phone.timeZone = 'Asia/Dubai')],
])('still rings once when %s', async (_what, change) => {
  const phone = await closedPhone();
  await addTask('Tax', '2027-01-08');
  await phone.turn();
  phone.waitUntil('2027-01-08T07:00:00Z');
  change(phone);
  await phone.turn();
  phone.waitUntil('2027-01-08T20:00:00Z');
  await phone.turn();
  expect(phone.shown()).toEqual(['Tax']);
});

it('takes a reminder off the screen when someone else does the task', async () => {
  const phone = await closedPhone();
  const { id } = await addTask('Mow', '2027-01-07T11:00:00Z');
  await phone.turn();
  phone.waitUntil('2027-01-07T11:05:00Z');
  await phone.turn();
  expect(phone.notifier.showing.size).toBe(1);
  await admin.post(`tasks/${id}/complete`);
  await phone.turn();
  expect(phone.notifier.showing.size).toBe(0);
});

it('keeps its reminders while its copy is lost, and cancels them when its session is ended', async () => {
  const phone = await closedPhone();
  await addTask('Mow', '2027-01-08');
  await phone.turn();
  phone.store.values.clear();
  phone.isOffline = true;
  await phone.turn();
  expect(phone.booked()).toEqual(['Mow']);
  phone.isOffline = false;
  await member.send('POST', '/auth/logout', {});
  await phone.turn();
  expect(phone.booked()).toEqual([]);
});

it('shows a notice once, none from before it signed in, and takes one away that was read elsewhere', async () => {
  const phone = await closedPhone();
  await admin.post('tasks', { title: 'Old', assignees: [member.id] });
  await phone.turn();
  await admin.post('tasks', { title: 'New', assignees: [member.id] });
  await phone.turn();
  await phone.turn();
  expect(phone.notifier.shown).toMatchObject([{ title: 'Ada assigned you a task', body: 'New' }]);
  await member.post('/me/notices/read', { ids: [...phone.notifier.showing.keys()] });
  await phone.turn();
  expect(phone.notifier.showing.size).toBe(0);
});

it('asks for permission once, when the open app first has something to book', async () => {
  const phone = await closedPhone(standInNotifier('askable', 'askable'));
  const asked = jest.spyOn(phone.notifier, 'askPermission');
  const { syncAndWait, ringer } = await openApp(phone);
  expect(asked).not.toHaveBeenCalled();
  for (const title of ['Mow', 'Dust']) await addTask(title, '2027-01-08').then(() => syncAndWait());
  expect([asked.mock.calls.length, phone.booked()]).toEqual([1, []]);
  phone.notifier.allowed = 'granted';
  await ringer.catchUp();
  expect(phone.booked()).toHaveLength(2);
});

it('shows a reminder that fell due while its planning was held up', async () => {
  const phone = await closedPhone();
  const { syncAndWait } = await openApp(phone);
  await addTask('Past', '2027-01-07T09:00:00Z');
  await addTask('Soon', '2027-01-07T10:05:00Z');
  await syncAndWait(10 * MINUTE);
  expect(phone.shown()).toEqual(['Soon']);
});

it('uses the open app’s engine for a background turn', async () => {
  const phone = await closedPhone();
  const giveBack = lendToBackground((await openApp(phone)).ringer);
  await addTask('Mow', '2027-01-08');
  await phone.turn().finally(giveBack);
  expect([phone.connect.mock.calls.length, phone.booked()]).toEqual([1, ['Mow']]);
});
