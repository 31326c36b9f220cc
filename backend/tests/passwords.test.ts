import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { ApiUser } from '../../dev/apiUser';
import { runSql } from '../../dev/database';
import { listenAs } from '../../test/support/listener';
import { PASSWORD } from '../../test/support/server';
import { serverPerFile } from '../../test/support/serverPerFile';

const NEW_PASSWORD = 'a different one';

const server = serverPerFile();
let user: ApiUser;
beforeEach(async () => void (user = await (await server.person()).found('Flat', 'UTC')));

const enter = (way: string, body: object) =>
  new ApiUser(server.origin).send<any>('POST', `/auth/${way}`, { email: user.email, ...body });
const recover = (code: string, email = user.email) => enter('recover', { email, code, newPassword: NEW_PASSWORD });
const makeCode = async () => (await user.ok<any>('POST', '/me/recovery-code', { password: PASSWORD })).code;

describe('a new password', () => {
  it('signs out every other device, and ends the old password and recovery code', async () => {
    const other = Object.assign(new ApiUser(server.origin), user, (await enter('login', { password: PASSWORD })).body);
    const [listener, code] = [await listenAs(other), await makeCode()];
    await user.ok('POST', '/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD });
    expect([await listener.closed, (await other.send('GET', '/me')).status]).toEqual([4401, 401]);
    expect(await user.ok('GET', '/me')).toMatchObject({ user: { hasRecoveryCode: false } });
    expect((await recover(code)).status).toBe(401);
    expect((await enter('login', { password: PASSWORD })).status).toBe(401);
    expect((await enter('login', { password: NEW_PASSWORD })).status).toBe(200);
  });

  it('names the field at fault', async () => {
    const faultIn = async (body: object) => {
      const answer = await user.send<any>('POST', '/me/password', body);
      return [answer.status, ...Object.keys(answer.body.error.details)];
    };
    expect(await faultIn({ password: 'not it', newPassword: NEW_PASSWORD })).toEqual([403, 'password']);
    expect(await faultIn({ password: PASSWORD, newPassword: 'short' })).toEqual([400, 'newPassword']);
  });
});

describe('a recovery code', () => {
  it('needs the password to make, and is stored only as a hash', async () => {
    expect((await user.send('POST', '/me/recovery-code', { password: 'not it' })).status).toBe(403);
    const code = await makeCode();
    expect(await user.ok('GET', '/me')).toMatchObject({ user: { hasRecoveryCode: true } });
    expect(JSON.stringify(await runSql(server.databaseUrl, 'TABLE credentials'))).not.toContain(code);
  });

  it('sets a password and signs the other devices out, once even when used twice at the same instant', async () => {
    const code = await makeCode();
    expect((await Promise.all([recover(code), recover(code)])).map(({ status }) => status).sort()).toEqual([200, 401]);
    expect((await user.send('GET', '/me')).status).toBe(401);
    expect((await enter('login', { password: NEW_PASSWORD })).body.user.hasRecoveryCode).toBe(false);
  });

  it('gets one answer when replaced, someone else’s, or for an unknown address', async () => {
    const [replaced, code] = [await makeCode(), await makeCode()];
    const answers = [
      await recover(replaced),
      await recover(code, (await server.person()).email),
      await recover(code, 'nobody@example.com'),
    ];
    expect(answers).toMatchObject(answers.map(() => ({ status: 401, body: answers[0].body })));
  });

  it('can be made by the operator with the built command', async () => {
    const command = (...words: string[]) =>
      promisify(execFile)(process.execPath, [path.join(__dirname, '../dist/recoveryCode.js'), ...words], {
        env: { ...process.env, DATABASE_URL: server.databaseUrl },
      });
    const [code] = (await command(user.email.toUpperCase())).stdout.split('\n');
    expect((await recover(code)).body.user.id).toBe(user.id);
    await expect(command('nobody@example.com')).rejects.toThrow('No account has the address nobody@example.com.');
    await expect(command()).rejects.toThrow('Usage');
  });
});

describe('guessing', () => {
  const strict = serverPerFile({ settings: { RATE_LIMIT_FACTOR: '0.2' } });

  it('is slowed across all the routes that check a signed-in person’s password', async () => {
    const borrower = await strict.person();
    const guess = { password: 'guess', newPassword: NEW_PASSWORD };
    expect((await borrower.send('POST', '/me/password', guess)).status).toBe(403);
    expect((await borrower.send('POST', '/me/recovery-code', guess)).status).toBe(403);
    expect((await borrower.send('DELETE', '/me', guess)).status).toBe(429);
  });

  it('is slowed for recovery codes', async () => {
    const guess = { email: (await strict.person()).email, code: 'A'.repeat(16), newPassword: NEW_PASSWORD };
    for (const status of [401, 401, 429])
      expect((await new ApiUser(strict.origin).send('POST', '/auth/recover', guess)).status).toBe(status);
  });
});
