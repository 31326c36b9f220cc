import fc from 'fast-check';
import { eventActions } from '../src/calendar/actions';
import { BIRTHDAY_COLOUR } from '../src/calendar/colours';
import { events } from '../src/calendar/event';
import { laneWeek } from '../src/calendar/lanes';
import { occurrencesByDay, occurrencesIn, windowOfDays } from '../src/calendar/occurrences';
import { addDays } from '../src/time/moments';
import { HOUR, zoneNamed } from '../src/time/zones';
import { testHousehold } from './support/household';

const LONDON = zoneNamed('Europe/London');
let home = testHousehold();
beforeEach(() => void (home = testHousehold()));

const add = (fields: object) => home.run(eventActions.create, { title: 'Swim', ...fields });
const within = (window) => occurrencesIn(home.all(events), window, home.admin.id);
const shown = (first = '2027-01-01', days = 31) =>
  within(windowOfDays(first, days, LONDON)).map(({ event, start }) => `${start.slice(5, 16)} ${event.title}`);

it('keeps an all-day event on its date in every zone', async () => {
  await add({ startAt: '2027-01-09' });
  for (const name of ['Pacific/Kiritimati', 'Europe/London', 'Pacific/Pago_Pago']) {
    const window = windowOfDays('2027-01-04', 7, zoneNamed(name));
    expect([...occurrencesByDay(within(window), window).keys()]).toEqual(['2027-01-09']);
  }
});

it('repeats a series by the wall clock of its own zone', async () => {
  await add({ startAt: '2027-03-08T14:00:00Z', timeZone: 'America/New_York', rrule: 'FREQ=WEEKLY;COUNT=2' });
  expect(shown('2027-03-01')).toEqual(['03-08T14:00 Swim', '03-15T13:00 Swim']);
});

it('repeats a birthday every year in the fixed colour, on 28 February when there is no 29th', async () => {
  expect(await add({ startAt: '2016-02-29', isBirthday: true })).toMatchObject({ colour: BIRTHDAY_COLOUR });
  expect([...shown('2027-02-01'), ...shown('2028-02-01')]).toEqual(['02-28 Swim', '02-29 Swim']);
});

it('refuses an end before the start', () =>
  expect(add({ startAt: '2027-01-09T10:00:00Z', endAt: '2027-01-09T09:00:00Z' })).rejects.toMatchObject({
    status: 400,
  }));

it('refuses a repeat whose occurrences would pile up by the hundred', () =>
  expect(add({ startAt: '2027-01-09', endAt: '2207-01-09', rrule: 'FREQ=DAILY' })).rejects.toMatchObject({
    details: { endAt: expect.stringContaining('pile up') },
  }));

it('lets only its owner make an event personal', async () => {
  const { id } = await add({ startAt: '2027-01-09' });
  await expect(home.as(home.member)(eventActions.edit, id, { visibility: 'personal' })).rejects.toMatchObject({
    status: 403,
  });
});

