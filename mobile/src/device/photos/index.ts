import { refusal } from '@porchlight/domain/core/refusal';
import { PHOTO_LIMITS } from '@porchlight/domain/photos/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { bytesAt, dropTemporary, files, hasCamera } from './platform';
import type { Photos, PickedPhoto } from './port';

const cameraRefused = refusal(
  403,
  'camera_refused',
  'Porchlight isn’t allowed to use the camera. Allow it in Settings, or choose a photo instead.',
);
const unreadable = refusal(400, 'unreadable_photo', 'That couldn’t be opened as a photo. Try a JPEG or a PNG.');

async function shrink({ uri, width, height }: { uri: string; width: number; height: number }): Promise<PickedPhoto> {
  const { longestSide } = PHOTO_LIMITS;
  const editing = ImageManipulator.manipulate(uri);
  // A JPEG has no transparency, which a browser would turn to black.
  if (Platform.OS === 'web') editing.extent({ width, height, backgroundColor: 'white' });
  if (Math.max(width, height) > longestSide)
    editing.resize(width > height ? { width: longestSide } : { height: longestSide });
  const saved = await (
    await editing.renderAsync()
  ).saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
  const bytes = await bytesAt(saved.uri);
  [uri, saved.uri].forEach(dropTemporary);
  return { uri: `data:image/jpeg;base64,${saved.base64}`, bytes };
}

export const photos: Photos = {
  hasCamera,
  files,
  async pick(from) {
    if (from === 'camera' && !(await requestCameraPermissionsAsync()).granted) throw cameraRefused();
    try {
      const launch = from === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const [asset] = (await launch({ mediaTypes: 'images' })).assets ?? [];
      return asset ? await shrink(asset) : null;
    } catch {
      throw unreadable();
    }
  },
};
