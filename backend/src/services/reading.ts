import { mayRead, type Collection, type Row } from '@porchlight/domain/core/collection';
import { mayOpen, type Actor, type ModuleName } from '@porchlight/domain/core/modules';
import { moduleOff } from '@porchlight/domain/core/refusal';
import { mustHaveMedicationOpen } from '@porchlight/domain/medication/access';
import type { Backend } from '../backend';
import type { Reader } from '../models/storage';
import { inSpace, recordsOf, tableOf } from '../models/tables';
import { enterSpace, type Asker, type SpaceRef } from './spaces';

/** Someone looking at one space, at one moment. */
export interface Visit {
  reader: Reader;
  space: SpaceRef;
  actor: Actor & { joinedAt?: string };
}

export function visiting<Result>(
  { storage }: Backend,
  { space, userId, module = null }: Asker & { module?: ModuleName | null },
  look: (visit: Visit) => Promise<Result>,
): Promise<Result> {
  return storage.snapshot(async (reader) => {
    const actor = await enterSpace(reader, space, userId);
    if (!mayOpen(actor, module)) throw moduleOff();
    if (module === 'medication') await mustHaveMedicationOpen(recordsOf(reader, userId));
    return look({ reader, space, actor });
  });
}

export async function readAll<R extends Row>({ reader, space, actor }: Visit, collection: Collection<R>): Promise<R[]> {
  const rows = await reader.find(tableOf(collection), inSpace(collection, space.id));
  return rows.filter((row) => mayRead(actor, collection, row));
}

const SMALLEST_READ = 200;

/** Readable records in id order. `next` is always one of them, so paging tells nothing of anyone's personal records. */
export async function readPage(
  { reader, space, actor }: Visit,
  collection: Collection,
  after: string | undefined,
  size: number,
): Promise<{ records: Row[]; next?: string }> {
  const records: Row[] = [];
  const limit = Math.max(size + 1, SMALLEST_READ);
  for (let last = after; ;) {
    const slice = { orderBy: ['id'] as const, after: last === undefined ? undefined : [last], limit };
    const rows = await reader.find(tableOf(collection), inSpace(collection, space.id), slice);
    records.push(...rows.filter((row) => mayRead(actor, collection, row)));
    if (records.length > size) return { records: records.slice(0, size), next: records[size - 1]?.id };
    if (rows.length < limit) return { records };
    last = rows.at(-1)?.id;
  }
}
