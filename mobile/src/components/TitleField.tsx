import { use, type ReactNode } from 'react';
import { EnterContext, type FieldProps } from './Field';
import { QuickField } from './QuickField';

/** One line of text that wraps, so that a title which its list cuts short can be read whole in its editor. */
export function TitleField({ onChange, ...field }: FieldProps): ReactNode {
  const onEnter = use(EnterContext);
  return (
    <QuickField
      hidesLabel={false}
      onEnter={() => onEnter?.()}
      onChange={(text) => onChange(text.replaceAll('\n', ' '))}
      {...field}
    />
  );
}
