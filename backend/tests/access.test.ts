import { changedFields } from '@porchlight/domain/core/lists';
import { MODULES } from '@porchlight/domain/core/modules';
import { spacePath } from '@porchlight/domain/protocol';
import { actionNamed, actionsOf, COLLECTIONS } from '@porchlight/domain/registry';
import { runSql } from '../../dev/database';
import { exampleRecord, exampleRequest, listPath, SECRECY } from '../../test/support/everyAction';
import { listenAs } from '../../test/support/listener';
import { serverPerFile } from '../../test/support/serverPerFile';

const server = serverPerFile();

const ADMIN = ['admin'];
/** The administrator made the record, so these are the same person for another reason. */
const OWNER = ADMIN;
const ADULTS = [...ADMIN, 'member'];
const ALLOWED = [...ADULTS, 'child'];
const HOUSEHOLD = [...ALLOWED, 'restricted'];
/** Each acts in their own space. */
const ANYONE = [...HOUSEHOLD, 'removed', 'stranger'];
const UNRESTRICTED = ANYONE.filter((who) => who !== 'restricted');

const USUAL = { see: ALLOWED, create: ALLOWED, edit: ADULTS, delete: ADULTS };
const RUN_BY_ADMINS = { see: ALLOWED, create: ADMIN, edit: ADMIN, delete: ADMIN };

/** Who may see, and do each thing to, a record that the administrator made. */
const ACCESS: Record<string, Record<string, string[]>> = {
  profiles: { see: OWNER, edit: ANYONE },
  memberships: { see: OWNER },
  households: { see: HOUSEHOLD, edit: ADMIN },
  members: { see: HOUSEHOLD },
  tasks: { ...USUAL, complete: ALLOWED, reopen: ALLOWED, skip: ADULTS, approve: ADMIN, reject: ADMIN },
  'shopping-items': { ...USUAL, edit: ALLOWED, buy: ALLOWED, 'clear-bought': ALLOWED },
  'item-favourites': { ...USUAL, edit: ALLOWED },
  'calendar-feeds': { see: ALLOWED, edit: OWNER, delete: OWNER },
  events: { ...USUAL, 'edit-occurrence': ADULTS, 'cancel-occurrence': ADULTS },
  notices: { see: OWNER, read: ANYONE, clear: ANYONE, delete: OWNER },
  moods: { ...USUAL, edit: OWNER, delete: OWNER },
  'chat-threads': { see: ALLOWED },
  'chat-bookmarks': { see: OWNER, move: ALLOWED },
  messages: { see: ALLOWED, create: ALLOWED, delete: OWNER, react: ALLOWED },
  polls: { see: ALLOWED, create: ALLOWED, vote: ALLOWED },
  'note-groups': USUAL,
  notes: { ...USUAL, lock: ADULTS, unlock: ALLOWED, tick: ALLOWED, 'put-item': ADULTS, 'remove-item': ADULTS },
  medications: {
    see: OWNER,
    create: UNRESTRICTED,
    edit: OWNER,
    delete: OWNER,
    log: OWNER,
    refill: OWNER,
    stop: OWNER,
    resume: OWNER,
  },
  'dose-logs': { see: OWNER, create: OWNER, edit: OWNER, delete: OWNER },
  'bin-types': { ...RUN_BY_ADMINS, move: ADMIN },
  pets: RUN_BY_ADMINS,
  vaccines: USUAL,
  'weight-entries': USUAL,
  recipes: USUAL,
  'loyalty-cards': USUAL,
  parcels: { ...USUAL, 'set-status': ALLOWED },
};

async function everyKindOfPerson() {
  const family = await server.family();
  const { admin, child } = family;
  const [restricted, removed, stranger] = await Promise.all(['Dee', 'Eli', 'Fay'].map(server.person));
  await restricted.join(admin, 'child');
  await removed.join(admin);
  stranger.householdId = admin.householdId;
  await admin.ok('PATCH', `members/${child.id}`, { allowedModules: MODULES });
  await admin.ok('PATCH', `/households/${admin.householdId}`, { childTaskApproval: true });
  const people = Object.entries({ ...family, restricted, removed, stranger });
  // They listen before they lose their access, as an open app would.
  const listeners = await Promise.all(people.map(([, user]) => listenAs(user)));
  await admin.ok('PATCH', `members/${restricted.id}`, { allowedModules: [] });
  await admin.ok('DELETE', `members/${removed.id}`);
  await Promise.all(listeners.map((listener) => listener.heard()));
  return { ...family, people: people.map(([who, user], index) => ({ who, user, listener: listeners[index] })) };
}

