import { useState, type ReactNode } from 'react';
import { Labelled } from '../../components/Labelled';
import { Segments, type Option } from '../../components/Segments';
import { useHousehold } from '../../state/household';
import type { FieldBinding } from '../../state/useForm';

const LABEL = 'Who is reminded';

export function RemindedPicker({ value, onChange, error }: FieldBinding<string | null>): ReactNode {
  const { me, person } = useHousehold();
  const [someoneElse] = useState(value === me.id ? undefined : person(value));
  const options: Option<string | null>[] = [
    { value: null, label: 'Everyone' },
    { value: me.id, label: 'Just me' },
    ...(someoneElse ? [{ value: someoneElse.id, label: `Just ${someoneElse.displayName}` }] : []),
  ];
  return (
    <Labelled label={LABEL} error={error}>
      <Segments label={LABEL} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
