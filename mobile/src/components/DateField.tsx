import { useState, type ReactNode } from 'react';
import { useDates } from '../state/dates';
import { LinkButton } from './Button';
import { DateInput } from './DateInput';
import { Labelled } from './Labelled';

interface Props {
  label: string;
  hidesLabel?: boolean;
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
  /** Only a browser lets a date or time be typed in part. */
  onUnfinished(isUnfinished: boolean): void;
}

const UNFINISHED = {
  date: 'Enter a real date, with all four digits of the year.',
  time: 'Fill in every part of the time.',
};

function PickedField({ kind, ...props }: Props & Pick<DateInputProps, 'kind'>): ReactNode {
  const dates = useDates();
  const { label, value, onClear, placeholder = `No ${kind}` } = props;
  const [isUnfinished, setUnfinished] = useState(false);
  // A browser's input keeps what is half typed until it is made afresh.
  const [clearings, setClearings] = useState(0);
  const error = isUnfinished ? UNFINISHED[kind] : props.error;
  const text = value === null ? placeholder : kind === 'date' ? dates.day(value) : dates.clock(value);
  function clear(): void {
    setUnfinished(false);
    setClearings(clearings + 1);
    if (value !== null) onClear?.();
  }
  const aside = onClear && (value !== null || isUnfinished) && (
    <LinkButton label="Clear" spokenLabel={`Clear ${label.toLowerCase()}`} onPress={clear} />
  );
  return (
    <Labelled label={props.hidesLabel ? undefined : label} error={error} aside={aside}>
      <DateInput key={clearings} kind={kind} text={text} {...props} error={error} onUnfinished={setUnfinished} />
    </Labelled>
  );
}

export function DateField(props: Props): ReactNode {
  return <PickedField kind="date" {...props} />;
}

export function TimeField(props: Props): ReactNode {
  return <PickedField kind="time" {...props} />;
}
