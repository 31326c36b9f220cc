import { medicationActions } from '@porchlight/domain/medication/actions';
import { doseLogs, medications } from '@porchlight/domain/medication/medication';
import { listenAs } from '../../test/support/listener';
import { startServer } from '../../test/support/server';
import { serverPerFile } from '../../test/support/serverPerFile';
import { OFFLINE, ONLINE, SyncingDevice } from '../../test/support/syncingDevice';
import { logMissedDoses } from '../src/jobs/logMissedDoses';
import { sendNotices } from '../src/jobs/sendNotices';

const server = serverPerFile();
const jan = (day: number, time: string) => `2027-01-${String(day).padStart(2, '0')}T${time}:00.000Z`;

/** Someone with a twice-daily medication, added at 10:00 on 7 January. */
async function patient(fields = {}, given?) {
  const user = given ?? (await server.person());
  const { id } = await user.post('/me/medications', {
    name: 'Iron',
    times: ['08:00', '20:00'],
    stock: 3,
    lowStock: 2,
    ...fields,
  });
  const path = `/me/medications/${id}`;
  return {
    user,
    id,
    path,
    log: (scheduledAt: string, action = 'taken') => user.post(`${path}/log`, { scheduledAt, action }),
    history: async () =>
      (await user.list('/me/dose-logs')).map((log) => `${log.scheduledAt.slice(8, 16)} ${log.action}`).sort(),
  };
}

function checkAt(instant: string) {
  server.clock.set(instant);
  return logMissedDoses(server.backend);
}

it('keeps a medication from everyone else, administrators included', async () => {
  const { admin, member } = await server.family();
  const listener = await listenAs(admin);
  const { id, path, log } = await patient({}, member);
  await log(jan(7, '08:00'));
  const entry = { medicationId: id, scheduledAt: jan(7, '08:00'), action: 'skipped' };
  for (const method of ['GET', 'PATCH', 'DELETE']) expect((await admin.send(method, path)).status).toBe(404);
  for (const to of [`${path}/log`, '/me/dose-logs']) expect((await admin.send('POST', to, entry)).status).toBe(404);
  for (const from of ['/me/medications', '/me/dose-logs', '/me/changes', 'changes'])
    expect(JSON.stringify(await admin.ok('GET', from))).not.toContain(id);
  expect(await listener.heard()).toEqual([]);
});

it('takes the household’s time zone unless it is given one', async () => {
  const user = await (await server.person()).found('Home', 'Asia/Tokyo');
  expect(await user.post('/me/medications', { name: 'A' })).toMatchObject({ timeZone: 'Asia/Tokyo' });
  expect(await user.post('/me/medications', { name: 'B', timeZone: 'UTC' })).toMatchObject({ timeZone: 'UTC' });
});

it('closes it to a child whom any household denies, but still syncs it and takes their answers', async () => {
  const [{ admin, child }, elsewhere] = await Promise.all([server.family(), server.family()]);
  await child.join(elsewhere.admin, 'child');
  const { path, log } = await patient({}, child);
  await admin.ok('PATCH', `members/${child.id}`, { allowedModules: ['tasks'] });
  for (const [method, to, body] of [
    ['GET', '/me/medications'],
    ['GET', '/me/dose-logs'],
    ['POST', '/me/medications', { name: 'More' }],
    ['PATCH', path, { times: [] }],
    ['POST', `${path}/refill`, { amount: 1 }],
    ['POST', `${path}/stop`],
    ['DELETE', path],
  ] as [string, string, object?][])
    expect([method, to, (await child.send(method, to, body)).status]).toEqual([method, to, 403]);
  await log(jan(7, '08:00'));
  expect(await child.ok('GET', '/me/changes')).toMatchObject({
    changed: { medications: [{ stock: 2 }], 'dose-logs': [{ action: 'taken' }] },
  });
});

it('takes one from stock for a dose that several devices send at once', async () => {
  const { user, log, history } = await patient();
  await Promise.all(Array.from({ length: 5 }, () => log(jan(7, '08:00'))));
  expect([await history(), await user.list('/me/medications')]).toMatchObject([['07T08:00 taken'], [{ stock: 2 }]]);
});

it('sends one Refill notice for each time that the stock runs low', async () => {
  const { user, path, log } = await patient();
  async function sent() {
    await sendNotices(server.backend);
    const mine = (server.backend.push as any).sent.filter(({ userId }) => userId === user.id);
    return mine.map(({ title, body }) => `${title}: ${body}`);
  }
  expect(await sent()).toEqual([]);
  for (const action of ['taken', 'skipped', 'taken']) await log(jan(1, '08:00'), action);
  await log(jan(2, '08:00'));
  await user.patch(path, { dose: '1 tablet' });
  expect(await sent()).toEqual(['Refill Iron: You have 2 doses left.']);
  await user.post(`${path}/refill`, { amount: 2 });
  await log(jan(3, '08:00'));
  expect(await sent()).toHaveLength(2);
});

