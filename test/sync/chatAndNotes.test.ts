import { messageActions, pollActions } from '@porchlight/domain/chat/actions';
import { messages } from '@porchlight/domain/chat/message';
import { polls, tally } from '@porchlight/domain/chat/poll';
import { inThreadOrder } from '@porchlight/domain/chat/thread';
import { notes } from '@porchlight/domain/notes/note';
import { MINUTE } from '@porchlight/domain/time/zones';
import { openRemembered } from '../../mobile/src/offline/remembered';
import { keepAnnouncing, threadsInView } from '../../mobile/src/notifications/announcer';
import { KEPT_STEPS, keptTextsIn, saveAsCopy } from '../../mobile/src/screens/notes/keptText';
import { NoteTyping } from '../../mobile/src/screens/notes/typing';
import { MemoryStore } from '../support/memoryStore';
import { serverPerFile } from '../support/serverPerFile';
import { OFFLINE, ONLINE, SyncingDevice } from '../support/syncingDevice';

const server = serverPerFile();
const TEA = { question: 'Tea?', options: ['Soup', 'Pie'], closesAt: '2027-01-07T10:01:00Z' };
const [SLOW, FAST] = ['2026-01-01T00:00:00Z', '2028-01-01T00:00:00Z'];

async function deviceOf(user, time?: string) {
  const device = new SyncingDevice(user);
  if (time) device.clock.set(time);
  return device.start();
}

it('shows one order on every device, and counts offline votes and reactions, whatever their clocks say', async () => {
  const { admin, member } = await server.family();
  const poll = await admin.post<any>('polls', TEA);
  const devices = { Fast: await deviceOf(admin, FAST), Slow: await deviceOf(member, SLOW) };
  for (const [text, device] of Object.entries(devices)) {
    await device.useNetwork(OFFLINE);
    await device.act(messageActions.create, { text });
    await device.act(pollActions.vote, poll.id, { optionId: poll.options[0].id });
    await device.act(messageActions.react, poll.id, { emoji: '👍', on: true });
  }
  for (const device of [devices.Fast, devices.Slow, devices.Fast]) await device.useNetwork(ONLINE);
  for (const device of Object.values(devices)) {
    expect(inThreadOrder(await device.shows(messages))).toMatchObject([
      { reactions: { '👍': [admin.id, member.id] } },
      { text: 'Fast' },
      { text: 'Slow' },
    ]);
    expect(tally((await device.shows(polls))[0]).total).toBe(2);
  }
});

describe('the notification for new messages', () => {
  async function listening() {
    const { admin, member } = await server.family();
    await admin.post('messages', { text: 'Old news' });
    const device = await deviceOf(member);
    const shown: any[] = [];
    const remembered = await openRemembered(new MemoryStore());
    const notifier = {
      show: async (alert) => void shown.push(alert),
      dismiss: async (key) => void shown.push({ dismissed: key }),
    };
    keepAnnouncing({ engine: device.engine, remembered }, notifier);
    async function sync() {
      await device.useNetwork(ONLINE);
      await new Promise(setImmediate);
      return shown.splice(0);
    }
    expect(await sync()).toEqual([]);
    await member.post('chat-bookmarks/move', { seq: 1 });
    return { admin, member, device, sync, say: (text) => admin.post('messages', { text }) };
  }

  it('is raised once for all that arrive together, and leads to their household’s thread', async () => {
    const { member, sync, say } = await listening();
    await say('One');
    await say('Two');
    expect(await sync()).toMatchObject([
      { title: '2 new messages in Home', body: 'Ada: Two', link: { householdId: member.householdId, page: 'Chat' } },
    ]);
    await member.post('messages', { text: 'From my other phone' });
    expect(await sync()).toEqual([]);
  });

  it('isn’t missed when a message takes the number of an unsent one', async () => {
    const { device, sync, say } = await listening();
    await device.useNetwork(OFFLINE);
    await device.act(messageActions.create, { text: 'Mine' });
    await say('Theirs');
    expect(await sync()).toMatchObject([{ body: 'Ada: Theirs' }]);
  });

  it('is taken away when its message is deleted, or is read on another device', async () => {
    const { admin, member, sync, say } = await listening();
    const { id } = await say('Oops');
    const [{ key }] = await sync();
    await admin.ok('DELETE', `messages/${id}`);
    expect(await sync()).toEqual([{ dismissed: key }]);
    await say('Again');
    expect(await sync()).toMatchObject([{ key, body: 'Ada: Again' }]);
    await member.post('chat-bookmarks/move', { seq: 3 });
    expect(await sync()).toEqual([{ dismissed: key }]);
  });

  it('is held back while the thread is in view, and when it is turned off', async () => {
    const { member, sync, say } = await listening();
    threadsInView.add(member.householdId);
    await say('Seen');
    expect(await sync()).toEqual([]);
    threadsInView.clear();
    await member.ok('PATCH', '/me', { prefs: { mutedAlerts: ['message'] } });
    await say('Muted');
    expect(await sync()).toEqual([]);
  });
});

