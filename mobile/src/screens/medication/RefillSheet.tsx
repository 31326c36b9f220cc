import { counted } from '@porchlight/domain/core/text';
import { medicationActions } from '@porchlight/domain/medication/actions';
import { doseCount, typedCount, type Medication } from '@porchlight/domain/medication/medication';
import { stockLasts } from '@porchlight/domain/medication/stock';
import type { ReactNode } from 'react';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { useSubmit } from '../../state/actions';
import { useForm } from '../../state/useForm';

export function RefillSheet({ medication, onClose }: { medication: Medication; onClose(): void }): ReactNode {
  const submit = useSubmit();
  const form = useForm({ amount: '' }, ({ amount }) =>
    submit(medicationActions.refill, medication.id, { amount: typedCount(amount) ?? 0 }),
  );
  const added = doseCount.safeParse(typedCount(form.values.amount)).data ?? 0;
  const stock = (medication.stock ?? 0) + added;
  const lasts = stockLasts({ ...medication, stock });
  return (
    <FormSheet title={`Refill ${medication.name}`} form={form} saveLabel="Add to stock" onClose={onClose}>
      <Field
        label="Doses to add"
        inputMode="numeric"
        autoFocus
        hint={`${added > 0 ? 'That makes' : 'You have'} ${counted(stock, 'dose')}${lasts ? `, for ${lasts}` : ''}.`}
        {...form.bind('amount')}
      />
    </FormSheet>
  );
}
