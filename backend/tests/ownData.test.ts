import { collectionsIn } from '@porchlight/domain/registry';
import { ApiUser } from '../../dev/apiUser';
import { runSql } from '../../dev/database';
import { addSampleHousehold } from '../../dev/sample';
import { SAMPLE_CALENDAR_ADDRESS } from '../../dev/sampleCalendar';
import { listenAs } from '../../test/support/listener';
import { startServer, type TestServer } from '../../test/support/server';
import { sweepPhotos } from '../src/jobs/sweepPhotos';

let server: TestServer;
beforeEach(async () => void (server = await startServer()));
afterEach(() => server.stop());

/** The sample, so that every module's tables are tried, with a calendar address and a receipt. */
async function fullHousehold() {
  const family = await addSampleHousehold(server.origin, server.clock.now(), 'Europe/London');
  await family.dan.post('calendar-feeds', { url: SAMPLE_CALENDAR_ADDRESS, visibility: 'shared' });
  for (const user of [family.dan, family.priya])
    await user.ok('POST', 'tasks', { title: 'Oil the hinge' }, { 'Idempotency-Key': 'hinge' });
  return family;
}

/** Every table that has a row with this text anywhere in it. */
async function tablesHolding(text: string) {
  await server.backend.ledger.settled();
  const tables = await runSql<any>(
    server.databaseUrl,
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'",
  );
  const searches = tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name} t WHERE t::text LIKE '%${text}%'`);
  return (await runSql<any>(server.databaseUrl, searches.join(' UNION '))).map(({ name }) => name);
}

const close = (user: ApiUser, body = {}) => user.send<any>('DELETE', '/me', { password: user.password, ...body });

describe('deleting a household', () => {
  it('leaves no trace of it in any table, tells its members, and spares their other households', async () => {
    const { priya, dan } = await fullHousehold();
    const { householdId } = priya;
    await (await dan.found('Allotment', 'UTC')).post('tasks', { title: 'Dig' });
    const listener = await listenAs(dan);
    expect(await tablesHolding(householdId)).toEqual(expect.arrayContaining(['receipts', 'feed_addresses', 'invites']));
    await priya.ok('DELETE', `/households/${householdId}`);
    // Each member's own space notes the removal, which is how their devices learn of it.
    expect(await tablesHolding(householdId)).toEqual(['changes']);
    expect(await runSql(server.databaseUrl, `SELECT FROM changes WHERE space_id = '${householdId}'`)).toEqual([]);
    expect(await listener.next('membership.changed')).toMatchObject({ id: householdId });
    expect((await priya.send('GET', 'tasks')).status).toBe(403);
    expect(await dan.ok('GET', '/households')).toMatchObject({ households: [{ name: 'Allotment' }] });
    expect(await dan.list('tasks')).toHaveLength(1);
  });

  it('takes or refuses each write and join that races it', async () => {
    const { admin, member } = await server.family();
    const [guest, { invite }] = [await server.person(), await admin.ok<any>('POST', 'invites')];
    const add = () => member.send('POST', 'tasks', { title: 'Too late' });
    const [deleted, ...others] = await Promise.all([
      admin.send('DELETE', `/households/${admin.householdId}`),
      guest.send('POST', '/households/join', invite),
      ...Array.from({ length: 10 }, add),
    ]);
    expect([deleted.status, others.filter(({ status }) => status >= 500)]).toEqual([200, []]);
    expect([await tablesHolding('Too late'), await guest.ok('GET', '/households')]).toEqual([[], { households: [] }]);
  });
});

describe('deleting an account', () => {
  it('needs the password', async () => {
    const user = await server.person();
    expect((await user.send('DELETE', '/me')).status).toBe(400);
    expect((await close(user, { password: 'not it' })).status).toBe(403);
    expect((await user.send('GET', '/me')).status).toBe(200);
  });

  it('changes nothing until the last administrator names a successor', async () => {
    const { admin, member } = await server.family();
    await admin.found('Bolthole', 'UTC');
    for (const chosen of [undefined, admin.id, (await server.person()).id])
      expect((await close(admin, { successors: { [member.householdId]: chosen } })).status).toBe(409);
    expect((await admin.ok<any>('GET', '/households')).households).toHaveLength(2);

    expect((await close(admin, { successors: { [member.householdId]: member.id } })).status).toBe(200);
    expect(await member.ok('GET', '/households')).toMatchObject({ households: [{ role: 'admin' }] });
    expect(await tablesHolding('Bolthole')).toEqual([]);
  });

  it('signs the person out, keeps what they shared, and frees their address', async () => {
    const { admin, member } = await server.family();
    const listener = await listenAs(member);
    await member.post('tasks', { title: 'Mow the lawn', assignees: [member.id] });
    await member.post('events', { title: 'Dentist', startAt: '2027-01-12T15:00:00Z', visibility: 'personal' });
    await close(member);
    expect([await listener.closed, (await member.send('GET', '/me')).status]).toEqual([4401, 401]);
    expect(await admin.list('tasks')).toMatchObject([{ createdBy: member.id, assignees: [] }]);
    expect([await tablesHolding('Dentist'), await tablesHolding(member.email)]).toEqual([[], []]);
    await new ApiUser(server.origin).signUp('Ben', member.email, member.password);
  });

  it('leaves every table empty once a whole family has done it', async () => {
    const { priya, dan, nell, arlo } = await fullHousehold();
    for (const user of [nell, dan, arlo, priya]) expect((await close(user)).status).toBe(200);
    await sweepPhotos(server.backend);
    expect(await tablesHolding('')).toEqual([]);
  });
});

it('exports from every collection just what the person may read, and no secret', async () => {
  const { priya, dan, nell } = await fullHousehold();
  await priya.post('events', { title: 'Surprise party', startAt: '2027-01-12T15:00:00Z', visibility: 'personal' });
  await priya.ok('PATCH', `members/${nell.id}`, { allowedModules: ['tasks'] });
  const [hers, his, childs] = await Promise.all([priya, dan, nell].map((user) => user.ok<any>('GET', '/me/export')));

  expect(Object.keys(hers.account)).toEqual(collectionsIn('user').map(({ name }) => name));
  expect(Object.keys(hers.households[0])).toEqual(collectionsIn('household').map(({ name }) => name));
  expect(JSON.stringify(hers)).toContain('Surprise party');
  for (const secret of ['Surprise party', priya.email, SAMPLE_CALENDAR_ADDRESS, 'argon2'])
    expect(JSON.stringify(his)).not.toContain(secret);
  const filled = Object.keys(childs.households[0]).filter((name) => childs.households[0][name].length > 0);
  expect(filled).toEqual(['households', 'members', 'tasks']);
});
