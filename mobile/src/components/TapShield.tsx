import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';
import { reach } from '../theme/scale';

export const DOUBLE_TAP_MS = 350;
const SIZE = reach.usual;

interface Spot {
  left: number;
  top: number;
}

const useShield = create<Spot | null>(() => null);
let pressed: Spot | null = null;

function notePress({ nativeEvent: { pageX, pageY } }: { nativeEvent: { pageX: number; pageY: number } }): void {
  pressed = { left: pageX - SIZE / 2, top: pageY - SIZE / 2 };
}

/** For the view around the whole app. */
export const NOTES_PRESSES: ViewProps = Platform.select<object>({
  web: { onPointerDown: notePress, onKeyDownCapture: () => (pressed = null) },
  default: { onTouchStart: notePress },
});

/** For a tap that puts something else under the finger: the spot is covered for as long as a double tap takes. */
export function ignoreSecondTap(): void {
  const spot = pressed;
  if (!spot) return;
  pressed = null;
  useShield.setState(spot, true);
  setTimeout(() => useShield.setState((shown) => (shown === spot ? null : shown), true), DOUBLE_TAP_MS);
}

const styles = StyleSheet.create({ shield: { position: 'absolute', width: SIZE, height: SIZE, userSelect: 'none' } });

export function TapShield(): ReactNode {
  const spot = useShield();
  return spot && <View aria-hidden collapsable={false} style={[styles.shield, spot]} />;
}
