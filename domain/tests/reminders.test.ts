import fc from 'fast-check';
import { withinCap } from '../src/alerts/cap';
import { planReminders } from '../src/alerts/planner';
import { eventActions, PLAIN_EVENT } from '../src/calendar/actions';
import { events } from '../src/calendar/event';
import { derivedId } from '../src/core/ids';
import { taskActions } from '../src/tasks/actions';
import { isoInstant } from '../src/time/moments';
import { DAY, HOUR, MINUTE, zoneNamed } from '../src/time/zones';
import { testHousehold } from './support/household';

let home: ReturnType<typeof testHousehold>;
beforeEach(() => void (home = testHousehold({ childTaskApproval: true })));

const viewOf = (me, from = home) => ({
  rows: from.all,
  me,
  household: from.household,
  members: [from.admin, from.member, from.child],
});
const planOf = (views, given = {}) =>
  planReminders(views, {
    now: Date.parse(home.now),
    zone: zoneNamed('Europe/London'),
    writeTime: String,
    muted: [],
    cap: 64,
    ...given,
  }).ahead;
const planFor = (me, given?) => planOf([viewOf(me)], given);
const timesIn = (plan) => plan.map(({ at }) => isoInstant(at).slice(0, 16));
const reminded = () =>
  [home.admin, home.member, home.child].filter((me) => planFor(me).length > 0).map((me) => me.role);

describe('a task', () => {
  const BINS = { title: 'Bins', dueAt: '2027-01-08T18:00:00Z', reminderMinutes: 30 };

  it('reminds its assignees, or its creator when it has none', async () => {
    const task = await home.run(taskActions.create, BINS);
    expect(planFor(home.admin)).toMatchObject([
      {
        at: Date.parse('2027-01-08T17:30Z'),
        title: 'Bins',
        body: 'Due today at 18:00',
        link: { householdId: home.household.id, page: 'Task', params: { id: task.id } },
      },
    ]);
    expect(reminded()).toEqual(['admin']);
    await home.run(taskActions.edit, task.id, { assignees: [home.member.id, home.child.id] });
    expect(reminded()).toEqual(['member', 'child']);
  });

  it('reminds nobody while it is pending, done or deleted', async () => {
    const { id } = await home.as(home.child)(taskActions.create, BINS);
    const after = (action) => home.run(action, id).then(reminded);
    expect(reminded()).toEqual([]);
    expect(await after(taskActions.approve)).toEqual(['child']);
    expect(await after(taskActions.complete)).toEqual([]);
    expect(await after(taskActions.reopen)).toEqual(['child']);
    expect(await after(taskActions.delete)).toEqual([]);
  });

  it('counts from 09:00 on the device’s clock when it has no time, across a clock change too', async () => {
    await home.run(taskActions.create, { title: 'Tax', dueAt: '2027-03-30', reminderMinutes: 10_080 });
    expect(timesIn(planFor(home.admin))).toEqual(['2027-03-23T09:00']);
    expect(planFor(home.admin)[0].body).toBe('Due in 7 days');
    expect(timesIn(planFor(home.admin, { zone: zoneNamed('Asia/Tokyo') }))).toEqual(['2027-03-23T00:00']);
  });

  it('is silent once its kind is turned off, or its module is closed to a child', async () => {
    await home.run(taskActions.create, { ...BINS, assignees: [home.child.id] });
    expect(planFor(home.child, { muted: ['event'] })).toHaveLength(1);
    expect(planFor(home.child, { muted: ['task'] })).toEqual([]);
    expect(planFor({ ...home.child, allowedModules: ['calendar'] })).toEqual([]);
  });

  it('names its household for someone who has several', async () => {
    const cabin = testHousehold({ id: derivedId('cabin'), name: 'Cabin' });
    await home.run(taskActions.create, BINS);
    await cabin.run(taskActions.create, { ...BINS, reminderMinutes: 1440 });
    expect(planOf([viewOf(home.admin), viewOf(cabin.admin, cabin)]).map(({ body }) => body)).toEqual([
      'Due tomorrow at 18:00 · Cabin',
      'Due today at 18:00 · Home',
    ]);
  });
});

