import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { phoneCalendar } from '../src/device/phoneCalendar';
import { heldEvent } from './support/standInPhoneCalendar';

jest.mock('expo-calendar', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  getCalendars: jest.fn(),
  createCalendar: jest.fn(async () => ({ id: 'ours' })),
  ExpoCalendar: { get: jest.fn() },
}));
jest.mock('../src/device/region', () => ({ region: () => ({ timeZone: 'Pacific/Auckland' }) }));

const app = phoneCalendar!;
const library: any = Calendar;
const JANUARY = { from: '2027-01-01', to: '2027-02-01' };

/** 12 and 13 January, as each platform holds them in Auckland. */
const TWO_DAYS = Platform.select({
  ios: { startDate: '2027-01-11T11:00:00.000Z', endDate: '2027-01-13T10:59:59.000Z' },
  android: { startDate: '2027-01-12T00:00:00.000Z', endDate: '2027-01-14T00:00:00.000Z', timeZone: 'UTC' },
});

it('writes and reads whole days as the platform counts them', async () => {
  const dates = { startAt: '2027-01-12', endAt: '2027-01-14' };
  const calendar = { createEvent: jest.fn(), listEvents: async () => [{ ...TWO_DAYS, allDay: true }] };
  library.ExpoCalendar.get.mockResolvedValue(calendar);
  await app.addEvent('ours', heldEvent('Camp', '', dates));
  expect(JSON.parse(JSON.stringify(calendar.createEvent.mock.calls))).toMatchObject([
    [{ ...TWO_DAYS, allDay: true, alarms: [] }],
  ]);
  expect(await app.read('ours', JANUARY)).toMatchObject([dates]);
});

it('leaves out cancelled events, marks private ones, and takes missing text as empty', async () => {
  const event = { ...TWO_DAYS, title: null, notes: null, location: null };
  const listEvents = async () => [{ ...event, status: 'canceled' }, { ...event, accessLevel: 'private' }, event];
  library.ExpoCalendar.get.mockResolvedValue({ listEvents });
  expect(await app.read('work', JANUARY)).toMatchObject([
    { isPrivate: true },
    { isPrivate: false, title: '', notes: '', location: '' },
  ]);
});

it('makes our calendar outside an employer’s account, and knows it from one that only shares the name', async () => {
  const iCloud = { id: 'cloud', type: 'caldav', name: 'iCloud' };
  const theirs = [
    { id: '1', title: 'Calendar', source: { id: 'work', type: 'exchange', name: 'Office' } },
    { id: '2', title: 'Porchlight', source: iCloud },
  ];
  library.getCalendars.mockResolvedValue(theirs);
  await app.addOurCalendar();
  const [made] = library.createCalendar.mock.lastCall;
  expect(made).toMatchObject(
    Platform.select<object>({ ios: { sourceId: 'cloud' }, android: { source: { isLocalAccount: true } } })!,
  );
  library.getCalendars.mockResolvedValue([...theirs, { source: iCloud, ...made }]);
  expect((await app.list()).map(({ isOurs }) => isOurs)).toEqual([false, false, true]);
});
