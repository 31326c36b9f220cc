import { randomUUID } from 'node:crypto';
import { tasks, type Task } from '@porchlight/domain/tasks/task';
import { DAY } from '@porchlight/domain/time/zones';
import type { ApiUser } from '../../dev/apiUser';
import { START } from '../../test/support/clock';
import { serverPerFile } from '../../test/support/serverPerFile';
import { tidyUp } from '../src/jobs/tidyUp';
import { receipts } from '../src/models/tables';
import { householdSpace } from '../src/services/spaces';

const server = serverPerFile();
const pull = (user: ApiUser, from = { cursor: '' }) => user.ok<any>('GET', `changes?since=${from.cursor}`);

async function addManyTasks(user: ApiUser, count: number) {
  const model = await user.post<Task>('tasks', { title: 'One of many' });
  const space = householdSpace(user.householdId);
  await server.backend.ledger.write([space], (write) => {
    for (let made = 1; made < count; made += 1) write.space(space).draft.put(tasks, { ...model, id: randomUUID() });
  });
}

it('starts with everything, and then gives only what changed', async () => {
  const { admin } = await server.family();
  const [kept, gone] = [await admin.post('tasks', { title: 'Kept' }), await admin.post('tasks', { title: 'Gone' })];
  const first = await pull(admin);
  expect([first.reset, first.more, first.changed.tasks.length, first.changed.members.length]).toEqual([
    true,
    false,
    2,
    3,
  ]);
  const edited = await admin.patch(`tasks/${kept.id}`, { title: 'Edited' });
  await admin.ok('DELETE', `tasks/${gone.id}`);
  const second = await pull(admin, first);
  expect(second).toEqual({
    changed: { tasks: [edited] },
    removed: { tasks: [gone.id] },
    reset: false,
    more: false,
    cursor: expect.any(String),
    now: START,
  });
  expect(await pull(admin, second)).toEqual({ ...second, changed: {}, removed: {} });
});

it('pages one large write without missing or repeating a record', async () => {
  const { admin } = await server.family();
  const start = await pull(admin);
  await addManyTasks(admin, 2500);
  const first = await pull(admin, start);
  const second = await pull(admin, first);
  const ids = [...first.changed.tasks, ...second.changed.tasks].map((task) => task.id);
  expect([first.more, second.more, ids.length, new Set(ids).size]).toEqual([true, false, 2500, 2500]);
});

it('says reset on a first page only, and follows a copy with what changed meanwhile', async () => {
  const { admin } = await server.family();
  await addManyTasks(admin, 2500);
  const pages = [await pull(admin)];
  const { id } = pages[0].changed.tasks[0];
  await admin.ok('DELETE', `tasks/${id}`);
  while (pages.at(-1).more) pages.push(await pull(admin, pages.at(-1)));
  expect(pages.map((page) => page.reset)).toEqual([true, false, false]);
  expect(pages[2].removed).toEqual({ tasks: [id] });
});

it('removes an event from the others, but not its owner, when it becomes personal', async () => {
  const { admin, member } = await server.family();
  const { id } = await member.post('events', { title: 'Party', startAt: '2027-01-09' });
  const [theirs, mine] = [await pull(admin), await pull(member)];
  await member.patch(`events/${id}`, { visibility: 'personal' });
  expect((await pull(admin, theirs)).removed).toEqual({ events: [id] });
  const { changed, removed } = await pull(member, mine);
  expect([changed.events.length, removed]).toEqual([1, {}]);
});

it('starts afresh when a child’s access changes', async () => {
  const { admin, child } = await server.family();
  await admin.post('tasks', { title: 'Hidden' });
  const before = await pull(child);
  await admin.ok('PATCH', `members/${child.id}`, { allowedModules: ['shopping'] });
  const { reset, changed } = await pull(child, before);
  expect([reset, changed.tasks]).toEqual([true, undefined]);
});

it('starts afresh from a cursor that it didn’t write for this household', async () => {
  const [{ admin }, other] = [await server.family(), await server.family()];
  for (const from of [{ cursor: 'nonsense' }, await pull(other.admin)])
    expect((await pull(admin, from)).reset).toBe(true);
});

it('starts afresh for a device that was away for longer than removals are kept, but not for a quiet one', async () => {
  const { admin } = await server.family();
  const { id } = await admin.post('tasks', { title: 'Old' });
  const away = await pull(admin);
  await admin.ok('DELETE', `tasks/${id}`);
  const current = await pull(admin);
  server.clock.advance(92 * DAY);
  await tidyUp(server.backend);
  expect([(await pull(admin, away)).reset, (await pull(admin, current)).reset]).toEqual([true, false]);
});

it('keeps a device’s newest receipt however old it is', async () => {
  const { admin } = await server.family();
  for (const key of ['older', 'newest']) {
    await admin.ok('POST', 'tasks', { title: key }, { 'Idempotency-Key': key });
    server.clock.advance(100 * DAY);
  }
  await tidyUp(server.backend);
  expect(await server.backend.storage.find(receipts, { userId: admin.id })).toMatchObject([{ key: 'newest' }]);
});
