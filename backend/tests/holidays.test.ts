import { execFileSync } from 'node:child_process';
import { HOLIDAY_COUNTRIES } from '@porchlight/domain/calendar/holidayCountry';
import { countriesMatching, holidaysByDay } from '@porchlight/domain/calendar/holidays';
import type { ApiUser } from '../../dev/apiUser';
import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();
let admin: ApiUser;
let child: ApiUser;
beforeAll(async () => void ({ admin, child } = await server.family()));

const live = (holidayCountry: string | null, holidayRegion: string | null = null) =>
  admin.ok('PATCH', `/households/${admin.householdId}`, { holidayCountry, holidayRegion });
const holidays = async (query = '') => (await child.ok<any>('GET', `holidays?${query}`)).holidays;
const dates = async (query = '') => [...holidaysByDay(await holidays(query)).keys()];

it('has none until a country is chosen, and then this year’s for the household’s region', async () => {
  await live(null);
  expect(await holidays()).toEqual([]);
  await live('gb', 'sct');
  expect(await holidays()).toContainEqual({ name: 'St Andrew’s Day', date: '2027-11-30', days: 1 });
  expect(await dates('year=2028')).toContain('2028-11-30');
});

it('gives a place that is asked for, without the household’s region or days that are only observed', async () => {
  await live('GB', 'SCT');
  const german = ['01-01', '03-26', '03-29', '05-01', '05-06', '05-17', '10-03', '12-25', '12-26'];
  expect(await dates('country=DE&region=')).toEqual(german.map((day) => `2027-${day}`));
  expect(await dates('country=DE&region=BY')).toContain('2027-01-06');
});

it('puts a holiday of several days on each, and one that starts at dusk on the day after', async () => {
  expect((await dates('country=AE')).filter((day) => day.includes('-03-'))).toEqual([
    '2027-03-09',
    '2027-03-10',
    '2027-03-11',
  ]);
  expect(await holidays('country=IL')).toContainEqual({
    name: expect.stringContaining('Yom Kippur'),
    date: '2027-10-11',
    days: 1,
  });
});

it('takes just the countries that it has holidays for', async () => {
  const { countries } = await child.ok<any>('GET', 'holidays/countries');
  expect(countries.map(({ code }) => code).sort()).toEqual(HOLIDAY_COUNTRIES);
  expect(await admin.send('PATCH', `/households/${admin.householdId}`, { holidayCountry: 'UK' })).toMatchObject({
    status: 400,
    body: { error: { details: { holidayCountry: expect.stringContaining('such as GB') } } },
  });
});

it.each([
  ['GB', 'Narnia'],
  ['IE', 'constructor'],
])('says plainly that it knows nothing of %s %s', async (country, region) => {
  await live('DE', 'BY');
  const place = { holidayCountry: country, holidayRegion: region };
  expect(await admin.send('PATCH', `/households/${admin.householdId}`, place)).toMatchObject({
    status: 400,
    body: { error: { details: { holidayRegion: expect.stringContaining('no public holidays for that region') } } },
  });
  expect(await dates()).toContain('2027-01-06');
  expect(await child.send('GET', `holidays?country=${country}&region=${region}`)).toMatchObject({
    status: 422,
    body: { error: { message: 'We have no public holidays for that country or region.' } },
  });
});

it.each(['year=1066', 'year=soon', 'year=2027&year=2028', 'country=Britain'])('refuses %s', async (query) => {
  expect((await child.send('GET', `holidays?${query}`)).status).toBe(400);
});

it('lists countries by their everyday names, for members alone', async () => {
  const { countries } = await child.ok<any>('GET', 'holidays/countries');
  const named = (query: string) => countriesMatching(countries, query).map(({ name }) => name);
  expect(named('morocco')).toEqual(['Morocco']);
  expect(named('UK')).toContain('United Kingdom');
  expect(named('usa')).toContain('United States');
  expect(named('turkey')).toEqual(['Türkiye']);
  expect(countriesMatching(countries, 'kingdom gb')[0].regions).toContainEqual({ code: 'WLS', name: 'Wales' });
  const stranger = Object.assign(await server.person(), { householdId: admin.householdId });
  expect((await stranger.send('GET', 'holidays')).status).toBe(403);
});

// Jest would load the library's CommonJS build, which the server never does.
it('works out every country’s holidays, lunar ones too, as the server loads them', () => {
  const script = `const { holidayCountries, holidaysIn } = require(${JSON.stringify(require.resolve('../src/services/holidays'))});
    holidayCountries()
      .then((all) => Promise.all(all.map(async ({ code }) => [code, await holidaysIn(code, null, 2027)])))
      .then((all) => console.log(JSON.stringify(Object.fromEntries(all))));`;
  const all = JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', '-e', script], { encoding: 'utf8' }));
  expect([...holidaysByDay(all.CN).keys()]).toContain('2027-02-06');
  const isSound = (list: any[]) => list.length > 0 && list.every(({ name, days }) => name && days >= 1 && days <= 10);
  expect(Object.keys(all).filter((code) => !isSound(all[code]))).toEqual([]);
});
