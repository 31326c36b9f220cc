import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EnterContext, type FieldProps } from './Field';
import { QuickField } from './QuickField';

const styles = StyleSheet.create({ whole: { maxHeight: 400 } });

/** One line of text that wraps, so that a title which its list cuts short can be read whole in its editor. */
export function TitleField({ onChange, ...field }: FieldProps): ReactNode {
  const onEnter = use(EnterContext);
  return (
    <QuickField
      hidesLabel={false}
      style={styles.whole}
      onEnter={() => onEnter?.()}
      onChange={(text) => onChange(text.replaceAll('\n', ' '))}
      {...field}
    />
  );
}
