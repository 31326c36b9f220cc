import { binActions as actions } from '../src/bins/actions';
import { BIN_LIMITS, binTypes } from '../src/bins/binType';
import { binNames, binOutlook, nextTurnOf, pickupsBetween } from '../src/bins/pickups';
import { binReminders } from '../src/bins/reminders';
import { derivedId } from '../src/core/ids';
import { addDays } from '../src/time/moments';
import { DAY, zoneNamed } from '../src/time/zones';
import { testHousehold } from './support/household';

const zone = zoneNamed('Europe/London');

/** A fortnightly bin from Friday 8 January, put out by the administrator and then the member. */
async function street(fields = {}) {
  const home = testHousehold();
  const members = [home.admin, home.member, home.child];
  const usual = { name: 'Paper', startDate: '2027-01-08', intervalWeeks: 2, rotation: [home.admin.id, home.member.id] };
  const add = (more) => home.run(actions.create, { ...usual, ...more });
  const { id } = await add(fields);
  const nameOf = (userId) => members.find((each) => each.id === userId)?.displayName ?? 'nobody';
  return {
    home,
    id,
    add,
    move: (date: string, to: string | null) => home.run(actions.move, id, { date, to }),
    between: (from: string, to: string) =>
      pickupsBetween(home.all(binTypes)[0], from, to).map(
        ({ day, onDuty, isCancelled }) => `${day} ${isCancelled ? 'cancelled' : nameOf(onDuty)}`,
      ),
    outlook: (now = home.now) => binOutlook(home.all(binTypes), { now: Date.parse(now), zone }),
    remindersFor(me, days = 20) {
      const from = Date.parse(home.now);
      const horizon = { from, to: from + days * DAY, zone: zoneNamed('Asia/Tokyo') };
      return binReminders
        .plan({ rows: home.all, me, household: home.household, members }, horizon)
        .map(({ at, title }) => `${new Date(at).toISOString().slice(5, 16)} ${title}`);
    },
  };
}

it('collects nothing before the start date, and then takes turns', async () => {
  const { between } = await street();
  expect(await between('2026-12-01', '2027-02-05')).toEqual([
    '2027-01-08 admin',
    '2027-01-22 member',
    '2027-02-05 admin',
  ]);
});

it.each([1, 2, 3, 52])(
  'agrees with the formula on every day of three years, at every %i weeks',
  async (intervalWeeks) => {
    const { between } = await street({ intervalWeeks });
    for (let days = -30; days < 1100; days += 1) {
      const day = addDays('2027-01-08', days);
      const index = days / (7 * intervalWeeks);
      const isCollected = days >= 0 && Number.isInteger(index);
      expect(between(day, day)).toEqual(isCollected ? [`${day} ${['admin', 'member'][index % 2]}`] : []);
    }
  },
);

it('moves or cancels one collection without shifting later dates or turns, and puts it back', async () => {
  const { home, move, between } = await street();
  await move('2027-01-08', '2027-01-11');
  const bin = await move('2027-01-22', null);
  expect(between('2027-01-09', '2027-02-19')).toEqual([
    '2027-01-11 admin',
    '2027-01-22 cancelled',
    '2027-02-05 admin',
    '2027-02-19 member',
  ]);
  expect(nextTurnOf(home.member.id, bin, '2027-01-07')).toBe('2027-02-19');
  expect((await move('2027-01-22', '2027-01-22')).moves).toEqual({ '2027-01-08': '2027-01-11' });
});

it.each([
  ['a day with no collection', '2027-01-15', '2027-01-16'],
  ['to before the start date', '2027-01-08', '2027-01-07'],
  ['onto another collection', '2027-01-08', '2027-01-22'],
])('refuses to move %s', async (_what, date, to) => {
  await expect((await street()).move(date, to)).rejects.toMatchObject({ status: 400 });
});

