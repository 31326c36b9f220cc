import { isoInstant } from '@porchlight/domain/time/moments';
import { HOUR } from '@porchlight/domain/time/zones';
import type { Backend } from '../backend';
import { photos, usesOf, type StoredPhoto } from '../models/photos';
import { OneOf, remove, UpTo, type Where } from '../models/storage';
import { ATTACH_WITHIN } from '../services/photos/attaching';
import { removePhotoFiles } from '../services/photos/disk';

const PAGE_SIZE = 1000;

const pathsOf = (some: readonly StoredPhoto[]): string[] => some.map(({ path }) => path);

async function discard(backend: Backend, where: Where<StoredPhoto>): Promise<void> {
  let gone: StoredPhoto[] = [];
  await backend.storage.transaction(async (transaction) => {
    gone = await transaction.lock(photos, where);
    return [remove(photos, { path: new OneOf(pathsOf(gone)) })];
  });
  await removePhotoFiles(backend, gone);
}

/** Removes the photos that were never attached, and those whose records went with a household or an account. */
export async function sweepPhotos(backend: Backend, stopping?: AbortSignal): Promise<void> {
  const { storage, clock } = backend;
  const ago = (span: number): UpTo<string> => new UpTo(isoInstant(clock.now() - span));
  // The extra hour lets a write that took a photo at the last moment finish.
  await discard(backend, { unattachedSince: ago(ATTACH_WITHIN + HOUR) });
  await discard(backend, { unattachedSince: ago(0), uploaderId: null });

  for (let after: string[] | undefined; !stopping?.aborted;) {
    const slice = { orderBy: ['path'] as const, after, limit: PAGE_SIZE };
    const paths = pathsOf(await storage.find(photos, { unattachedSince: null }, slice));
    if (paths.length === 0) return;
    const shown = new Set((await usesOf(storage, paths)).map(({ row }) => row.photoPath));
    await discard(backend, { path: new OneOf(paths.filter((path) => !shown.has(path))), unattachedSince: null });
    after = paths.slice(-1);
  }
}
