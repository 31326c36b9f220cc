import type { Collection, Row, SpaceKind } from '@porchlight/domain/core/collection';
import { entryOf } from '@porchlight/domain/core/lists';
import type { ChangesPage } from '@porchlight/domain/protocol';
import { collectionsIn } from '@porchlight/domain/registry';
import { z } from 'zod';
import type { CacheClaim, KeyValue } from './ports';
import { Shelf } from './shelf';
import { readJson } from './stored';

const MANIFEST = 'manifest';
const CHUNKS_AT_A_TIME = 24;

const manifestSchema = z.object({
  /** The collections and fields that it was written for. A release with others fetches a fresh copy. */
  format: z.string(),
  /** New with each save, by which a tab can tell that another has written. */
  generation: z.string(),
  cursor: z.string(),
  /** False until a first sync has reached its last page. */
  isWhole: z.boolean(),
  chunks: z.record(z.string(), z.array(z.string())),
  /** Outbox entries whose effects these rows already hold. */
  settled: z.array(z.string()),
});
type Manifest = z.output<typeof manifestSchema>;

const chunkSchema = z.custom<Row[]>((rows) => Array.isArray(rows) && rows.every((row: Partial<Row> | null) => row?.id));

const NOTHING: Manifest = { format: '', generation: '', cursor: '', isWhole: false, chunks: {}, settled: [] };

export interface CacheOptions {
  kind: SpaceKind;
  store: KeyValue;
  claim: CacheClaim;
  newKey(): string;
  /** The stored copy couldn't be read, and has been given up. */
  onDamage(): void;
}

/** What the server has confirmed of one space: in memory as it is needed, and on the device in chunks. */
export class SpaceCache {
  cursor = '';
  isWhole = false;
  private manifest = NOTHING;
  private readonly shelves = new Map<Collection, Shelf>();
  private readonly loading = new Map<Collection, Promise<Shelf>>();
  private readonly collections: Collection[];
  private readonly format: string;
  private mustRewrite = false;
  private hasSwept = false;

  constructor(private readonly options: CacheOptions) {
    this.collections = collectionsIn(options.kind);
    this.format = this.collections.map(({ name, schema }) => `${name}(${Object.keys(schema.shape).join()})`).join();
  }

  /** Returns the keys of the outbox entries that the stored rows already hold. */
  async open(): Promise<string[]> {
    const stored = await this.storedManifest();
    if (stored.format === this.format) this.manifest = stored;
    this.cursor = this.manifest.cursor;
    this.isWhole = this.manifest.isWhole;
    // Another tab may replace these chunks at any time, so they can't be left for later.
    if (this.options.claim.standing() !== 'sole') void this.loadAll();
    return this.manifest.settled;
  }

  loaded(collection: Collection): Shelf | undefined {
    return this.shelves.get(collection);
  }

  load(collection: Collection): Promise<Shelf> {
    return entryOf(this.loading, collection, async () => {
      const shelf = new Shelf();
      await this.fill(shelf, this.manifest.chunks[collection.name] ?? []).catch(() => {
        this.cursor = '';
        this.options.onDamage();
      });
      this.shelves.set(collection, shelf);
      return shelf;
    });
  }

  /** Gets ready for pages pulled from `since`. The function returned puts them in memory, and names what they changed. */
  async prepare(since: string, pages: readonly ChangesPage[]): Promise<() => Collection[]> {
    const touched = this.collections.filter(({ name }) =>
      pages.some((page) => page.reset || page.changed[name] || page.removed[name]),
    );
    const shelves = await Promise.all(touched.map(async (each) => [each.name, await this.load(each)] as const));
    return () => {
      // Damage found since the pull began has cleared the cursor, which only a fresh copy may set again.
      const isSound = this.cursor === since || pages.some((page) => page.reset);
      for (const page of pages) {
        for (const [name, shelf] of shelves) {
          for (const id of page.reset ? [...shelf.rows.keys()] : (page.removed[name] ?? [])) shelf.set(id, null);
          for (const row of page.changed[name] ?? []) shelf.set(row.id, row);
        }
        if (isSound) this.cursor = page.cursor;
        this.isWhole ||= !page.more;
      }
      return touched;
    };
  }

  /** New chunks first and then the one manifest key, so that dying at any point leaves a whole copy, old or new. */
  async save(settled: string[]): Promise<void> {
    const { store, claim, newKey } = this.options;
    const before = this.manifest;
    if (claim.standing() === 'waiting' || (this.cursor === before.cursor && !this.mustRewrite)) return;
    if (this.mustRewrite || (await this.storedManifest()).generation !== before.generation) {
      for (const shelf of await this.loadAll()) shelf.dissolveAll();
      this.hasSwept = false;
    }
    this.mustRewrite = true;
    const chunks = { ...before.chunks };
    for (const [{ name }, shelf] of [...this.shelves]) {
      await Promise.all(shelf.pack(newKey).map(([key, text]) => store.set(key, text)));
      chunks[name] = shelf.chunkKeys();
    }
    const manifest = {
      format: this.format,
      generation: newKey(),
      cursor: this.cursor,
      isWhole: this.isWhole,
      chunks,
      settled,
    };
    await store.set(MANIFEST, JSON.stringify(manifest));
    this.manifest = manifest;
    this.mustRewrite = false;

    const wanted = new Set([MANIFEST, ...Object.values(chunks).flat()]);
    const present = this.hasSwept ? Object.values(before.chunks).flat() : await store.keys('');
    await store.removeMany(present.filter((key) => !wanted.has(key)));
    this.hasSwept = true;
  }

  private loadAll(): Promise<Shelf[]> {
    return Promise.all(this.collections.map((collection) => this.load(collection)));
  }

  /** In batches, so that years of chat never hold up the screen for long. */
  private async fill(shelf: Shelf, keys: readonly string[]): Promise<void> {
    for (let at = 0; at < keys.length; at += CHUNKS_AT_A_TIME) {
      const batch = keys.slice(at, at + CHUNKS_AT_A_TIME);
      const texts = await this.options.store.getMany(batch);
      batch.forEach((key, index) => {
        const rows = chunkSchema.parse(JSON.parse(texts[index] ?? ''));
        for (const row of rows) shelf.rows.set(row.id, row);
        shelf.noteChunk(
          key,
          rows.map((row) => row.id),
        );
      });
    }
  }

  private async storedManifest(): Promise<Manifest> {
    const [text] = await this.options.store.getMany([MANIFEST]);
    return readJson(manifestSchema, text) ?? NOTHING;
  }
}
