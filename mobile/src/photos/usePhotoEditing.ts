import type { Collection } from '@porchlight/domain/core/collection';
import type { Pictured } from '@porchlight/domain/photos/photo';
import { useState } from 'react';
import { toastProblem, warn } from '../components/toast';
import type { Photos, PickedPhoto } from '../device/photos/port';
import { useDevice } from '../state/contexts';
import { usePhotos } from './usePhotos';

/** What a form holds: a new photo, null for none, or undefined to leave it as it is. */
export type PhotoChoice = PickedPhoto | null | undefined;

/** The part of an edit that takes a photo off. A new one joins its record later, once it has been uploaded. */
export function photoEdit(choice: PhotoChoice): { photoPath?: null } {
  return choice === null ? { photoPath: null } : {};
}

interface PhotoEditing {
  pickPhoto: Photos['pick'];
  /** For after a record is saved. It never throws, so that a second try can't add the record twice. */
  queuePhoto(saved: Pictured | null, choice: PhotoChoice): Promise<void>;
}

export function usePhotoEditing(collection: Collection): PhotoEditing {
  const { queue } = usePhotos();
  const { photos, newKey } = useDevice();
  const [picking, setPicking] = useState<Promise<PickedPhoto | null>>();

  async function keep(saved: Pictured, choice: PickedPhoto | null): Promise<void> {
    const photo = { id: newKey(), householdId: saved.householdId, collection: collection.name, recordId: saved.id };
    await (choice ? queue.add(photo, choice.bytes) : queue.withdraw(saved.id)).catch(() =>
      warn(`The ${collection.noun} was saved, but this device has no room for the photo.`),
    );
  }

  return {
    pickPhoto(from) {
      const started = photos.pick(from).finally(() => setPicking(undefined));
      setPicking(started);
      return started;
    },
    async queuePhoto(saved, choice) {
      if (!saved) return;
      // A large photo may still be shrinking when Save is pressed.
      picking?.then((late) => late && keep(saved, late), toastProblem);
      if (choice !== undefined) await keep(saved, choice);
    },
  };
}
