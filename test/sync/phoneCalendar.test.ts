import { randomUUID } from 'node:crypto';
import { eventActions } from '@porchlight/domain/calendar/actions';
import { HANDOVER_AFTER } from '@porchlight/domain/calendar/snapshot';
import { addDays } from '@porchlight/domain/time/moments';
import { DAY, MINUTE } from '@porchlight/domain/time/zones';
import type { ApiUser } from '../../dev/apiUser';
import { openRemembered } from '../../mobile/src/offline/remembered';
import { syncCalendarUnseen } from '../../mobile/src/phoneCalendar/forVisit';
import { keepSyncing } from '../../mobile/src/phoneCalendar/schedule';
import { PhoneCalendarSync } from '../../mobile/src/phoneCalendar/sync';
import { heldEvent, StandInCalendarApp } from '../../mobile/tests/support/standInPhoneCalendar';
import { appointment, vcalendar } from '../support/calendars';
import { memoryStorage } from '../support/memoryStorage';
import { MemoryStore } from '../support/memoryStore';
import { serverPerFile } from '../support/serverPerFile';
import { LOSES_REPLIES, OFFLINE, ONLINE, SyncingDevice } from '../support/syncingDevice';

const server = serverPerFile({ storage: memoryStorage() });
let ada: ApiUser;
let ben: ApiUser;
let app: StandInCalendarApp;

beforeEach(async () => {
  ({ admin: ada, member: ben } = await server.family());
  app = new StandInCalendarApp();
});

/** A fresh installation of Ben's, with the sync turned on and these of the phone's calendars chosen. */
async function install(on = app, chosen: string[] = [], network = ONLINE) {
  const device = await Object.assign(new SyncingDevice(ben), { network }).start();
  const visit = { engine: device.engine, remembered: await openRemembered(new MemoryStore()) };
  const sync = new PhoneCalendarSync(on, visit, { clock: device.clock, newKey: randomUUID });
  const choose = (name: string) =>
    sync.choose(
      ben.householdId,
      sync.state.getState().offered!.find((each) => each.name === name)!,
    );
  await sync.turnOn();
  for (const name of chosen) await choose(name);
  return {
    device,
    visit,
    sync,
    choose,
    again: () => device.engine.syncNow().then(() => sync.syncBothWays()),
    snapshots: () => device.calls.filter(({ path }) => path.endsWith('/snapshot')).length,
  };
}

const add = (who: ApiUser, title: string, others = {}) =>
  who.post('events', { title, startAt: '2027-01-12T15:00:00Z', ...others });
const onPhone = (on = app) =>
  on
    .copies()
    .map(({ title }) => title)
    .sort();
const onServer = async (who = ben) => (await who.list<any>('events')).map(({ title }) => title).sort();

describe('out to the phone', () => {
  it('copies what the person can see in every household, with a series at its own wall-clock time', async () => {
    await add(ada, 'Swim', { startAt: '2027-03-22T17:00:00Z', rrule: 'FREQ=WEEKLY;COUNT=2', location: 'Baths' });
    await add(ada, 'Her secret', { visibility: 'personal' });
    await add(ben, 'His secret', { visibility: 'personal' });
    await add(await ben.found('Cottage', 'Europe/Paris'), 'Away', { startAt: '2027-08-01', endAt: '2027-08-04' });
    await install();
    expect(app.copies()).toMatchObject([
      { title: 'His secret' },
      { title: 'Swim', startAt: '2027-03-22T17:00:00.000Z', location: 'Baths' },
      { title: 'Swim', startAt: '2027-03-29T16:00:00.000Z' },
      { title: 'Away', startAt: '2027-08-01', endAt: '2027-08-04' },
    ]);
  });

  it('follows edits and deletions, undoes changes made on the phone, and otherwise writes nothing', async () => {
    const [fair, vet] = [
      await add(ada, 'Fair'),
      await add(ada, 'Vet'),
      await add(ada, 'Play', { notes: 'Row F\nSeat 2' }),
    ];
    const { again } = await install();
    await ada.patch(`events/${fair.id}`, { title: 'Fête' });
    await ada.ok('DELETE', `events/${vet.id}`);
    app.copies().find(({ title }) => title === 'Play')!.title = 'Scribble';
    await again();
    expect(onPhone()).toEqual(['Fête', 'Play']);
    for (const copy of app.copies()) copy.notes = copy.notes.replaceAll('\n', '\r\n');
    app.writes.length = 0;
    await again();
    expect(app.writes).toEqual([]);
  });

  it('leaves out the person’s own imports, and another’s that the phone already has', async () => {
    app.hold('Family', [heldEvent('Picnic')]);
    await ben.post('calendar-feeds/file', vcalendar(appointment('Stand-up')));
    await ada.post(
      'calendar-feeds/file?visibility=shared',
      vcalendar(...['Picnic', 'Concert', 'Stand-up'].map((title) => appointment(title))),
    );
    await install();
    expect(onPhone()).toEqual(['Concert']);
  });

  it('moves its window on, and drops a household that the person has left', async () => {
    await add(ada, 'Soon');
    await add(ada, 'Far off', { startAt: '2028-03-01' });
    const { device, again } = await install();
    expect(onPhone()).toEqual(['Soon']);
    device.clock.advance(90 * DAY);
    await again();
    expect(onPhone()).toEqual(['Far off']);
    await ada.ok('DELETE', `members/${ben.id}`);
    await again();
    expect(onPhone()).toEqual([]);
  });

  it('adds nothing while our calendar is hidden, and mends one that was deleted or doubled', async () => {
    await add(ada, 'Fair');
    const { again } = await install();
    app.ours()[0].isHidden = true;
    await again();
    expect(onPhone()).toEqual(['Fair']);
    app.calendars = [];
    await again();
    app.ours()[0].events.push({ ...app.copies()[0] });
    app.hold('Porchlight', [{ ...app.copies()[0] }], { isOurs: true });
    await again();
    expect([onPhone(), app.ours().length]).toEqual([['Fair'], 1]);
  });

  it('never removes an event that the person put in our calendar', async () => {
    await add(ada, 'Fair');
    const { sync, again } = await install();
    app.ours()[0].events.push(heldEvent('Typed here'));
    await again();
    await sync.turnOff();
    expect(onPhone()).toEqual(['Typed here']);
  });
});

