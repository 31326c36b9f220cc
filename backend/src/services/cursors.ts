import * as field from '@porchlight/domain/core/fields';
import { z } from 'zod';

const collectionName = z.string().regex(/^[a-z-]+$/);

const cursorSchema = z.object({
  version: z.int(),
  stamp: z.string(),
  /** A digest of what the member could see. When that changes, so does the meaning of "everything up to here". */
  access: z.string(),
  /** Part of the way through a full copy: the collection being sent, and the last id sent from it. */
  copying: z.object({ collection: collectionName, after: field.id.optional() }).optional(),
  /** Part of the way through one version's changes. */
  within: z.tuple([collectionName, field.id]).optional(),
});
export type Cursor = z.output<typeof cursorSchema>;

export function writeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Null for text that we didn't write, which earns a fresh copy rather than an error that no device could mend. */
export function readCursor(text: string): Cursor | null {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return null;
  }
}
