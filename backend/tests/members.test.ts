import { MODULES } from '@porchlight/domain/core/modules';
import { MOST_OPEN_INVITES } from '@porchlight/domain/households/invites';
import { DAY } from '@porchlight/domain/time/zones';
import type { ApiUser } from '../../dev/apiUser';
import { appointment, startCalendarHost, vcalendar } from '../../test/support/calendars';
import { listenAs } from '../../test/support/listener';
import { serverPerFile } from '../../test/support/serverPerFile';
import { feedAddresses } from '../src/models/tables';

const server = serverPerFile();
let admin: ApiUser;
let member: ApiUser;
let child: ApiUser;
beforeEach(async () => void ({ admin, member, child } = await server.family()));

const statusOf = async (user: ApiUser, method: string, path: string, body?: object) =>
  (await user.send(method, path, body)).status;
const membersOf = async (user: ApiUser) => (await user.ok<any>('GET', 'members')).members;
const invite = async (body = {}) => (await admin.ok<any>('POST', 'invites', body)).invite;
const joinWith = async (code: string) => statusOf(await server.person(), 'POST', '/households/join', { code });

describe('the last administrator', () => {
  it('can’t leave or be demoted', async () => {
    expect(await statusOf(admin, 'DELETE', `members/${admin.id}`)).toBe(409);
    expect(await statusOf(admin, 'PATCH', `members/${admin.id}`, { role: 'member' })).toBe(409);
  });

  it.each([
    ['demote each other', 'PATCH', true],
    ['remove each other', 'DELETE', true],
    ['step down', 'PATCH', false],
    ['leave', 'DELETE', false],
  ])('remains when two %s at the same instant', async (_name, method, isMutual) => {
    await admin.ok('PATCH', `members/${member.id}`, { role: 'admin' });
    const act = (who: ApiUser, other: ApiUser) =>
      statusOf(who, method, `members/${(isMutual ? other : who).id}`, { role: 'member' });
    // Neither write starts until both requests have arrived.
    const { ledger } = server.backend;
    const write = ledger.write.bind(ledger);
    const held: (() => void)[] = [];
    const holding = jest.spyOn(ledger, 'write').mockImplementation(async (...given) => {
      await new Promise<void>((release) => held.push(release) === 2 && held.forEach((each) => each()));
      return write(...given);
    });
    const statuses = await Promise.all([act(admin, member), act(member, admin)]);
    holding.mockRestore();
    expect(statuses.sort()).toEqual([200, 409]);
    expect((await membersOf(child)).filter(({ role }) => role === 'admin')).toHaveLength(1);
  });
});

it('lets everyone see the members and leave, and only administrators manage the household', async () => {
  const home = `/households/${admin.householdId}`;
  const { code } = await invite();
  for (const [user, other] of [
    [member, child],
    [child, member],
  ]) {
    expect(await membersOf(user)).toHaveLength(3);
    const statuses = [
      await statusOf(user, 'PATCH', `members/${user.id}`, { role: 'admin' }),
      await statusOf(user, 'PATCH', `members/${admin.id}`, { role: 'member' }),
      await statusOf(user, 'PATCH', `members/${child.id}`, { allowedModules: MODULES }),
      await statusOf(user, 'DELETE', `members/${other.id}`),
      await statusOf(user, 'GET', 'invites'),
      await statusOf(user, 'DELETE', `invites/${code}`),
      await statusOf(user, 'PATCH', home, { name: 'Mine' }),
      await statusOf(user, 'DELETE', home),
    ];
    expect(statuses).toEqual(statuses.map(() => 403));
  }
  for (const user of [member, child]) await user.ok('DELETE', `members/${user.id}`);
  expect(await membersOf(admin)).toMatchObject([{ userId: admin.id }]);
});

