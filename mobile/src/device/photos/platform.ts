import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from './port';

export const hasCamera = true;

export function bytesAt(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

/** The picker and the resizer each leave a copy in the app's cache, which would outlast signing out. */
export function dropTemporary(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

const folder = (): Directory => new Directory(Paths.document, 'photos');

function existing(name: string): File | undefined {
  const file = new File(folder(), name);
  return file.exists ? file : undefined;
}

export const files: PhotoFiles = {
  names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  read: async (name) => existing(name)?.arrayBuffer(),
  uriOf: async (name) => existing(name)?.uri,
  async write(name, bytes) {
    folder().create({ idempotent: true });
    new File(folder(), name).write(new Uint8Array(bytes));
  },
  remove: async (names) => names.forEach((name) => existing(name)?.delete()),
};
