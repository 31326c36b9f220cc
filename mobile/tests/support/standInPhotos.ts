import type { Photos } from '../../src/device/photos/port';

export function standInPhotos(): Photos {
  return {};
}
