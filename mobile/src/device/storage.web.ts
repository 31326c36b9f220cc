import { createStore, delMany, getMany, promisifyRequest, set } from 'idb-keyval';
import type { CacheClaim, KeyValue } from '../offline/ports';
import type { Secret } from './device';

// AsyncStorage would use localStorage here, which is full at 5 MB.
const database = createStore('porchlight', 'values');

export const store: KeyValue = {
  getMany: (keys) => getMany<string>([...keys], database),
  set: (key, value) => set(key, value, database),
  removeMany: (keys) => delMany([...keys], database),
  keys: (prefix) =>
    database('readonly', (values) =>
      promisifyRequest(values.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
    ) as Promise<string[]>,
};

const SESSION = 'porchlight.session';

export const secret: Secret = {
  read: () => Promise.resolve(localStorage.getItem(SESSION)),
  write: (value) =>
    Promise.resolve(value === null ? localStorage.removeItem(SESSION) : localStorage.setItem(SESSION, value)),
  watch(onChange) {
    const listener = ({ key }: StorageEvent): unknown => key === SESSION && onChange();
    addEventListener('storage', listener);
    return () => removeEventListener('storage', listener);
  },
};

/** Takes the lock if it is free, and otherwise queues for it until the tab that has it closes. */
export function claimCache(userId: string): Promise<CacheClaim> {
  if (!('locks' in navigator)) return Promise.resolve({ standing: () => 'shared', release: () => undefined });
  const name = `porchlight.cache.${userId}`;
  let isHeld = false;
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  const hold = (): Promise<void> => {
    isHeld = true;
    return released;
  };
  return new Promise((resolve) => {
    void navigator.locks.request(name, { ifAvailable: true }, (lock) => {
      resolve({ standing: () => (isHeld ? 'sole' : 'waiting'), release });
      return lock ? hold() : navigator.locks.request(name, hold);
    });
  });
}
