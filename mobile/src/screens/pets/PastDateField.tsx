import type { Day } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { DateField } from '../../components/DateField';
import { useDates } from '../../state/dates';
import type { FieldBinding } from '../../state/useForm';

/** For when something happened. A day still to come is most likely a slip of the year. */
export function PastDateField(field: FieldBinding<Day> & { label: string }): ReactNode {
  const { today } = useDates();
  return (
    <>
      <DateField {...field} />
      {field.value > today && <Callout kind="warning" icon="alert-circle-outline" text="That date hasn’t come yet." />}
    </>
  );
}
