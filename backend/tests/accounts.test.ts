import { DAY, WEEK } from '@porchlight/domain/time/zones';
import { ApiUser } from '../../dev/apiUser';
import { runSql } from '../../dev/database';
import { listenAs } from '../../test/support/listener';
import { PASSWORD } from '../../test/support/server';
import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();
const logIn = (email: string, password: string, origin = server.origin) =>
  new ApiUser(origin).send<any>('POST', '/auth/login', { email, password });

describe('an account', () => {
  it('signs in whatever the case or spacing of its email', async () => {
    const user = await new ApiUser(server.origin).signUp('Zoë', ' Zoe@Example.com', PASSWORD);
    expect((await logIn('ZOE@example.com ', PASSWORD)).body.user).toMatchObject({
      id: user.id,
      email: 'zoe@example.com',
      displayName: 'Zoë',
    });
  });

  it('gives one answer for a wrong password and for an unknown address', async () => {
    const [wrong, unknown] = [
      await logIn((await server.person()).email, 'nope'),
      await logIn('nobody@example.com', 'nope'),
    ];
    expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
  });

  it('is made once when two sign-ups race for an address', async () => {
    const signUp = () =>
      new ApiUser(server.origin).send('POST', '/auth/signup', {
        displayName: 'Twin',
        email: 'twin@example.com',
        password: PASSWORD,
      });
    expect((await Promise.all([signUp(), signUp()])).map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('is stored with neither its password nor its token', async () => {
    const user = await server.person();
    const stored = JSON.stringify(
      await runSql(
        server.databaseUrl,
        `SELECT * FROM credentials JOIN sessions USING (user_id) WHERE user_id = '${user.id}'`,
      ),
    );
    expect(stored).toContain('$argon2id$');
    expect([PASSWORD, user.token].filter((secret) => stored.includes(secret))).toEqual([]);
  });

  it('loses its token and its socket on signing out', async () => {
    const { admin } = await server.family();
    const listener = await listenAs(admin);
    await admin.ok('POST', '/auth/logout');
    expect((await admin.send('GET', '/me')).status).toBe(401);
    expect(await listener.closed).toBe(4401);
  });

  it('stays signed in while it is used, and lapses after a year unused', async () => {
    const user = await server.person();
    for (const [days, status] of [
      [300, 200],
      [300, 200],
      [366, 401],
    ]) {
      server.clock.advance(days * DAY);
      expect((await user.send('GET', '/me')).status).toBe(status);
    }
  });

  it('carries a new name into its households', async () => {
    const { admin, member } = await server.family();
    await member.ok('PATCH', '/me', { displayName: 'Benedict' });
    expect((await admin.ok<any>('GET', 'members')).members).toContainEqual(
      expect.objectContaining({ userId: member.id, displayName: 'Benedict' }),
    );
  });
});

describe('an invite', () => {
  const inviteFrom = async (admin: ApiUser) => (await admin.ok<any>('POST', 'invites', {})).invite;

  it('works in lower case with a space, and joins as a member', async () => {
    const { code } = await inviteFrom((await server.family()).admin);
    const guest = await server.person();
    await guest.ok('POST', '/households/join', { code: ` ${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase() });
    expect(code).toMatch(/^[^01OIL]{8}$/);
    expect(await guest.ok('GET', '/households')).toMatchObject({ households: [{ name: 'Home', role: 'member' }] });
  });

  it('gets 404 when unknown or seven days old', async () => {
    const { code } = await inviteFrom((await server.family()).admin);
    const guest = await server.person();
    server.clock.advance(WEEK);
    for (const tried of [code, 'AAAAAAAA'])
      expect((await guest.send('POST', '/households/join', { code: tried })).status).toBe(404);
  });

  it('doesn’t promote a child who is already in the household', async () => {
    const { admin, child } = await server.family();
    expect(await child.ok('POST', '/households/join', await inviteFrom(admin))).toMatchObject({
      household: { role: 'child' },
    });
  });

  it('can be made only by an administrator', async () => {
    expect((await (await server.family()).member.send('POST', 'invites', {})).status).toBe(403);
  });
});

describe('guessing', () => {
  const strict = serverPerFile({ settings: { RATE_LIMIT_FACTOR: '0.2' } });

  it('is slowed for passwords, without locking out other people', async () => {
    const [target, other] = [await strict.person(), await strict.person()];
    for (const status of [401, 401, 429])
      expect((await logIn(target.email, 'guess', strict.origin)).status).toBe(status);
    expect((await logIn(other.email, PASSWORD, strict.origin)).status).toBe(200);
  });

  it('is slowed for invite codes', async () => {
    const guest = await strict.person();
    for (const status of [404, 404, 429])
      expect((await guest.send('POST', '/households/join', { code: 'AAAAAAAA' })).status).toBe(status);
  });
});
