import { useEffect, type ReactNode } from 'react';
import type { Gate } from '../auth/gate';
import type { Device } from '../device/device';
import { useDevice, useGate } from '../state/contexts';
import { forgetPhotos } from './photoNames';
import { UNSENT_PHOTO_KEYS } from './photoQueue';
import { usePhotos } from './usePhotos';

/** Whoever isn't signed in keeps only the photos that they have still to send. Signing out leaves none of those. */
async function forgetAbsentPeoplesPhotos({ store, photos }: Device, gate: Gate): Promise<void> {
  const unsent = (await store.keys('')).filter((key) => key.includes(UNSENT_PHOTO_KEYS));
  const state = gate.state.getState();
  const present = state.phase === 'inside' && state.visit.account.user.id;
  await forgetPhotos(photos.files, (userId, id) => userId !== present && !unsent.some((key) => key.endsWith(id)));
}

export function PhotoKeeper(): ReactNode {
  const [device, gate] = [useDevice(), useGate()];
  const { queue } = usePhotos();
  useEffect(() => {
    const tidy = (): void => void forgetAbsentPeoplesPhotos(device, gate).catch(console.error);
    const stop = queue.start();
    tidy();
    return () => {
      stop();
      tidy();
    };
  }, [device, gate, queue]);
  return null;
}
