import type { Row } from '@porchlight/domain/core/collection';

const MOST_ROWS = 250;
/** Android reads back no value over 2 MB, and a character can take three bytes. */
const MOST_CHARACTERS = 400_000;

/** One collection's confirmed rows, and which stored chunk holds each. */
export class Shelf {
  readonly rows = new Map<string, Row>();
  private readonly chunks = new Map<string, string[]>();
  private readonly chunkOf = new Map<string, string>();
  /** Rows that no stored chunk holds as they now are. */
  private readonly loose = new Set<string>();

  noteChunk(key: string, ids: string[]): void {
    this.chunks.set(key, ids);
    for (const id of ids) this.chunkOf.set(id, key);
  }

  /** Null removes the row. Its old chunk is given up, so that no stale text stays on the device. */
  set(id: string, row: Row | null): void {
    this.dissolve(this.chunkOf.get(id));
    this.loose.add(id);
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
  }

  dissolveAll(): void {
    for (const key of this.chunkKeys()) this.dissolve(key);
  }

  chunkKeys(): string[] {
    return [...this.chunks.keys()];
  }

  /** Packs the loose rows into new chunks, and returns each one's key and text. */
  pack(newKey: () => string): [key: string, text: string][] {
    if (this.loose.size === 0) return [];
    this.dissolve([...this.chunks].find(([, ids]) => ids.length + this.loose.size <= MOST_ROWS)?.[0]);
    const groups: { ids: string[]; texts: string[]; size: number }[] = [];
    for (const id of this.loose) {
      if (!this.rows.has(id)) continue;
      const text = JSON.stringify(this.rows.get(id));
      let group = groups.at(-1);
      if (!group || group.ids.length >= MOST_ROWS || group.size + text.length > MOST_CHARACTERS) {
        group = { ids: [], texts: [], size: 0 };
        groups.push(group);
      }
      group.ids.push(id);
      group.texts.push(text);
      group.size += text.length;
    }
    this.loose.clear();
    return groups.map(({ ids, texts }) => {
      const key = newKey();
      this.noteChunk(key, ids);
      return [key, `[${texts.join()}]`];
    });
  }

  private dissolve(key = ''): void {
    for (const id of this.chunks.get(key) ?? []) {
      this.loose.add(id);
      this.chunkOf.delete(id);
    }
    this.chunks.delete(key);
  }
}
