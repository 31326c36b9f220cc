import { entryOf } from '@porchlight/domain/core/lists';
import { createStore, delMany, get, keys, set } from 'idb-keyval';
import type { PhotoFiles } from './port';

/** On a computer, asking for the camera only opens the same file chooser. */
export const hasCamera = matchMedia('(pointer: coarse)').matches;

export async function bytesAt(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

export function dropTemporary(uri: string): void {
  URL.revokeObjectURL(uri);
}

const database = createStore('porchlight-photos', 'files');
const uris = new Map<string, string>();

export const files: PhotoFiles = {
  names: () => keys<string>(database),
  read: (name) => get<ArrayBuffer>(name, database),
  async uriOf(name) {
    const bytes = await files.read(name);
    return bytes && entryOf(uris, name, () => URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
  },
  write: (name, bytes) => set(name, bytes, database),
  remove(names) {
    for (const name of names) {
      dropTemporary(uris.get(name) ?? '');
      uris.delete(name);
    }
    return delMany([...names], database);
  },
};
