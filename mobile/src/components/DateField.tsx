import type { ReactNode } from 'react';
import { useDates } from '../state/dates';
import { LinkButton } from './Button';
import { DateInput } from './DateInput';
import { Labelled } from './Labelled';

interface Props {
  label: string;
  /** `2027-01-31` or `17:30`. */
  value: string | null;
  onChange(value: string): void;
  /** Given when the field may be left empty. */
  onClear?(): void;
  placeholder?: string;
  error?: string;
}

export interface DateInputProps extends Props {
  kind: 'date' | 'time';
  /** The value in words, or the placeholder. */
  text: string;
}

function PickedField({ kind, ...props }: Props & Pick<DateInputProps, 'kind'>): ReactNode {
  const dates = useDates();
  const { label, value, error, onClear, placeholder = `No ${kind}` } = props;
  const text = value === null ? placeholder : kind === 'date' ? dates.day(value) : dates.clock(value);
  const clear = onClear && value !== null && (
    <LinkButton label="Clear" spokenLabel={`Clear ${label.toLowerCase()}`} onPress={onClear} />
  );
  return (
    <Labelled label={label} error={error} aside={clear}>
      <DateInput kind={kind} text={text} {...props} />
    </Labelled>
  );
}

export function DateField(props: Props): ReactNode {
  return <PickedField kind="date" {...props} />;
}

export function TimeField(props: Props): ReactNode {
  return <PickedField kind="time" {...props} />;
}
