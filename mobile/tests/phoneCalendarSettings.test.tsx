import { phoneCalendarKey, phoneFeedId } from '@porchlight/domain/calendar/snapshot';
import { screen, waitFor } from '@testing-library/react-native';
import { open, press, sample, standInDevice, startPhone } from './support/phone';
import { heldEvent, standInPhoneCalendar } from './support/standInPhoneCalendar';

const SYNC = /Phone calendar sync/;
const isOn = (name: RegExp) => screen.queryByRole('switch', { name, checked: true }) !== null;

/** The sample's server, which also takes snapshots and answers with their calendar. */
function serverTakingSnapshots() {
  const transport = standInDevice().connect('', null);
  const [[{ id: householdId }], [{ id: ownerId }]] = [sample.households, sample.profiles];
  const summary = { added: 1, updated: 0, removed: 0, unchanged: 0, skipped: 0 };
  const snapshots: any[] = [];
  const feedOf = ({ claim: { key, name, colour }, phoneId, events }) => ({
    ...{ id: phoneFeedId(householdId, ownerId, key), householdId, ownerId, name, colour, kind: 'device', summary },
    ...{ visibility: 'personal', filledBy: phoneId, eventCount: events.length, refreshedAt: '2027-01-07T10:00:00Z' },
    ...{ defaultReminder: null, sourceKey: null, skips: [], problem: null },
  });
  async function call(request) {
    if (request.path.endsWith('/snapshot'))
      return snapshots.push(request.body) && { record: feedOf(request.body), summary };
    const reply: any = await transport.call(request);
    const feeds = request.path.startsWith('/households') && { 'calendar-feeds': snapshots.slice(0, 1).map(feedOf) };
    return { ...reply, changed: { ...reply.changed, ...feeds } };
  }
  return { snapshots, connect: () => ({ ...transport, call }) };
}

it('leaves the switch off when access is refused, with a way to the phone’s settings', async () => {
  const phoneCalendar = Object.assign(standInPhoneCalendar(), { willAllow: false });
  await startPhone({ phoneCalendar });
  await open('CalendarSettings');
  await press(SYNC, 'switch');
  await press('Open settings');
  expect([isOn(SYNC), phoneCalendar.settingsOpened, phoneCalendar.calendars]).toEqual([false, 1, []]);
});

it('fills our calendar, brings in a chosen one, and undoes both when turned off', async () => {
  const phoneCalendar = standInPhoneCalendar();
  const work = phoneCalendar.hold('Work', [heldEvent('Review')]);
  const { connect, snapshots } = serverTakingSnapshots();
  const { queued } = await startPhone({ phoneCalendar, connect });
  await open('CalendarSettings');
  await press(SYNC, 'switch');
  await waitFor(() => expect(phoneCalendar.copies()).toContainEqual(expect.objectContaining({ title: 'Judo club' })));
  await press(/Work/, 'switch');
  await screen.findByRole('button', { name: 'Options for Work: Only me' });
  expect(snapshots).toMatchObject([{ claim: { key: phoneCalendarKey(work) }, events: [{ title: 'Review' }] }]);
  expect(JSON.stringify(snapshots)).not.toContain(work.account);

  await press(SYNC, 'switch');
  await press('Stop syncing');
  await waitFor(() => expect(phoneCalendar.calendars).toEqual([work]));
  expect(queued()).toContainEqual(expect.objectContaining({ collection: 'calendar-feeds', action: 'delete' }));
});

it('takes our calendar off the phone when the person signs out', async () => {
  const phoneCalendar = standInPhoneCalendar();
  await startPhone({ phoneCalendar });
  await open('CalendarSettings');
  await press(SYNC, 'switch');
  await waitFor(() => expect(phoneCalendar.copies()).not.toEqual([]));
  await open('Settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  await waitFor(() => expect(phoneCalendar.calendars).toEqual([]));
});
