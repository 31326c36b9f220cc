import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { taskActions } from '@porchlight/domain/tasks/actions';
import pg from 'pg';
import { connectionTo } from '../../backend/src/models/connection';
import { ApiUser } from '../../dev/apiUser';
import { BUILT_SERVER, startBuiltServer, type BuiltServer } from '../../dev/builtServer';
import { runSql, throwawayDatabase, type ThrowawayDatabase } from '../../dev/database';
import { appointment, vcalendar } from '../support/calendars';
import { listenAs } from '../support/listener';
import { PASSWORD } from '../support/server';
import { OFFLINE, ONLINE, SyncingDevice } from '../support/syncingDevice';

let database: ThrowawayDatabase;
let running: BuiltServer[];

beforeEach(async () => {
  database = await throwawayDatabase();
  running = [];
});
afterEach(() => Promise.all(running.map((server) => server.stop('SIGKILL'))).then(database.drop));

async function start() {
  const server = await startBuiltServer({ DATABASE_URL: database.url });
  running.push(server);
  return server;
}

const founderOn = async ({ origin }: BuiltServer, name = 'ada') =>
  (await new ApiUser(origin).signUp(name, `${name}@example.com`, PASSWORD)).found('Home', 'UTC');
const through = (server: BuiltServer, user: ApiUser) => Object.assign(new ApiUser(''), user, { origin: server.origin });
const addTask = (user: ApiUser, title: string) =>
  user.send('POST', 'tasks', { title }, { 'Idempotency-Key': title }).then(
    ({ status }) => status,
    () => 0,
  );
const titlesOf = async (user: ApiUser) => (await user.list<any>('tasks')).map((task) => task.title).sort();

/** Holds up writes to a table, so that a request can be caught in the middle of its transaction. */
async function holdUp(table: string) {
  const client = new pg.Client(connectionTo(database.url));
  await client.connect();
  await client.query(`BEGIN; LOCK ${table} IN SHARE MODE`);
  return {
    async untilAWriteWaits() {
      while (
        (await client.query(`SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`))
          .rowCount === 0
      );
    },
    release: () => client.end(),
  };
}

/** Sends sixty writes at once, and does something drastic when the tenth has been answered. */
async function writeThrough(user: ApiUser, disaster: () => Promise<unknown>) {
  const titles = Array.from({ length: 60 }, (_, index) => `Task ${index}`).sort();
  const answered: string[] = [];
  const statuses = await Promise.all(
    titles.map(async (title) => {
      const status = await addTask(user, title);
      if (status === 201 && answered.push(title) === 10) await disaster();
      return status;
    }),
  );
  return { titles, answered, statuses };
}

it('loses no answered write when it is killed, and applies none twice when they are sent again', async () => {
  const first = await start();
  const user = await founderOn(first);
  const { titles, answered } = await writeThrough(user, () => first.stop('SIGKILL'));
  const again = through(await start(), user);
  expect(await titlesOf(again)).toEqual(expect.arrayContaining(answered));
  for (const title of titles) await addTask(again, title);
  expect(await titlesOf(again)).toEqual(titles);
});

it('keeps all of an import or none of it when it is killed part of the way', async () => {
  const first = await start();
  const user = await founderOn(first);
  const file = vcalendar(...Array.from({ length: 500 }, (_, index) => appointment(`Event ${index}`)));
  const hold = await holdUp('events');
  const importing = user.send('POST', 'calendar-feeds/file', file).catch(() => 'cut off');
  await hold.untilAWriteWaits();
  await first.stop('SIGKILL');
  await hold.release();
  const again = through(await start(), user);
  expect(await importing).toBe('cut off');
  expect([0, 500]).toContain((await again.list('events')).length);
  await again.post('calendar-feeds/file', file);
  expect(await again.list('events')).toHaveLength(500);
});

it('recovers by itself when its database connections are cut, and has devices reconnect', async () => {
  const user = await founderOn(await start());
  const listener = await listenAs(user);
  const cut = () =>
    runSql(
      database.url,
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );
  const { titles, answered, statuses } = await writeThrough(user, cut);
  expect(await listener.closed).toBe(1013);
  expect(statuses.filter((status) => status !== 201 && status !== 503)).toEqual([]);
  expect(await titlesOf(user)).toEqual(expect.arrayContaining(answered));
  for (const title of titles) await addTask(user, title);
  expect(await titlesOf(user)).toEqual(titles);
});

