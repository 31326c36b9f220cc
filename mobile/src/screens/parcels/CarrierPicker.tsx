import { carrierName, OTHER_CARRIER, searchCarriers } from '@porchlight/domain/parcels/carriers';
import { parcels } from '@porchlight/domain/parcels/parcel';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Rows } from '../../components/Card';
import { SearchField } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Labelled, useFieldStyles } from '../../components/Labelled';
import { layout, Stack } from '../../components/layout';
import { ChoiceRow } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useRecords } from '../../state/records';
import type { FieldBinding } from '../../state/useForm';
import { useQuery } from '../../state/useQuery';
import { space } from '../../theme/scale';

const OTHER = { id: OTHER_CARRIER, name: 'Other', place: 'Any carrier that isn’t listed' };

/** The carriers that the household has used come first. */
function CarrierSheet({ value, onChange, onClose }: FieldBinding<string> & { onClose(): void }): ReactNode {
  const all = useRecords(parcels);
  const used = useMemo(() => new Set(all.map(({ carrier }) => carrier)), [all]);
  const [query, queryField] = useQuery();
  const found = searchCarriers(query).sort((a, b) => Number(used.has(b.id)) - Number(used.has(a.id)));
  // The sheet keeps its height, so that the field doesn't slide away while the list narrows.
  const minHeight = useWindowDimensions().height;
  function choose(id: string): void {
    onChange(id);
    onClose();
  }
  return (
    <Sheet title="Carrier" onClose={onClose}>
      <Stack style={{ minHeight }}>
        <SearchField
          label="Search carriers"
          onSubmitEditing={() => query !== '' && choose((found[0] ?? OTHER).id)}
          {...queryField}
        />
        <Rows>
          {[...found, OTHER].map(({ id, name, place }) => (
            <ChoiceRow key={id} title={name} detail={place} isChosen={id === value} onPress={() => choose(id)} />
          ))}
        </Rows>
      </Stack>
    </Sheet>
  );
}

export function CarrierPicker({ hint, ...field }: FieldBinding<string> & { hint?: string }): ReactNode {
  const { box, wrong } = useFieldStyles();
  const [isOpen, setOpen] = useState(false);
  const isChosen = field.value !== '';
  const shown = isChosen ? carrierName(field.value) : 'Choose one';
  return (
    <Labelled label="Carrier" hint={hint} error={field.error}>
      <Tap
        label={`Carrier: ${shown}`}
        onPress={() => setOpen(true)}
        style={[box, Boolean(field.error) && wrong, { paddingRight: space.md }]}
      >
        <Text tone={isChosen ? 'ink' : 'faint'} lines={1} style={layout.fill}>
          {shown}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Tap>
      {isOpen && <CarrierSheet {...field} onClose={() => setOpen(false)} />}
    </Labelled>
  );
}
