import { MEDICATION_LIMITS } from '@porchlight/domain/medication/medication';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { TimeField } from '../../components/DateField';
import { Labelled } from '../../components/Labelled';
import { Inline, layout } from '../../components/layout';
import { useDates } from '../../state/dates';
import type { FieldBinding } from '../../state/useForm';

export const FIRST_TIME = '08:00';
/** In the order that they are offered: twice a day, then three times, and so on. */
const USUAL_TIMES = [FIRST_TIME, '20:00', '14:00', '22:00', '12:00', '18:00'];

export function DoseTimesField({ value: times, onChange, error }: FieldBinding<string[]>): ReactNode {
  const dates = useDates();
  const another = USUAL_TIMES.slice(times.length).find((time) => !times.includes(time)) ?? FIRST_TIME;
  return (
    <Labelled
      label="Times of day"
      hint={times.length === 0 ? 'With no times, you log it as needed and get no reminders.' : undefined}
      error={error}
    >
      {times.map((time, index) => (
        <Inline key={`${index} of ${times.length}`} gap="xs">
          <View style={layout.fill}>
            <TimeField
              hidesLabel
              label={`Time ${index + 1}`}
              value={time}
              onChange={(picked) => onChange(times.map((other, at) => (at === index ? picked : other)))}
            />
          </View>
          <IconButton
            icon="close"
            label={`Remove ${dates.clock(time)}`}
            onPress={() => onChange(times.filter((_, at) => at !== index))}
          />
        </Inline>
      ))}
      {times.length < MEDICATION_LIMITS.timesADay && (
        <Button kind="quiet" icon="add" label="Add a time" onPress={() => onChange([...times, another])} />
      )}
    </Labelled>
  );
}