it('finishes a request in hand and closes its sockets on SIGTERM', async () => {
  const server = await start();
  const user = await founderOn(server);
  const [listener, hold] = [await listenAs(user), await holdUp('tasks')];
  const adding = addTask(user, 'Last one');
  await hold.untilAWriteWaits();
  const stopped = server.stop('SIGTERM');
  expect(await listener.closed).toBe(1001);
  await hold.release();
  expect([await adding, await stopped]).toEqual([201, 0]);
});

it('takes a device’s 2,000 queued changes under its usual rate limits', async () => {
  const user = await founderOn(await start());
  const phone = await new SyncingDevice(user).start();
  await phone.useNetwork(OFFLINE);
  for (let count = 0; count < 2000; count += 1) await phone.act(taskActions.create, { title: `Task ${count}` });
  await phone.useNetwork(ONLINE);
  expect([phone.states(), new Set(await titlesOf(user)).size]).toEqual([[], 2000]);
});

it('works as two servers that start together: a write, a removal and a sign-out on one take effect on the other', async () => {
  const [one, other] = await Promise.all([start(), start()]);
  const admin = await founderOn(one);
  const member = await (await founderOn(one, 'ben')).join(admin);
  const [adminHears, memberHears] = [await listenAs(through(other, admin)), await listenAs(through(other, member))];
  const { id } = await admin.post('tasks', { title: 'Both' });
  expect([await adminHears.next('task.changed'), await memberHears.next('task.changed')]).toMatchObject([
    { id },
    { id },
  ]);

  await admin.ok('DELETE', `members/${member.id}`);
  await admin.post('tasks', { title: 'Just me' });
  await adminHears.next('task.changed');
  expect((await memberHears.heard()).map(({ type }) => type)).not.toContain('task.changed');
  expect((await through(other, member).send('GET', 'tasks')).status).toBe(403);

  await admin.ok('POST', '/auth/logout');
  expect([(await through(other, admin).send('GET', '/me')).status, await adminHears.closed]).toEqual([401, 4401]);
});

it('judges a write by the roles as they now are, though another server changed them', async () => {
  const [one, other] = await Promise.all([start(), start()]);
  const admin = await founderOn(one);
  const member = through(other, await (await founderOn(one, 'ben')).join(admin));
  const tryToAdd = async (title: string) => (await member.send('POST', 'tasks', { title })).status;
  expect(await tryToAdd('As a member')).toBe(201);
  await admin.ok('PATCH', `members/${member.id}`, { role: 'child', allowedModules: [] });
  expect(await tryToAdd('Shut out')).toBe(403);
  await admin.ok('PATCH', `members/${member.id}`, { allowedModules: ['tasks'] });
  expect(await tryToAdd('Let in')).toBe(201);
  expect((await admin.list('tasks')).map(({ title }) => title).sort()).toEqual(['As a member', 'Let in']);
});

describe('starting', () => {
  function failureWith(settings: object) {
    const { status, stderr } = spawnSync(process.execPath, [BUILT_SERVER], {
      cwd: tmpdir(),
      encoding: 'utf8',
      env: { DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: '0', ...settings },
      timeout: 60_000,
    });
    return [status, ...stderr.trim().split('\n')];
  }

  it.each([
    { DATABASE_URL: '' },
    { DATABASE_URL: 'postgres://sam:hu#sh@localhost/home' },
    { PORT: 'eighty' },
    { MEDIA_DIR: '/dev/null/photos' },
    { TRUST_PROXY: 'true' },
    { TRUST_PROXY: '10.0.0.0/99' },
    { CORS_ORIGINS: 'localhost:8081' },
    { FEED_ALLOWED_ADDRESSES: 'nas.local' },
  ])('stops with one line that names the setting for %j', (settings) =>
    expect(failureWith(settings)).toEqual([1, expect.stringContaining(Object.keys(settings)[0])]),
  );

  it('stops with one line, and no password, when the database doesn’t answer', async () => {
    const briefly = createServer().listen(0, '127.0.0.1');
    await once(briefly, 'listening');
    const DATABASE_URL = `postgres://sam:hush@127.0.0.1:${(briefly.address() as AddressInfo).port}/home`;
    await once(briefly.close(), 'close');
    expect(failureWith({ DATABASE_URL })).toEqual([1, expect.stringMatching(/^(?!.*hush).*Check DATABASE_URL/)]);
  });
});
