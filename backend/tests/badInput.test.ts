import { randomUUID } from 'node:crypto';
import type { Action } from '@porchlight/domain/core/action';
import { COLLECTIONS } from '@porchlight/domain/registry';
import fc from 'fast-check';
import type { ApiUser } from '../../dev/apiUser';
import { appointment, vcalendar } from '../../test/support/calendars';
import { TINY_JPEG } from '../../test/support/deviceWithPhotos';
import { EVERY_ACTION, exampleRecord, exampleRequest, listPath } from '../../test/support/everyAction';
import { serverPerFile } from '../../test/support/serverPerFile';
import { spaces } from '../src/models/tables';

// Whatever address a test comes up with, nothing is fetched.
const server = serverPerFile({ fetchFeed: async () => Buffer.from(vcalendar(appointment('Fetched'))) });

// prettier-ignore
const AWKWARD: unknown[] = [
  undefined, null, true, '', ' ', 'a\0b', '\ud83d', 'x'.repeat(30_000), 'ß'.repeat(120), '__proto__', 'constructor', "'; --", 0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, 1e308,
  [], [null], [[]], ['a\0b'], ['\ud83d', 'b'], [2 ** 40], [{}], [{ name: '\0', text: '\0', label: '\0' }], {}, { constructor: 1 }, { title: '\ud83d' }, { startAt: '9998-12-31T23:59:59Z' },
  { allDay: true }, { startAt: '2027-01-01' }, '2027-02-30', '0000-01-01', '1000-01-01', '9998-12-31', '9999-12-31', '1000-01-01T00:00:00+23:59', '9998-12-31T23:59:59-23:59', '24:00', 'Mars/Olympus', '+05:00',
  'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', 'FREQ=SECONDLY', 'FREQ=YEARLY;INTERVAL=10000', '00000000-0000-0000-0000-000000000000',
];

let user: ApiUser;
let neighbour: ApiUser;
/** Ids and a photo's path that belong to another household. */
const theirs: string[] = [];

beforeAll(async () => {
  neighbour = await (await server.person()).found('Next door', 'UTC');
  for (const collection of COLLECTIONS) theirs.push((await exampleRecord(server, collection, neighbour)).id);
  theirs.push((await neighbour.ok<any>('POST', '/media', await TINY_JPEG, { 'Content-Type': 'image/jpeg' })).path);
});
beforeEach(async () => void (user = await (await server.person()).found('Home', 'Europe/London')));

async function stateOf(person: ApiUser) {
  await server.backend.ledger.settled();
  return Promise.all([person.id, person.householdId].map((id) => server.backend.storage.find(spaces, { id })));
}

async function mustCope(method: string, path: string, body?: unknown) {
  const before = await stateOf(user);
  const answer = await user.send<any>(method, path, body);
  expect([answer.status < 500, server.logged.splice(0)]).toEqual([true, []]);
  if (answer.status >= 400) expect([typeof answer.body.error.message, await stateOf(user)]).toEqual(['string', before]);
  return answer;
}

/** A good body with one or two of its fields spoilt. */
function spoilt(good: object, names = Object.keys(good)) {
  const change = fc.noBias(fc.tuple(fc.constantFrom('unknown', ...names), fc.constantFrom(...AWKWARD)));
  return fc
    .array(change, { minLength: 1, maxLength: 2 })
    .map((changes) => ({ ...good, ...Object.fromEntries(changes) }));
}

const fieldsOf = (action: Action) => Object.keys((action.input as any).shape ?? {});
const options = (fields: number) => ({
  seed: Number(process.env.SEED ?? 3),
  numRuns: Number(process.env.RUNS ?? 12) * (fields + 1),
  endOnFailure: true,
});
const ACTIONS = EVERY_ACTION.map((action): [string, Action] => [`${action.collection.name} ${action.name}`, action]);

it.each(ACTIONS)(
  'answers awkward values for %s without a 500, and changes nothing when it refuses',
  async (_name, action) => {
    const { method, path, body } = await exampleRequest(
      server,
      action,
      user,
      await exampleRecord(server, action.collection, user),
    );
    const check = fc.asyncProperty(
      spoilt(body, fieldsOf(action)),
      async (bad) => void (await mustCope(method, path, bad)),
    );
    await fc.assert(check, options(fieldsOf(action).length));
    for (const after of ['changes', '/me/changes', 'occurrences?from=2027-01-01&to=2027-02-01'])
      expect((await mustCope('GET', after)).status).toBe(200);
  },
);

