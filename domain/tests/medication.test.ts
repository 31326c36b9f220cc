import { actorInOwnSpace } from '../src/core/modules';
import { doseLogActions, medicationActions as actions } from '../src/medication/actions';
import { doseHistory, dosesByDay, dosesWithin, tallyDoses } from '../src/medication/history';
import { takenAtTime } from '../src/medication/logging';
import { doseLogs, medications, typedCount } from '../src/medication/medication';
import { doseReminders } from '../src/medication/reminders';
import { expectedDoses } from '../src/medication/schedule';
import { needsRefill, stockLasts } from '../src/medication/stock';
import { dosesToAsk, dosesToday } from '../src/medication/today';
import { DAY, zoneNamed } from '../src/time/zones';
import { testHousehold } from './support/household';

const zone = zoneNamed('Europe/London');
const jan = (day: number, time: string) => `2027-01-${String(day).padStart(2, '0')}T${time}:00.000Z`;

/** Someone who adds a twice-daily medication, at 10:00 on 7 January unless told otherwise. */
async function patient(fields = {}, addedAt?: string) {
  const home = testHousehold();
  home.now = addedAt ?? home.now;
  const usual = { name: 'Iron', times: ['08:00', '20:00'], timeZone: 'Europe/London', stock: 10, lowStock: 2 };
  const { id } = await home.run(actions.create, { ...usual, ...fields });
  const today = () => dosesToday(home.all(medications), home.all(doseLogs), { now: Date.parse(home.now), zone });
  const brief = (dose) => `${dose.scheduledAt.slice(11, 16)} ${dose.state}`;
  return {
    home,
    id,
    medication: () => home.all(medications)[0],
    log: (scheduledAt: string, action: string, rest = {}) =>
      home.run(actions.log, id, { scheduledAt, action, ...rest }),
    today: () => today().map(brief),
    asked: () => dosesToAsk(today(), Date.parse(home.now)).map(brief),
    reminders(days = 1) {
      const from = Date.parse(home.now);
      const view = { rows: home.all, me: actorInOwnSpace(home.admin.id), household: null, members: [] };
      return doseReminders.plan(view, { from, to: from + days * DAY, zone }, (time) => time);
    },
  };
}
const timesOf = (reminders) => reminders.map(({ at }) => new Date(at).toISOString());

describe('a medication', () => {
  it('needs only a name, and tidies its times', async () => {
    const { run } = testHousehold();
    const bare = await run(actions.create, { name: ' Iron ' });
    expect([bare, needsRefill(bare)]).toMatchObject([{ name: 'Iron', times: [], stock: null }, false]);
    expect((await run(actions.edit, bare.id, { times: ['20:00', ' 8:00', '08:00'] })).times).toEqual([
      '08:00',
      '20:00',
    ]);
  });

  it.each([{ stock: -1 }, { stock: 1.5 }, { lowStock: 1e10 }, { times: ['24:00'] }, { times: '08:00' }, { name: '' }])(
    'refuses %j, and names the field',
    async (bad) => {
      await expect(patient(bad)).rejects.toMatchObject({
        status: 400,
        details: { [Object.keys(bad)[0]]: expect.any(String) },
      });
    },
  );
});

describe('the stock', () => {
  it('loses one for a dose, however often it is taken, and the first time stands', async () => {
    const { home, log } = await patient();
    await log(jan(7, '08:00'), 'taken', { at: jan(7, '08:04') });
    expect((await log('2027-01-07T09:00:00+01:00', 'taken')).stock).toBe(9);
    expect(home.all(doseLogs)).toMatchObject([{ action: 'taken', at: jan(7, '08:04') }]);
  });

  it('never goes below 0, and a correction gives back only what was taken', async () => {
    const { log } = await patient({ stock: 1 });
    await log(jan(6, '08:00'), 'taken');
    expect((await log(jan(6, '20:00'), 'taken')).stock).toBe(0);
    expect((await log(jan(6, '20:00'), 'skipped')).stock).toBe(0);
    expect((await log(jan(6, '08:00'), 'skipped')).stock).toBe(1);
  });

  it('stays in step when a log is posted, edited or deleted directly', async () => {
    const { home, id, medication } = await patient();
    const made = await home.run(doseLogActions.create, {
      medicationId: id,
      scheduledAt: jan(7, '08:00'),
      action: 'skipped',
    });
    await home.run(doseLogActions.edit, made.id, { action: 'taken' });
    expect(await home.run(doseLogActions.edit, made.id, { at: jan(7, '08:10') })).toMatchObject({
      action: 'taken',
      at: jan(7, '08:10'),
    });
    expect(medication().stock).toBe(9);
    await home.run(doseLogActions.delete, made.id);
    expect(medication().stock).toBe(10);
  });

  it('is typed with or without a mark for thousands', () => {
    expect(['1,000', '1.000', ' 1 000 ', '28', '1,5', '0.500', ' '].map(typedCount)).toEqual([
      1000,
      1000,
      1000,
      28,
      1.5,
      0.5,
      null,
    ]);
  });

  it('grows by a refill, within its limit', async () => {
    const { home, id } = await patient();
    expect(await home.run(actions.refill, id, { amount: 28 })).toMatchObject({ stock: 38, fullStock: 38 });
    for (const amount of [0, -1, 0.5, 100_000, null])
      await expect(home.run(actions.refill, id, { amount })).rejects.toMatchObject({ status: 400 });
  });

  it.each([
    [0, null],
    [1, 'less than a day'],
    [5, 'about 2 days'],
    [92, 'about 6 weeks'],
    [400, 'about 6 months'],
  ])('of %i doses, at two a day, lasts %s', (stock, lasts) => {
    expect(stockLasts({ stock, times: ['08:00', '20:00'] })).toBe(lasts);
  });
});

