import { useLook } from './look';
import type { Hue, HueName } from './palette';

const PICTURE_HUES: HueName[] = ['recipes', 'chat', 'bins', 'notes', 'pets', 'calendar', 'cards', 'shopping'];

/** For the drawing that stands in for a photo. A name has the same hue on every device. */
export function usePictureHue(name: string | undefined, otherwise: HueName): Hue {
  const sum = [...(name ?? '')].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 1009, 0);
  return useLook().hues[(name && PICTURE_HUES[sum % PICTURE_HUES.length]) || otherwise];
}
