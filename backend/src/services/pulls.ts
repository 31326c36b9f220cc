import { hash } from 'node:crypto';
import { mayRead, type Collection } from '@porchlight/domain/core/collection';
import { groupBy } from '@porchlight/domain/core/lists';
import { mayOpen } from '@porchlight/domain/core/modules';
import { notSignedIn } from '@porchlight/domain/core/refusal';
import type { ChangesPage } from '@porchlight/domain/protocol';
import { collectionsIn } from '@porchlight/domain/registry';
import { OneOf } from '../models/storage';
import { changeMarks, EVERYONE, inSpace, pastVersions, spaces, tableOf } from '../models/tables';
import { readCursor, writeCursor, type Cursor } from './cursors';
import { readPage, type Visit } from './reading';

const PAGE_SIZE = 2000;

type Page = Pick<ChangesPage, 'changed' | 'removed' | 'more'> & { cursor: Cursor };

function openCollections({ space, actor }: Visit): Collection[] {
  const rank = ({ firstSync }: Collection): number => (firstSync ? { first: -1, last: 1 }[firstSync] : 0);
  return collectionsIn(space.kind)
    .filter((collection) => mayOpen(actor, collection.module))
    .sort((a, b) => rank(a) - rank(b));
}

async function stampOf({ reader, space }: Visit, version: number, latest: Cursor): Promise<string | undefined> {
  if (version === latest.version) return latest.stamp;
  return (await reader.find(pastVersions, { spaceId: space.id, version }))[0]?.stamp;
}

/** A page of a full copy. Whatever changes while it is being sent follows it as ordinary changes. */
async function copyPage(visit: Visit, { copying, ...base }: Cursor, latest: Cursor): Promise<Page> {
  const collections = openCollections(visit);
  const resumeAt = collections.findIndex(({ name }) => name === copying?.collection);
  const changed: Page['changed'] = {};
  let room = PAGE_SIZE;
  for (const collection of collections.slice(Math.max(0, resumeAt))) {
    const { name } = collection;
    const after = name === copying?.collection ? copying.after : undefined;
    const { records, next } = room > 0 ? await readPage(visit, collection, after, room) : { records: [] };
    if (records.length > 0) changed[name] = records;
    if (next !== undefined || room === 0) {
      return { changed, removed: {}, more: true, cursor: { ...base, copying: { collection: name, after: next } } };
    }
    room -= records.length;
  }
  return { changed, removed: {}, more: base.version < latest.version, cursor: base };
}

async function changesPage(visit: Visit, since: Cursor, latest: Cursor): Promise<Page> {
  const { reader, space, actor } = visit;
  const page: Page = { changed: {}, removed: {}, more: false, cursor: latest };
  if (since.version === latest.version && !since.within) return page;
  const collections = openCollections(visit);
  const marks = await reader.find(
    changeMarks,
    {
      spaceId: space.id,
      audience: new OneOf([EVERYONE, actor.userId]),
      collection: new OneOf(collections.map(({ name }) => name)),
    },
    {
      orderBy: ['version', 'collection', 'recordId'],
      after: [since.version, ...(since.within ?? [])],
      limit: PAGE_SIZE,
    },
  );
  const marksByName = groupBy(marks, (mark) => mark.collection);
  for (const collection of collections) {
    const ids = new Set(marksByName.get(collection.name)?.map((mark) => mark.recordId));
    if (ids.size === 0) continue;
    const rows = await reader.find(tableOf(collection), inSpace(collection, space.id, { id: new OneOf([...ids]) }));
    const readable = rows.filter((row) => mayRead(actor, collection, row));
    for (const row of readable) ids.delete(row.id);
    if (readable.length > 0) page.changed[collection.name] = readable;
    if (ids.size > 0) page.removed[collection.name] = [...ids];
  }
  const last = marks[PAGE_SIZE - 1];
  if (!last) return page;
  const stamp = (await stampOf(visit, last.version, latest)) ?? '';
  return {
    ...page,
    more: true,
    cursor: { ...latest, version: last.version, stamp, within: [last.collection, last.recordId] },
  };
}

/** What has changed since a cursor or, when the cursor can't be trusted, the start of everything. */
export async function pull(visit: Visit, since: string): Promise<ChangesPage> {
  const { reader, space, actor } = visit;
  const [head] = await reader.find(spaces, { id: space.id });
  if (!head) throw notSignedIn();
  const sight = [actor.userId, actor.role, actor.joinedAt, actor.allowedModules].join();
  const latest: Cursor = {
    version: head.version,
    stamp: head.stamp,
    access: hash('sha256', sight, 'base64url').slice(0, 12),
  };
  const given = readCursor(since);
  const isTrusted = given?.access === latest.access && given.stamp === (await stampOf(visit, given.version, latest));
  const page = await (isTrusted && !given.copying
    ? changesPage(visit, given, latest)
    : copyPage(visit, isTrusted ? given : latest, latest));
  return { ...page, cursor: writeCursor(page.cursor), reset: !isTrusted };
}
