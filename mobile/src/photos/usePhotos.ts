import type { Collection } from '@porchlight/domain/core/collection';
import { entryOf } from '@porchlight/domain/core/lists';
import { idOfPhoto, type Pictured } from '@porchlight/domain/photos/photo';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Visit } from '../auth/gate';
import { warn } from '../components/toast';
import type { PickedPhoto } from '../device/photos/port';
import { useDevice, useEngine, useVisit } from '../state/contexts';
import { Album } from './album';
import { PhotoQueue } from './photoQueue';

interface OwnPhotos {
  album: Album;
  queue: PhotoQueue;
}

const byVisit = new WeakMap<Visit, OwnPhotos>();

export function usePhotos(): OwnPhotos {
  const visit = useVisit();
  const { photos, clock } = useDevice();
  return entryOf(byVisit, visit, () => {
    const { engine, store } = visit;
    const album = new Album(engine, photos.files);
    const onRefused = (reason: string): void => warn(`A photo wasn’t saved. ${reason}`);
    return { album, queue: new PhotoQueue({ engine, album, store, clock, onRefused }) };
  });
}

/** The id of a record's photo, counting one that hasn't been sent yet. */
export function usePhotoId(record: Pictured | undefined): string | undefined {
  const unsent = useStore(usePhotos().queue.unsent, (all) => all.find(({ recordId }) => recordId === record?.id)?.id);
  return unsent ?? (record?.photoPath ? idOfPhoto(record.photoPath) : undefined);
}

/** Undefined until the device has the photo. It is asked for again whenever the connection changes. */
export function usePhotoUri(id: string | undefined): string | undefined {
  const { album } = usePhotos();
  const { health } = useEngine();
  const uri = useStore(album.uris, (all) => (id ? all[id] : undefined));
  useEffect(() => {
    if (!id || uri) return;
    const open = (): void => void album.open(id);
    open();
    return health.subscribe(open);
  }, [album, health, id, uri]);
  return uri;
}

/** What a form holds: a new photo, null for none, or undefined to leave it as it is. */
export type PhotoChoice = PickedPhoto | null | undefined;

/** The part of an edit that takes a photo off. A new one joins its record later, once it has been uploaded. */
export function photoEdit(choice: PhotoChoice): { photoPath?: null } {
  return choice === null ? { photoPath: null } : {};
}

/** For after a record is saved. It never throws, so that a second try can't add the record twice. */
export function useQueuePhoto(collection: Collection): (saved: Pictured | null, choice: PhotoChoice) => Promise<void> {
  const { queue } = usePhotos();
  const { newKey } = useDevice();
  return async (saved, choice) => {
    if (!saved || choice === undefined) return;
    const photo = { id: newKey(), householdId: saved.householdId, collection: collection.name, recordId: saved.id };
    await (choice ? queue.add(photo, choice.bytes) : queue.withdraw(saved.id)).catch(() =>
      warn(`The ${collection.noun} was saved, but this device has no room for the photo.`),
    );
  };
}
