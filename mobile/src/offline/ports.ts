/** Durable text by key. One `set` is atomic; several together are not. */
export interface KeyValue {
  getMany(keys: readonly string[]): Promise<(string | null | undefined)[]>;
  set(key: string, value: string): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  keys(prefix: string): Promise<string[]>;
}

export interface Clock {
  now(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
}

/** The right to write the cache, which browser tabs take in turn. */
export interface CacheClaim {
  /** `shared` where tabs can't agree among themselves, and so all write. */
  standing(): 'sole' | 'shared' | 'waiting';
  release(): void;
}

export const SOLE_CLAIM: CacheClaim = { standing: () => 'sole', release: () => undefined };
