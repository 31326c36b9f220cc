import { entryOf } from '@porchlight/domain/core/lists';
import { KeyTaken, OneOf, UpTo, type Edit, type Storage, type Transaction } from '../../backend/src/models/storage';
import { Listeners } from '../../backend/src/realtime/signals';

/** Never changed in place, so that holding one is a snapshot. */
type Tables = Map<string, Map<string, any>>;

function matches(row, conditions: [string, any][]) {
  return conditions.every(([name, wanted]) => {
    if (wanted instanceof OneOf) return wanted.values.includes(row[name]);
    return wanted instanceof UpTo ? row[name] !== null && row[name] <= wanted.bound : row[name] === wanted;
  });
}

function compare(values: any[], others: readonly any[]) {
  const index = others.findIndex((other, at) => other !== values[at]);
  return index < 0 ? 0 : values[index] < others[index] ? -1 : 1;
}

/** Frozen, so that readers can share it. */
const copy = (value) => JSON.parse(JSON.stringify(value), (_name, part) => Object.freeze(part));

function select(tables: Tables, table, where, slice?) {
  const conditions = Object.entries(where);
  const rows = [...(tables.get(table.name)?.values() ?? [])].filter((row) => matches(row, conditions));
  if (!slice) return rows;
  const order = (row) => slice.orderBy.map((name) => row[name]);
  const later = rows.filter((row) => !slice.after || compare(order(row), slice.after) > 0);
  return later.sort((a, b) => compare(order(a), order(b))).slice(0, slice.limit);
}

function edited(tables: Tables, edits: readonly Edit[]): Tables {
  const changed: Tables = new Map();
  for (const edit of edits) {
    const { name, key, columns } = edit.table;
    const rows = entryOf(changed, name, () => new Map(tables.get(name)));
    if (edit.kind === 'remove') {
      for (const [id, row] of rows) if (matches(row, Object.entries(edit.where))) rows.delete(id);
      continue;
    }
    for (const row of edit.rows) {
      const id = JSON.stringify(key.map((column) => row[column]));
      if (edit.kind === 'add' && rows.has(id)) throw new KeyTaken();
      rows.set(id, copy(Object.fromEntries(columns.map((column) => [column, row[column] ?? null]))));
    }
  }
  return new Map([...tables, ...changed]);
}

/** Storage with no database. `backUp` returns a function that restores what there was. */
export function memoryStorage(): Storage & { backUp(): () => void } {
  let tables: Tables = new Map();
  let lastTransaction: Promise<unknown> = Promise.resolve();
  const listeners = new Listeners();
  const find: Transaction['find'] = async (table, where, slice) => select(tables, table, where, slice);
  const apply = async (edits: readonly Edit[]) => void (tables = edited(tables, edits));
  return {
    find,
    apply,
    async update(table, where, set, limit) {
      const rows = select(tables, table, where)
        .slice(0, limit)
        .map((row) => ({ ...row, ...set }));
      await apply([{ kind: 'put', table, rows }]);
      return rows;
    },
    transaction(work) {
      const done = lastTransaction.then(() => work({ find, lock: find })).then(apply);
      lastTransaction = done.catch(() => undefined);
      return done;
    },
    snapshot(work) {
      const frozen = tables;
      return work({ find: async (table, where, slice) => select(frozen, table, where, slice) });
    },
    publish: (signals) => listeners.tell(signals),
    listen: (listener) => listeners.add(listener),
    close: async () => undefined,
    backUp() {
      const saved = tables;
      return () => void (tables = saved);
    },
  };
}
