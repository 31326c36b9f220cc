import type { Signal } from '../realtime/signals';

export type Column<T> = keyof T & string;

/** A table, under the names that its rows have in code. */
export interface Table<T extends object> {
  name: string;
  key: readonly string[];
  columns: readonly string[];
  /** Never set: it carries the row's type. */
  row?: T;
}

export function table<T extends object>(name: string, key: Column<T>[], others: Column<T>[]): Table<T> {
  return { name, key, columns: [...key, ...others] };
}

export class OneOf<Value> {
  constructor(readonly values: readonly Value[]) {}
}

/** At most this value. Null is never matched. */
export class UpTo<Value> {
  constructor(readonly bound: Value) {}
}

export type Where<T> = { [Name in keyof T]?: T[Name] | OneOf<T[Name]> | UpTo<T[Name]> };

export interface Slice<T> {
  orderBy: readonly Column<T>[];
  /** Values for the first of the `orderBy` columns. Only later rows are read. */
  after?: readonly (string | number)[];
  limit: number;
}

export type Edit =
  | { kind: 'put' | 'add'; table: Table<object>; rows: readonly object[] }
  | { kind: 'remove'; table: Table<object>; where: object };

/** Inserts rows, or replaces those with the same key. */
export const put = <T extends object>(into: Table<T>, rows: readonly NoInfer<T>[]): Edit => ({
  kind: 'put',
  table: into,
  rows,
});

/** Inserts a row, or fails the whole write with `KeyTaken`. */
export const add = <T extends object>(into: Table<T>, row: NoInfer<T>): Edit => ({
  kind: 'add',
  table: into,
  rows: [row],
});

export const remove = <T extends object>(from: Table<T>, where: Where<NoInfer<T>>): Edit => ({
  kind: 'remove',
  table: from,
  where,
});

export class KeyTaken extends Error {}

/** The database is out of reach, so the same request may well work later. */
export class StorageDown extends Error {}

export interface Reader {
  find<T extends object>(from: Table<T>, where: Where<NoInfer<T>>, slice?: Slice<NoInfer<T>>): Promise<T[]>;
}

export interface Transaction extends Reader {
  /** Reads rows and holds them, in key order, until the end. What is asked for after this sees them as locked. */
  lock<T extends object>(from: Table<T>, where: Where<NoInfer<T>>): Promise<T[]>;
}

export interface Storage extends Reader {
  /** All or nothing. No two of the edits may touch one row. */
  apply(edits: readonly Edit[]): Promise<void>;
  /** Changes up to `limit` matching rows in one step and returns them, so that two servers never claim the same one. */
  update<T extends object>(
    from: Table<T>,
    where: Where<NoInfer<T>>,
    set: Partial<NoInfer<T>>,
    limit?: number,
  ): Promise<T[]>;
  /** Commits the edits that `work` returns. */
  transaction(work: (transaction: Transaction) => Promise<readonly Edit[]>): Promise<void>;
  /** Every read in `work` sees the same moment. */
  snapshot<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>;
  /** Tells the listeners on every server. */
  publish(signals: readonly Signal[]): void;
  listen(listener: (signal: Signal) => void): () => void;
  close(): Promise<void>;
}
