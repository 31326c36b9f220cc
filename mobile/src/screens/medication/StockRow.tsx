import { inFigures } from '@porchlight/domain/core/text';
import type { Medication } from '@porchlight/domain/medication/medication';
import { needsRefill, stockLasts } from '@porchlight/domain/medication/stock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pill } from '../../components/Chip';
import { Facts } from '../../components/Facts';
import { Stack } from '../../components/layout';
import { Row } from '../../components/Row';
import { Tap } from '../../components/Tap';
import { go } from '../../navigation/go';
import { useLook } from '../../theme/look';
import { space } from '../../theme/scale';
import { Meter } from './Meter';
import { RefillSheet } from './RefillSheet';

const styles = StyleSheet.create({
  refill: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: space.sm + 2 },
});

function RefillPill({ medication }: { medication: Medication }): ReactNode {
  const { hues } = useLook();
  return needsRefill(medication) && <Pill label="Refill" hue={hues.warning} />;
}

export function StockLevel({ medication }: { medication: Medication }): ReactNode {
  const { hues } = useLook();
  const { stock, fullStock } = medication;
  const colour = hues[needsRefill(medication) ? 'warning' : 'medication'].strong;
  if (stock === null) return <Facts facts={['Not counted']} />;
  return (
    <Stack gap="xs">
      <Facts facts={[`${inFigures(stock)} left`, stockLasts(medication)]} />
      <Meter parts={[{ amount: stock, colour }]} whole={Math.max(stock, fullStock)} />
    </Stack>
  );
}

export function StockRow({ medication }: { medication: Medication }): ReactNode {
  const [isRefilling, setRefilling] = useState(false);
  const { id, name } = medication;
  return (
    <>
      <Row
        title={name}
        detail={<StockLevel medication={medication} />}
        trailing={needsRefill(medication) ? null : undefined}
        after={
          needsRefill(medication) && (
            <Tap label={`Refill ${name}`} onPress={() => setRefilling(true)} style={styles.refill}>
              <RefillPill medication={medication} />
            </Tap>
          )
        }
        onPress={() => go('MedicationDetails', { id })}
      />
      {isRefilling && <RefillSheet medication={medication} onClose={() => setRefilling(false)} />}
    </>
  );
}
