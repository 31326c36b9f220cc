import { randomUUID } from 'node:crypto';
import { listenAs } from '../../test/support/listener';
import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();
const keyed = (key: string) => ({ 'Idempotency-Key': key });

it('creates, reads, edits and deletes a record, and tells the household each time', async () => {
  const { admin, member } = await server.family();
  const listener = await listenAs(member);
  const { id } = await admin.post('tasks', { title: 'Mow', status: 'done', createdBy: member.id });
  expect(await member.ok('GET', `tasks/${id}`)).toMatchObject({
    record: { title: 'Mow', status: 'active', createdBy: admin.id },
  });
  await member.patch(`tasks/${id}`, { notes: 'Front only' });
  expect(await admin.list('tasks')).toMatchObject([{ title: 'Mow', notes: 'Front only' }]);
  await admin.ok('DELETE', `tasks/${id}`);
  expect((await member.send('PATCH', `tasks/${id}`, { title: 'Late' })).status).toBe(404);
  expect(await listener.heard()).toEqual(Array(3).fill({ type: 'task.changed', householdId: admin.householdId, id }));
});

it('names each bad field in a 400', async () => {
  const { admin } = await server.family();
  expect(await admin.send('POST', 'tasks', { title: ' ', dueAt: '2027-02-30' })).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid', details: { title: 'Give the task a title.', dueAt: expect.any(String) } } },
  });
});

it('gives a stranger nothing, by any route or socket', async () => {
  const { admin } = await server.family();
  const { id } = await admin.post('tasks', { title: 'Ours' });
  const stranger = await (await server.person()).found('Theirs', 'UTC');
  const listener = await listenAs(stranger, admin.householdId);
  for (const path of [
    '',
    '/tasks',
    `/tasks/${id}`,
    '/changes',
    '/members',
    '/occurrences?from=2027-01-01&to=2027-02-01',
  ]) {
    expect((await stranger.send('GET', `/households/${admin.householdId}${path}`)).status).toBe(403);
  }
  expect((await stranger.send('PATCH', `tasks/${id}`, { title: 'Mine' })).status).toBe(404);
  await stranger.post('tasks', { id, title: 'Same id' });
  expect(await admin.patch(`tasks/${id}`, { notes: 'Still' })).toMatchObject({ title: 'Ours' });
  expect([listener.answerToJoin.code, await listener.heard()]).toEqual(['not_a_member', []]);
});

it('hides a personal event from everyone else, administrators included', async () => {
  const { admin, member } = await server.family();
  const listener = await listenAs(admin);
  const { cursor } = await admin.ok<any>('GET', 'changes');
  const { id } = await member.post('events', { title: 'Secret', startAt: '2027-01-09', visibility: 'personal' });
  expect(await member.patch(`events/${id}`, { title: 'Renamed' })).toMatchObject({ visibility: 'personal' });
  for (const method of ['GET', 'PATCH', 'DELETE']) expect((await admin.send(method, `events/${id}`)).status).toBe(404);
  for (const path of ['events', 'changes', `changes?since=${cursor}`, 'occurrences?from=2027-01-01&to=2027-02-01']) {
    expect(JSON.stringify(await admin.ok('GET', path))).not.toContain(id);
  }
  await member.ok('DELETE', `events/${id}`);
  expect(JSON.stringify(await admin.ok('GET', `changes?since=${cursor}`))).not.toContain(id);
  expect(await listener.heard()).toEqual([]);
});

it('makes one line of an item that several people add at once', async () => {
  const family = Object.values(await server.family());
  await Promise.all(family.map((person) => person.post('shopping-items', { name: 'Milk', qty: '1' })));
  expect(await family[0].list('shopping-items')).toMatchObject([{ name: 'Milk', qty: '3' }]);
});

describe('a request sent again under its key', () => {
  it('is applied once, even when both arrive together', async () => {
    const { admin } = await server.family();
    const send = () => admin.ok('POST', 'shopping-items', { name: 'Milk', qty: '2' }, keyed('once'));
    const [first, second] = await Promise.all([send(), send()]);
    expect(second).toEqual(first);
    expect(await admin.list('shopping-items')).toMatchObject([{ qty: '2' }]);
  });

  it('gets its first refusal again', async () => {
    const { admin } = await server.family();
    const id = randomUUID();
    const remove = async () => (await admin.send('DELETE', `tasks/${id}`, {}, keyed('early'))).status;
    expect(await remove()).toBe(404);
    await admin.post('tasks', { id, title: 'Later' });
    expect(await remove()).toBe(404);
  });

  it('doesn’t show a record that has since become personal', async () => {
    const { admin, member } = await server.family();
    const { id } = await member.post('events', { title: 'Party', startAt: '2027-01-09' });
    const rename = () => admin.ok('PATCH', `events/${id}`, { title: 'Do' }, keyed('rename'));
    await rename();
    await member.patch(`events/${id}`, { visibility: 'personal' });
    expect(await rename()).toEqual({ record: null });
  });

  it('is refused if it goes to another route', async () => {
    const { admin } = await server.family();
    await admin.ok('POST', 'tasks', { title: 'One' }, keyed('same'));
    expect((await admin.send('POST', 'shopping-items', { name: 'Two' }, keyed('same'))).status).toBe(409);
  });
});

it('lists occurrences for any window, and refuses one with too many', async () => {
  const { admin } = await server.family();
  const { id } = await admin.post('events', { title: 'Walk', startAt: '2027-01-01T08:00:00Z', rrule: 'FREQ=DAILY' });
  expect(await admin.ok('GET', 'occurrences?from=2090-07-01&to=2090-07-02')).toEqual({
    occurrences: [
      {
        eventId: id,
        externalId: null,
        title: 'Walk',
        allDay: false,
        start: '2090-07-01T07:00:00.000Z',
        end: '2090-07-01T08:00:00.000Z',
      },
    ],
  });
  expect((await admin.send('GET', 'occurrences?from=2027-01-01&to=9000-01-01')).status).toBe(413);
});
