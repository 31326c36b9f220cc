import type { z } from 'zod';
import type { KeyValue } from './ports';

/** Undefined for text that is absent, damaged or of another shape. */
export function readJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null | undefined,
): z.output<Schema> | undefined {
  try {
    return schema.safeParse(JSON.parse(text ?? '')).data;
  } catch {
    return undefined;
  }
}

/** The part of a store whose keys start with a prefix, as a store of its own. */
export function within(store: KeyValue, prefix: string): KeyValue {
  const full = (key: string): string => prefix + key;
  return {
    getMany: (keys) => store.getMany(keys.map(full)),
    set: (key, value) => store.set(full(key), value),
    removeMany: (keys) => store.removeMany(keys.map(full)),
    keys: async (start) => (await store.keys(full(start))).map((key) => key.slice(prefix.length)),
  };
}

export async function erase(store: KeyValue, prefix = ''): Promise<void> {
  await store.removeMany(await store.keys(prefix));
}

/** Runs tasks one after another. One that fails doesn't stop the next. */
export function oneAtATime(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