async function whoSees(people, collection, record) {
  const holdsIt = (records: any[] = []) =>
    records.some((other) => other?.id === record.id && other.userId === record.userId);
  const seen = { list: [] as string[], one: [] as string[], pull: [] as string[], socket: [] as string[] };
  for (const { who, user, listener } of people) {
    const read = async (path: string) => (await user.send('GET', path)).body;
    const space = spacePath(collection.space, user.householdId);
    const [all, one] = collection.isRoot
      ? [space, space]
      : [listPath(collection, user), `${listPath(collection, user)}/${record.id}`];
    if (holdsIt(Object.values(await read(all)).flat())) seen.list.push(who);
    if (holdsIt(Object.values(await read(one)))) seen.one.push(who);
    if (holdsIt((await read(`${space}/changes`)).changed?.[collection.name])) seen.pull.push(who);
    if ((await listener.heard()).some(({ id }) => id === record.id)) seen.socket.push(who);
  }
  return seen;
}

describe.each(COLLECTIONS)('$name', (collection) => {
  const { see, ...rules } = ACCESS[collection.name] ?? {};
  const edit = actionNamed(collection.name, 'edit');
  const remove = actionNamed(collection.name, 'delete');
  const [personal] = SECRECY[collection.name] ?? [];
  let cast: Awaited<ReturnType<typeof everyKindOfPerson>>;
  beforeAll(async () => void (cast = await everyKindOfPerson()));

  it('are seen by just the right people over REST, pull and socket', async () => {
    const record = await exampleRecord(server, collection, cast.admin);
    const socket = collection.firstSync === 'first' ? [] : see;
    expect(await whoSees(cast.people, collection, record)).toEqual({ list: see, one: see, pull: see, socket });
  });

  it('let just the right people take each action, and refuse the rest', async () => {
    const able = {};
    for (const action of actionsOf(collection)) {
      able[action.name] = [];
      for (const { who, user } of cast.people) {
        const record = await exampleRecord(
          server,
          collection,
          /approve|reject/.test(action.name) ? cast.child : cast.admin,
        );
        const { method, path, body } = await exampleRequest(server, action, user, record, cast.admin);
        const { status } = await user.send(method, path, body);
        if (status !== 403 && status !== 404) able[action.name].push(status < 300 ? who : `${who} got ${status}`);
      }
    }
    expect(able).toEqual(rules);
  });

  if (personal) {
    it('are their owner’s alone when personal, even from an administrator', async () => {
      const record = await exampleRecord(server, collection, cast.member, personal);
      expect(Object.values(await whoSees(cast.people, collection, record))).toEqual(Array(4).fill(['member']));
      for (const action of actionsOf(collection).filter(({ target }) => target === 'record')) {
        const { method, path, body } = await exampleRequest(server, action, cast.admin, record);
        expect((await cast.admin.send(method, path, body)).status).toBe(404);
      }
    });
  }

  if (edit) {
    it('change in one field when one field is sent', async () => {
      const record = await exampleRecord(server, collection, cast.admin, personal);
      const { method, path, body } = await exampleRequest(server, edit, cast.admin, record);
      expect(changedFields(record, Object.values<any>(await cast.admin.ok<any>(method, path, body))[0])).toEqual(body);
    });
  }

  // A shopping item's name is remembered on purpose, as a suggestion that can be deleted in its turn.
  if (remove && collection.name !== 'shopping-items') {
    it('leave none of their words in the database once deleted', async () => {
      const record = await exampleRecord(server, collection, cast.admin);
      const { method, path } = await exampleRequest(server, remove, cast.admin, record);
      const word = /Word\d+x/.exec(JSON.stringify(record))?.[0] ?? `<id>${record.id}`;
      const isStored = async () =>
        (
          await runSql<any>(
            server.databaseUrl,
            `SELECT schema_to_xml('public', false, false, '')::text LIKE '%${word}%' AS found`,
          )
        )[0].found;
      const before = await isStored();
      await cast.admin.ok(method, path);
      await server.backend.ledger.settled();
      expect([before, await isStored(), server.logged]).toEqual([true, false, []]);
    });
  }
});
