import { counted, listed } from '@porchlight/domain/core/text';
import { medications } from '@porchlight/domain/medication/medication';
import { needsRefill } from '@porchlight/domain/medication/stock';
import { dosesToAsk, type Dose } from '@porchlight/domain/medication/today';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { IconTile } from '../../components/Icon';
import { Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useRecords } from '../../state/records';
import { useLook } from '../../theme/look';
import { space } from '../../theme/scale';
import { DoseCard } from './DoseCard';
import { RefillPill } from './StockRow';
import { useTodaysDoses } from './useTodaysDoses';

const MOST_SHOWN = 2;
const styles = StyleSheet.create({ chevron: { margin: -space.sm } });
const openMedication = (): void => go('Medication');

function NothingToAsk({ doses }: { doses: readonly Dose[] | undefined }): ReactNode {
  const all = useRecords(medications);
  const dates = useDates();
  const { hues } = useLook();
  const next = doses?.find(({ state }) => state === 'later');
  const low = all.filter(needsRefill).map(({ name }) => name);
  const ahead = next ? `Next at ${dates.time(next.scheduledAt)}` : 'Nothing more today';
  const facts = [
    doses && all.length > 0 ? ahead : 'Only you can see this',
    low.length > 0 && ({ text: `Refill ${listed(low)}`, tone: 'warning' } as const),
  ];
  return (
    <Rows>
      <Row
        leading={<IconTile name="medkit" hue={hues.medication} />}
        title={doses ? 'No medication due' : 'Medication'}
        detail={<Facts facts={facts} />}
        onPress={openMedication}
      />
    </Rows>
  );
}

export function DosesDueTile(): ReactNode {
  const doses = useTodaysDoses();
  const asked = dosesToAsk(doses ?? [], useDates().now);
  if (asked.length === 0) return <NothingToAsk doses={doses} />;
  const hidden = asked.length - MOST_SHOWN;
  return (
    <Stack>
      {asked.slice(0, MOST_SHOWN).map((dose) => (
        <DoseCard key={dose.id} dose={dose}>
          <RefillPill medication={dose.medication} />
          <IconButton icon="chevron-forward" label="All medication" onPress={openMedication} style={styles.chevron} />
        </DoseCard>
      ))}
      {hidden > 0 && <Button kind="quiet" label={`See ${counted(hidden, 'more dose')}`} onPress={openMedication} />}
    </Stack>
  );
}
