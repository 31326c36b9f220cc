import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import { appointment, vcalendar } from '../../test/support/calendars';
import { startServer } from '../../test/support/server';
import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();
const AS_A_FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };
const ASKS_FOR_JSON = { status: 400, body: { error: { message: expect.stringContaining('Content-Type') } } };

it('says so when a sign-in isn’t labelled as JSON, and asks nothing of a request with no body', async () => {
  const user = await server.person();
  const { email, password } = user;
  expect(await user.send('POST', '/auth/login', { email, password }, AS_A_FORM)).toMatchObject(ASKS_FOR_JSON);
  expect((await user.send('POST', '/auth/logout', undefined, AS_A_FORM)).status).toBe(200);
});

it.each([
  ['h2c', '/health', 400, 'no_such_upgrade'],
  ['websocket', '/ws', 404, 'not_found'],
  ['websocket', '/socket', 401, 'not_signed_in'],
])('says why it refuses an upgrade to %s at %s', async (Upgrade, path, status, code) => {
  const [response] = await once(get(server.origin + path, { headers: { Connection: 'Upgrade', Upgrade } }), 'response');
  expect([response.statusCode, await json(response)]).toMatchObject([status, { error: { code } }]);
});

it.each([
  ['', null],
  ['0', 0],
  ['30', 30],
])('takes a file’s defaultReminder=%s for %s', async (written, defaultReminder) => {
  const user = await (await server.person()).found('Home', 'UTC');
  const feed = await user.post(`calendar-feeds/file?defaultReminder=${written}`, vcalendar(appointment('Choir')));
  expect(feed).toMatchObject({ defaultReminder });
});

it('refuses an edit or an invite that isn’t labelled as JSON, rather than ignore what it says', async () => {
  const user = await (await server.person()).found('Home', 'UTC');
  const { id } = await user.post('tasks', { title: 'Before' });
  expect(await user.send('PATCH', `tasks/${id}`, { title: 'After' }, AS_A_FORM)).toMatchObject(ASKS_FOR_JSON);
  expect(await user.send('POST', 'invites', { role: 'child' }, AS_A_FORM)).toMatchObject(ASKS_FOR_JSON);
});

it('says that a time needs its offset', async () => {
  const user = await (await server.person()).found('Home', 'UTC');
  const { body } = await user.send<any>('POST', 'tasks', { title: 'Vet', dueAt: '2027-01-31T10:00:00' });
  expect(body.error.message).toContain('offset');
});

it('doesn’t count a new password that is too short as a wrong guess', async () => {
  const strict = await startServer({ settings: { RATE_LIMIT_FACTOR: '0.2' } });
  try {
    const user = await strict.person();
    for (const status of [400, 400, 400])
      expect((await user.send('POST', '/me/password', { password: user.password, newPassword: 'short' })).status).toBe(
        status,
      );
  } finally {
    await strict.stop();
  }
});

it.each(['\u200b', ' \u200e\u2060 '])('takes the invisible title %j for no title', async (title) => {
  const user = await (await server.person()).found('Home', 'UTC');
  expect(await user.send('POST', 'tasks', { title })).toMatchObject({
    status: 400,
    body: { error: { message: 'Give the task a title.' } },
  });
});

it('keeps an invite’s code out of the log when withdrawing it fails', async () => {
  const user = await (await server.person()).found('Home', 'UTC');
  jest.spyOn(server.backend.ledger, 'write').mockRejectedValueOnce(new Error());
  expect((await user.send('DELETE', 'invites/K7QM4XRD')).status).toBe(500);
  expect(server.logged.splice(0).map((line) => JSON.parse(line).path)).toEqual([
    `/households/${user.householdId}/invites/:code`,
  ]);
});
