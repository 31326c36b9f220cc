import type { ReactNode } from 'react';
import type { FieldBinding } from '../state/useForm';
import { Chip } from './Chip';
import { Labelled } from './Labelled';
import { Inline } from './layout';
import type { Option } from './Segments';

/** One choice among more options than segments have room for. */
export function ChipPicker<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: FieldBinding<Value> & { label: string; options: readonly Option<Value>[] }): ReactNode {
  return (
    <Labelled label={label} error={error}>
      <Inline wraps role="radiogroup" aria-label={label}>
        {options.map((option, index) => (
          <Chip
            key={index}
            role="radio"
            label={option.label}
            isChosen={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Inline>
    </Labelled>
  );
}
