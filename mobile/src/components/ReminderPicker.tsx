import { LIMITS } from '@porchlight/domain/core/limits';
import { unique } from '@porchlight/domain/core/lists';
import { counted } from '@porchlight/domain/core/text';
import { Duration } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useDates } from '../state/dates';
import type { FieldBinding } from '../state/useForm';
import { useIsCramped } from '../theme/useIsCramped';
import { Button } from './Button';
import { Rows } from './Card';
import { ChoiceRow, Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

const BY_DAYS = [0, 1440, 2880, 10_080, 20_160];
const BY_MINUTES = [0, 5, 10, 15, 30, 60, 120, 1440, 2880, 10_080];

export function reminderInWords(offset: number, isDateOnly: boolean): string {
  if (offset === 0) return isDateOnly ? 'On the day' : 'At the time';
  const parts = Object.entries(
    Duration.fromObject({ minutes: offset }).shiftTo('weeks', 'days', 'hours', 'minutes').toObject(),
  );
  return `${parts.flatMap(([units, count]: [string, number]) => (count > 0 ? counted(count, units.slice(0, -1)) : [])).join(' ')} before`;
}

interface Props extends FieldBinding<number[]> {
  isDateOnly: boolean;
  /** One reminder at most, so choosing closes the sheet. */
  isSingle?: boolean;
  /** More settings, under the choices. */
  children?: ReactNode;
}

/** A row that opens the choice of reminders, in minutes before. */
export function ReminderPicker({ value, onChange, isDateOnly, isSingle, children }: Props): ReactNode {
  const dates = useDates();
  const isCramped = useIsCramped();
  const [offered, setOffered] = useState<number[] | null>(null);
  const title = isSingle ? 'Reminder' : 'Reminders';
  const inOrder = (offsets: number[]): number[] => unique(offsets).sort((a, b) => a - b);
  const close = (): void => setOffered(null);
  const [first] = value;
  const summary =
    first === undefined
      ? 'None'
      : value.length > 1
        ? counted(value.length, 'reminder')
        : reminderInWords(first, isDateOnly);

  function choose(offsets: number[]): void {
    onChange(inOrder(offsets).slice(0, LIMITS.reminders));
    if (isSingle) close();
  }
  const toggled = (offset: number): number[] =>
    value.includes(offset) ? value.filter((other) => other !== offset) : [...value, offset];

  return (
    <>
      <Row
        icon="notifications-outline"
        title={title}
        {...(isCramped ? { detail: summary } : { value: summary })}
        onPress={() => setOffered(inOrder([...(isDateOnly ? BY_DAYS : BY_MINUTES), ...value]))}
      />
      {offered && (
        <Sheet title={title} onClose={close} footer={!isSingle && <Button label="Done" onPress={close} />}>
          {isDateOnly && (
            <Text type="small" tone="soft">
              With no time set, reminders count from {dates.clock('09:00')}.
            </Text>
          )}
          <Rows>
            {isSingle && <ChoiceRow title="None" isChosen={first === undefined} onPress={() => choose([])} />}
            {offered.map((offset) => (
              <ChoiceRow
                key={offset}
                role={isSingle ? 'radio' : 'checkbox'}
                title={reminderInWords(offset, isDateOnly)}
                isChosen={value.includes(offset)}
                onPress={() => choose(isSingle ? [offset] : toggled(offset))}
              />
            ))}
          </Rows>
          {children}
        </Sheet>
      )}
    </>
  );
}
