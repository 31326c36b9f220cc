import { use, useCallback, useEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';
import { FieldChecksContext } from '../state/fieldChecks';
import { useLook } from '../theme/look';
import type { DateInputProps } from './DateField';
import { EnterContext } from './Field';
import { Icon } from './Icon';
import { useFieldStyles } from './Labelled';
import { Text } from './Text';

const COVERING: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  paddingLeft: 42,
  border: 0,
  background: 'none',
};

/** The browser's own input, laid over our words for its value. index.html shows one or the other. */
export function DateInput({
  kind,
  label,
  text,
  value,
  error,
  onChange,
  onClear,
  onUnfinished,
}: DateInputProps): ReactNode {
  const frame = useFieldStyles();
  const { colours, type } = useLook();
  // A year being typed passes through 0002 and 0020, which must stay in the input and out of the form.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  const [isFocused, setFocused] = useState(false);
  const input = useRef<HTMLInputElement>(null);
  const onEnter = use(EnterContext);
  const formChecks = use(FieldChecksContext);

  const check = useCallback(() => {
    const isValid = input.current?.validity.valid ?? true;
    onUnfinished(!isValid);
    return isValid;
  }, [onUnfinished]);
  useEffect(() => formChecks?.add(check), [formChecks, check]);

  // Another control may set the value, which then replaces what was half typed.
  const [lastValue, setLastValue] = useState(value);
  if (value !== lastValue) {
    setLastValue(value);
    setHalfTyped(null);
  }
  useEffect(() => {
    if (input.current?.validity.valid) onUnfinished(false);
  }, [value, onUnfinished]);

  function take({ value: typed, validity }: HTMLInputElement): void {
    const isWhole = typed !== '' && validity.valid;
    setHalfTyped(isWhole ? null : typed);
    if (validity.valid) onUnfinished(false);
    if (isWhole) onChange(typed);
    else if (validity.valid) onClear?.();
  }

  return (
    <View style={[frame.box, isFocused && frame.focused, Boolean(error) && frame.wrong]}>
      <Icon name={kind === 'date' ? 'calendar-outline' : 'time-outline'} tone="ink" />
      <div className="dated" style={{ minWidth: 0 }}>
        <span aria-hidden style={{ display: 'flex' }}>
          <Text tone={value === null ? 'faint' : 'ink'}>{text}</Text>
        </span>
        <input
          ref={input}
          type={kind}
          aria-label={label}
          aria-invalid={Boolean(error)}
          {...(kind === 'date' && { min: '1000-01-01', max: '9998-12-30' })}
          value={halfTyped ?? value ?? ''}
          onChange={({ target }) => take(target)}
          onKeyDown={({ key }) => key === 'Enter' && onEnter?.()}
          onFocus={() => setFocused(true)}
          onBlur={({ target }) => {
            setFocused(false);
            setHalfTyped(check() ? null : target.value);
          }}
          style={{
            ...COVERING,
            color: colours.ink,
            fontFamily: `${type.body.fontFamily}, system-ui`,
            fontSize: type.body.fontSize,
          }}
        />
      </div>
    </View>
  );
}
