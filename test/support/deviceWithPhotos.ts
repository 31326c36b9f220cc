import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { Album } from '../../mobile/src/photos/album';
import { PhotoQueue } from '../../mobile/src/photos/photoQueue';
import { standInPhotos } from '../../mobile/tests/support/standInPhotos';
import { SyncingDevice, type Network } from './syncingDevice';

export const TINY_JPEG = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

export class DeviceWithPhotos extends SyncingDevice {
  readonly files = standInPhotos().files;
  album!: Album;
  queue!: PhotoQueue;
  stopQueue?: () => void;

  async start() {
    this.stopQueue?.();
    const { engine, store, clock, files } = await super.start();
    this.album = new Album(engine, files);
    this.queue = new PhotoQueue({
      engine,
      store,
      clock,
      album: this.album,
      onRefused: (why) => this.refusals.push(why),
    });
    this.stopQueue = this.queue.start();
    return this;
  }

  async choose(recordId: string, bytes: any = TINY_JPEG) {
    const id = randomUUID();
    await this.queue.add({ id, recordId, collection: 'recipes', householdId: this.user.householdId }, await bytes);
    return id;
  }

  async sendOver(network: Network) {
    await this.useNetwork(network);
    await this.queue.sendAll();
    await this.engine.idle();
  }
}
