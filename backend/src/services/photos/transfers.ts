import { mayRead } from '@porchlight/domain/core/collection';
import { alreadyExists, limitReached } from '@porchlight/domain/core/refusal';
import { members } from '@porchlight/domain/households/household';
import { isoInstant } from '@porchlight/domain/time/moments';
import type { Backend } from '../../backend';
import { photos, usesOf, type StoredPhoto } from '../../models/photos';
import { add, KeyTaken, UpTo, type Reader } from '../../models/storage';
import { recordsOf } from '../../models/tables';
import { cleanPhoto } from './cleaning';
import { readPhotoFile, removePhotoFiles, writePhotoFile } from './disk';

const MOST_UNATTACHED = 200;

/** Keeps a photo for its uploader to attach. Sent again, the first one stands and its wait starts afresh. */
export async function receivePhoto(backend: Backend, uploaderId: string, path: string, bytes: Buffer): Promise<void> {
  const { storage, clock } = backend;
  const jpeg = await cleanPhoto(bytes);
  const now = isoInstant(clock.now());
  const unattached = { uploaderId, unattachedSince: new UpTo(now) };
  const others = (await storage.find(photos, unattached)).filter((photo) => photo.path !== path);
  if (others.length >= MOST_UNATTACHED) throw limitReached('Too many of your photos are waiting for a pet or recipe.');

  const photo = { path, fileName: await writePhotoFile(backend, jpeg), uploaderId, unattachedSince: now };
  try {
    await storage.apply([add(photos, photo)]);
  } catch (error) {
    // After any other failure the row may yet have been stored, and would need its file.
    if (!(error instanceof KeyTaken)) throw error;
    await removePhotoFiles(backend, [photo]);
    await storage.update(photos, { path, ...unattached }, { unattachedSince: now });
    if ((await storage.find(photos, { path, uploaderId })).length === 0) throw alreadyExists();
  }
}

async function maySee(reader: Reader, userId: string, photo: StoredPhoto): Promise<boolean> {
  if (photo.unattachedSince !== null) return photo.uploaderId === userId;
  for (const { collection, row } of await usesOf(reader, [photo.path])) {
    const [member] = await recordsOf(reader, row.householdId).where(members, { id: userId, leftAt: null });
    if (member && mayRead(member, collection, row)) return true;
  }
  return false;
}

/** The JPEG, or undefined alike for one that doesn't exist and one that isn't theirs to see. */
export async function photoFor(backend: Backend, userId: string, path: string): Promise<Buffer | undefined> {
  const [photo] = await backend.storage.find(photos, { path });
  return photo && (await maySee(backend.storage, userId, photo)) ? readPhotoFile(backend, photo.fileName) : undefined;
}