const REFERENCE = /^(assignees|rotation|photoPath|replyToId|groupId|petId|medicationId|optionId)$/;

it.each(ACTIONS.filter(([, action]) => fieldsOf(action).some((name) => REFERENCE.test(name))))(
  'refuses another household’s people, records and photos in %s',
  async (_name, action) => {
    const before = await stateOf(neighbour);
    const { method, path, body } = await exampleRequest(
      server,
      action,
      user,
      await exampleRecord(server, action.collection, user),
    );
    for (const name of fieldsOf(action).filter((each) => REFERENCE.test(each))) {
      for (const value of theirs) {
        const { status } = await mustCope(method, path, { ...body, [name]: /Id|Path/.test(name) ? value : [value] });
        expect([name, status >= 400]).toEqual([name, true]);
      }
    }
    expect(await stateOf(neighbour)).toEqual(before);
  },
);

it.each<[string, string, object]>([
  ['POST', '/auth/signup', { email: 'new@example.com', password: 'long enough', displayName: 'New' }],
  ['POST', '/auth/login', { email: 'new@example.com', password: 'wrong' }],
  ['POST', '/households', { name: 'Other', timeZone: 'UTC' }],
  ['POST', '/households/join', { code: 'AAAAAAAA' }],
  ['DELETE', '/me', { password: 'wrong' }],
  ['POST', 'invites', { role: 'child' }],
  ['PATCH', 'members/:me', { role: 'admin', allowedModules: [] }],
  [
    'POST',
    'calendar-feeds',
    { url: 'https://calendar.example/a.ics', name: 'A', visibility: 'shared', colour: '#123456', defaultReminder: 5 },
  ],
  ['POST', '/auth/recover', { email: 'new@example.com', code: 'A'.repeat(16), newPassword: 'long enough' }],
  ['POST', '/me/password', { password: 'wrong', newPassword: 'long enough' }],
  ['POST', '/me/recovery-code', { password: 'wrong' }],
  ['POST', '/me/devices', { deviceToken: 'token' }],
  ['POST', 'calendar-feeds/:me/snapshot', { phoneId: randomUUID(), from: '2027-01-01', to: '2027-02-01', events: [] }],
])('answers awkward values for %s %s without a 500', async (method, path, good) => {
  const check = fc.asyncProperty(
    spoilt(good),
    async (bad) => void (await mustCope(method, path.replace(':me', user.id), bad)),
  );
  await fc.assert(check, options(Object.keys(good).length));
  for (const whole of [undefined, [], null]) await mustCope(method, path.replace(':me', user.id), whole);
  expect((await user.send(method, path, '{"cut": ', { 'Content-Type': 'application/json' })).status).toBe(400);
});

it('answers awkward addresses and queries without a 500', async () => {
  await user.post('events', { title: 'Yearly', startAt: '2027-01-01', rrule: 'FREQ=YEARLY' });
  await user.ok('PATCH', `/households/${user.householdId}`, { holidayCountry: 'GB' });
  const lists = COLLECTIONS.filter(({ isRoot }) => !isRoot).map((collection) => listPath(collection, user));
  const paths = [
    ...lists.flatMap((list) => [`${list}/_`, `${list}?after=_`]),
    ...[
      '/households/_',
      '/households/_/tasks',
      '/media/_',
      'invites/_',
      'changes?since=_',
      'holidays?year=_',
      'occurrences?from=_&to=_',
      'occurrences?from=2027-01-01&to=2027-01-02&zone=_',
    ],
  ];
  for (const text of ['%00', '%ED%A0%BD', '%', '__proto__', '99999999999', '9998-12-31', 'a&since=b&after=c&year=1']) {
    for (const path of paths) await mustCope('GET', path.replaceAll('_', text));
    for (const path of ['invites/_', 'members/_', 'tasks/_', '/households/_'])
      await mustCope('DELETE', path.replace('_', text));
    for (const path of [
      '/media?id=_',
      'calendar-feeds/file?name=_&id=_',
      'calendar-feeds/_/refresh',
      'calendar-feeds/_/snapshot',
    ])
      await mustCope('POST', path.replaceAll('_', text), vcalendar());
  }
});

it('logs a fault without the words that it was about', () => {
  server.backend.log.error(
    { fault: Object.assign(new Error('Bad value "Insulin"\n    at home'), { detail: 'Insulin' }) },
    'A request failed',
  );
  expect(server.logged.splice(0)).toEqual([expect.stringMatching(/^(?!.*(Insulin|at home)).*badInput\.test/)]);
});
