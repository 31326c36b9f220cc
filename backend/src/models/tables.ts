import type { Collection, Row } from '@porchlight/domain/core/collection';
import type { RowSource } from '@porchlight/domain/core/draft';
import { entryOf } from '@porchlight/domain/core/lists';
import type { Invite } from '@porchlight/domain/households/invites';
import { table, type Reader, type Table, type Where } from './storage';

export interface SpaceHead {
  id: string;
  version: number;
  /** Random, so that a version number reached again after a restore isn't taken for the same version. */
  stamp: string;
}
export const spaces = table<SpaceHead>('spaces', ['id'], ['version', 'stamp']);

interface PastVersion {
  spaceId: string;
  version: number;
  stamp: string;
  endedAt: string;
}
export const pastVersions = table<PastVersion>('past_versions', ['spaceId', 'version'], ['stamp', 'endedAt']);

export const EVERYONE = '00000000-0000-0000-0000-000000000000';

/** The latest version at which a record changed for an audience: everyone, or its owner alone. */
export interface ChangeMark {
  spaceId: string;
  collection: string;
  recordId: string;
  audience: string;
  version: number;
  removedAt: string | null;
}
export const changeMarks = table<ChangeMark>(
  'changes',
  ['spaceId', 'collection', 'recordId', 'audience'],
  ['version', 'removedAt'],
);

export interface Receipt {
  userId: string;
  key: string;
  sessionId: string;
  route: string;
  status: number;
  code: string | null;
  recordId: string | null;
  createdAt: string;
}
export const receipts = table<Receipt>(
  'receipts',
  ['userId', 'key'],
  ['sessionId', 'route', 'status', 'code', 'recordId', 'createdAt'],
);

export interface Credential {
  email: string;
  userId: string;
  passwordHash: string;
  recoveryHash: string | null;
}
export const credentials = table<Credential>('credentials', ['email'], ['userId', 'passwordHash', 'recoveryHash']);

export interface Session {
  tokenHash: string;
  id: string;
  userId: string;
  expiresAt: string;
}
export const sessions = table<Session>('sessions', ['tokenHash'], ['id', 'userId', 'expiresAt']);

export const invites = table<Invite & { householdId: string }>(
  'invites',
  ['code'],
  ['householdId', 'role', 'expiresAt'],
);

export interface FeedAddress {
  feedId: string;
  householdId: string;
  ownerId: string;
  url: string;
  failures: number;
  nextRefreshAt: string;
}
export const feedAddresses = table<FeedAddress>(
  'feed_addresses',
  ['feedId'],
  ['householdId', 'ownerId', 'url', 'failures', 'nextRefreshAt'],
);

function spaceColumn({ isRoot, space }: Collection): string {
  return isRoot ? 'id' : space === 'household' ? 'householdId' : 'userId';
}

const collectionTables = new Map<Collection, Table<Row>>();

export function tableOf<R extends Row>(collection: Collection<R>): Table<R> {
  return entryOf(collectionTables, collection, () => ({
    name: collection.name.replaceAll('-', '_'),
    key: collection.isRoot ? ['id'] : [spaceColumn(collection), 'id'],
    columns: Object.keys(collection.schema.shape),
  })) as Table<R>;
}

const idTables = new Map<Collection, Table<Row>>();
const idsOf = (collection: Collection): Table<Row> =>
  entryOf(idTables, collection, () => ({ ...tableOf(collection), columns: ['id'] }));

/** Narrows a look-up to one space, which is what keeps households apart. */
export function inSpace<R extends Row>(
  collection: Collection<R>,
  spaceId: string,
  where: Where<NoInfer<R>> = {},
): Where<R> {
  return { ...where, [spaceColumn(collection)]: spaceId };
}

export function recordsOf(reader: Reader, spaceId: string): RowSource {
  return {
    where: (collection, match) => reader.find(tableOf(collection), inSpace(collection, spaceId, match)),
    has: async (collection, id) =>
      (await reader.find(idsOf(collection), inSpace(collection, spaceId, { id }))).length > 0,
  };
}