it('keeps moves through a rename, and drops those that a new start date leaves behind', async () => {
  const { home, id, move } = await street();
  await move('2027-01-22', null);
  expect((await home.run(actions.edit, id, { name: 'Card' })).moves).toEqual({ '2027-01-22': null });
  expect((await home.run(actions.edit, id, { startDate: '2027-01-11' })).moves).toEqual({});
});

it('limits the moves ahead, and lets past ones make way', async () => {
  const { home, move } = await street({ intervalWeeks: 1 });
  const cancel = (week: number) => move(addDays('2027-01-08', 7 * week), null);
  for (let week = 0; week < BIN_LIMITS.moves; week += 1) await cancel(week);
  await expect(cancel(BIN_LIMITS.moves)).rejects.toMatchObject({ code: 'limit_reached' });
  home.now = '2027-01-09T10:00:00.000Z';
  expect(Object.keys((await cancel(BIN_LIMITS.moves)).moves)).toHaveLength(BIN_LIMITS.moves);
});

it.each([
  { intervalWeeks: 0 },
  { intervalWeeks: 1.5 },
  { remindAt: '7pm' },
  { startDate: '2027-02-30' },
  { rotation: [derivedId('stranger')] },
])('refuses %j', (bad) => expect(street(bad)).rejects.toMatchObject({ status: 400 }));

describe('the outlook', () => {
  it('shows bins on the same day together, and passes over a cancelled day', async () => {
    const { add, move, outlook } = await street();
    await add({ name: 'Glass', startDate: '2027-01-22' });
    await move('2027-01-08', null);
    const { next, others } = outlook();
    expect([next!.day, binNames(next!.pickups)]).toEqual(['2027-01-22', 'Glass and Paper']);
    expect(others[0]).toMatchObject({ day: '2027-01-08', isCancelled: true });
  });

  it('turns from this morning’s bin to tonight’s at noon', async () => {
    const { add, outlook } = await street();
    await add({ name: 'Glass', startDate: '2027-01-07' });
    expect(['11:59', '12:00'].map((time) => outlook(`2027-01-07T${time}Z`).next!.day)).toEqual([
      '2027-01-07',
      '2027-01-08',
    ]);
  });

  it('reaches a rare bin that starts far ahead', async () => {
    const { next, others } = (await street({ startDate: '2030-01-04', intervalWeeks: 52 })).outlook();
    expect([next!.day, others[0].day]).toEqual(['2030-01-04', '2031-01-03']);
  });
});

describe('the reminder', () => {
  it('goes to the person on duty, the evening before the day that it is really collected', async () => {
    const { home, move, remindersFor } = await street();
    await move('2027-01-22', '2027-01-23');
    expect([home.admin, home.member, home.child].map((person) => remindersFor(person))).toEqual([
      ['01-07T19:00 Bins out tonight: Paper'],
      ['01-22T19:00 Bins out tonight: Paper'],
      [],
    ]);
    await move('2027-01-08', null);
    expect(remindersFor(home.admin)).toEqual([]);
  });

  it('goes to the adults when the rota is empty, once for bins that go out together', async () => {
    const { home, add, between, remindersFor } = await street({ rotation: [] });
    await add({ name: 'Glass', rotation: [] });
    const both = ['01-07T19:00 Bins out tonight: Glass and Paper'];
    expect([home.admin, home.member, home.child].map((person) => remindersFor(person, 1))).toEqual([both, both, []]);
    expect(between('2027-01-08', '2027-01-08')).toEqual(['2027-01-08 nobody']);
  });

  it('goes to the adults when the child on duty can’t open Bins', async () => {
    const { home, remindersFor } = await street({ rotation: [derivedId('child')] });
    expect(remindersFor(home.member, 1)).toEqual([]);
    home.child.allowedModules = [];
    expect(remindersFor(home.member, 1)).toHaveLength(1);
  });

  it('keeps to the household’s evening when the clocks change', async () => {
    const { home, remindersFor } = await street({ rotation: [] });
    home.now = '2027-03-15T10:00:00.000Z';
    expect(remindersFor(home.admin).map((line) => line.slice(0, 11))).toEqual(['03-18T19:00', '04-01T18:00']);
  });
});
