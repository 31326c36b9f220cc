import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

const ROOMY_FROM = 330;

/** A narrow screen or large text, where a row has no room for words beside several controls. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < ROOMY_FROM;
}
