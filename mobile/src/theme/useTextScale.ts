import { useWindowDimensions } from 'react-native';
import { useLook } from './look';
import { MOST_SYSTEM_SCALE } from './scale';

/** How much larger than usual text is, by the app's setting and the phone's together. */
export function useTextScale(): number {
  return useLook().fontScale * Math.min(useWindowDimensions().fontScale, MOST_SYSTEM_SCALE);
}
