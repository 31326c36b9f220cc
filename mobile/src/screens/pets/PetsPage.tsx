import { byName } from '@porchlight/domain/core/text';
import { ageInWords, pets, type Pet } from '@porchlight/domain/pets/pet';
import { useMemo, type ReactNode } from 'react';
import { briefly } from '../../components/briefly';
import { EmptyView, Skeleton } from '../../components/EmptyView';
import { Facts } from '../../components/Facts';
import { GroupedList } from '../../components/GroupedList';
import { Stack } from '../../components/layout';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useIsLoading, useRecords } from '../../state/records';
import { useIsCramped } from '../../theme/useIsCramped';
import { DuePill } from './DuePill';
import { PetPortrait } from './PetPortrait';
import { useVaccinesOf } from './usePetHistory';
import { usePetSummary } from './usePetSummary';

const ADD = { label: 'Add pet', onPress: () => go('NewPet') };

function PetRow({ pet }: { pet: Pet }): ReactNode {
  const { today } = useDates();
  const [soonest] = useVaccinesOf(pet.id).due;
  const isCramped = useIsCramped();
  const age = pet.birthDate && ageInWords(pet.birthDate, today);
  return (
    <Row
      leading={<PetPortrait of={pet} size={isCramped ? 48 : 80} />}
      trailing={isCramped ? null : undefined}
      title={
        <Text type="subheading" lines={2}>
          {pet.name}
        </Text>
      }
      detail={
        <Stack gap="xs">
          <Facts facts={[briefly(pet.species), age]} />
          {soonest && <DuePill vaccine={soonest} isNamed />}
        </Stack>
      }
      onPress={() => go('Pet', { id: pet.id })}
    />
  );
}

export function PetsPage(): ReactNode {
  const all = useRecords(pets);
  const isLoading = useIsLoading(pets);
  const summary = usePetSummary();
  const add = useHousehold().me.role === 'admin' ? ADD : undefined;
  const cards = useMemo(() => [...all].sort(byName).map((pet) => ({ key: pet.id, items: [pet] })), [all]);
  const hint = add ? 'Keep track of vaccines and weight.' : 'An administrator can add your pets.';
  return (
    <Page title="Pets" subtitle={all.length > 0 && summary} add={all.length > 0 && add} isFixed>
      <GroupedList
        groups={cards}
        renderItem={(pet) => <PetRow pet={pet} />}
        empty={
          isLoading ? <Skeleton /> : <EmptyView icon="paw" hue="pets" title="No pets yet" hint={hint} action={add} />
        }
      />
    </Page>
  );
}
