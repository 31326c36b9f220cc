import { gzipSync } from 'node:zlib';
import { HOUR, MINUTE } from '@porchlight/domain/time/zones';
import type { ApiUser } from '../../dev/apiUser';
import { appointment, valarm, startCalendarHost, vcalendar } from '../../test/support/calendars';
import { serverPerFile } from '../../test/support/serverPerFile';
import { refreshDueFeeds } from '../src/jobs/refreshFeeds';
import { feedAddresses } from '../src/models/tables';
import { tidyAddress } from '../src/services/calendarImport/address';
import { feedFetcher } from '../src/services/calendarImport/fetchFeed';

const server = serverPerFile();
let host: Awaited<ReturnType<typeof startCalendarHost>>;
let admin: ApiUser;
let member: ApiUser;
beforeAll(async () => void (host = await startCalendarHost()));
beforeEach(async () => void ({ admin, member } = await server.family()));
afterAll(() => host.stop());

async function subscribe(events: string[], choices = {}, calendarId?: string) {
  const source = host.publish(vcalendar(...events), calendarId);
  const { record, summary } = await member.ok<any>('POST', 'calendar-feeds', { url: source.url, ...choices });
  const path = `calendar-feeds/${record.id}`;
  return { source, record, summary, path, refresh: (body = {}) => member.send<any>('POST', `${path}/refresh`, body) };
}
const titlesFor = async (user: ApiUser) =>
  (await user.ok<any>('GET', 'occurrences?from=2027-01-01&to=2027-02-01')).occurrences.map(({ title }) => title);
const answering =
  (status: number, headers = {}, body: string | Buffer = '') =>
  (_request, response) =>
    response.writeHead(status, headers).end(body);

it('adds, updates and removes events as the source changes', async () => {
  const { source, refresh } = await subscribe(['Stays', 'Moves', 'Goes'].map((title) => appointment(title)));
  source.answer = vcalendar(appointment('New'), appointment('Moves', 'LOCATION:Annexe'), appointment('Stays'));
  expect((await refresh()).body.summary).toEqual({ added: 1, updated: 1, removed: 1, unchanged: 1, skipped: 0 });
  expect(await titlesFor(member)).toEqual(['Moves', 'New', 'Stays']);
});

it('makes no phone download an event when only stamps and order have changed', async () => {
  const stamped = (stamp: string, dates: string) =>
    ['A', 'B'].map((title) => appointment(title, `DTSTAMP:${stamp}`, 'RRULE:FREQ=DAILY', `EXDATE:${dates}`));
  const { source, refresh } = await subscribe(stamped('20270101T000000Z', '20270113,20270114'));
  const { cursor } = await member.ok<any>('GET', 'changes');
  source.answer = vcalendar(...stamped('20270102T000000Z', '20270114,20270113').reverse());
  await refresh();
  expect((await member.ok<any>('GET', `changes?since=${cursor}`)).changed.events).toBeUndefined();
});

it('is personal until it is shared, and even then keeps private events personal', async () => {
  const { path } = await subscribe([
    appointment('Open'),
    appointment('Private', 'CLASS:PRIVATE'),
    appointment('Secret', 'CLASS:CONFIDENTIAL'),
  ]);
  expect([await titlesFor(admin), await admin.list('calendar-feeds')]).toEqual([[], []]);
  await member.patch(path, { visibility: 'shared' });
  expect([await titlesFor(admin), await titlesFor(member)]).toEqual([['Open'], ['Open', 'Private', 'Secret']]);
});

it('leaves out what the calendar’s owner declined, and not what another guest did', async () => {
  const declined = (title: string, who: string) =>
    appointment(title, `ATTENDEE;CN=Someone;PARTSTAT=DECLINED:mailto:${who}`);
  await subscribe(
    [declined('Mine', 'Owner@example.com'), declined('Theirs', 'guest@example.com')],
    {},
    'owner@example.com',
  );
  expect(await titlesFor(member)).toEqual(['Theirs']);
});

it('shows an invitation that is in two people’s shared calendars once', async () => {
  const { source } = await subscribe([appointment('Wedding')], { visibility: 'shared' });
  await admin.post('calendar-feeds', { url: source.url, visibility: 'shared' });
  expect(await titlesFor(admin)).toEqual(['Wedding']);
});