describe('in from the phone', () => {
  it('sends only the chosen calendars, echoes nothing either way, and writes to no calendar but ours', async () => {
    await add(ada, 'Fair');
    const work = app.hold('Work', [heldEvent('Review')]);
    app.hold('Diary', [heldEvent('Private thought')]);
    const { sync, again, snapshots } = await install(app, ['Work']);
    work.events.push({ ...app.copies()[0] });
    await again();
    await again();
    expect(sync.state.getState().offered!.map(({ name }) => name)).toEqual(['Diary', 'Work']);
    expect([await onServer(), await onServer(ada), onPhone()]).toEqual([['Fair', 'Review'], ['Fair'], ['Fair']]);
    expect(snapshots()).toBe(1);
    work.events = [heldEvent('Lunch')];
    await again();
    expect(await onServer()).toEqual(['Fair', 'Lunch']);
    expect(new Set(app.writes)).toEqual(new Set(['Porchlight']));
  });

  it('sends nothing for a calendar that can’t be read or is hidden, and carries on with the rest', async () => {
    const [work, gym, club] = ['Work', 'Gym', 'Club'].map((name) => app.hold(name, [heldEvent(`${name} event`)]));
    const { sync, again } = await install(app, ['Work', 'Gym', 'Club']);
    work.isBroken = gym.isHidden = true;
    club.events = [heldEvent('AGM')];
    await again();
    expect(await onServer()).toEqual(['AGM', 'Gym event', 'Work event']);
    expect(sync.state.getState().problem).toBe('“Work” couldn’t be read from this phone.');
    work.isBroken = false;
    await again();
    expect(sync.state.getState().problem).toBeUndefined();
  });

  it('catches up after being offline or losing a reply', async () => {
    const work = app.hold('Work', [heldEvent('Review')]);
    const { device, sync, again } = await install(app, ['Work']);
    work.events = [heldEvent('Lunch')];
    for (const network of [OFFLINE, LOSES_REPLIES]) await device.useNetwork(network).then(again);
    expect(sync.state.getState().problem).toBeUndefined();
    work.events = [heldEvent('Review')];
    await device.useNetwork(ONLINE).then(again);
    expect(await onServer()).toEqual(['Review']);
  });

  it('sends a calendar that is too large for one request in parts', async () => {
    const meetings = Array.from({ length: 300 }, (_, day) =>
      heldEvent('会議', addDays('2027-01-01', day), { notes: '議'.repeat(3000) }),
    );
    app.hold('Work', [...meetings, heldEvent('Secondment', '', { startAt: '2026-01-01', endAt: '2029-01-01' })]);
    const { snapshots } = await install(app, ['Work']);
    expect(snapshots()).toBeGreaterThan(2);
    expect(await onServer()).toHaveLength(301);
  });

  it('doesn’t bring back a calendar that was removed elsewhere', async () => {
    const work = app.hold('Work', [heldEvent('Review')]);
    const { sync } = await install(app, ['Work']);
    await ben.ok('DELETE', `calendar-feeds/${(await ben.list('calendar-feeds'))[0].id}`);
    work.events.push(heldEvent('Lunch'));
    await sync.syncBothWays();
    expect([await onServer(), sync.state.getState().problem]).toEqual([[], undefined]);
  });
});

