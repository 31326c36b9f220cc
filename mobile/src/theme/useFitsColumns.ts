import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from './scale';
import { useTextScale } from './useTextScale';

/** Wide enough to set columns of words side by side, at the size that the text is. */
export function useFitsColumns(): boolean {
  return useWindowDimensions().width / Math.max(1, useTextScale()) >= WIDE_FROM;
}
