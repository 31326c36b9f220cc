import { lazyPart } from '../../components/lazyPart';
import { loadDecoder } from '../../device/camera/decoder';

export const LazyBarcodePicture = lazyPart(async () => (await import('./BarcodePicture')).BarcodePicture);

export const LazyCodeCamera = lazyPart(async () => {
  const [{ CodeCamera }] = await Promise.all([import('../../device/camera/CodeCamera'), loadDecoder()]);
  return CodeCamera;
});
