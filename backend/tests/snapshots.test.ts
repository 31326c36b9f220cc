import { randomUUID } from 'node:crypto';
import { HANDOVER_AFTER, phoneCalendarKey, phoneFeedId } from '@porchlight/domain/calendar/snapshot';
import type { ApiUser } from '../../dev/apiUser';
import { appointment, vcalendar } from '../../test/support/calendars';
import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();
const phoneId = randomUUID();
const claim = { key: phoneCalendarKey({ account: 'ada@example.com', name: 'Work' }), name: 'Work' };
let admin: ApiUser;
let member: ApiUser;
let feedId: string;

beforeEach(async () => {
  ({ admin, member } = await server.family());
  feedId = phoneFeedId(admin.householdId, admin.id, claim.key);
});

const at = (title: string, day = '2027-01-12') => ({ title, startAt: `${day}T15:00:00Z`, endAt: `${day}T16:00:00Z` });
const snap = (body: object, who = admin, id = feedId) =>
  who.send<any>('POST', `calendar-feeds/${id}/snapshot`, {
    phoneId,
    from: '2027-01-01',
    to: '2027-03-01',
    events: [],
    ...body,
  });
const titles = async (who = admin) => (await who.list<any>('events')).map(({ title }) => title).sort();

it('brings events in as personal and read-only, and shares all but the private ones when asked', async () => {
  await snap({ claim, events: [at('Review'), { ...at('Doctor'), isPrivate: true }] });
  const [event] = await admin.list<any>('events');
  expect(event).toMatchObject({ source: 'device', visibility: 'personal', reminders: [] });
  expect((await admin.send('PATCH', `events/${event.id}`, { title: 'Mine' })).status).toBe(403);
  expect([await titles(member), await member.list('calendar-feeds')]).toEqual([[], []]);
  await admin.patch(`calendar-feeds/${feedId}`, { visibility: 'shared' });
  expect(await titles(member)).toEqual(['Review']);
});

it('changes only its own window, and keeps twins', async () => {
  await snap({
    claim,
    events: [at('Past'), at('Twin', '2027-02-02'), at('Twin', '2027-02-02'), at('Gone', '2027-02-03')],
  });
  const twins = [at('Twin', '2027-02-02'), { ...at('Twin', '2027-02-02'), location: 'Hall' }];
  const { body } = await snap({ from: '2027-02-01', events: [...twins, at('Outside', '2027-06-01')] });
  expect(body).toMatchObject({
    summary: { added: 0, updated: 1, removed: 1, unchanged: 1 },
    record: { eventCount: 3 },
  });
  expect(await titles()).toEqual(['Past', 'Twin', 'Twin']);
});

it('tidies whatever text another app wrote', async () => {
  const untidy = { ...at(''), location: '1 High St\nLeeds\0', notes: '<b>Bring</b> cake \ud83c' };
  await snap({ claim, events: [untidy, { title: 'x'.repeat(500), startAt: '2027-01-12', endAt: '2027-01-13' }] });
  expect((await admin.list<any>('events')).sort((a, b) => a.title.length - b.title.length)).toMatchObject([
    { title: '(No title)', location: '1 High St, Leeds', notes: 'Bring cake' },
    { title: `${'x'.repeat(119)}…`, allDay: true },
  ]);
});

it('takes one phone at a time, until another claims the calendar or the first falls silent', async () => {
  const other = { phoneId: randomUUID() };
  await snap({ claim, events: [at('Review')] });
  await admin.patch(`calendar-feeds/${feedId}`, { name: 'Office' });
  expect((await snap(other)).body.error.code).toBe('feed_other_phone');
  expect(await titles()).toEqual(['Review']);
  expect((await snap({ ...other, claim })).body.record).toMatchObject({ name: 'Office', filledBy: other.phoneId });
  expect((await snap({})).status).toBe(409);
  server.clock.advance(HANDOVER_AFTER);
  expect((await snap({})).body.record.filledBy).toBe(phoneId);
});

it('lets nobody else fill or claim a calendar, and no snapshot bring back one that was removed', async () => {
  await snap({ claim: { ...claim, visibility: 'shared' }, events: [at('Review')] });
  expect([(await snap({}, member)).status, (await snap({ claim }, member)).status]).toEqual([403, 400]);
  await admin.ok('DELETE', `calendar-feeds/${feedId}`);
  expect((await snap({ events: [at('Review')] })).status).toBe(404);
  expect(await titles()).toEqual([]);
});

it('never mixes a phone’s calendar with an imported one, and shows an event that is in both once', async () => {
  const file = vcalendar(appointment('Concert'));
  const imported = await admin.post('calendar-feeds/file', file);
  await snap({ claim, events: [at('concert '), at('Concert', '2027-01-13')] });
  expect((await snap({}, admin, imported.id)).body.error.code).toBe('feed_not_from_phone');
  expect((await admin.send<any>('POST', `calendar-feeds/file?id=${feedId}`, file)).body.error.code).toBe(
    'feed_from_phone',
  );
  expect(await admin.ok('GET', 'occurrences?from=2027-01-01&to=2027-02-01')).toMatchObject({
    occurrences: [{ externalId: 'Concert' }, { start: '2027-01-13T15:00:00.000Z' }],
  });
});

it.each([
  { events: undefined },
  { events: [{ ...at('Back'), endAt: '2027-01-01T00:00:00Z' }] },
  { events: [{ ...at('Mixed'), endAt: '2027-01-13' }] },
  { events: [{ title: 'Timeless' }] },
  { events: [{ title: 'Odd', startAt: 7, endAt: null }] },
  { events: Array(5001).fill(at('Many')) },
  { to: '2026-01-01' },
  { phoneId: 'mine' },
])('refuses a bad snapshot and keeps what it had (%#)', async (body) => {
  await snap({ claim, events: [at('Review')] });
  expect((await snap(body)).status).toBe(400);
  expect(await titles()).toEqual(['Review']);
});