describe('an event', () => {
  const JUDO = { title: 'Judo', startAt: '2027-01-11T17:00:00.000Z', reminders: [10] };
  const imported = (fields) => ({
    ...PLAIN_EVENT,
    ...{ id: 'a', householdId: home.household.id, ownerId: home.admin.id, title: 'Inset day', timeZone: 'UTC' },
    ...{ allDay: true, startAt: '2027-01-12', endAt: '2027-01-13', reminders: [0] },
    ...{ source: 'google', feedId: 'school', externalId: 'a-long-enough-uid@example.com', remindersFrom: 'source' },
    ...fields,
  });
  const planWith = (me, ...all) =>
    planOf([{ ...viewOf(me), rows: (collection) => (collection === events ? all : []) }]);

  it('reminds at each offset for each occurrence, as moved or cancelled', async () => {
    const { id } = await home.run(eventActions.create, {
      ...JUDO,
      location: 'The hall',
      reminders: [10, 2880],
      rrule: 'FREQ=WEEKLY;COUNT=3',
    });
    await home.run(eventActions.cancelOccurrence, id, { start: '2027-01-18T17:00:00Z', scope: 'this' });
    const changes = { startAt: '2027-01-26T18:00:00Z' };
    await home.run(eventActions.editOccurrence, id, { start: '2027-01-25T17:00:00Z', scope: 'this', changes });
    const plan = planFor(home.member);
    expect(timesIn(plan)).toEqual(['2027-01-09T17:00', '2027-01-11T16:50', '2027-01-24T18:00', '2027-01-26T17:50']);
    expect(plan[0]).toMatchObject({
      body: 'On Monday at 17:00 · The hall',
      link: { params: { id, start: JUDO.startAt } },
    });
  });

  it('reminds everyone, or just the one chosen, or its owner when personal', async () => {
    const { id } = await home.run(eventActions.create, JUDO);
    expect(reminded()).toEqual(['admin', 'member', 'child']);
    const theirs = await home.as(home.member)(eventActions.edit, id, { remindOnly: home.member.id });
    expect(reminded()).toEqual(['member']);
    expect(events.withoutMember!(theirs, home.member.id)).toMatchObject({ reminders: [], remindOnly: null });
    await home.run(eventActions.edit, id, { visibility: 'personal' });
    expect(reminded()).toEqual(['admin']);
    await expect(home.run(eventActions.edit, id, { remindOnly: derivedId('stranger') })).rejects.toThrow(
      'this household',
    );
  });

  it('sends imported alarms to the importer alone, and once for an invitation in two calendars', () => {
    const copies = [imported({}), imported({ id: 'b', feedId: 'work' })];
    expect(planWith(home.admin, ...copies)).toHaveLength(1);
    expect(planWith(home.member, ...copies)).toEqual([]);
  });

  it('counts an all-day alarm of hours from midnight if its source wrote it, and all else from 09:00', () => {
    const times = (remindersFrom) =>
      timesIn(planWith(home.admin, imported({ reminders: [0, 420, 1440], remindersFrom })));
    expect(times('source')).toEqual(['2027-01-11T09:00', '2027-01-11T17:00', '2027-01-12T09:00']);
    expect(times('calendar')).toEqual(['2027-01-11T09:00', '2027-01-12T02:00', '2027-01-12T09:00']);
  });

  it.each([
    ['forward', '2027-03-27T01:30', '2027-03-28T01:30', '2027-03-29T00:30'],
    ['back', '2027-10-30T00:30', '2027-10-31T00:30', '2027-11-01T01:30'],
  ])('reminds once a night at 01:30 when the clocks go %s', async (_way, ...nights) => {
    const startAt = `${nights[0]}:00Z`;
    await home.run(eventActions.create, { title: 'Feed', startAt, rrule: 'FREQ=DAILY;COUNT=3', reminders: [0] });
    expect(timesIn(planFor(home.admin))).toEqual(nights);
  });

  it('keeps a reminder that comes four weeks ahead in a busy calendar', async () => {
    await home.run(eventActions.create, { ...JUDO, startAt: home.now, rrule: 'FREQ=HOURLY', reminders: [0, 10] });
    await home.run(eventActions.create, { title: 'Passport', startAt: '2027-02-05', reminders: [40_320] });
    expect(timesIn(planFor(home.admin).filter(({ title }) => title === 'Passport'))).toEqual(['2027-01-08T09:00']);
  });
});

describe('a device that holds 64', () => {
  const every = (span: number, count: number, kind): any[] =>
    Array.from({ length: count }, (_, index) => ({ kind, key: `${kind} ${index}`, at: (index + 1) * span }));
  const fitted = (...lists) =>
    withinCap(
      lists.flat().sort((a, b) => a.at - b.at),
      64,
      0,
    );
  const ofKind = (kind, plan) => plan.filter((each) => each.kind === kind);

  it('gets the soonest 63 of 500, and then one that asks for the app to be opened', async () => {
    for (let hours = 500; hours > 0; hours -= 1) {
      const dueAt = isoInstant(Date.parse(home.now) + hours * HOUR);
      await home.run(taskActions.create, { title: String(hours), dueAt, reminderMinutes: 0 });
    }
    expect(planFor(home.admin).map(({ title }) => title)).toEqual([
      ...Array.from({ length: 63 }, (_, index) => String(index + 1)),
      'Open Porchlight to keep reminders coming',
    ]);
  });

  it('asks nothing when they all fit', () => {
    expect(fitted(every(HOUR, 64, 'task'))).toEqual(every(HOUR, 64, 'task'));
  });

  it('keeps a week of doses behind 500 sooner reminders, and asks where each kind runs out', () => {
    const doses = every(8 * HOUR, 90, 'dose');
    const plan = fitted(every(MINUTE / 2, 500, 'task'), doses);
    expect(ofKind('dose', plan)).toEqual(doses.slice(0, 21));
    expect(plan.flatMap(({ kind }, place) => (kind === null ? place : []))).toEqual([41, 63]);
  });

  it('leaves room for today’s tasks beside twelve doses a day', () => {
    const plan = fitted(every(2 * HOUR, 200, 'dose'), every(5 * HOUR, 4, 'task'));
    expect([ofKind('dose', plan).length, ofKind('task', plan).length]).toEqual([59, 4]);
  });

  it('is never given more, and never drops a dose to keep something later', () => {
    const reminder = fc.record({ kind: fc.constantFrom('dose', 'task'), at: fc.integer({ min: 1, max: 20 * DAY }) });
    const fits = fc.property(fc.array(reminder, { minLength: 65, maxLength: 300, size: 'max' }), (all) => {
      const plan = fitted(all);
      const firstLost = Math.min(...ofKind('dose', all).flatMap((dose) => (plan.includes(dose) ? [] : dose.at)));
      expect(plan.length).toBeLessThanOrEqual(64);
      expect(plan.at(-1)!.kind).toBeNull();
      expect(ofKind('task', plan).filter(({ at }) => at > firstLost)).toEqual([]);
    });
    fc.assert(fits, { seed: 5, numRuns: 100 });
  });
});
