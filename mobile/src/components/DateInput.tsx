import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useDates } from '../state/dates';
import { useLook } from '../theme/look';
import { Button } from './Button';
import type { DateInputProps } from './DateField';
import { Icon } from './Icon';
import { useFieldStyles } from './Labelled';
import { layout } from './layout';
import { Sheet } from './Sheet';
import { Tap } from './Tap';
import { Text } from './Text';

/** Opens the phone's own picker: Android's dialog, or iOS's in a sheet. */
export function DateInput({ kind, label, text, value, error, onChange }: DateInputProps): ReactNode {
  const frame = useFieldStyles();
  const { colours, scheme } = useLook();
  const { today, region } = useDates();
  const [picked, setPicked] = useState<Date | null>(null);
  const choose = (date: Date): void =>
    onChange(
      DateTime.fromJSDate(date)
        .setLocale('en')
        .toFormat(kind === 'date' ? 'yyyy-MM-dd' : 'HH:mm'),
    );

  function open(): void {
    Keyboard.dismiss();
    const current = DateTime.fromISO(
      kind === 'date' ? `${value ?? today}T12:00` : `2001-01-15T${value ?? '09:00'}`,
    ).toJSDate();
    if (Platform.OS === 'ios') setPicked(current);
    else
      DateTimePickerAndroid.open({
        mode: kind,
        value: current,
        is24Hour: region.uses24Hours,
        onValueChange: (_event, date) => choose(date),
      });
  }

  function finish(date: Date): void {
    choose(date);
    setPicked(null);
  }

  return (
    <>
      <Tap label={`${label}: ${text}`} onPress={open} style={[frame.box, Boolean(error) && frame.wrong]}>
        <Icon name={kind === 'date' ? 'calendar-outline' : 'time-outline'} tone="ink" />
        <Text tone={value === null ? 'faint' : 'ink'}>{text}</Text>
      </Tap>
      {picked && (
        <Sheet title={label} onClose={() => setPicked(null)}>
          <View style={layout.centred}>
            <DateTimePicker
              mode={kind}
              display={kind === 'date' ? 'inline' : 'spinner'}
              value={picked}
              themeVariant={scheme}
              accentColor={colours.accent}
              onValueChange={(_event, date) => setPicked(date)}
            />
          </View>
          <Button label="Done" onPress={() => finish(picked)} />
        </Sheet>
      )}
    </>
  );
}
