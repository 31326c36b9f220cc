import { eventActions } from '../src/calendar/actions';
import { BIRTHDAY_COLOUR } from '../src/calendar/colours';
import { events } from '../src/calendar/event';
import { laneWeek } from '../src/calendar/lanes';
import { occurrencesByDay, occurrencesIn, windowOfDays } from '../src/calendar/occurrences';
import { addDays } from '../src/time/moments';
import { zoneNamed } from '../src/time/zones';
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