it('keeps an event read-only but for reminders and the birthday flag, which survive a refresh', async () => {
  const { source, refresh } = await subscribe([appointment('Gran')]);
  const path = `events/${(await member.list('events'))[0].id}`;
  expect([
    (await member.send('PATCH', path, { title: 'Mine' })).status,
    (await member.send('DELETE', path)).status,
  ]).toEqual([403, 403]);
  await member.patch(path, { reminders: [60], isBirthday: true });
  source.answer = vcalendar(appointment('Gran', 'LOCATION:York', valarm('ACTION:DISPLAY', 'TRIGGER:-PT5M')));
  await refresh();
  expect(await member.list('events')).toMatchObject([{ location: 'York', reminders: [60], isBirthday: true }]);
});

it('gives the calendar’s default reminder only to events without an alarm', async () => {
  const { path } = await subscribe([
    appointment('Plain'),
    appointment('Alarmed', valarm('ACTION:DISPLAY', 'TRIGGER:-PT5M')),
  ]);
  await member.patch(path, { defaultReminder: 30 });
  expect((await member.list<any>('events')).map(({ title, reminders }) => [title, reminders]).sort()).toEqual([
    ['Alarmed', [5]],
    ['Plain', [30]],
  ]);
});

it('keeps the earlier copy of an event that has become unreadable', async () => {
  const { source, refresh } = await subscribe([appointment('Dentist')]);
  source.answer = vcalendar(appointment('Dentist', 'DTSTART:soon'));
  expect((await refresh()).body.summary).toMatchObject({ skipped: 1, removed: 0 });
  expect(await titlesFor(member)).toEqual(['Dentist']);
});

it('duplicates nothing when an address is added twice at once, or refreshed twice at once', async () => {
  const { url } = host.publish(vcalendar(appointment('Once')));
  const [{ id }] = await Promise.all(
    [url, `  ${url}\n`].map((pasted) => member.post('calendar-feeds', { url: pasted })),
  );
  await Promise.all([1, 2].map(() => member.post(`calendar-feeds/${id}/refresh`)));
  expect([(await member.list('calendar-feeds')).length, (await member.list('events')).length]).toEqual([1, 1]);
});

it('doesn’t let a slow refresh overwrite a newer one', async () => {
  const { source, refresh } = await subscribe([appointment('First')]);
  const held = new Promise<any>((resolve) => (source.answer = (_request, response) => resolve(response)));
  const slow = refresh();
  const slowResponse = await held;
  server.clock.advance(1000);
  source.answer = vcalendar(appointment('Newer'));
  await refresh();
  slowResponse.end(vcalendar(appointment('Older')));
  await slow;
  expect(await titlesFor(member)).toEqual(['Newer']);
});

const HALF = vcalendar(appointment('Other'), appointment('Cut')).slice(0, -60);

it.each<[string, any, number, string]>([
  ...[401, 403, 404, 410].map((status): [string, any, number, string] => [
    `a ${status}`,
    answering(status),
    502,
    'feed_address_refused',
  ]),
  ['a 429', answering(429), 502, 'feed_host_busy'],
  ['a 503', answering(503), 502, 'feed_host_trouble'],
  ['a sign-in page', '<!doctype html><title>Sign in</title>', 422, 'feed_sign_in_page'],
  ['an empty body', '', 422, 'feed_empty'],
  ['half a calendar', HALF, 422, 'feed_cut_off'],
  [
    'a connection that drops part of the way',
    (_request, response) => response.write(HALF, () => response.destroy()),
    422,
    'feed_cut_off',
  ],
  [
    'a redirect loop',
    (request, response) => response.writeHead(302, { Location: request.url }).end(),
    502,
    'feed_redirect_loop',
  ],
  [
    'a small gzip that unpacks past the limit',
    answering(200, { 'Content-Encoding': 'gzip' }, gzipSync(Buffer.alloc(26 * 2 ** 20))),
    413,
    'feed_too_large',
  ],
])(
  'leaves events alone after %s, names the cause, and never tells the address',
  async (_what, answer, status, code) => {
    const { source, refresh } = await subscribe([appointment('Safe')]);
    source.answer = answer;
    const reply = await refresh();
    expect(reply).toMatchObject({ status, body: { error: { code } } });
    expect(await titlesFor(member)).toEqual(['Safe']);
    expect(await member.list('calendar-feeds')).toMatchObject([{ problem: reply.body.error }]);
    expect(JSON.stringify([reply.body, await member.ok('GET', 'changes'), server.logged])).not.toContain(source.secret);
  },
);