describe('a weekly event on four Tuesdays', () => {
  const SECOND = '2027-01-12T17:00:00.000Z';
  const THIRD = '2027-01-19T17:00:00.000Z';
  let id: string;
  beforeEach(
    async () => void ({ id } = await add({ startAt: '2027-01-05T17:00:00Z', rrule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=4' })),
  );
  const edit = (start, scope, changes) => home.run(eventActions.editOccurrence, id, { start, scope, changes });
  const cancel = (start, scope) => home.run(eventActions.cancelOccurrence, id, { start, scope });

  it('moves just one', async () => {
    await edit(SECOND, 'this', { startAt: '2027-01-13T09:00:00Z' });
    expect(shown()).toEqual(['01-05T17:00 Swim', '01-13T09:00 Swim', '01-19T17:00 Swim', '01-26T17:00 Swim']);
  });

  it('keeps both edits when two people change the same one', async () => {
    await edit(SECOND, 'this', { title: 'Gala' });
    expect(await edit(SECOND, 'this', { location: 'Lido' })).toMatchObject({ title: 'Gala', location: 'Lido' });
    expect(shown()).toHaveLength(4);
  });

  it('changes this and following without adding any', async () => {
    await edit(THIRD, 'following', { title: 'Dive' });
    expect(shown('2027-01-01', 90)).toEqual([
      '01-05T17:00 Swim',
      '01-12T17:00 Swim',
      '01-19T17:00 Dive',
      '01-26T17:00 Dive',
    ]);
  });

  it('moves them all to another day, and a cancelled one stays cancelled', async () => {
    await cancel(SECOND, 'this');
    await edit(THIRD, 'all', { startAt: '2027-01-20T18:00:00Z' });
    expect(shown()).toEqual(['01-06T18:00 Swim', '01-20T18:00 Swim', '01-27T18:00 Swim']);
  });

  it('takes along one whose title alone was changed when they all move', async () => {
    await edit(SECOND, 'this', { title: 'Gala' });
    await edit(THIRD, 'all', { startAt: '2027-01-20T18:00:00Z' });
    expect(shown()).toEqual(['01-06T18:00 Swim', '01-13T18:00 Gala', '01-20T18:00 Swim', '01-27T18:00 Swim']);
  });

  it('stays on Tuesdays when they are all given a new time from one that was moved to a Friday', async () => {
    await edit(SECOND, 'this', { startAt: '2027-01-15T09:00:00Z' });
    await edit(SECOND, 'all', { startAt: '2027-01-15T10:00:00Z' });
    expect(shown()).toEqual(['01-05T10:00 Swim', '01-15T10:00 Swim', '01-19T10:00 Swim', '01-26T10:00 Swim']);
  });

  it('doubles no day when the part before a split moves earlier', async () => {
    await edit(THIRD, 'following', { title: 'Dive' });
    await edit(SECOND, 'all', { startAt: '2027-01-12T16:00:00Z' });
    expect(shown()).toEqual(['01-05T16:00 Swim', '01-12T16:00 Swim', '01-19T17:00 Dive', '01-26T17:00 Dive']);
  });

  it('still ends after four when the rest become fortnightly', async () => {
    await edit(THIRD, 'following', { rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;COUNT=4' });
    expect(shown('2027-01-13', 90)).toEqual(['01-19T17:00 Swim', '02-02T17:00 Swim']);
  });

  it('leaves no record once the last that showed is deleted', async () => {
    await cancel(SECOND, 'following');
    await cancel('2027-01-05T17:00:00.000Z', 'this');
    expect(home.all(events)).toEqual([]);
  });

  it('keeps just the one that was open when it stops repeating', async () => {
    await edit(THIRD, 'all', { rrule: null, title: 'Gala' });
    expect(shown()).toEqual(['01-19T17:00 Gala']);
  });

  it('deletes this and following, with the changed ones among them', async () => {
    await edit(THIRD, 'this', { title: 'Gala' });
    await cancel(SECOND, 'following');
    expect(shown()).toEqual(['01-05T17:00 Swim']);
  });

  it('leaves no record when they are all deleted', async () => {
    await edit(THIRD, 'this', { title: 'Gala' });
    await cancel(SECOND, 'all');
    expect(home.all(events)).toEqual([]);
  });

  it('hides its changed ones too when it becomes personal', async () => {
    await edit(THIRD, 'this', { title: 'Gala' });
    await home.run(eventActions.edit, id, { visibility: 'personal' });
    expect(home.all(events).map((event) => event.visibility)).toEqual(['personal', 'personal']);
  });

  it('lets a delete beat a late edit', async () => {
    await cancel(SECOND, 'this');
    await expect(edit(SECOND, 'this', { title: 'Gala' })).rejects.toMatchObject({ status: 404 });
  });
});

describe('a series changed from one of its dates', () => {
  const dates = (first = '2027-01-01', days = 120) =>
    shown(first, days)
      .map((each) => each.slice(0, 5))
      .join(' ');

  // prettier-ignore
  it.each([
    ['monthly, moved to the 31st', '2027-02-20', 'FREQ=MONTHLY', '2027-03-20', 'all', { startAt: '2027-03-31' }, '02-28 03-31 04-30'],
    ['monthly, moved over a month’s end', '2027-01-28', 'FREQ=MONTHLY', '2027-02-28', 'all', { startAt: '2027-03-01' }, '02-01 03-01 04-01'],
    ['yearly since a leap year', '2016-02-20', 'FREQ=YEARLY', '2027-02-20', 'all', { startAt: '2027-03-05' }, '03-05'],
    ['weekly, made monthly', '2027-01-05', 'FREQ=WEEKLY', '2027-02-16', 'all', { rrule: 'FREQ=MONTHLY' }, '01-16 02-16 03-16 04-16'],
    ['weekly, made fortnightly', '2027-04-06', 'FREQ=WEEKLY', '2027-04-13', 'all', { rrule: 'FREQ=WEEKLY;INTERVAL=2' }, '04-13 04-27'],
    ['given another weekday', '2027-04-13', 'FREQ=WEEKLY', '2027-04-20', 'all', { rrule: 'FREQ=WEEKLY;BYDAY=TH' }, '04-15 04-22 04-29'],
    ['moved past its last day', '2027-01-05', 'FREQ=WEEKLY;UNTIL=20270119', '2027-01-19', 'all', { startAt: '2027-01-21' }, '01-07 01-14 01-21'],
    ['put off by a week', '2027-01-05', 'FREQ=WEEKLY;UNTIL=20270119', '2027-01-05', 'all', { startAt: '2027-01-12' }, '01-12 01-19 01-26'],
    ['with its Mondays moved past its Wednesdays', '2027-04-12', 'FREQ=WEEKLY;BYDAY=MO,WE', '2027-04-19', 'following', { startAt: '2027-04-22' }, '04-12 04-14 04-21 04-22 04-28 04-29'],
    ['on the 31st, renamed from February on', '2027-01-31', 'FREQ=MONTHLY', '2027-02-28', 'following', { title: 'Rent' }, '01-31 02-28 03-31 04-30'],
    ['on the 31st, given an end in February', '2027-01-31', 'FREQ=MONTHLY', '2027-02-28', 'all', { rrule: 'FREQ=MONTHLY;COUNT=3' }, '01-31 02-28 03-31'],
  ])('falls where its editor said: %s', async (_what, startAt, rrule, start, scope, changes, expected) => {
    const { id } = await add({ startAt, rrule });
    await home.run(eventActions.editOccurrence, id, { start, scope, changes });
    expect(dates()).toBe(expected);
  });

  it('keeps a Wednesday cancelled when its Wednesdays become Thursdays and its Mondays stay', async () => {
    const { id } = await add({ startAt: '2027-01-04', rrule: 'FREQ=WEEKLY;BYDAY=MO,WE' });
    await home.run(eventActions.cancelOccurrence, id, { start: '2027-01-13', scope: 'this' });
    await home.run(eventActions.editOccurrence, id, {
      start: '2027-01-06',
      scope: 'all',
      changes: { startAt: '2027-01-07' },
    });
    expect(dates('2027-01-01', 21)).toBe('01-04 01-07 01-11 01-18 01-21');
  });

  it('always happens where the person put it, and no fewer times than before', async () => {
    const rules = [
      'DAILY',
      'DAILY;INTERVAL=3',
      'WEEKLY',
      'WEEKLY;INTERVAL=2;BYDAY=SU',
      'MONTHLY',
      'MONTHLY;BYDAY=-1SU',
      'YEARLY',
    ];
    const move = fc.record({
      rule: fc.constantFrom(...rules),
      end: fc.constantFrom('COUNT=6', 'UNTIL=20280301'),
      index: fc.nat(5),
      hours: fc.integer({ min: -20, max: 20 }).map((halfDays) => halfDays * 12),
      scope: fc.constantFrom('this', 'following', 'all'),
    });
    const everything = () => within(windowOfDays('2026-01-01', 3000, LONDON));
    const check = fc.asyncProperty(move, async ({ rule, end, index, hours, scope }) => {
      home = testHousehold();
      const { id } = await add({ startAt: '2027-01-31T17:00:00Z', rrule: `FREQ=${rule};${end}` });
      const before = everything();
      const { start, startsAt } = before[index % before.length];
      const startAt = new Date(startsAt + hours * HOUR).toISOString();
      await home.run(eventActions.editOccurrence, id, { start, scope, changes: { startAt } });
      expect(everything().map((each) => each.start)).toContain(startAt);
      expect(everything().length).toBeGreaterThanOrEqual(before.length);
    });
    await fc.assert(check, { seed: 5, numRuns: 150 });
  });
});

it('lays a long event out as one bar, and counts what finds no lane', async () => {
  await add({ title: 'Trip', startAt: '2027-01-02', endAt: '2027-01-07' });
  for (const hour of [10, 11]) await add({ startAt: `2027-01-05T${hour}:00:00Z` });
  const window = windowOfDays('2027-01-04', 7, LONDON);
  const week = Array.from({ length: 7 }, (_, index) => addDays('2027-01-04', index));
  const lanes = laneWeek(week, occurrencesByDay(within(window), window), 2);
  expect(lanes.get('2027-01-04')).toMatchObject({ bars: [{ days: 3 }], hidden: 0 });
  expect(lanes.get('2027-01-05')).toMatchObject({ bars: [null, { days: 1 }], hidden: 1 });
  expect(lanes.get('2027-01-07')).toEqual({ bars: [], hidden: 0 });
});