describe('more than one installation', () => {
  it('takes up where it left off after a reinstall, though the phone’s ids have changed', async () => {
    await add(ada, 'Fair');
    const work = app.hold('Work', [heldEvent('Review')]);
    await install(app, ['Work']);
    for (const calendar of app.calendars) calendar.id = randomUUID();
    work.events.push(heldEvent('Lunch'));
    app.writes.length = 0;
    await install(app, [], OFFLINE);
    await install();
    expect([await onServer(), onPhone(), app.writes]).toEqual([['Fair', 'Lunch', 'Review'], ['Fair'], []]);
  });

  it('lets one of two phones fill a calendar, and the other step in when it falls silent', async () => {
    const tablet = new StandInCalendarApp();
    app.hold('Work', [heldEvent('Review'), heldEvent('Only on the first')]);
    tablet.hold('Work', [heldEvent('Review')]);
    const first = await install(app, ['Work']);
    await install(tablet);
    await first.again();
    expect([await onServer(), onPhone(), onPhone(tablet), first.snapshots()]).toEqual([['Review'], [], [], 1]);
    for (const { clock } of [server, first.device]) clock.advance(HANDOVER_AFTER);
    await first.again();
    expect(await onServer()).toEqual(['Only on the first', 'Review']);
  });
});

describe('the switch', () => {
  it('stays off when access is refused, and goes off with nothing lost when it is taken back', async () => {
    app.hold('Work', [heldEvent('Review')]);
    app.willAllow = false;
    const { sync, choose, again } = await install();
    expect([sync.state.getState(), app.writes]).toMatchObject([{ isOn: false, isRefused: true }, []]);
    app.willAllow = true;
    await sync.turnOn();
    await choose('Work');
    app.isAllowed = false;
    await again();
    expect([sync.state.getState(), await onServer()]).toMatchObject([{ isOn: false, isRefused: true }, ['Review']]);
  });

  it('removes our calendar and this phone’s events when turned off, offline too', async () => {
    await add(ada, 'Fair');
    app.hold('Work', [heldEvent('Review')]);
    const { device, sync, again } = await install(app, ['Work']);
    await device.useNetwork(OFFLINE);
    await sync.turnOff();
    await device.useNetwork(ONLINE).then(again);
    expect(app.calendars).toMatchObject([{ name: 'Work', events: [{ title: 'Review' }] }]);
    expect(await onServer()).toEqual(['Fair']);
  });
});

it('waits for the start and for a run of edits to end, and looks again on each return', async () => {
  const { device, sync } = await install();
  const [bothWays, out] = [jest.spyOn(sync, 'syncBothWays').mockResolvedValue(), jest.spyOn(sync, 'syncOut')];
  const runs = () => [bothWays.mock.calls.length, out.mock.calls.length];
  const watchPresence = jest.fn().mockReturnValue(() => undefined);
  const stop = keepSyncing(sync, device.engine.spaces, { clock: device.clock, watchPresence });
  for (const title of ['One', 'Two']) await device.act(eventActions.create, { title, startAt: '2027-01-12' });
  expect(runs()).toEqual([0, 0]);
  device.clock.advance(MINUTE);
  await out.mock.results[0].value;
  expect([runs(), onPhone()]).toEqual([
    [1, 1],
    ['One', 'Two'],
  ]);
  watchPresence.mock.calls[0][0].onReturn();
  await ada.post('tasks', { title: 'Not an event' });
  await device.engine.syncNow();
  device.clock.advance(MINUTE);
  stop();
  device.clock.advance(DAY);
  expect(runs()).toEqual([2, 1]);
});

it('syncs in a background turn, and clears the phone there once the session has ended', async () => {
  const { device, visit } = await install();
  async function takeTurn() {
    const { engine, clock } = await device.start();
    await syncCalendarUnseen({ phoneCalendar: app, clock, newKey: randomUUID }, { ...visit, engine });
  }
  await add(ada, 'Fair');
  await takeTurn();
  expect(onPhone()).toEqual(['Fair']);
  await ben.ok('POST', '/auth/logout');
  await takeTurn();
  expect(app.calendars).toEqual([]);
});
