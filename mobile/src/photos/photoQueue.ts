import type { Collection } from '@porchlight/domain/core/collection';
import { Refusal } from '@porchlight/domain/core/refusal';
import { actionNamed } from '@porchlight/domain/registry';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { sendPhoto } from '../api/media';
import { Unreachable } from '../api/transport';
import { backoff } from '../offline/backoff';
import { OUTBOX_KEYS, type SyncEngine } from '../offline/engine';
import type { Clock, KeyValue } from '../offline/ports';
import { FINAL } from '../offline/sender';
import { oneAtATime, readJson, within } from '../offline/stored';
import type { Album } from './album';

/** As part of the outbox, they outlast a session that ends. */
export const UNSENT_PHOTO_KEYS = `photos/${OUTBOX_KEYS}`;
const PRUNE_AFTER_MS = 10_000;

const unsentSchema = z.object({
  id: z.string(),
  householdId: z.string(),
  collection: z.string(),
  recordId: z.string(),
});
type UnsentPhoto = z.output<typeof unsentSchema>;

interface Options {
  engine: SyncEngine;
  album: Album;
  /** The person's part of the device's storage. */
  store: KeyValue;
  clock: Clock;
  onRefused(reason: string): void;
}

/** Photos on their way to the server. They go apart from the outbox, so that a slow one holds up no other change. */
export class PhotoQueue {
  readonly unsent = createStore<readonly UnsentPhoto[]>(() => []);
  private readonly store: KeyValue;
  private readonly inTurn = oneAtATime();
  private readonly oneSending = oneAtATime();
  private isRunning = false;
  private failures = 0;
  private cancelRetry?: () => void;
  private cancelPrune?: () => void;

  constructor(private readonly options: Options) {
    this.store = within(options.store, UNSENT_PHOTO_KEYS);
  }

  /** Takes up what an earlier run left, and sends whenever there is a connection. Returns a function that stops it. */
  start(): () => void {
    const { engine, album } = this.options;
    this.isRunning = true;
    album.isClosed = false;
    this.inTurn(() => this.reread()).then(() => this.sendAll(), console.error);
    this.pruneSoon();
    const stops = [
      engine.health.subscribe(({ isSocketDown }) => isSocketDown || void this.sendAll()),
      engine.spaces.subscribe(() => this.pruneSoon()),
    ];
    return () => {
      this.isRunning = false;
      album.isClosed = true;
      [...stops, this.cancelRetry, this.cancelPrune].forEach((stop) => stop?.());
    };
  }

  /** Resolves once the photo is safe on the device. It takes the place of any other that its record was waiting for. */
  async add(photo: UnsentPhoto, bytes: ArrayBuffer): Promise<void> {
    await this.inTurn(async () => {
      await this.options.album.keep(photo.id, bytes);
      await this.store.set(photo.id, JSON.stringify(photo));
      await this.reread(({ id, recordId }) => recordId === photo.recordId && id !== photo.id);
    });
    void this.sendAll();
  }

  withdraw(recordId: string): Promise<void> {
    return this.inTurn(() => this.reread((photo) => photo.recordId === recordId));
  }

  /** Resolves when each has been tried once. */
  sendAll(): Promise<void> {
    return this.oneSending(async () => {
      this.cancelRetry?.();
      let hasFailed = false;
      for (const photo of this.unsent.getState()) {
        if (this.isRunning) await this.settle(photo).catch(() => (hasFailed = true));
      }
      this.failures = hasFailed ? this.failures + 1 : 0;
      if (hasFailed && this.isRunning)
        this.cancelRetry = this.options.clock.after(backoff(this.failures), () => void this.sendAll());
    });
  }

  /** Throws if it must be tried again later. */
  private async settle(photo: UnsentPhoto): Promise<void> {
    try {
      await this.send(photo);
    } catch (error) {
      if (!(error instanceof Refusal && FINAL.includes(error.status))) throw error;
      this.options.onRefused(error.message);
    }
    await this.inTurn(() => this.reread(({ id }) => id === photo.id));
  }

  private async send({ id, householdId, collection, recordId }: UnsentPhoto): Promise<void> {
    const { engine, album } = this.options;
    const edit = actionNamed(collection, 'edit');
    const bytes = await album.read(id);
    if (!edit || !bytes || (await this.hasGone(householdId, edit.collection, recordId))) return;
    const photoPath = await sendPhoto(engine, id, bytes);
    await this.inTurn(async () => {
      const [isStillWanted] = await this.store.getMany([id]);
      if (isStillWanted) await engine.submit(householdId, edit, recordId, { photoPath });
    });
  }

  /** A record that is missing may be in another tab's outbox, or not pulled yet. Only a full sync tells. */
  private async hasGone(householdId: string, collection: Collection, recordId: string): Promise<boolean> {
    const { engine } = this.options;
    const isMissing = async (): Promise<boolean> =>
      !(await engine.spaces.get(householdId)?.read(collection))?.some(({ id }) => id === recordId);
    if (!(await isMissing())) return false;
    await engine.syncNow();
    const { isRetrying, isSignedOut } = engine.health.getState();
    if (isRetrying || isSignedOut) throw new Unreachable();
    return isMissing();
  }

  /** The store is the truth, since another browser tab may have changed it. */
  private async reread(shouldGo: (photo: UnsentPhoto) => boolean = () => false): Promise<void> {
    const texts = await this.store.getMany(await this.store.keys(''));
    const stored = texts.flatMap((text) => readJson(unsentSchema, text) ?? []);
    await this.store.removeMany(stored.filter(shouldGo).map(({ id }) => id));
    this.unsent.setState(
      stored.filter((photo) => !shouldGo(photo)),
      true,
    );
  }

  private pruneSoon(): void {
    const { album, clock } = this.options;
    const prune = async (): Promise<void> => album.prune(await this.store.keys(''));
    this.cancelPrune?.();
    this.cancelPrune = clock.after(PRUNE_AFTER_MS, () => void this.inTurn(prune).catch(console.error));
  }
}
