import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValue } from './ports';
import { oneAtATime, readJson } from './stored';

const entrySchema = z.object({
  format: z.literal(1),
  /** The idempotency key. */
  key: z.string(),
  order: z.number(),
  spaceId: z.string(),
  collection: z.string(),
  action: z.string(),
  recordId: z.string().nullable(),
  input: z.unknown(),
  /** The time of the tap. */
  at: z.string(),
  /** The record's title at the time, for the list of changes. */
  label: z.string(),
  /** The ids of the records that it changed on this device. */
  touches: z.array(z.string()),
  /** A refused entry is kept only so that what was typed can be got back. */
  state: z.enum(['waiting', 'answered', 'parked', 'refused']),
  reason: z.string().optional(),
});
export type OutboxEntry = z.output<typeof entrySchema>;

/** The changes made on this device that the cache doesn't hold yet, each under a key of its own. */
export class Outbox {
  readonly entries = createStore<readonly OutboxEntry[]>(() => []);
  private readonly inTurn = oneAtATime();
  /** Every key met since the start, so that nothing is read back in after we have finished with it. */
  private readonly met = new Set<string>();

  constructor(private readonly store: KeyValue) {}

  all(): readonly OutboxEntry[] {
    return this.entries.getState();
  }

  /** Rises whatever the clock does. */
  nextOrder(now: number): number {
    return Math.max(now, (this.all().at(-1)?.order ?? 0) + 1);
  }

  /** Reads in what an earlier run or another tab left. Returns whether there was any. */
  adopt(): Promise<boolean> {
    return this.inTurn(async () => {
      const keys = (await this.store.keys('')).filter((key) => !this.met.has(key));
      if (keys.length === 0) return false;
      const found = (await this.store.getMany(keys)).flatMap((text) => readJson(entrySchema, text) ?? []);
      keys.forEach((key) => this.met.add(key));
      this.replace([...this.all(), ...found].sort((a, b) => a.order - b.order));
      return found.length > 0;
    });
  }

  /** Listed at once, and taken back if it can't be stored. */
  add(entry: OutboxEntry): Promise<void> {
    this.met.add(entry.key);
    this.replace([...this.all(), entry]);
    return this.inTurn(() =>
      this.store.set(entry.key, JSON.stringify(entry)).catch((error: unknown) => {
        this.forget([entry.key]);
        throw error;
      }),
    );
  }

  /** The oldest waiting entry, once it is safely stored. */
  async nextToSend(): Promise<OutboxEntry | undefined> {
    const first = (): OutboxEntry | undefined => this.all().find((entry) => entry.state === 'waiting');
    const entry = first();
    if (entry) await this.stored();
    return entry === first() ? entry : this.nextToSend();
  }

  stored(): Promise<void> {
    return this.inTurn(() => Promise.resolve());
  }

  /** If storing this fails, the entry is sent again after a restart, and its receipt makes that harmless. */
  async mark(entry: OutboxEntry, state: OutboxEntry['state'], reason?: string): Promise<void> {
    const marked = { ...entry, state, reason };
    this.replace(this.all().map((each) => (each.key === entry.key ? marked : each)));
    await this.inTurn(() => this.store.set(entry.key, JSON.stringify(marked))).catch(() => undefined);
  }

  /** From memory only. */
  forget(keys: readonly string[]): void {
    const gone = new Set(keys);
    if (gone.size > 0) this.replace(this.all().filter((entry) => !gone.has(entry.key)));
  }

  async remove(keys: readonly string[]): Promise<void> {
    this.forget(keys);
    if (keys.length > 0) await this.inTurn(() => this.store.removeMany(keys));
  }

  private replace(entries: readonly OutboxEntry[]): void {
    this.entries.setState(entries, true);
  }
}