it('keeps a new address only if it works', async () => {
  const { refresh, source } = await subscribe([appointment('Same')]);
  expect((await refresh({ url: host.publish(answering(404)).url })).status).toBe(502);
  expect((await refresh()).status).toBe(200);
  source.answer = answering(404);
  await refresh({
    url: host.publish(answering(200, { 'Content-Encoding': 'gzip' }, gzipSync(vcalendar(appointment('Same'))))).url,
  });
  expect((await refresh()).body).toMatchObject({ record: { problem: null }, summary: { added: 0, unchanged: 1 } });
});

it('forgets the events and the address of a calendar that is removed', async () => {
  const { path, record } = await subscribe([appointment('Gone')]);
  await member.ok('DELETE', path);
  expect([
    await member.list('events'),
    await server.backend.storage.find(feedAddresses, { feedId: record.id }),
  ]).toEqual([[], []]);
});

it('refuses a 21st calendar without fetching it', async () => {
  for (let count = 0; count < 20; count += 1) await subscribe([]);
  const source = host.publish(vcalendar());
  expect([(await member.send('POST', 'calendar-feeds', { url: source.url })).status, source.requests]).toEqual([
    409, 0,
  ]);
});

describe('the background refresh', () => {
  async function requestsAfter(span: number, source) {
    server.clock.advance(span);
    await Promise.all([refreshDueFeeds(server.backend), refreshDueFeeds(server.backend)]);
    return source.requests;
  }

  it('fetches once after about an hour, and waits longer after a failure', async () => {
    const { source } = await subscribe([]);
    source.answer = answering(500);
    for (const [minutes, requests] of [
      [50, 1],
      [20, 2],
      [70, 2],
      [70, 3],
    ])
      expect(await requestsAfter(minutes * MINUTE, source)).toBe(requests);
  });

  it('honours Retry-After', async () => {
    const { source, refresh } = await subscribe([]);
    source.answer = answering(429, { 'Retry-After': 10 * 3600 });
    await refresh();
    expect([await requestsAfter(9 * HOUR, source), await requestsAfter(HOUR, source)]).toEqual([2, 3]);
  });
});

describe('fetching', () => {
  it('refuses loopback, by number or by name, unless it is allowed', async () => {
    const source = host.publish(vcalendar());
    for (const url of [source.url, source.url.replace('127.0.0.1', 'localhost')]) {
      await expect(feedFetcher([])(url)).rejects.toMatchObject({ code: 'feed_private_address' });
    }
    expect(source.requests).toBe(0);
  });

  it('checks the address again at a redirect', async () => {
    const other = await startCalendarHost('127.0.0.2');
    const inner = host.publish(vcalendar());
    const fetching = feedFetcher(['127.0.0.2'])(other.publish(answering(302, { Location: inner.url })).url);
    await expect(fetching.finally(other.stop)).rejects.toMatchObject({ code: 'feed_private_address' });
    expect(inner.requests).toBe(0);
  });

  it('gives up on a host that stalls once its time is up', async () => {
    const timeLimit = new AbortController();
    const { url } = host.publish((_request, response) => response.write('BEGIN:VCALENDAR', () => timeLimit.abort()));
    await expect(feedFetcher(['127.0.0.1'], () => timeLimit.signal)(url)).rejects.toMatchObject({
      code: 'feed_timed_out',
    });
  });
});

describe('a pasted address', () => {
  it.each([
    ' webcal://calendar.example/a.ics ',
    '<https://calendar.example/a.ics>',
    'calendar.example/a.ics',
    'HTTPS://Calendar.Example/a.ics#top',
  ])('is understood as “%s”', (pasted) => expect(tidyAddress(pasted)).toBe('https://calendar.example/a.ics'));

  it.each([
    'https://calendar.google.com/calendar/embed?src=a%40b.c',
    'https://calendar.google.com/calendar/u/0?cid=YUBi',
  ])('is called a web page when it is %s', (pasted) => expect(() => tidyAddress(pasted)).toThrow(/web page/));

  it.each(['ftp://calendar.example/a.ics', 'sam@example.com', 'my calendar'])('is refused when it is “%s”', (pasted) =>
    expect(() => tidyAddress(pasted)).toThrow(/isn’t a web address/),
  );
});
