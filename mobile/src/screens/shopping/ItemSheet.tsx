import { unique } from '@porchlight/domain/core/lists';
import { fold } from '@porchlight/domain/core/text';
import { shoppingActions } from '@porchlight/domain/shopping/actions';
import { CATEGORIES } from '@porchlight/domain/shopping/categories';
import { itemFavourites, type Grouping, type ShoppingItem } from '@porchlight/domain/shopping/item';
import { labelsInUse } from '@porchlight/domain/shopping/listing';
import { useMemo, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Chip, ChipStrip } from '../../components/Chip';
import { Field, type FieldProps } from '../../components/Field';
import { FormSheet } from '../../components/FormSheet';
import { Columns, Stack } from '../../components/layout';
import { TitleField } from '../../components/TitleField';
import { useSubmit } from '../../state/actions';
import { useRecords } from '../../state/records';
import { useForm } from '../../state/useForm';
import { CardButton } from './CardButton';
import { GROUPINGS } from './groupings';
import { useRemoveItems } from './useRemoveItems';

const MOST_OFFERED = 12;
const NAME_WIDTH = 220;
const USUAL: Record<Grouping, string[]> = {
  store: [],
  category: CATEGORIES,
  room: ['Kitchen', 'Bathroom', 'Living room', 'Bedroom', 'Garden'],
};

function PlaceField({ grouping, ...field }: FieldProps & { grouping: Grouping }): ReactNode {
  const remembered = useRecords(itemFavourites);
  const known = useMemo(
    () => unique([...labelsInUse(remembered, grouping), ...USUAL[grouping]]),
    [remembered, grouping],
  );
  const typed = fold(field.value);
  const others = known.filter((label) => fold(label) !== typed);
  const offered = others.length < known.length ? others : others.filter((label) => fold(label).includes(typed));
  return (
    <Stack gap="sm">
      <Field autoCapitalize="words" {...field} />
      {offered.length > 0 && (
        <ChipStrip>
          {offered.slice(0, MOST_OFFERED).map((label) => (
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
  async function leave(): Promise<boolean> {
    const isSaved = !form.isDirty || (await form.submit());
    if (isSaved) onClose();
    return isSaved;
  }
  const card = <CardButton store={form.values.store.trim() || null} onLeave={leave} />;
  return (
    <FormSheet
      title="Edit item"
      form={form}
      onClose={onClose}
      footer={<Button kind="danger" label="Remove from the list" onPress={() => removeOne(item).then(onClose)} />}
    >
      <Columns least={NAME_WIDTH}>
        <TitleField label="Name" {...form.bind('name')} />
        <Field label="Quantity" placeholder="2, or 500 g" autoCapitalize="none" {...form.bind('qty')} />
      </Columns>
      {GROUPINGS.map(({ value, label }) => (
        <PlaceField
          key={value}
          grouping={value}
          label={label}
          after={value === 'store' && card}
          {...form.bind(value)}
        />
      ))}
    </FormSheet>
  );
}
