import { derivedId } from '@porchlight/domain/core/ids';
import { COLLECTIONS } from '@porchlight/domain/registry';
import { runSql } from '../../dev/database';
import { memoryStorage } from '../../test/support/memoryStorage';
import { serverPerFile } from '../../test/support/serverPerFile';
import { add, KeyTaken, OneOf, put, remove, UpTo, type Storage } from '../src/models/storage';
import { pastVersions, spaces, tableOf } from '../src/models/tables';

const server = serverPerFile();

it('has a column in PostgreSQL for each field of each collection, and no other', async () => {
  for (const { name, columns } of COLLECTIONS.map(tableOf)) {
    const found = await runSql<any>(
      server.databaseUrl,
      `SELECT column_name FROM information_schema.columns WHERE table_name = '${name}'`,
    );
    expect(found.map((row) => row.column_name.replaceAll('_', '')).sort()).toEqual(
      columns.map((column) => column.toLowerCase()).sort(),
    );
  }
});

describe.each([
  ['PostgreSQL', () => server.backend.storage],
  ['the in-memory storage', memoryStorage],
])('%s', (_name, open) => {
  let storage: Storage;
  let spaceId: string;
  const version = (number: number, stamp = 'first') => ({
    spaceId,
    version: number,
    stamp,
    endedAt: `2027-01-0${number}T10:00:00.120Z`,
  });
  const numbers = async (where = {}, slice = {}) =>
    (await storage.find(pastVersions, { spaceId, ...where }, { orderBy: ['version'], limit: 9, ...slice })).map(
      (row) => row.version,
    );

  beforeEach(async () => {
    storage = open();
    spaceId = derivedId(expect.getState().currentTestName!);
    await storage.apply([
      put(pastVersions, [version(3), version(1), version(2)]),
      put(spaces, [{ id: spaceId, version: 0, stamp: '' }]),
    ]);
  });

  it('gives back a row as it was put, and replaces one with the same key', async () => {
    await storage.apply([put(pastVersions, [version(1, 'it’s "new" \\ 🙂')])]);
    expect(await storage.find(pastVersions, { spaceId, version: 1 })).toEqual([version(1, 'it’s "new" \\ 🙂')]);
  });

  it('filters, orders and pages', async () => {
    expect(await numbers({ version: new OneOf([1, 3, 7]) })).toEqual([1, 3]);
    expect(await numbers({ version: new OneOf([]) })).toEqual([]);
    expect(await numbers({ endedAt: new UpTo(version(2).endedAt) })).toEqual([1, 2]);
    expect(await numbers({}, { after: [1], limit: 1 })).toEqual([2]);
  });

  it('applies nothing when one added row’s key is taken', async () => {
    const edits = [remove(pastVersions, { spaceId, version: 3 }), add(pastVersions, version(1))];
    await expect(storage.transaction(async () => edits)).rejects.toBeInstanceOf(KeyTaken);
    expect(await numbers()).toEqual([1, 2, 3]);
  });

  it('gives each row to just one of several claimants', async () => {
    const claims = await Promise.all(
      [1, 2, 3, 4, 5].map(() => storage.update(pastVersions, { spaceId, stamp: 'first' }, { stamp: 'taken' }, 1)),
    );
    expect(
      claims
        .flat()
        .map((row) => row.version)
        .sort(),
    ).toEqual([1, 2, 3]);
  });

  it('lets writers who lock a row take turns', async () => {
    const increment = () =>
      storage.transaction(async (transaction) => {
        const [head] = await transaction.lock(spaces, { id: spaceId });
        return [put(spaces, [{ ...head, version: head.version + 1 }])];
      });
    await Promise.all(Array.from({ length: 8 }, increment));
    expect(await storage.find(spaces, { id: spaceId })).toMatchObject([{ version: 8 }]);
  });

  it('shows a snapshot nothing that was written after it began', async () => {
    await storage.snapshot(async (reader) => {
      await reader.find(spaces, { id: spaceId });
      await storage.apply([remove(pastVersions, { spaceId })]);
      expect(await reader.find(pastVersions, { spaceId })).toHaveLength(3);
    });
  });
});
