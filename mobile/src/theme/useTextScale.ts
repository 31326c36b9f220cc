import { useWindowDimensions } from 'react-native';
import { useLook } from './look';

/** How much larger than usual text is, by the app's setting and the phone's together. */
export function useTextScale(): number {
  return useLook().fontScale * useWindowDimensions().fontScale;
}
