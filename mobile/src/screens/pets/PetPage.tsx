import { ageInWords, pets, type Pet } from '@porchlight/domain/pets/pet';
import type { Vaccine } from '@porchlight/domain/pets/vaccine';
import type { WeightEntry } from '@porchlight/domain/pets/weight';
import { useState, type ReactNode } from 'react';
import { briefly } from '../../components/briefly';
import { RoundButton } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Facts } from '../../components/Facts';
import { GroupedList, type Group } from '../../components/GroupedList';
import { Heading } from '../../components/Heading';
import { Inline, layout, Stack } from '../../components/layout';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { WithRecord } from '../../components/WithRecord';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useIsCramped } from '../../theme/useIsCramped';
import { DuePill } from './DuePill';
import { BoostersDue, VaccineRow, WeightRow } from './historyRows';
import { PetPortrait } from './PetPortrait';
import { useVaccinesOf, useWeightsOf } from './usePetHistory';
import { VaccineSheet } from './VaccineSheet';
import { WeightCard } from './WeightCard';
import { WeightSheet } from './WeightSheet';

const TABS = [
  {
    value: 'vaccines',
    label: 'Vaccines',
    addLabel: 'Add vaccine',
    empty: {
      icon: 'shield-checkmark',
      title: 'No vaccines yet',
      hint: 'Add one, and the adults are reminded when it’s due.',
    },
  },
  {
    value: 'weight',
    label: 'Weight',
    addLabel: 'Add weight',
    empty: { icon: 'analytics', title: 'No weights yet', hint: 'Weigh now and then to see the trend.' },
  },
] as const;

function Introduction({ pet }: { pet: Pet }): ReactNode {
  const { today } = useDates();
  const [soonest] = useVaccinesOf(pet.id).due;
  const isCramped = useIsCramped();
  const Arrangement = isCramped ? Stack : Inline;
  return (
    <Arrangement gap={isCramped ? 'sm' : 'lg'}>
      <PetPortrait of={pet} label={`Photo of ${pet.name}`} size={96} />
      <Stack gap="xs" style={!isCramped && layout.fill}>
        <Text role="heading" aria-level={1} type="title" lines={3}>
          {pet.name}
        </Text>
        <Facts facts={[briefly(pet.species), pet.birthDate && ageInWords(pet.birthDate, today)]} />
        {soonest && <DuePill vaccine={soonest} isNamed />}
      </Stack>
    </Arrangement>
  );
}

function PetProfile({ pet }: { pet: Pet }): ReactNode {
  const { me } = useHousehold();
  const { given, due } = useVaccinesOf(pet.id);
  const weights = useWeightsOf(pet.id);
  const [showsWeight, setShowsWeight] = useState(false);
  const [sheet, setSheet] = useState<ReactNode>();
  const about = { petId: pet.id, onClose: () => setSheet(undefined) };

  const tab = TABS[showsWeight ? 1 : 0];
  const add = {
    label: tab.addLabel,
    onPress: () => setSheet(showsWeight ? <WeightSheet {...about} /> : <VaccineSheet {...about} />),
  };
  const history: Group<Vaccine | WeightEntry> = {
    key: tab.value,
    heading: <Heading title="History" />,
    items: showsWeight ? weights : given,
  };
  const edit = <RoundButton icon="create-outline" label="Edit pet" onPress={() => go('EditPet', { id: pet.id })} />;
  const header = (
    <>
      <Introduction pet={pet} />
      <Segments
        label="Show"
        options={TABS}
        value={tab.value}
        onChange={(value) => setShowsWeight(value === 'weight')}
      />
      {showsWeight ? (
        <WeightCard weights={weights} />
      ) : (
        <BoostersDue due={due} onRecord={(vaccine) => setSheet(<VaccineSheet {...about} boosts={vaccine} />)} />
      )}
    </>
  );

  return (
    <Page title="" actions={me.role === 'admin' && edit} add={history.items.length > 0 && add} isFixed>
      <GroupedList
        header={header}
        groups={[history]}
        renderItem={(entry) =>
          'kg' in entry ? (
            <WeightRow entry={entry} onEdit={() => setSheet(<WeightSheet {...about} entry={entry} />)} />
          ) : (
            <VaccineRow entry={entry} onEdit={() => setSheet(<VaccineSheet {...about} entry={entry} />)} />
          )
        }
        empty={<EmptyView hue="pets" {...tab.empty} action={add} />}
      />
      {sheet}
    </Page>
  );
}

export function PetPage({ id }: { id: string }): ReactNode {
  return (
    <WithRecord collection={pets} id={id}>
      {(pet) => <PetProfile pet={pet} />}
    </WithRecord>
  );
}
