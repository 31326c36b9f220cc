import { entryOf } from '@porchlight/domain/core/lists';
import { OneOf, UpTo, type Edit, type Table } from './storage';

const columnNames = new Map<string, string>();
const snakeCase = (name: string): string =>
  entryOf(columnNames, name, () => name.replace(/[A-Z]/g, '_$&').toLowerCase());
const column = (name: string): string => `"${snakeCase(name)}"`;
const columnList = (names: readonly string[]): string => names.map(column).join();

const selections = new WeakMap<object, string>();
const selection = (table: Table<object>): string =>
  entryOf(selections, table, () => table.columns.map((name) => `${column(name)} AS "${name}"`).join());

const replacements = new WeakMap<object, string>();
const orReplace = (table: Table<object>): string =>
  entryOf(replacements, table, () => {
    const others = table.columns.filter((name) => !table.key.includes(name)).map(column);
    return `ON CONFLICT (${columnList(table.key)}) DO UPDATE SET ${others.map((name) => `${name} = excluded.${name}`).join()}`;
  });

/** Writes one statement. Names come from our own declarations, and every value is a parameter. */
export class Statement {
  readonly values: unknown[] = [];

  select(
    table: Table<object>,
    where: object,
    slice?: { orderBy: readonly string[]; after?: readonly unknown[]; limit: number },
  ): string {
    const text = `SELECT ${selection(table)} FROM ${table.name} WHERE ${this.conditions(where)}`;
    if (!slice) return text;
    const { orderBy, after, limit } = slice;
    const later =
      after && `AND (${columnList(orderBy.slice(0, after.length))}) > (${after.map(this.parameter).join()})`;
    return `${text} ${later ?? ''} ORDER BY ${columnList(orderBy)} LIMIT ${this.parameter(limit)}`;
  }

  lock(table: Table<object>, where: object): string {
    return `${this.select(table, where)} ORDER BY ${columnList(table.key)} FOR NO KEY UPDATE`;
  }

  update(table: Table<object>, where: object, set: object, limit: number | null): string {
    const key = columnList(table.key);
    const chosen = `SELECT ${key} FROM ${table.name} WHERE ${this.conditions(where)} LIMIT ${this.parameter(limit)}`;
    const assignments = Object.entries(set).map(([name, value]) => `${column(name)} = ${this.parameter(value)}`);
    return `WITH chosen AS MATERIALIZED (${chosen} FOR NO KEY UPDATE)
      UPDATE ${table.name} SET ${assignments.join()} WHERE (${key}) IN (TABLE chosen) RETURNING ${selection(table)}`;
  }

  /** One statement for them all: a single round trip, and foreign keys are checked only at its end. */
  edits(edits: readonly Edit[]): string {
    return `WITH ${edits.map((edit, index) => `edit${index} AS (${this.edit(edit)})`).join()} SELECT`;
  }

  private edit(edit: Edit): string {
    const { name, columns } = edit.table;
    if (edit.kind === 'remove') return `DELETE FROM ${name} WHERE ${this.conditions(edit.where)}`;
    const rows = edit.rows.map((row) => {
      const stored: Record<string, unknown> = {};
      for (const each of columns) stored[snakeCase(each)] = Reflect.get(row, each) ?? undefined;
      return JSON.stringify(stored);
    });
    const source = `json_populate_recordset(NULL::${name}, ${this.parameter(`[${rows.join()}]`)})`;
    const insert = `INSERT INTO ${name} SELECT * FROM ${source}`;
    if (edit.kind === 'add') return insert;
    return `${insert} ${orReplace(edit.table)}`;
  }

  private conditions(where: object): string {
    const tests = Object.entries(where).map(
      ([name, value]: [string, unknown]) => `${column(name)} ${this.test(value)}`,
    );
    return tests.join(' AND ') || 'TRUE';
  }

  private test(value: unknown): string {
    if (value === null) return 'IS NULL';
    if (value instanceof UpTo) return `<= ${this.parameter(value.bound)}`;
    if (!(value instanceof OneOf)) return `= ${this.parameter(value)}`;
    return value.values.length === 1 ? this.test(value.values[0]) : `= ANY(${this.parameter(value.values)})`;
  }

  private readonly parameter = (value: unknown): string => `$${this.values.push(value)}`;
}
