import type { ReactNode } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { Field, type FieldProps } from './Field';

const styles = StyleSheet.create({ short: { minHeight: 0 }, capped: { maxHeight: 140 } });

interface Props extends FieldProps {
  onEnter(): unknown;
  /** It stops growing at a few lines, and scrolls. */
  isCapped?: boolean;
}

/** A field where Enter submits and keeps the focus. It is multiline underneath, since a single line loses a paste's line breaks. */
export function QuickField({ onEnter, isCapped = false, style, ...field }: Props): ReactNode {
  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as {
      key: string;
      shiftKey?: boolean;
      isComposing?: boolean;
    };
    if (key !== 'Enter' || shiftKey || isComposing) return field.onKeyPress?.(event);
    event.preventDefault();
    onEnter();
  }
  // Emptied, a field on iOS would keep the height of its old text.
  const numberOfLines = Platform.OS === 'ios' && field.value === '' ? 1 : undefined;
  // react-native-web has no `submitBehavior`.
  const props: FieldProps =
    Platform.OS === 'web'
      ? { ...field, onKeyPress, numberOfLines: Math.min(5, field.value.split('\n').length) }
      : {
          submitBehavior: 'submit',
          onSubmitEditing: () => onEnter(),
          numberOfLines,
          scrollEnabled: isCapped,
          ...field,
        };
  return (
    <Field
      multiline
      hidesLabel
      enterKeyHint="done"
      style={[styles.short, isCapped && styles.capped, style]}
      {...props}
    />
  );
}
