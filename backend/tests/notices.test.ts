import { DAY, MINUTE } from '@porchlight/domain/time/zones';
import type { RecordingGateway } from '../../dev/recordingGateway';
import { startServer } from '../../test/support/server';
import { serverPerFile } from '../../test/support/serverPerFile';
import { sendNotices } from '../src/jobs/sendNotices';
import { pendingNotices } from '../src/services/notices/pending';

const server = serverPerFile();
const gateway = () => server.backend.push as RecordingGateway;
afterEach(() => jest.restoreAllMocks());

/** Without the job: a notice goes out straight after its write. */
const noticesOf = (user): Promise<any[]> => server.backend.ledger.settled().then(() => user.list('/me/notices'));
const titlesOf = async (user) => (await noticesOf(user)).map(({ title }) => title).sort();

it('tells each new assignee once, but not whoever assigned it or a child without Tasks', async () => {
  const { admin, member, child } = await server.family();
  await admin.ok('PATCH', `members/${child.id}`, { allowedModules: ['chat'] });
  const { id } = await admin.post('tasks', { title: 'Mow', assignees: [admin.id, child.id] });
  const assign = () => admin.ok('PATCH', `tasks/${id}`, { assignees: [member.id] }, { 'Idempotency-Key': 'once' });
  await Promise.all([assign(), assign()]);
  await admin.patch(`tasks/${id}`, { notes: 'Front and back' });
  expect(await noticesOf(member)).toMatchObject([
    {
      kind: 'assigned',
      title: 'Ada assigned you a task',
      body: 'Mow',
      read: false,
      link: { householdId: admin.householdId, page: 'Task', params: { id } },
    },
  ]);
  expect(gateway().sent.filter(({ body }) => body === 'Mow')).toMatchObject([{ userId: member.id }]);
});

it('tells administrators of a child’s task, the child of the verdict, and assignees only once it is approved', async () => {
  const { admin, member, child } = await server.family();
  await admin.ok('PATCH', `/households/${admin.householdId}`, { childTaskApproval: true });
  const bake = await child.post('tasks', { title: 'Bake', assignees: [child.id, member.id] });
  const pony = await child.post('tasks', { title: 'Buy a pony', assignees: [member.id] });
  await child.patch(`tasks/${bake.id}`, { notes: 'Scones' });
  expect(await titlesOf(admin)).toEqual(['Cleo’s task needs approval', 'Cleo’s task needs approval']);
  expect(await titlesOf(member)).toEqual([]);
  await admin.post(`tasks/${bake.id}/approve`);
  await admin.post(`tasks/${bake.id}/approve`);
  await admin.post(`tasks/${pony.id}/reject`);
  expect(await titlesOf(child)).toEqual(['Ada approved your task', 'Ada rejected your task']);
  expect(await titlesOf(member)).toEqual(['Cleo assigned you a task']);
});

it('sends nothing of a kind that the person has turned off', async () => {
  const { admin, member } = await server.family();
  await member.ok('PATCH', '/me', { prefs: { mutedAlerts: ['assigned'] } });
  await admin.post('tasks', { title: 'Dust', assignees: [member.id] });
  await sendNotices(server.backend);
  expect(gateway().sent.filter(({ userId }) => userId === member.id)).toEqual([]);
  expect(await server.backend.storage.find(pendingNotices, {})).toEqual([]);
});

it('sends what a failure left pending once, with two servers, and logs none of its words', async () => {
  const { admin, member } = await server.family();
  const failing = jest.spyOn(gateway(), 'send').mockRejectedValue(new Error('Down'));
  for (let count = 0; count < 6; count += 1) await admin.post('tasks', { title: 'Surprise', assignees: [member.id] });
  expect(await noticesOf(member)).toEqual([]);
  failing.mockRestore();
  const other = await startServer({ clock: server.clock, settings: { DATABASE_URL: server.databaseUrl } });
  server.clock.advance(MINUTE);
  await Promise.all([sendNotices(server.backend), sendNotices(other.backend)]).finally(other.stop);
  const sent = [...gateway().sent, ...(other.backend.push as RecordingGateway).sent];
  expect(sent.filter(({ userId }) => userId === member.id)).toHaveLength(6);
  expect(await noticesOf(member)).toHaveLength(6);
  expect(server.logged.join()).not.toContain('Surprise');
});

it('stores bare words, a repeated send once, and no more than the newest hundred', async () => {
  const sam = await server.person();
  const details = { id: sam.id, kind: 'refill', link: { householdId: null, page: 'Home', params: {} } } as const;
  await gateway().send(sam.id, 'Twice', '', details);
  await gateway().send(sam.id, 'Twice', '', details);
  expect(await titlesOf(sam)).toEqual(['Twice']);
  server.clock.advance(MINUTE);
  for (let count = 0; count < 100; count += 1) await gateway().send(sam.id, 'Bare', 'x'.repeat(600));
  expect(await titlesOf(sam)).toEqual(Array(100).fill('Bare'));
});

it('lets a person read and clear their own notices, and nobody write one', async () => {
  const { admin, member } = await server.family();
  await admin.post('tasks', { title: 'Sweep', assignees: [member.id] });
  const ids = (await noticesOf(member)).map(({ id }) => id);
  await admin.post('/me/notices/clear', { ids });
  await member.post('/me/notices/read', { ids });
  expect(await noticesOf(member)).toMatchObject([{ read: true }]);
  expect((await member.send('POST', '/me/notices', { title: 'Mine' })).status).toBe(404);
  expect((await member.send('POST', '/me/notices/read', {})).status).toBe(400);
  await member.post('/me/notices/clear', { ids });
  expect(await noticesOf(member)).toEqual([]);
});

it('takes a notice back when its task is deleted, its reader leaves, or it is thirty days old', async () => {
  const { admin, member, child } = await server.family();
  const bodies = () =>
    Promise.all([member, child].map(async (user) => (await noticesOf(user)).map(({ body }) => body)));
  const { id } = await admin.post('tasks', { title: 'Deleted', assignees: [member.id, child.id] });
  await admin.post('tasks', { title: 'Kept', assignees: [member.id, child.id] });
  await admin.ok('DELETE', `tasks/${id}`);
  expect(await bodies()).toEqual([['Kept'], ['Kept']]);
  await member.ok('DELETE', `members/${member.id}`);
  expect(await bodies()).toEqual([[], ['Kept']]);
  server.clock.advance(30 * DAY);
  await sendNotices(server.backend);
  expect(await bodies()).toEqual([[], []]);
});

it('hands a device’s token to the gateway', async () => {
  const sam = await server.person();
  await sam.ok('POST', '/me/devices', { deviceToken: 'abc' });
  expect((await sam.send('POST', '/me/devices', {})).status).toBe(400);
  expect(gateway().registered).toEqual(['abc']);
});
