import { mayChange } from '@porchlight/domain/core/action';
import { vaccines, type DueVaccine, type Vaccine } from '@porchlight/domain/pets/vaccine';
import { kilos, weightEntries, type WeightEntry } from '@porchlight/domain/pets/weight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Rows } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Heading } from '../../components/Heading';
import { Inline, layout, Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { DuePill } from './DuePill';

const styles = StyleSheet.create({ words: { flexShrink: 1 } });

export function BoostersDue({ due, onRecord }: { due: DueVaccine[]; onRecord(vaccine: DueVaccine): void }): ReactNode {
  if (due.length === 0) return null;
  return (
    <>
      <Heading title="Next due" />
      <Rows>
        {due.map((vaccine) => (
          <Row
            key={vaccine.id}
            title={
              <Inline wraps style={layout.spread}>
                <Stack gap="xs" style={styles.words}>
                  <Text type="strong" lines={3}>
                    {vaccine.name}
                  </Text>
                  <DuePill vaccine={vaccine} />
                </Stack>
                <Chip
                  icon="add"
                  label="Booster"
                  spokenLabel={`Record booster for ${vaccine.name}`}
                  onPress={() => onRecord(vaccine)}
                />
              </Inline>
            }
          />
        ))}
      </Rows>
    </>
  );
}

export function VaccineRow({ entry, onEdit }: { entry: Vaccine; onEdit(): void }): ReactNode {
  const dates = useDates();
  const { me } = useHousehold();
  return (
    <Row
      title={entry.name}
      detail={`Given ${dates.date(entry.givenOn)}`}
      onPress={mayChange(me, vaccines, entry) ? onEdit : undefined}
    />
  );
}

export function WeightRow({ entry, onEdit }: { entry: WeightEntry; onEdit(): void }): ReactNode {
  const dates = useDates();
  const { me } = useHousehold();
  return (
    <Row
      title={`${kilos(entry.kg)} kg`}
      value={dates.date(entry.date)}
      onPress={mayChange(me, weightEntries, entry) ? onEdit : undefined}
    />
  );
}