it('lets a notification’s button replace a miss, but not an answer', async () => {
  const { home, log } = await patient();
  await log(jan(7, '08:00'), 'missed');
  await log(jan(7, '08:00'), 'taken', { unlessAnswered: true });
  expect((await log(jan(7, '08:00'), 'skipped', { unlessAnswered: true })).stock).toBe(9);
  expect(home.all(doseLogs)).toMatchObject([{ action: 'taken' }]);
});

describe('reminders', () => {
  it('are dated, lead to their dose, and leave out one that was taken early', async () => {
    const { id, log, reminders } = await patient({ dose: '1 tablet' });
    expect(timesOf(reminders())).toEqual([jan(7, '20:00'), jan(8, '08:00')]);
    await log(jan(7, '20:00'), 'taken');
    expect(reminders()).toMatchObject([
      {
        kind: 'dose',
        title: 'Iron',
        body: 'Time for your 08:00 dose: 1 tablet',
        link: { page: 'Dose', params: { medicationId: id, scheduledAt: jan(8, '08:00') } },
      },
    ]);
  });

  it('end when it is stopped, and begin again when it is resumed', async () => {
    const { home, id, reminders } = await patient();
    await home.run(actions.stop, id);
    expect(reminders()).toEqual([]);
    await home.run(actions.resume, id);
    expect(reminders()).toHaveLength(2);
  });

  it('don’t prompt again for today’s dose when its time is moved after it was taken', async () => {
    const { home, id, log, reminders, today } = await patient();
    await log(jan(7, '08:00'), 'taken');
    await home.run(actions.edit, id, { times: ['11:00', '21:00'] });
    await home.run(actions.edit, id, { times: ['11:30', '21:00'] });
    expect(today()).toEqual(['08:00 taken', '21:00 later']);
    expect(timesOf(reminders(2))).toEqual([jan(7, '21:00'), jan(8, '11:30'), jan(8, '21:00')]);
  });

  it.each([
    [['09:00'], ['06:00', '10:30'], '09:00', []],
    [['08:00', '14:00', '20:00'], ['14:00', '21:00'], '08:00', ['14:00', '21:00']],
  ])('follow the nearest dose when %j becomes %j after the %s was taken', async (before, after, taken, left) => {
    const { home, id, log, reminders } = await patient({ times: before });
    await log(jan(7, taken), 'taken');
    await home.run(actions.edit, id, { times: after });
    expect(timesOf(reminders(0.5))).toEqual(left.map((time) => jan(7, time)));
  });

  it('don’t prompt again for a moved dose when a stop is undone', async () => {
    const { home, id, log, reminders } = await patient({ times: ['08:00'] });
    await log(jan(7, '08:00'), 'taken');
    await home.run(actions.edit, id, { times: ['11:00'] });
    await home.run(actions.stop, id);
    await home.run(actions.resume, id);
    expect(timesOf(reminders(2))).toEqual([jan(8, '11:00')]);
  });

  it('don’t prompt again for the morning’s dose after a flight west', async () => {
    const { home, id, log, reminders } = await patient();
    await log(jan(7, '08:00'), 'taken');
    await home.run(actions.edit, id, { timeZone: 'America/New_York' });
    expect(timesOf(reminders(1.5))).toEqual([jan(8, '01:00'), jan(8, '13:00')]);
  });
});

it.each(['Europe/London', 'America/New_York', 'America/Santiago', 'America/Nuuk', 'Australia/Lord_Howe'])(
  'gives each time one dose a day through a year of clock changes in %s',
  async (timeZone) => {
    const times = ['00:00', '00:30', '01:00', '01:30', '02:00', '02:30', '03:30', '23:30'];
    const { medication } = await patient({ timeZone, times });
    const from = Date.parse(jan(10, '11:11'));
    expect(new Set(expectedDoses(medication(), from, from + 365 * DAY)).size).toBe(365 * times.length);
  },
);

