import type { RuleContext } from '@porchlight/domain/core/action';
import { mayRead, type Row } from '@porchlight/domain/core/collection';
import { invalid } from '@porchlight/domain/core/refusal';
import type { Pictured } from '@porchlight/domain/photos/photo';
import { PICTURED } from '@porchlight/domain/photos/pictured';
import { DAY } from '@porchlight/domain/time/zones';
import { photos, usesOf, type StoredPhoto } from '../../models/photos';
import { OneOf, put, remove } from '../../models/storage';
import type { Write } from '../write';

/** A device may lose its connection between uploading a photo and sending the edit that attaches it. */
export const ATTACH_WITHIN = 7 * DAY;

type Context = Pick<RuleContext, 'actor' | 'spaceId' | 'draft'>;

const pathIn = (row: Row | null): string | null => (row as Partial<Pictured> | null)?.photoPath ?? null;

/** Only its uploader may, and only within the household that it first went to. */
async function mayAttach({ reader, now }: Write, { actor, spaceId }: Context, photo: StoredPhoto): Promise<boolean> {
  if (photo.uploaderId !== actor.userId) return false;
  if (photo.unattachedSince !== null) return Date.parse(now) < Date.parse(photo.unattachedSince) + ATTACH_WITHIN;
  const uses = await usesOf(reader, [photo.path]);
  return uses.some(({ collection, row }) => row.householdId === spaceId && mayRead(actor, collection, row));
}

async function attach(write: Write, context: Context, path: string): Promise<void> {
  const [photo] = await write.reader.find(photos, { path });
  if (!photo || !(await mayAttach(write, context, photo)))
    throw invalid('photoPath', 'That photo isn’t available. Add it again.');
  write.edits.push(put(photos, [{ ...photo, unattachedSince: null }]));
}

async function isStillShown({ draft }: Context, photoPath: string): Promise<boolean> {
  const showing = await Promise.all(PICTURED.map((collection) => draft.where(collection, { photoPath })));
  return showing.flat().length > 0;
}

/** Attaches the photos that a draft's records take up, and lets go of those they drop, whose files go after the commit. */
export async function settlePhotos(write: Write, context: Context): Promise<StoredPhoto[]> {
  const dropped: string[] = [];
  for (const { before, after } of context.draft.changes()) {
    const [was, is] = [pathIn(before), pathIn(after)];
    if (was === is) continue;
    if (is !== null) await attach(write, context, is);
    if (was !== null && !(await isStillShown(context, was))) dropped.push(was);
  }
  if (dropped.length === 0) return [];
  const path = new OneOf(dropped);
  write.edits.push(remove(photos, { path }));
  return write.reader.find(photos, { path });
}
