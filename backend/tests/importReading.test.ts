import fc from 'fast-check';
import type { ApiUser } from '../../dev/apiUser';
import { appointment, valarm, vcalendar, vevent, vtimezone } from '../../test/support/calendars';
import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();
let user: ApiUser;
beforeEach(async () => void (user = await (await server.person()).found('Home', 'Europe/Paris')));

const upload = (...parts: string[]) => user.ok<any>('POST', 'calendar-feeds/file', vcalendar(...parts));
const occurrences = async () => (await user.ok<any>('GET', 'occurrences?from=2027-01-01&to=2028-01-01')).occurrences;
const starts = async () => (await occurrences()).map(({ start }) => start.slice(5, 16));
const series = (...lines: string[]) => vevent('UID:series', 'SUMMARY:Club', ...lines);
const WEEKLY = ['DTSTART;TZID=Europe/London:20270105T170000', 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY;COUNT=3'];

const ISLAND_TIME = vtimezone(
  'TZID:Island Time',
  ...[
    'BEGIN:STANDARD',
    'DTSTART:16011001T030000',
    'TZOFFSETFROM:+0400',
    'TZOFFSETTO:+0300',
    'RRULE:FREQ=YEARLY;BYMONTH=10;BYDAY=1SU',
    'END:STANDARD',
  ],
  ...[
    'BEGIN:DAYLIGHT',
    'DTSTART:16010501T020000',
    'TZOFFSETFROM:+0300',
    'TZOFFSETTO:+0400',
    'RRULE:FREQ=YEARLY;BYMONTH=5;BYDAY=1SU',
    'END:DAYLIGHT',
  ],
);

it.each<[string, string[], string[]]>([
  [
    'a series across a clock change',
    [series('DTSTART;TZID=America/New_York:20270308T090000', 'RRULE:FREQ=WEEKLY;COUNT=2')],
    ['03-08T14:00', '03-15T13:00'],
  ],
  [
    'a series that starts inside a clock change',
    [series('DTSTART;TZID=Europe/London:20270328T013000', 'RRULE:FREQ=DAILY;COUNT=2')],
    ['03-28T01:30', '03-29T00:30'],
  ],
  [
    'excluded times and dates',
    [series(...WEEKLY, 'EXDATE:20270105T170000Z', 'EXDATE;VALUE=DATE:20270119')],
    ['01-12T17:00'],
  ],
  [
    'extra dates and periods',
    [series('DTSTART:20270105T170000Z', 'RDATE;VALUE=DATE:20270107', 'RDATE;VALUE=PERIOD:20270109T080000Z/PT2H')],
    ['01-05T17:00', '01-07T17:00', '01-09T08:00'],
  ],
  [
    'a moved occurrence that comes before its series',
    [series('RECURRENCE-ID:20270112T170000Z', 'DTSTART:20270113T090000Z'), series(...WEEKLY)],
    ['01-05T17:00', '01-13T09:00', '01-19T17:00'],
  ],
  [
    'a moved occurrence with no series',
    [series('RECURRENCE-ID:20270112T170000Z', 'DTSTART:20270113T090000Z')],
    ['01-13T09:00'],
  ],
  [
    'a cancelled occurrence',
    [series(...WEEKLY), series('RECURRENCE-ID:20270112T170000Z', 'STATUS:CANCELLED')],
    ['01-05T17:00', '01-19T17:00'],
  ],
  [
    'a change to this and future ones',
    [series(...WEEKLY), series('RECURRENCE-ID;RANGE=THISANDFUTURE:20270112T170000Z', 'DTSTART:20270113T180000Z')],
    ['01-05T17:00', '01-13T18:00', '01-20T18:00'],
  ],
  [
    'the copy with the higher SEQUENCE',
    [series('SEQUENCE:2', 'DTSTART:20270102T100000Z'), series('SEQUENCE:1', 'DTSTART:20270103T100000Z')],
    ['01-02T10:00'],
  ],
  [
    'a start that its rule wouldn’t give',
    [series('DTSTART:20270105T100000Z', 'RRULE:FREQ=WEEKLY;BYDAY=FR;UNTIL=20270108')],
    ['01-05T10:00', '01-08T10:00'],
  ],
  [
    'the 31st, which skips short months',
    [series('DTSTART;VALUE=DATE:20270131', 'RRULE:FREQ=MONTHLY;COUNT=2')],
    ['01-31', '03-31'],
  ],
  [
    'a rule that never falls on a date',
    [series('DTSTART:20270105T100000Z', 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30')],
    ['01-05T10:00'],
  ],
  ['a floating time, in the household’s zone', [series('DTSTART:20270105T100000')], ['01-05T09:00']],
  [
    'a floating time, in the calendar’s zone',
    ['X-WR-TIMEZONE:Asia/Tokyo', series('DTSTART:20270105T100000')],
    ['01-05T01:00'],
  ],
  ['a Windows zone', [series('DTSTART;TZID=Pacific Standard Time:20270705T100000')], ['07-05T17:00']],
  [
    'a zone with a path in front',
    [series('DTSTART;TZID=/example.org/2007/America/Chicago:20270105T100000')],
    ['01-05T16:00'],
  ],
  ['a zone that states its offset', [series('DTSTART;TZID="(UTC+05:30) Chennai":20270105T100000')], ['01-05T04:30']],
  [
    'a zone that the file defines',
    [series('DTSTART;TZID=Island Time:20270415T100000', 'RRULE:FREQ=MONTHLY;COUNT=2'), ISLAND_TIME],
    ['04-15T07:00', '05-15T06:00'],
  ],
  [
    'a zone whose colon isn’t quoted',
    [series('DTSTART;TZID=(UTC+05:30) Chennai, Mumbai:20270105T100000')],
    ['01-05T04:30'],
  ],
  [
    '“BST”, which isn’t Bangladesh’s',
    ['X-WR-TIMEZONE:Europe/London', series('DTSTART;TZID=BST:20270705T100000')],
    ['07-05T09:00'],
  ],
  [
    'an abbreviation that the file defines',
    [series('DTSTART;TZID=EST:20270705T100000'), ISLAND_TIME.replace('Island Time', 'EST')],
    ['07-05T06:00'],
  ],
  [
    'the last of an all-day series that ends at midnight in UTC',
    ['X-WR-TIMEZONE:America/Denver', series('DTSTART;VALUE=DATE:20270105', 'RRULE:FREQ=WEEKLY;UNTIL=20270112T000000Z')],
    ['01-05', '01-12'],
  ],
  [
    'a rule escaped like text, with dashes in its end',
    [series('DTSTART:20270105', 'RRULE:FREQ=WEEKLY\\;BYDAY=TU\\,TH\\;UNTIL=2027-01-07')],
    ['01-05', '01-07'],
  ],
  [
    'a council’s collections, which all have one UID',
    ['05', '12', '19'].map((day) => series(`DTSTART:202701${day}`)),
    ['01-05', '01-12', '01-19'],
  ],
])('places %s', async (_what, parts, expected) => {
  expect((await upload(...parts)).summary.skipped).toBe(0);
  expect(await starts()).toEqual(expected);
});

it.each([
  ['an all-day event with no end', ['DTSTART;VALUE=DATE:20270105'], '2027-01-06'],
  ['an all-day event that ends as it starts', ['DTSTART:20270105', 'DTEND:20270105'], '2027-01-06'],
  ['a week given as a duration', ['DTSTART;VALUE=DATE:20270105', 'DURATION:P1W'], '2027-01-12'],
  [
    'a day that spans a clock change',
    ['DTSTART;TZID=Europe/London:20270327T120000', 'DURATION:P1D'],
    '2027-03-28T11:00:00.000Z',
  ],
  [
    'a flight that lands in another zone',
    ['DTSTART;TZID=Europe/London:20270105T120000', 'DTEND;TZID=America/New_York:20270105T150000'],
    '2027-01-05T20:00:00.000Z',
  ],
])('ends %s at the right time', async (_what, lines, end) => {
  await upload(series(...lines));
  expect(await occurrences()).toMatchObject([{ end }]);
});

it('gives a moved occurrence with no title of its own its series’ details, as Outlook expects', async () => {
  await upload(
    series(...WEEKLY, 'LOCATION:Hall', 'DESCRIPTION:Tea &amp\\; cake'),
    vevent('UID:series', 'RECURRENCE-ID:20270112T170000Z', 'DTSTART:20270113T090000Z'),
  );
  expect(await user.list('events')).toMatchObject(
    Array(2).fill({ title: 'Club', location: 'Hall', notes: 'Tea & cake' }),
  );
});

it('turns alarms that show or sound into reminders, and no others', async () => {
  const alarms = [
    ['DISPLAY', '-P0DT0H30M0S'],
    ['AUDIO', '-P1D'],
    ['EMAIL', '-PT5M'],
    ['NONE', '-PT6M'],
  ];
  await upload(
    appointment(
      'Dentist',
      ...alarms.map(([action, trigger]) => valarm(`ACTION:${action}`, `TRIGGER:${trigger}`, 'DESCRIPTION:Alarm')),
    ),
  );
  expect(await user.list('events')).toMatchObject([
    { reminders: [30, 1440], notes: null, source: 'google', externalId: 'Dentist' },
  ]);
});

it('turns HTML into plain text, and leaves plain text as typed', async () => {
  await upload(
    appointment('A', 'DESCRIPTION:<b>Bring</b> tea &amp\\; cake<br>Gate 2'),
    appointment('B', 'DESCRIPTION:Ask <sam@example.com>\\nif 2 < 3', 'LOCATION:Hall\\, Leeds'),
  );
  const found = (await user.list<any>('events')).map(({ notes, location }) => [notes, location]);
  expect(found.sort()).toEqual([
    ['Ask <sam@example.com>\nif 2 < 3', 'Hall, Leeds'],
    ['Bring tea & cake\nGate 2', null],
  ]);
});

it('keeps events with no title, a long title or no UID, and knows them again', async () => {
  const parts = [vevent('DTSTART:20270105T100000Z'), vevent('DTSTART:20270106T100000Z', `SUMMARY:${'é'.repeat(300)}`)];
  await upload(...parts);
  expect((await upload(...parts.reverse())).summary).toMatchObject({ added: 0, unchanged: 2 });
  expect((await occurrences()).map(({ title }) => title)).toEqual(['(No title)', `${'é'.repeat(119)}…`]);
});

it('skips and counts each broken event with its reason, and keeps the rest', async () => {
  const { record, summary } = await upload(
    appointment('Fine', 'X-JUNK;no colon', 'a stray line'),
    appointment('A', 'DTSTART:20270230T100000Z'),
    appointment('B', 'RRULE:FREQ=SECONDLY'),
    appointment('C', 'CLASS:PRIVATE', 'RRULE:FREQ=DAILY;INTERVAL=-1'),
  );
  expect(summary).toEqual({ added: 1, updated: 0, removed: 0, unchanged: 0, skipped: 3 });
  expect(record.skips).toEqual([
    { title: 'A', reason: 'Its start isn’t a real date.' },
    { title: 'B', reason: 'That repeats more often than every 15 minutes.' },
    { title: null, reason: 'That repeat rule can’t be read.' },
  ]);
});

const CLEAN = vcalendar(appointment('Café'));
const FOLDED_MID_LETTER = Buffer.from(CLEAN.replaceAll('é', '\xc3\r\n \xa9'), 'latin1');

it.each([
  ['a byte-order mark', `\ufeff${CLEAN}`],
  ['Unix line endings', CLEAN.replaceAll('\r\n', '\n')],
  ['blank lines and no last line ending', `\r\n${CLEAN.replaceAll('\r\n', '\r\n\r\n').trim()}`],
  ['a fold inside a character', FOLDED_MID_LETTER],
])('reads a file with %s like a clean one', async (_what, file) => {
  await user.ok('POST', 'calendar-feeds/file', file);
  expect(await occurrences()).toMatchObject([{ title: 'Café', start: '2027-01-12T15:00:00.000Z' }]);
});

it.each([
  ['a zip', Buffer.from('PK\x03\x04…'), 422, /Unzip/],
  ['text that isn’t UTF-8', Buffer.from(CLEAN, 'latin1'), 422, /UTF-8/],
  ['some other text', 'Subject,Start date', 422, /isn’t a calendar/],
  ['more than 25 MB', Buffer.alloc(25 * 2 ** 20 + 1), 413, /25 MB/],
  ['more than 50,000 events', vcalendar(Array(50_001).fill(vevent()).join('\r\n')), 413, /50,000/],
])('refuses %s, and says why', async (_what, file, status, message) => {
  expect(await user.send('POST', 'calendar-feeds/file', file)).toMatchObject({
    status,
    body: { error: { message: expect.stringMatching(message) } },
  });
  expect(await user.list('calendar-feeds')).toEqual([]);
});

it('updates a calendar from a later export, and keeps another of the same name apart', async () => {
  await upload('X-WR-CALNAME:Calendar', appointment('A'), appointment('B'));
  expect((await upload('X-WR-CALNAME:Calendar', appointment('A'), appointment('C'))).summary).toMatchObject({
    added: 1,
    removed: 1,
    unchanged: 1,
  });
  expect((await upload('X-WR-CALNAME:Calendar', appointment('D'))).summary).toMatchObject({ added: 1, removed: 0 });
});

it('gives a result or a clear error for a damaged file, never a crash', async () => {
  const whole = Buffer.from(
    vcalendar(
      ISLAND_TIME,
      series(
        'DTSTART;TZID=Island Time:20270105T170000',
        'DURATION:PT1H',
        'RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=1TU;COUNT=30',
        'RDATE;VALUE=PERIOD:20270109T080000Z/PT2H',
        'EXDATE:20270302',
        valarm('TRIGGER:-PT5M'),
      ),
      series(
        'RECURRENCE-ID;RANGE=THISANDFUTURE:20270504T130000Z',
        'DTSTART:20270505T180000Z',
        'DTEND:20270505T190000Z',
      ),
    ),
  );
  const cut = fc.tuple(
    fc.noBias(fc.nat(whole.length)),
    fc.nat(3),
    fc.constantFrom('', '9', '0', '99999999999', '-', ';', ':', '"', ',', '\r\n', '\0', '\\', '=', 'é'),
  );
  const check = fc.asyncProperty(fc.array(cut, { minLength: 1, maxLength: 6 }), async (cuts) => {
    const file = cuts.reduce(
      (bytes, [at, length, text]) =>
        Buffer.concat([bytes.subarray(0, at), Buffer.from(text), bytes.subarray(at + length)]),
      whole,
    );
    const { status, body } = await user.send<any>('POST', 'calendar-feeds/file', file);
    expect([201, 422]).toContain(status);
    if (status === 201) await occurrences().then(() => user.ok('DELETE', `calendar-feeds/${body.record.id}`));
  });
  await fc.assert(check, { seed: 11, numRuns: 250 });
});
