import { useState, type ComponentProps, type ReactNode } from 'react';
import { QuickField } from '../../components/QuickField';
import { themed } from '../../theme/look';
import { reach } from '../../theme/scale';

/** Its first line is level with a tick beside it, at any text size. */
export const useLineStyles = themed(({ type }) => ({
  line: { paddingVertical: (reach.least - type.body.lineHeight) / 2, paddingRight: 0 },
}));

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
      value={typed.trim() === value ? typed : value}
      onChange={change}
      style={[useLineStyles().line, style]}
      {...field}
    />
  );
}
