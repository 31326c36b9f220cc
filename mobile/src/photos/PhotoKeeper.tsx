import { useEffect, type ReactNode } from 'react';
import { usePhotos } from './usePhotos';

export function PhotoKeeper(): ReactNode {
  const { queue } = usePhotos();
  useEffect(() => queue.start(), [queue]);
  return null;
}
