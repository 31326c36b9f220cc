import { derivedId } from '../src/core/ids';
import { petActions, vaccineActions, weightActions } from '../src/pets/actions';
import { ageInWords } from '../src/pets/pet';
import { vaccineReminders } from '../src/pets/reminders';
import { dueAfter, gapBetween, urgencyOf, vaccines } from '../src/pets/vaccine';
import { typedWeight, weightChange, weightEntries } from '../src/pets/weight';
import { timeAxis, weightMarks } from '../src/pets/weightAxes';
import { addDays, isoInstant } from '../src/time/moments';
import { zoneNamed } from '../src/time/zones';
import { testHousehold } from './support/household';

let home: ReturnType<typeof testHousehold>;
let petId: string;
beforeEach(async () => {
  home = testHousehold();
  petId = (await home.run(petActions.create, { name: 'Rex', species: 'Dog' })).id;
});

const vaccinate = (name: string, givenOn: string, nextDue: string | null = null, pet = petId) =>
  home.run(vaccineActions.create, { petId: pet, name, givenOn, nextDue });

function remindersFor(me = home.member, zone = 'Europe/London') {
  const view = { rows: home.all, me, household: home.household, members: [] };
  return vaccineReminders.plan(view, { from: 0, to: Infinity, zone: zoneNamed(zone) });
}
const reminderTimes = (...who: Parameters<typeof remindersFor>) => remindersFor(...who).map(({ at }) => isoInstant(at));

it('lets only an administrator add, edit or delete a pet', async () => {
  const asMember = home.as(home.member);
  await expect(asMember(petActions.create, { name: 'Tom' })).rejects.toMatchObject({ status: 403 });
  await expect(asMember(petActions.edit, petId, { name: 'Tom' })).rejects.toMatchObject({ status: 403 });
  await expect(asMember(petActions.delete, petId)).rejects.toMatchObject({ status: 403 });
});

it('lets a child record a weight or a vaccine, dated today, and change only their own', async () => {
  const asChild = home.as(home.child);
  const own = await asChild(weightActions.create, { petId, kg: 3 });
  expect(await asChild(weightActions.edit, own.id, { kg: 4 })).toMatchObject({ kg: 4, date: '2027-01-07' });
  expect(await asChild(vaccineActions.create, { petId, name: 'Flu' })).toMatchObject({ givenOn: '2027-01-07' });
  const { id } = await vaccinate('Rabies', '2026-01-01');
  await expect(asChild(vaccineActions.delete, id)).rejects.toMatchObject({ status: 403 });
});

it('deletes a pet’s history with it, and takes none for a pet that isn’t there', async () => {
  await vaccinate('Rabies', '2026-01-01');
  await home.run(weightActions.create, { petId, kg: 3 });
  await home.run(petActions.delete, petId);
  expect([...home.all(vaccines), ...home.all(weightEntries)]).toEqual([]);
  await expect(vaccinate('Flu', '2026-01-01', null, derivedId('stray'))).rejects.toMatchObject({ status: 404 });
});

it('refuses a birth in the future, and a booster due before its vaccine', async () => {
  await expect(home.run(petActions.edit, petId, { birthDate: '2027-01-09' })).rejects.toHaveProperty(
    'details.birthDate',
  );
  await expect(vaccinate('Flu', '2026-05-02', '2026-05-01')).rejects.toHaveProperty('details.nextDue');
});

it.each([
  ['2027-01-07', 'Born today'],
  ['2027-01-06', '1 day old'],
  ['2026-11-05', '9 weeks old'],
  ['2025-01-08', '23 months old'],
  ['2025-01-07', '2 years old'],
  ['2020-02-29', '6 years old'],
])('calls a pet born on %s “%s”', (born, words) => expect(ageInWords(born, '2027-01-07')).toBe(words));

