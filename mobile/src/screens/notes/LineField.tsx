import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { QuickField } from '../../components/QuickField';

const styles = StyleSheet.create({ line: { maxHeight: 2000, paddingVertical: 11, paddingRight: 0 } });

/** A title or an item, which wraps. It is saved trimmed in mid-sentence, so the space just typed is kept here. */
export function LineField({ value, onChange, style, ...field }: ComponentProps<typeof QuickField>): ReactNode {
  const [typed, setTyped] = useState(value);
  function change(text: string): void {
    setTyped(text);
    onChange(text);
  }
  return (
    <QuickField
      shape="bare"
      enterKeyHint="next"
      scrollEnabled={false}
      value={typed.trim() === value ? typed : value}
      onChange={change}
      style={[styles.line, style]}
      {...field}
    />
  );
}
