import { derivedId } from '../src/core/ids';
import { taskActions } from '../src/tasks/actions';
import { filterTasks, groupTasks, isOverdue } from '../src/tasks/listing';
import { remainingRepeat } from '../src/tasks/repeats';
import { tasks } from '../src/tasks/task';
import { zoneNamed } from '../src/time/zones';
import { testHousehold } from './support/household';

let home = testHousehold();
beforeEach(() => void (home = testHousehold({ childTaskApproval: true })));

const add = (fields: object) => home.run(taskActions.create, { title: 'Task', ...fields });
const open = () => home.all(tasks).filter((task) => task.status === 'active');
async function tickAt(now: string) {
  home.now = new Date(now).toISOString();
  await home.run(taskActions.complete, open()[0].id);
  return open().map((task) => task.dueAt);
}

describe('a repeating task', () => {
  it('stays at 06:45 across a clock change', async () => {
    await add({ dueAt: '2027-03-27T06:45:00Z', rrule: 'FREQ=DAILY' });
    expect(await tickAt('2027-03-27T07:00Z')).toEqual(['2027-03-28T05:45:00.000Z']);
  });

  it('returns to 01:30 after the night on which that time doesn’t exist', async () => {
    await add({ dueAt: '2027-03-27T01:30:00Z', rrule: 'FREQ=DAILY' });
    await tickAt('2027-03-27T07:00Z');
    expect(await tickAt('2027-03-28T07:00Z')).toEqual(['2027-03-29T00:30:00.000Z']);
  });

  it('gives one next instance on the same weekday when ticked three weeks late', async () => {
    await add({ dueAt: '2027-01-04', rrule: 'FREQ=WEEKLY' });
    expect(await tickAt('2027-01-26T12:00Z')).toEqual(['2027-02-01']);
    expect(home.all(tasks)).toHaveLength(2);
  });

  it('goes from 1 April to 1 May when ticked on 31 March', async () => {
    await add({ dueAt: '2027-04-01', rrule: 'FREQ=MONTHLY' });
    expect(await tickAt('2027-03-31T12:00Z')).toEqual(['2027-05-01']);
  });

  it('goes from 31 January to 28 February and back to 31 March', async () => {
    await add({ dueAt: '2027-01-31', rrule: 'FREQ=MONTHLY' });
    expect(await tickAt('2027-01-31T12:00Z')).toEqual(['2027-02-28']);
    expect(await tickAt('2027-02-28T12:00Z')).toEqual(['2027-03-31']);
  });

  it('gives one next instance when two people tick it', async () => {
    const { id } = await add({ dueAt: '2027-01-11', rrule: 'FREQ=WEEKLY' });
    await home.run(taskActions.complete, id);
    expect(await home.as(home.member)(taskActions.complete, id)).toMatchObject({ completedBy: home.admin.id });
    expect(open()).toHaveLength(1);
  });

  it('takes back an untouched next instance when unticked, and keeps an edited one', async () => {
    const { id } = await add({ dueAt: '2027-01-11', rrule: 'FREQ=WEEKLY' });
    await home.run(taskActions.complete, id);
    await home.run(taskActions.reopen, id);
    expect(home.all(tasks).map((task) => task.id)).toEqual([id]);
    await home.run(taskActions.complete, id);
    await home.run(taskActions.edit, open()[0].id, { notes: 'Bring gloves' });
    await home.run(taskActions.reopen, id);
    expect(open()).toHaveLength(2);
  });

  it('has no fourth time when it ends after three', async () => {
    await add({ dueAt: '2027-01-07', rrule: 'FREQ=DAILY;COUNT=3' });
    await tickAt('2027-01-07T12:00Z');
    expect(remainingRepeat(open()[0])).toBe('FREQ=DAILY;COUNT=2');
    await tickAt('2027-01-08T12:00Z');
    expect(await tickAt('2027-01-09T12:00Z')).toEqual([]);
  });

  it('still has no fourth time when the second is moved to another weekday', async () => {
    await add({ dueAt: '2027-01-07', rrule: 'FREQ=WEEKLY;BYDAY=TH;COUNT=3' });
    await tickAt('2027-01-07T12:00Z');
    await home.run(taskActions.edit, open()[0].id, { dueAt: '2027-01-15', rrule: 'FREQ=WEEKLY;BYDAY=FR;COUNT=3' });
    expect(await tickAt('2027-01-15T12:00Z')).toEqual(['2027-01-22']);
    expect(await tickAt('2027-01-22T12:00Z')).toEqual([]);
  });

  it('goes back to the 31st after February’s is given a time and an end', async () => {
    await add({ dueAt: '2027-01-31', rrule: 'FREQ=MONTHLY' });
    await tickAt('2027-01-31T12:00Z');
    await home.run(taskActions.edit, open()[0].id, { dueAt: '2027-02-28T09:00:00Z', rrule: 'FREQ=MONTHLY;COUNT=2' });
    expect(await tickAt('2027-02-28T12:00Z')).toEqual(['2027-03-31T08:00:00.000Z']);
  });

  it('moves on one date when two people skip the same one', async () => {
    const { id } = await add({ dueAt: '2027-01-11', rrule: 'FREQ=WEEKLY' });
    await home.run(taskActions.skip, id, { from: '2027-01-11' });
    expect(await home.run(taskActions.skip, id, { from: '2027-01-11' })).toMatchObject({ id, dueAt: '2027-01-18' });
  });

  it('skips no dates for a device whose clock runs ahead', async () => {
    const { id } = await add({ dueAt: '2027-01-07', rrule: 'FREQ=DAILY' });
    await home.run(taskActions.complete, id, { at: '2030-01-01T00:00:00Z' });
    expect(open()[0].dueAt).toBe('2027-01-08');
  });

  it.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;INTERVAL=-1',
    'FREQ=HOURLY;INTERVAL=2;BYHOUR=10',
    'FREQ=SECONDLY',
    'weekly',
  ])('is refused with the rule %s', (rrule) =>
    expect(add({ dueAt: '2027-01-07T09:00:00Z', rrule })).rejects.toMatchObject({
      status: 400,
      details: { rrule: expect.any(String) },
    }),
  );
});

