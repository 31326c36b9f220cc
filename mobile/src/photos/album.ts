import { entryOf } from '@porchlight/domain/core/lists';
import { idOfPhoto, pathOfPhoto } from '@porchlight/domain/photos/photo';
import { PICTURED } from '@porchlight/domain/photos/pictured';
import { createStore } from 'zustand/vanilla';
import { fetchPhoto } from '../api/media';
import type { PhotoFiles } from '../device/photos/port';
import type { SyncEngine } from '../offline/engine';
import { forgetPhotos, photoName } from './photoNames';

/** One person's photos on this device. A photo never changes under its id, so each is fetched only once. */
export class Album {
  /** Where each photo that has been opened can be shown from, by its id. */
  readonly uris = createStore<Record<string, string | undefined>>(() => ({}));
  /** Set at sign-out, so that a photo still on its way isn't put back. */
  isClosed = false;
  private readonly opening = new Map<string, Promise<void>>();

  constructor(
    private readonly engine: SyncEngine,
    private readonly files: PhotoFiles,
  ) {}

  /** Adds a photo to `uris`, from the device or else from the server. If neither has it, ask again later. */
  open(id: string): Promise<void> {
    return entryOf(this.opening, id, () =>
      this.find(id)
        .catch(() => undefined)
        .finally(() => this.opening.delete(id)),
    );
  }

  async keep(id: string, bytes: ArrayBuffer): Promise<void> {
    if (this.isClosed) return;
    await this.files.write(this.nameOf(id), bytes);
    await this.show(id);
  }

  read(id: string): Promise<ArrayBuffer | undefined> {
    return this.files.read(this.nameOf(id));
  }

  /** Lets go of what no record shows any more: it was replaced, deleted or made personal, or the household was left. */
  async prune(unsent: readonly string[]): Promise<void> {
    const { spaces, userId } = this.engine;
    if (!spaces.areWhole()) return;
    const rows = await Promise.all(spaces.households().flatMap((home) => PICTURED.map((each) => home.read(each))));
    const wanted = new Set([
      ...unsent,
      ...rows.flat().flatMap(({ photoPath }) => (photoPath ? idOfPhoto(photoPath) : [])),
    ]);
    await forgetPhotos(this.files, (owner, id) => owner === userId && !wanted.has(id));
    this.uris.setState((uris) => Object.fromEntries(Object.entries(uris).filter(([id]) => wanted.has(id))), true);
  }

  private async find(id: string): Promise<void> {
    if (!(await this.show(id))) await this.keep(id, await fetchPhoto(this.engine, pathOfPhoto(id)));
  }

  private async show(id: string): Promise<boolean> {
    const uri = await this.files.uriOf(this.nameOf(id));
    this.uris.setState({ [id]: uri });
    return uri !== undefined;
  }

  private nameOf(id: string): string {
    return photoName(this.engine.userId, id);
  }
}
