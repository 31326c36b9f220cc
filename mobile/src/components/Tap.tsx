import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader calls it, where its contents don't say. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });

/** react-native-web lets Space press only buttons, though radios, ticks and tabs expect it too. */
function spaceBarFor(onPress: () => unknown): object {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }
  return Platform.OS === 'web' ? { onKeyDown } : {};
}

/** Anything that can be pressed. It has a role, and shows the press. */
export function Tap({ label, style, onPress, role = 'button', ...rest }: TapProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => void onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...(role !== 'button' && !rest.disabled && spaceBarFor(onPress))}
      {...rest}
    />
  );
}
