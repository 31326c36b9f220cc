import type { Alert } from '../alerts/alert';
import type { Collection, Row } from './collection';
import { entryOf, sameValue } from './lists';

/** One space's records: PostgreSQL on the server, the local copy on a device. */
export interface RowSource {
  where<R extends Row>(collection: Collection<R>, match: Partial<R>): Promise<R[]>;
  /** For a source that can tell more cheaply than by reading the record. */
  has?(collection: Collection, id: string): Promise<boolean>;
}

export interface Change<R extends Row = Row> {
  collection: Collection<R>;
  id: string;
  before: R | null;
  after: R | null;
}

export function matching<R extends Row>(rows: Iterable<R | null | undefined>, match: Partial<R>): R[] {
  const fields = Object.keys(match) as (keyof R)[];
  const found: R[] = [];
  for (const row of rows) if (row && fields.every((key) => row[key] === match[key])) found.push(row);
  return found;
}

/** The record with this id, or the one that it was merged into. */
export async function resolveRecord<R extends Row>(
  source: RowSource,
  collection: Collection<R>,
  id: string,
): Promise<R | undefined> {
  const [row] = await source.where(collection, { id } as Partial<R>);
  if (row || !collection.aliases) return row;
  return (await source.where(collection, {})).find((other) => collection.aliases?.(other).includes(id));
}

/** The changes that a rule wants, laid over the records that it can look up. Nothing is stored until it returns. */
export class Draft implements RowSource {
  /** The server sends these once the write has been committed. A device ignores them. */
  readonly notices: (Alert & { userId: string })[] = [];
  private readonly originals = new Map<Collection, Map<string, Row>>();
  private readonly written = new Map<Collection, Map<string, Row | null>>();

  constructor(private readonly source: RowSource) {}

  /** Records whose fields equal those given. */
  async where<R extends Row>(collection: Collection<R>, match: Partial<R>): Promise<R[]> {
    const written = this.writtenTo(collection);
    if (match.id !== undefined && written.has(match.id)) return matching([written.get(match.id)], match);
    const stored = await this.source.where(collection, match);
    this.noteRead(collection, stored);
    return [...stored.filter((row) => !written.has(row.id)), ...matching(written.values(), match)];
  }

  async get<R extends Row>(collection: Collection<R>, id: string): Promise<R | undefined> {
    return (await this.where(collection, { id } as Partial<R>))[0];
  }

  async has(collection: Collection, id: string): Promise<boolean> {
    if (this.source.has && !this.writtenTo(collection).has(id)) return this.source.has(collection, id);
    return (await this.get(collection, id)) !== undefined;
  }

  /** For records read some other way, so that a change to one knows what it replaces. */
  noteRead<R extends Row>(collection: Collection<R>, rows: readonly R[]): void {
    const originals = entryOf(this.originals, collection, () => new Map());
    for (const row of rows) originals.set(row.id, row);
  }

  put<R extends Row>(collection: Collection<R>, row: NoInfer<R>): R {
    this.writtenTo(collection).set(row.id, row);
    return row;
  }

  remove<R extends Row>(collection: Collection<R>, row: NoInfer<R>): void {
    this.writtenTo(collection).set(row.id, null);
  }

  /** What really differs: writing a record back as it was is no change. */
  changes(): Change[] {
    const changes: Change[] = [];
    for (const [collection, rows] of this.written) {
      for (const [id, after] of rows) {
        const before = this.originals.get(collection)?.get(id) ?? null;
        if (!sameValue(before, after)) changes.push({ collection, id, before, after });
      }
    }
    return changes;
  }

  notify(userIds: readonly string[], notice: Alert): void {
    for (const userId of userIds) this.notices.push({ ...notice, userId });
  }

  discard(): void {
    this.notices.length = 0;
    this.written.clear();
  }

  private writtenTo<R extends Row>(collection: Collection<R>): Map<string, R | null> {
    return entryOf(this.written, collection, () => new Map()) as Map<string, R | null>;
  }
}
