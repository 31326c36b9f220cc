import fc from 'fast-check';
import { DateTime } from 'luxon';
import { RRule } from 'rrule';
import { expandSeries } from '../src/time/recurrence';
import { firstDayOfRepeat, followStart } from '../src/time/repeatChanges';
import { repeatInFull } from '../src/time/repeatWords';
import { parseRule } from '../src/time/rule';
import { seriesProblem } from '../src/time/screening';
import { DAY, MINUTE, toInstant, toWall, UTC, zoneNamed } from '../src/time/zones';

const SHAPES = [
  'HOURLY',
  'DAILY',
  'DAILY;BYDAY=MO,FR',
  'DAILY;BYMONTH=1,7',
  'DAILY;BYHOUR=8,20',
  'WEEKLY',
  'WEEKLY;BYDAY=TU,SU',
  'WEEKLY;BYDAY=TU,SU;WKST=SU',
  'WEEKLY;BYDAY=MO,WE,FR;BYSETPOS=2',
  'MONTHLY',
  'MONTHLY;BYMONTHDAY=31',
  'MONTHLY;BYMONTHDAY=-1,15',
  'MONTHLY;BYDAY=-1FR',
  'MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1',
  'YEARLY',
  'YEARLY;BYMONTH=3,11;BYDAY=2SU',
  'YEARLY;BYWEEKNO=1,20;BYDAY=MO',
  'YEARLY;BYYEARDAY=100,-1',
];
const minutesFrom = (year: number, years: number) =>
  fc.nat(years * 365 * 1440).map((minutes) => Date.UTC(year) + minutes * MINUTE);

it('finds the same occurrences by skipping ahead as by plain expansion', () => {
  const rules = fc.tuple(
    fc.constantFrom(...SHAPES),
    fc.integer({ min: 1, max: 5 }),
    fc.constantFrom('', ';UNTIL=20270615T120000Z', ';COUNT=60'),
  );
  const check = fc.property(
    rules,
    minutesFrom(2023, 4),
    minutesFrom(2026, 2),
    fc.oneof(fc.nat(40), fc.nat(500)),
    ([shape, interval, until], start, from, days) => {
      const text = `FREQ=${shape};INTERVAL=${shape === 'HOURLY' ? interval * 7 : interval}${until}`;
      const series = { rule: parseRule(text)!, start, zone: UTC, keepsShortMonths: false };
      fc.pre(seriesProblem(series) === null);
      const to = from + days * DAY;
      const options = { ...RRule.parseString(text), dtstart: new Date(start) };
      // A start that the rule wouldn't give takes one of the turns.
      if (options.count && Number(new RRule(options).after(options.dtstart, true)) !== start) options.count -= 1;
      const plain = new RRule(options).between(new Date(from), new Date(to), true).map(Number);
      expect(expandSeries(series, from, to)).toEqual([
        ...new Set([...(start >= from && start <= to ? [start] : []), ...plain]),
      ]);
    },
  );
  fc.assert(check, { seed: 7, numRuns: 800 });
});

it('reads the same wall clock as luxon, and can find the instant again', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'America/Los_Angeles',
    'Australia/Lord_Howe',
    'Asia/Kolkata',
    'Africa/Casablanca',
  );
  const check = fc.property(zones, minutesFrom(2015, 15), (name, instant) => {
    const zone = zoneNamed(name);
    const wall = toWall(instant, zone);
    expect(wall - instant).toBe(DateTime.fromMillis(instant, { zone: name }).offset * MINUTE);
    expect(toWall(toInstant(wall, zone), zone)).toBe(wall);
  });
  fc.assert(check, { seed: 7, numRuns: 500 });
});

it.each([
  ['a skipped time with the offset before the gap', '2027-03-28T01:30Z', '2027-03-28T01:30Z'],
  ['a repeated time as its first', '2027-10-31T01:30Z', '2027-10-31T00:30Z'],
])('places %s', (_what, wall, instant) =>
  expect(toInstant(Date.parse(wall), zoneNamed('Europe/London'))).toBe(Date.parse(instant)),
);

it.each([
  ['FREQ=WEEKLY', 'Every Thursday'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH', 'Every 2 weeks on Mon and Thu'],
  ['FREQ=MONTHLY', 'Monthly on the 7th'],
  ['FREQ=MONTHLY;BYDAY=-1FR', 'Monthly on the last Friday'],
])('says %s as “%s”', (rule, words) => expect(repeatInFull(rule, '2027-01-07')).toBe(words));

it('moves a rule’s weekday along with its start', () => {
  expect(followStart('FREQ=MONTHLY;BYDAY=1TH', '2027-01-07', '2027-01-13')).toBe('FREQ=MONTHLY;BYDAY=2WE');
});

it.each([
  ['FREQ=WEEKLY', '2027-01-07'],
  ['FREQ=WEEKLY;BYDAY=MO,FR', '2027-01-08'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO', '2027-01-11'],
])('begins %s, chosen on Thursday 7 January, on %s', (rrule, first) =>
  expect(firstDayOfRepeat(rrule, '2027-01-07')).toBe(first),
);
