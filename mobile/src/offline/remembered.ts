import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValue } from './ports';
import { readJson } from './stored';

/** Small choices that stay on this device, such as the last household opened. */
export type Remembered = StoreApi<Record<string, unknown>>;

export const LAST_HOUSEHOLD = 'household';

export async function openRemembered(store: KeyValue): Promise<Remembered> {
  const names = await store.keys('');
  const texts = await store.getMany(names);
  const remembered: Remembered = createStore(() =>
    Object.fromEntries(names.map((name, index) => [name, readJson(z.unknown(), texts[index])])),
  );
  remembered.subscribe((now, before) => {
    for (const [name, value] of Object.entries(now)) {
      // A choice that can't be stored still holds until the app closes.
      if (value !== before[name]) store.set(name, JSON.stringify(value ?? null)).catch(() => undefined);
    }
  });
  return remembered;
}
