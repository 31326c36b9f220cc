import { weightActions } from '@porchlight/domain/pets/actions';
import { typedWeight, type WeightEntry } from '@porchlight/domain/pets/weight';
import type { ReactNode } from 'react';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { useSubmit } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useForm } from '../../state/useForm';
import { DeleteEntry } from './DeleteEntry';
import { PastDateField } from './PastDateField';

interface Props {
  petId: string;
  entry?: WeightEntry;
  onClose(): void;
}

export function WeightSheet({ petId, entry, onClose }: Props): ReactNode {
  const submit = useSubmit();
  const { today } = useDates();
  const form = useForm({ kg: String(entry?.kg ?? ''), date: entry?.date ?? today }, (values, changes) => {
    const kg = typedWeight(values.kg);
    return entry
      ? submit(weightActions.edit, entry.id, { date: changes.date, kg: 'kg' in changes ? kg : undefined })
      : submit(weightActions.create, { petId, date: values.date, kg });
  });
  return (
    <FormSheet
      title={entry ? 'Edit weight' : 'Add weight'}
      form={form}
      onClose={onClose}
      footer={entry && <DeleteEntry actions={weightActions} entry={entry} onDone={onClose} />}
    >
      <Field label="Weight in kg" inputMode="decimal" autoFocus={!entry} {...form.bind('kg')} />
      <PastDateField label="Date" {...form.bind('date')} />
    </FormSheet>
  );
}
