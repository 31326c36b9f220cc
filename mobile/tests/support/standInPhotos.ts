import type { Photos } from '../../src/device/photos/port';

/** Files in memory, and a picker that always gives the same few bytes. */
export function standInPhotos(): Photos {
  const kept = new Map<string, ArrayBuffer>();
  return {
    hasCamera: true,
    pick: async (from) => ({ uri: `file:///${from}.jpg`, bytes: new ArrayBuffer(8) }),
    files: {
      names: async () => [...kept.keys()],
      read: async (name) => kept.get(name),
      uriOf: async (name) => (kept.has(name) ? `file:///photos/${name}` : undefined),
      write: async (name, bytes) => void kept.set(name, bytes),
      remove: async (names) => names.forEach((name) => kept.delete(name)),
    },
  };
}