describe('today’s doses', () => {
  it('come due, and are missed after two hours, unless their time had passed when it was added', async () => {
    const { home, today } = await patient();
    expect(today()).toEqual(['08:00 unlogged', '20:00 later']);
    home.now = jan(7, '21:59');
    expect(today()).toEqual(['08:00 unlogged', '20:00 due']);
    home.now = jan(7, '22:00');
    expect(today()).toEqual(['08:00 unlogged', '20:00 missed']);
  });

  it('keep last night’s dose in view just after midnight', async () => {
    const { home, today } = await patient({ times: ['23:30'] });
    home.now = jan(8, '00:30');
    expect(today()).toEqual(['23:30 due', '23:30 later']);
  });

  it('ask about last night’s dose in the small hours, and never tonight’s', async () => {
    const { home, log, asked } = await patient({ times: ['21:00'] });
    home.now = jan(8, '01:30');
    expect(asked()).toEqual(['21:00 missed']);
    await log(jan(7, '21:00'), 'taken');
    expect(asked()).toEqual([]);
  });

  it('don’t offer the evening’s dose in place of the one just answered', async () => {
    const { home, log, asked } = await patient({}, jan(7, '08:00'));
    expect(asked()).toEqual(['08:00 due']);
    await log(jan(7, '08:00'), 'taken');
    expect(asked()).toEqual([]);
    home.now = jan(7, '18:00');
    expect(asked()).toEqual(['20:00 later']);
  });
});

describe('the history', () => {
  it('goes by the local day, and keeps the dose that was prescribed then', async () => {
    const { home, id, log } = await patient({ dose: '10 mg' }, '2027-07-03T10:00:00.000Z');
    await log('2027-07-01T22:59:00Z', 'taken');
    await home.run(actions.edit, id, { dose: '20 mg' });
    await log('2027-07-02T12:00:00Z', 'missed');
    await log('2027-07-01T23:00:00Z', 'taken');
    const history = doseHistory(home.all(medications), home.all(doseLogs), Date.parse(home.now));
    expect([...dosesByDay(history, zone)].map(([day, doses]) => [day, doses.map(({ log }) => log.dose)])).toEqual([
      ['2027-07-01', ['10 mg']],
      ['2027-07-02', ['20 mg', '20 mg']],
    ]);
    const second = dosesWithin(history, { from: '2027-07-02', to: '2027-07-02' }, zone);
    expect(tallyDoses(second)).toEqual({ taken: 1, skipped: 0, missed: 1, asNeeded: 0, total: 2, percentTaken: 50 });
  });

  it('counts the doses missed in a week offline, before any server has logged them', async () => {
    const { home, log } = await patient();
    await log(jan(7, '20:00'), 'taken');
    const history = doseHistory(home.all(medications), home.all(doseLogs), Date.parse(jan(14, '09:59')));
    expect(tallyDoses(history)).toMatchObject({ taken: 1, missed: 12, percentTaken: 8 });
  });

  it('leaves doses taken as needed out of the share', async () => {
    const { home, log } = await patient();
    await log(jan(6, '08:00'), 'taken');
    await log(jan(6, '20:00'), 'missed');
    for (const time of ['09:10', '13:10', '17:10']) await log(jan(6, time), 'taken', { asNeeded: true });
    const tally = tallyDoses(doseHistory(home.all(medications), home.all(doseLogs), Date.parse(home.now)));
    expect(tally).toMatchObject({ taken: 1, asNeeded: 3, total: 2, percentTaken: 50 });
  });

  it('keeps the dose that was prescribed then when a cleared log is put back', async () => {
    const { home, id, log } = await patient({ dose: '10 mg' });
    await log(jan(6, '09:10'), 'taken', { asNeeded: true });
    const [before] = home.all(doseLogs);
    await home.run(actions.edit, id, { dose: '20 mg' });
    await home.run(doseLogActions.delete, before.id);
    expect(await home.run(doseLogActions.create, before)).toEqual({ ...before, dose: '10 mg' });
  });

  it.each([
    [999, 1, 99],
    [1, 999, 1],
    [2, 1, 67],
    [0, 0, null],
  ])('gives %i taken and %i missed as %s per cent', (taken, missed, percent) => {
    const doses = [
      ...Array(taken).fill({ log: { action: 'taken' } }),
      ...Array(missed).fill({ log: { action: 'missed' } }),
    ];
    expect(tallyDoses(doses).percentTaken).toBe(percent);
  });

  it.each([
    ['00:30', jan(5, '23:00'), jan(6, '00:30')],
    ['21:00', jan(5, '08:00'), jan(5, '21:00')],
    ['07:15', jan(5, '08:00'), jan(5, '07:15')],
    ['23:50', jan(7, '00:30'), jan(6, '23:50')],
    ['09:00', jan(7, '20:00'), jan(7, '09:00')],
    ['10:05', jan(7, '08:00'), null],
    ['20:00', jan(7, '20:00'), null],
  ])('reads “taken at %s” for the dose of %s as %s', (time, scheduledAt, instant) => {
    expect(takenAtTime(time, scheduledAt, { now: Date.parse(jan(7, '10:00')), zone })).toBe(instant);
  });
});
