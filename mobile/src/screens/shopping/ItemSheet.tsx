import { unique } from '@porchlight/domain/core/lists';
import { fold } from '@porchlight/domain/core/text';
import { shoppingActions } from '@porchlight/domain/shopping/actions';
import { CATEGORIES } from '@porchlight/domain/shopping/categories';
import { itemFavourites, type Grouping, type ShoppingItem } from '@porchlight/domain/shopping/item';
import { labelsInUse } from '@porchlight/domain/shopping/listing';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Columns, Stack } from '../../components/layout';
import { useSubmit } from '../../state/actions';
import { useRecords } from '../../state/records';
import { useForm, type FieldBinding } from '../../state/useForm';
import { GROUPINGS } from './groupings';
import { useRemoveItems } from './useRemoveItems';

const USUAL: Record<Grouping, string[]> = {
  store: [],
  category: CATEGORIES,
  room: ['Kitchen', 'Bathroom', 'Living room', 'Bedroom', 'Garden'],
};

function PlaceField({ grouping, ...field }: FieldBinding<string> & { grouping: Grouping; label: string }): ReactNode {
  const remembered = useRecords(itemFavourites);
  const known = useMemo(
    () => unique([...labelsInUse(remembered, grouping), ...USUAL[grouping]]),
    [remembered, grouping],
  );
  const typed = fold(field.value);
  const others = known.filter((label) => fold(label) !== typed);
  const offered = (others.length < known.length ? others : others.filter((label) => fold(label).includes(typed))).slice(
    0,
    12,
  );
  return (
    <Stack gap="sm">
      <Field autoCapitalize="words" {...field} />
      {offered.length > 0 && (
        <ChipStrip>
          {offered.map((label) => (
            <Chip key={label} label={label} onPress={() => field.onChange(label)} />
          ))}
        </ChipStrip>
      )}
    </Stack>
  );
}

export function ItemSheet({ item, onClose }: { item: ShoppingItem; onClose(): void }): ReactNode {
  const submit = useSubmit();
  const { removeOne } = useRemoveItems();
  const form = useForm(
    {
      name: item.name,
      qty: item.qty ?? '',
      store: item.store ?? '',
      category: item.category ?? '',
      room: item.room ?? '',
    },
    (_values, changes) => submit(shoppingActions.edit, item.id, changes),
  );
  return (
    <FormSheet
      title="Edit item"
      form={form}
      onClose={onClose}
      footer={<Button kind="danger" label="Remove from the list" onPress={() => removeOne(item).then(onClose)} />}
    >
      <Columns>
        <Field label="Name" {...form.bind('name')} />
        <Field label="Quantity" placeholder="2, or 500 g" autoCapitalize="none" {...form.bind('qty')} />
      </Columns>
      {GROUPINGS.map(({ value, label }) => (
        <PlaceField key={value} grouping={value} label={label} {...form.bind(value)} />
      ))}
    </FormSheet>
  );
}
