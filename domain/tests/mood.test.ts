import { moodActions } from '../src/mood/actions';
import { moods, moodsByDay } from '../src/mood/mood';
import { testHousehold } from './support/household';

it('keeps one mood for a person and a date, which a second one changes', async () => {
  const home = testHousehold();
  await home.run(moodActions.create, { date: '2027-01-07', mood: 2, note: ' Long day ' });
  await home.run(moodActions.create, { date: '2027-01-07', mood: 4 });
  await home.run(moodActions.create, { date: '2027-01-06', mood: 1 });
  await home.as(home.child)(moodActions.create, { date: '2027-01-07', mood: 5, userId: home.admin.id });
  expect(home.all(moods)).toMatchObject([
    { userId: home.admin.id, date: '2027-01-07', mood: 4, note: 'Long day' },
    { userId: home.admin.id, date: '2027-01-06', mood: 1, note: null },
    { userId: home.child.id, mood: 5 },
  ]);
  expect(await home.run(moodActions.create, { date: '2027-01-07', mood: 4, note: '' })).toMatchObject({ note: null });
});

it('takes the household’s date when none is given', async () => {
  const home = testHousehold({ timeZone: 'Pacific/Auckland' });
  home.now = '2027-01-07T11:30:00.000Z';
  expect(await home.run(moodActions.create, { mood: 3 })).toMatchObject({ date: '2027-01-08' });
});

it.each([0, 6, 2.5, null, undefined, 'happy'])('refuses %p as a mood', async (mood) => {
  await expect(testHousehold().run(moodActions.create, { mood })).rejects.toThrow('Choose one of the five moods.');
});

it('lets nobody change or remove another’s mood, not even an administrator', async () => {
  const home = testHousehold();
  const { id } = await home.as(home.child)(moodActions.create, { mood: 1 });
  await expect(home.run(moodActions.edit, id, { mood: 5 })).rejects.toMatchObject({ status: 403 });
  await expect(home.run(moodActions.delete, id)).rejects.toMatchObject({ status: 403 });
  await home.as(home.child)(moodActions.delete, id);
  expect(await home.as(home.child)(moodActions.create, { mood: 2 })).toMatchObject({ id, mood: 2 });
});

it('lists each day’s moods in the order of the members', async () => {
  const home = testHousehold();
  await home.as(home.child)(moodActions.create, { mood: 5 });
  await home.run(moodActions.create, { mood: 3 });
  await home.run(moodActions.create, { date: '2027-01-08', mood: 1 });
  const byDay = moodsByDay(home.all(moods), [home.admin, home.child], '2027-01-01', '2027-01-07');
  expect([...byDay]).toMatchObject([['2027-01-07', [{ member: home.admin }, { member: home.child }]]]);
});
