import { useWindowDimensions } from 'react-native';
import { useLook } from './look';

const ROOMY_FROM = 330;

/** A narrow screen or large text, where a row has no room for words beside several controls. */
export function useIsCramped(): boolean {
  const { width, fontScale: systemScale } = useWindowDimensions();
  return width / (useLook().fontScale * systemScale) < ROOMY_FROM;
}