describe('vaccine reminders', () => {
  it('reach the adults at 09:00 on their own clock, a week before and on the day', async () => {
    await vaccinate('Rabies', '2026-04-01', '2027-04-01');
    expect(reminderTimes()).toEqual(['2027-03-25T09:00:00.000Z', '2027-04-01T08:00:00.000Z']);
    expect(reminderTimes(home.admin, 'Asia/Tokyo')).toEqual(['2027-03-25T00:00:00.000Z', '2027-04-01T00:00:00.000Z']);
    expect(remindersFor(home.child)).toEqual([]);
    expect(remindersFor()[1]).toMatchObject({ title: 'Rabies for Rex', link: { page: 'Pet', params: { id: petId } } });
  });

  it('end with the booster, however it is spelt, and return if that is deleted', async () => {
    await vaccinate('Cat flu', '2026-01-20', '2027-01-20');
    const booster = await vaccinate(' cat  FLU', '2027-01-07');
    expect(remindersFor()).toEqual([]);
    await home.run(vaccineActions.delete, booster.id);
    expect(remindersFor()).toHaveLength(2);
  });

  it('outlast another vaccine, another pet’s, and an older entry typed in later', async () => {
    await vaccinate('Rabies', '2026-01-20', '2027-01-20');
    await vaccinate('Flu', '2027-01-07');
    await vaccinate('Rabies', '2027-01-07', null, (await home.run(petActions.create, { name: 'Tom' })).id);
    await vaccinate('Rabies', '2025-01-20', '2026-01-20');
    expect(reminderTimes()).toEqual(['2027-01-13T09:00:00.000Z', '2027-01-20T09:00:00.000Z']);
  });
});

it.each([
  ['2027-01-06', 'overdue'],
  ['2027-01-07', 'soon'],
  ['2027-02-06', 'soon'],
  ['2027-02-07', 'later'],
])('rates a vaccine due on %s as %s', (nextDue, urgency) =>
  expect(urgencyOf({ nextDue } as any, '2027-01-07')).toBe(urgency),
);

it.each([
  ['2026-01-20', '2027-01-18', '2028-01-31'],
  ['2026-12-01', '2027-01-01', '2027-02-28'],
  ['2026-12-01', '2026-12-22', '2027-02-21'],
])('offers a booster the same gap as %s to %s', (given, due, next) =>
  expect(dueAfter('2027-01-31', gapBetween(given, due))).toBe(next),
);

it.each([
  ['4,5', 4.5],
  ['.035', 0.035],
  [' 4.5 KG ', 4.5],
  ['4.5 kilograms', 4.5],
  ['4.5kg.', 4.5],
  ['35 g', 0.035],
  ['1,200 g', 1.2],
  ['199.99', 199.99],
])('takes “%s” as %d kg', async (typed, kg) =>
  expect(await home.run(weightActions.create, { petId, kg: typedWeight(typed) })).toMatchObject({ kg }),
);

it.each(['0', '-1', '200', '', 'heavy', '9 lb'])('refuses a weight of “%s”', (typed) =>
  expect(home.run(weightActions.create, { petId, kg: typedWeight(typed) })).rejects.toHaveProperty('details.kg'),
);

it.each([
  [12.2, 12.4, '+0.2 kg'],
  [0.036, 0.035, '−0.001 kg'],
  [3, 3, 'No change'],
])('calls %d to %d kg “%s”', (from, to, words) =>
  expect(weightChange({ kg: from } as any, { kg: to } as any)).toBe(words),
);

describe('the weight chart', () => {
  it('marks round weights', () => {
    expect(weightMarks([15.6, 17.2])).toEqual([15, 16, 17, 18]);
    expect(weightMarks([0.035])).toEqual([0.032, 0.034, 0.036, 0.038]);
  });

  it('encloses any two weights in two to five marks, none below zero', () => {
    const weights = [1e-9, 0.001, 0.035, 0.3, 1, 4.5, 12.4, 60, 199.99];
    for (const pair of weights.flatMap((one) => weights.map((other) => [one, other]))) {
      const marks = weightMarks(pair);
      const order = [0, marks[0], Math.min(...pair), Math.max(...pair), marks.at(-1)!];
      expect(order).toEqual([...order].sort((a, b) => a - b));
      expect([2, 3, 4, 5]).toContain(marks.length);
    }
  });

  it('spaces entries by their dates, and centres a single day', () => {
    expect(timeAxis('2027-01-01', '2027-01-11', 4).placeOf('2027-01-02')).toBe(0.1);
    const single = timeAxis('2027-01-05', '2027-01-05', 4);
    expect([single.marks, single.placeOf('2027-01-05')]).toEqual([['2027-01-05'], 0.5]);
  });

  it('marks whole months or years, and always from two to the most asked for', () => {
    expect(timeAxis('2026-10-15', '2027-01-07', 4).marks).toEqual(['2026-11-01', '2026-12-01', '2027-01-01']);
    expect(timeAxis('2021-01-01', '2026-06-01', 3).marks).toEqual(['2021-01-01', '2023-01-01', '2025-01-01']);
    for (let days = 1; days < 6000; days += 13) {
      const { marks, placeOf } = timeAxis('2020-02-29', addDays('2020-02-29', days), 4);
      expect([2, 3, 4]).toContain(marks.length);
      expect(marks.map(placeOf).filter((place) => place < 0 || place > 1)).toEqual([]);
    }
  });
});