describe('a child’s task, with approval on', () => {
  it('waits whatever status was sent, and can’t be completed meanwhile', async () => {
    const task = await home.as(home.child)(taskActions.create, { title: 'Bake', status: 'active' });
    expect(task.status).toBe('pending_approval');
    await expect(home.run(taskActions.complete, task.id)).rejects.toMatchObject({ status: 409 });
    await expect(home.as(home.member)(taskActions.approve, task.id)).rejects.toMatchObject({ status: 403 });
  });

  it('needs approval again after an edit, but not for its next instance', async () => {
    const asChild = home.as(home.child);
    const { id } = await asChild(taskActions.create, { title: 'Bake', dueAt: '2027-01-08', rrule: 'FREQ=WEEKLY' });
    await home.run(taskActions.approve, id);
    await asChild(taskActions.complete, id);
    expect(await asChild(taskActions.edit, open()[0].id, { title: 'Bake more' })).toMatchObject({
      status: 'pending_approval',
    });
  });
});

it('lets a child tick only tasks that are theirs or nobody’s, and change none but their own', async () => {
  const asChild = home.as(home.child);
  const [theirs, free, other] = [
    await add({ assignees: [home.child.id] }),
    await add({}),
    await add({ assignees: [home.member.id] }),
  ];
  await asChild(taskActions.complete, theirs.id);
  await asChild(taskActions.complete, free.id);
  await expect(asChild(taskActions.complete, other.id)).rejects.toMatchObject({ status: 403 });
  await expect(asChild(taskActions.edit, theirs.id, { title: 'Nothing' })).rejects.toMatchObject({ status: 403 });
  await expect(asChild(taskActions.delete, theirs.id)).rejects.toMatchObject({ status: 403 });
});

it('refuses an assignee from outside the household', () =>
  expect(add({ assignees: [derivedId('stranger')] })).rejects.toMatchObject({ status: 400 }));

it('counts a title in characters after trimming', async () => {
  expect((await add({ title: ` ${'🙂'.repeat(120)} ` })).title).toBe('🙂'.repeat(120));
  for (const title of ['  ', 'x'.repeat(121), 'a\0b', '\ud83d'])
    await expect(add({ title })).rejects.toMatchObject({ status: 400 });
});

describe('the list', () => {
  const view = { now: Date.parse('2027-01-07T23:30Z'), zone: zoneNamed('Europe/London') };

  it('calls a date overdue only once it has passed where the viewer is', async () => {
    const task = await add({ dueAt: '2027-01-07' });
    expect(isOverdue(task, view)).toBe(false);
    expect(isOverdue(task, { ...view, zone: zoneNamed('Europe/Paris') })).toBe(true);
  });

  it('groups by when tasks are due', async () => {
    for (const dueAt of [null, '2027-02-01', '2027-01-13', '2027-01-07', '2027-01-07T09:00:00Z']) await add({ dueAt });
    expect(groupTasks(home.all(tasks), view).map(({ group }) => group)).toEqual([
      'overdue',
      'today',
      'week',
      'later',
      'undated',
    ]);
  });

  it('searches titles and notes without case or accents, and filters by person and dates', async () => {
    const wanted = await add({
      title: 'Café',
      notes: 'Book for Zoë',
      dueAt: '2027-01-09',
      assignees: [home.member.id],
    });
    await add({ title: 'Other' });
    for (const filter of [
      { query: ' ZOE cafe' },
      { assignee: home.member.id },
      { dueFrom: '2027-01-09' },
      { dueTo: '2027-01-09' },
    ]) {
      expect(filterTasks(home.all(tasks), filter, view)).toEqual([wanted]);
    }
  });
});