describe('typing in a note', () => {
  async function sitting(time?: string) {
    const { admin, member: other } = await server.family();
    const note = await admin.post<any>('notes', { title: 'Wi-Fi', body: 'Old' });
    const device = await deviceOf(admin, time);
    const { engine, clock } = device;
    const world = { engine, clock, remembered: await openRemembered(new MemoryStore()), onProblem: jest.fn() };
    const typing = new NoteTyping(note, world);
    const path = `notes/${note.id}`;
    const stored = async () => {
      await new Promise(setImmediate);
      await engine.idle();
      return (await other.ok<any>('GET', path)).record;
    };
    const kept = async () =>
      keptTextsIn(
        note.householdId,
        await device.shows(notes),
        engine.outbox.all(),
        world.remembered.getState()[KEPT_STEPS] as any,
      );
    const type = (input) => typing.take({ action: 'edit', input });
    return { admin, other, device, world, typing, path, stored, kept, type };
  }

  it('takes the lock, saves at a pause, renews the lock, and releases it on leaving', async () => {
    const { admin, device, typing, stored, type } = await sitting();
    await typing.open();
    type({ body: 'N' });
    type({ body: 'New' });
    expect(await stored()).toMatchObject({ body: 'Old', lockedBy: admin.id });
    for (const clock of [server.clock, device.clock]) clock.advance(MINUTE);
    expect(await stored()).toMatchObject({ body: 'New', lockedAt: '2027-01-07T10:01:00.000Z' });
    expect(device.calls.filter(({ method }) => method === 'patch')).toHaveLength(1);
    type({ body: 'Newer' });
    type({ title: '' });
    await typing.leave();
    expect(await stored()).toMatchObject({ title: 'Wi-Fi', body: 'Newer', lockedBy: null });
  });

  it('saves for someone who never pauses', async () => {
    const { device, stored, type } = await sitting();
    for (let count = 1; count <= 10; count += 1) {
      type({ body: String(count) });
      device.clock.advance(300);
    }
    expect(await stored()).toMatchObject({ body: '10' });
  });

  it.each([SLOW, FAST])('takes over by the server’s clock, on a device that thinks it is %s', async (time) => {
    const { admin, other, device, typing, path, stored } = await sitting(time);
    await other.post(`${path}/lock`);
    for (const [minutes, holder] of [
      [4, other],
      [1, admin],
    ] as const) {
      server.clock.advance(minutes * MINUTE);
      await device.engine.syncNow();
      await typing.open();
      expect([(await stored()).lockedBy, device.refusals]).toEqual([holder.id, []]);
    }
  });

  it('keeps an offline edit that a lock refuses, until it is saved as a copy', async () => {
    const { other, device, world, typing, path, kept, type } = await sitting();
    await device.useNetwork(OFFLINE);
    await other.post(`${path}/lock`);
    for (const input of [{ body: 'Half' }, { title: 'Router' }, { body: 'Whole' }]) {
      type(input);
      await typing.save();
    }
    await device.useNetwork(ONLINE);
    expect(await device.shows(notes)).toMatchObject([{ title: 'Wi-Fi', body: 'Old' }]);
    expect(await saveAsCopy(world, (await kept())[0])).toMatchObject({ title: 'Router (copy)', body: 'Whole' });
    await device.engine.idle();
    expect([await kept(), device.states()]).toEqual([[], []]);
  });

  it.each([
    ['its lock is taken over', 'POST', '/lock'],
    ['it is deleted', 'DELETE', ''],
  ])('keeps unsaved text when %s', async (_case, method, action) => {
    const { other, device, typing, path, stored, kept, type } = await sitting();
    await typing.open();
    type({ body: 'Unsaved' });
    await stored();
    server.clock.advance(5 * MINUTE);
    await other.ok(method, path + action);
    await device.engine.syncNow();
    await typing.giveWay();
    expect(await kept()).toMatchObject([{ content: { title: 'Wi-Fi', body: 'Unsaved' } }]);
    expect(typing.unsaved.getState()).toEqual([]);
  });
});
