import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Basics } from '../../backend';

/** Makes the folder if it is missing, and fails if photos can't be written there. */
export async function preparePhotoFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await access(folder, constants.W_OK);
}

/** Returns the file's name, in which nothing comes from the request. */
export async function writePhotoFile({ settings }: Basics, jpeg: Buffer): Promise<string> {
  const fileName = `${randomUUID()}.jpg`;
  await preparePhotoFolder(settings.MEDIA_DIR);
  await writeFile(path.join(settings.MEDIA_DIR, fileName), jpeg, { mode: 0o600, flush: true });
  return fileName;
}

/** Undefined if it is missing, as when a database is restored without its photos. */
export function readPhotoFile({ settings }: Basics, fileName: string): Promise<Buffer | undefined> {
  return readFile(path.join(settings.MEDIA_DIR, fileName)).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    return undefined;
  });
}

/** Their rows have gone already, so a failure is the operator's to hear of and not the caller's. */
export async function removePhotoFiles(
  { settings, log }: Basics,
  gone: readonly { fileName: string }[],
): Promise<void> {
  for (const { fileName } of gone) {
    await rm(path.join(settings.MEDIA_DIR, fileName), { force: true }).catch((fault: unknown) =>
      log.error({ fault, fileName }, 'A photo could not be removed'),
    );
  }
}
