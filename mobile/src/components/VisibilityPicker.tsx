import type { Visibility } from '@porchlight/domain/core/fields';
import type { ReactNode } from 'react';
import type { FieldBinding } from '../state/useForm';
import { Labelled } from './Labelled';
import { Segments, type Option } from './Segments';

const LABEL = 'Who can see it';
const OPTIONS: Option<Visibility>[] = [
  { value: 'shared', label: 'Everyone' },
  { value: 'personal', label: 'Only me' },
];

export function VisibilityPicker({
  value,
  onChange,
  error,
  hint,
}: FieldBinding<Visibility> & { hint?: string }): ReactNode {
  return (
    <Labelled label={LABEL} error={error} hint={hint}>
      <Segments label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </Labelled>
  );
}
