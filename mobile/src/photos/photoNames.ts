import type { PhotoFiles } from '../device/photos/port';

export const photoName = (userId: string, photoId: string): string => `${userId}.${photoId}.jpg`;

/** Takes photos off the device. */
export async function forgetPhotos(
  files: PhotoFiles,
  shouldGo: (userId: string, photoId: string) => boolean,
): Promise<void> {
  const going = (await files.names()).filter((name) => {
    const [userId = '', photoId = ''] = name.split('.');
    return shouldGo(userId, photoId);
  });
  await files.remove(going);
}
