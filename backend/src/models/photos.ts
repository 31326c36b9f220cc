import type { Collection } from '@porchlight/domain/core/collection';
import type { Pictured } from '@porchlight/domain/photos/photo';
import { PICTURED } from '@porchlight/domain/photos/pictured';
import { OneOf, table, type Reader } from './storage';
import { tableOf } from './tables';

export interface StoredPhoto {
  path: string;
  fileName: string;
  /** Null once their account has gone. */
  uploaderId: string | null;
  /** Null once a record has taken it. */
  unattachedSince: string | null;
}
export const photos = table<StoredPhoto>('photos', ['path'], ['fileName', 'uploaderId', 'unattachedSince']);

interface PhotoUse {
  collection: Collection<Pictured>;
  row: Pictured;
}

/** The records that show any of these photos, in whichever household. */
export async function usesOf(reader: Reader, paths: readonly string[]): Promise<PhotoUse[]> {
  const found = PICTURED.map(async (collection) => {
    const rows = await reader.find(tableOf(collection), { photoPath: new OneOf(paths) });
    return rows.map((row) => ({ collection, row }));
  });
  return (await Promise.all(found)).flat();
}
