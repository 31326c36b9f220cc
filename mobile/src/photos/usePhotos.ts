import { entryOf } from '@porchlight/domain/core/lists';
import { idOfPhoto, type Pictured } from '@porchlight/domain/photos/photo';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Visit } from '../auth/gate';
import { warn } from '../components/toast';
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