it('takes its logs and its notice along when it is deleted', async () => {
  const { user, path, log, history } = await patient();
  await log(jan(7, '08:00'));
  await sendNotices(server.backend);
  expect(await user.list('/me/notices')).toHaveLength(1);
  await user.ok('DELETE', path);
  await sendNotices(server.backend);
  expect([await history(), await user.list('/me/notices')]).toEqual([[], []]);
});

describe('a missed dose', () => {
  it('is logged two hours after its time, and not from before the medication was added', async () => {
    const { user, history } = await patient();
    await checkAt(jan(7, '21:59'));
    expect(await history()).toEqual([]);
    await checkAt(jan(7, '22:00'));
    expect([await history(), await user.list('/me/medications')]).toMatchObject([['07T20:00 missed'], [{ stock: 3 }]]);
  });

  it('is caught up on after downtime, once, by two servers together', async () => {
    const { user, log, history } = await patient();
    await log(jan(8, '08:00'), 'skipped');
    const second = await startServer({ clock: server.clock, settings: { DATABASE_URL: server.databaseUrl } });
    await Promise.all([checkAt(jan(9, '12:00')), logMissedDoses(second.backend)]).finally(second.stop);
    expect(await history()).toEqual(['07T20:00 missed', '08T08:00 skipped', '08T20:00 missed', '09T08:00 missed']);
    expect([...server.logged, ...second.logged].join()).not.toContain('failed');
    const { cursor } = await user.ok('GET', '/me/changes');
    await checkAt(jan(9, '12:01'));
    expect(await user.ok('GET', '/me/changes')).toMatchObject({ cursor });
  });

  it('is logged for a time that was removed while the job was down, but not from before a time was added', async () => {
    const { user, path, history } = await patient();
    server.clock.set(jan(8, '15:00'));
    await user.patch(path, { times: ['12:00', '14:30', '16:00'] });
    await checkAt(jan(8, '23:00'));
    expect(await history()).toEqual(['07T20:00 missed', '08T08:00 missed', '08T16:00 missed']);
  });

  it('is not logged while it is stopped, even when the server hears of the stop late', async () => {
    const { user, path, history } = await patient();
    await checkAt(jan(9, '12:00'));
    await user.post(`${path}/stop`, { at: jan(8, '09:00') });
    await checkAt(jan(11, '12:00'));
    await user.post(`${path}/resume`);
    await checkAt(jan(11, '23:00'));
    expect(await history()).toEqual(['07T20:00 missed', '11T20:00 missed']);
  });

  it('is taken back for a time that was moved offline, and logged for the new one', async () => {
    const { user, path, log, history } = await patient();
    await checkAt(jan(9, '12:00'));
    await user.patch(path, { times: ['09:00', '20:00'], at: jan(7, '23:00') });
    await log(jan(8, '09:00'));
    expect(await history()).toEqual(['07T20:00 missed', '08T09:00 taken', '08T20:00 missed', '09T09:00 missed']);
  });

  it('is logged after all when its answer is cleared', async () => {
    const { user, log, history } = await patient();
    await log(jan(7, '20:00'));
    await checkAt(jan(7, '23:00'));
    await user.ok('DELETE', `/me/dose-logs/${(await user.list('/me/dose-logs'))[0].id}`);
    await checkAt(jan(7, '23:01'));
    expect(await history()).toEqual(['07T20:00 missed']);
  });

  it('gives way to a Taken that was tapped offline', async () => {
    const { user, id } = await patient();
    const phone = await new SyncingDevice(user).start();
    await phone.useNetwork(OFFLINE);
    phone.clock.set(jan(7, '20:05'));
    await phone.act(medicationActions.log, id, { scheduledAt: jan(7, '20:00'), action: 'taken', at: jan(7, '20:05') });
    await checkAt(jan(7, '23:00'));
    await phone.useNetwork(ONLINE);
    expect(await user.list('/me/dose-logs')).toMatchObject([{ action: 'taken', at: jan(7, '20:05') }]);
    expect([await phone.shows(doseLogs), await phone.shows(medications)]).toMatchObject([
      [{ action: 'taken' }],
      [{ stock: 2 }],
    ]);
    phone.engine.stop();
  });
});