describe('open invites', () => {
  it('are listed newest first until they expire or are revoked', async () => {
    const listed = async () => (await admin.ok<any>('GET', 'invites')).invites.map(({ code }) => code);
    await admin.found('Flat', 'UTC');
    const older = await invite();
    server.clock.advance(DAY);
    const newer = await invite({ role: 'child' });
    expect(await listed()).toEqual([newer.code, older.code]);
    server.clock.advance(6 * DAY);
    expect(await listed()).toEqual([newer.code]);
    await admin.ok('DELETE', `invites/${newer.code.toLowerCase()}`);
    expect([await listed(), await joinWith(newer.code)]).toEqual([[], 404]);
  });

  it('can’t be revoked from another household', async () => {
    const { code } = await invite();
    await (await server.family()).admin.ok('DELETE', `invites/${code}`);
    expect(await joinWith(code)).toBe(200);
  });

  it('are limited in number', async () => {
    const founder = await (await server.person()).found('Flat', 'UTC');
    for (let made = 0; made < MOST_OPEN_INVITES; made += 1) await founder.ok('POST', 'invites');
    expect(await statusOf(founder, 'POST', 'invites')).toBe(409);
  });
});

describe('a removed member', () => {
  it('hears only that their list of households has changed, and can’t come back on an old code', async () => {
    const { code } = await invite();
    const listener = await listenAs(member);
    await admin.ok('DELETE', `members/${member.id}`);
    await admin.post('tasks', { title: 'Change the locks' });
    expect(await listener.heard()).toEqual([{ type: 'membership.changed', householdId: null, id: admin.householdId }]);
    expect(await statusOf(member, 'GET', 'changes')).toBe(403);
    expect(await statusOf(member, 'POST', '/households/join', { code })).toBe(404);
  });

  it('leaves what they shared under their name, and takes their personal records and assignments', async () => {
    await member.post('tasks', { title: 'Mow the lawn', assignees: [member.id, child.id] });
    await member.post('events', { title: 'Dentist', startAt: '2027-01-12T15:00:00Z', visibility: 'personal' });
    await admin.ok('DELETE', `members/${member.id}`);
    const { changed } = await admin.ok<any>('GET', 'changes');
    expect(changed.tasks).toMatchObject([{ createdBy: member.id, assignees: [child.id] }]);
    expect(changed.members).toContainEqual(expect.objectContaining({ id: member.id, displayName: 'Ben' }));
    expect(await (await member.join(admin)).list('events')).toEqual([]);
  });

  it('takes the addresses of their calendars, and leaves the events of a shared one', async () => {
    const host = await startCalendarHost();
    for (const visibility of ['shared', 'personal'])
      await member.post('calendar-feeds', {
        url: host.publish(vcalendar(appointment(visibility)), visibility).url,
        visibility,
      });
    host.stop();
    const addresses = () => server.backend.storage.find(feedAddresses, { ownerId: member.id });
    expect(await addresses()).toHaveLength(2);
    await admin.ok('DELETE', `members/${member.id}`);
    expect(await addresses()).toEqual([]);
    expect(await admin.list('events')).toMatchObject([{ title: 'shared' }]);
  });
});

describe('a child', () => {
  it('starts with every section but parcels, cards and notes', async () => {
    const { member: demoted } = await admin.ok<any>('PATCH', `members/${member.id}`, { role: 'child' });
    const invited = (await membersOf(admin)).find(({ userId }) => userId === child.id);
    for (const { allowedModules } of [demoted, invited])
      expect(MODULES.filter((module) => !allowedModules.includes(module))).toEqual(['notes', 'cards', 'parcels']);
  });

  it('is told of a switch at once, and then gets none of that section’s records or events', async () => {
    const listener = await listenAs(child);
    await admin.ok('PATCH', `members/${child.id}`, { allowedModules: ['tasks'] });
    await admin.post('shopping-items', { name: 'Birthday present' });
    expect((await listener.heard()).map(({ type }) => type).sort()).toEqual(['member.changed', 'membership.changed']);
    expect(await statusOf(child, 'GET', 'shopping-items')).toBe(403);
    expect(await statusOf(child, 'POST', 'shopping-items', { name: 'Sweets' })).toBe(403);
    expect(JSON.stringify(await child.ok('GET', 'changes'))).not.toContain('Birthday present');
  });
});
