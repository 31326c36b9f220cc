import { counted, listed } from '@porchlight/domain/core/text';
import { medications } from '@porchlight/domain/medication/medication';
import { needsRefill } from '@porchlight/domain/medication/stock';
import { dosesToAsk, type Dose } from '@porchlight/domain/medication/today';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Facts, type Fact } from '../../components/Facts';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useRecords } from '../../state/records';
import { useLook } from '../../theme/look';
import { space } from '../../theme/scale';
import { useIsCramped } from '../../theme/useIsCramped';
import { DoseSheet } from './DoseSheet';
import { NEVER_CUT, outcomeOf } from './doseWords';
import { useLogDose } from './useLogDose';
import { useTodaysDoses } from './useTodaysDoses';

const MOST_SHOWN = 2;
const styles = StyleSheet.create({
  mark: { marginLeft: space.sm, marginRight: space.xs + 2 },
  beside: { marginRight: space.sm },
  below: { padding: space.md, paddingTop: 0 },
});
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

/** One tap says that it was taken. Pressing its name offers Skipped, or another time. */
function DueRow({ dose }: { dose: Dose }): ReactNode {
  const dates = useDates();
  const { hues } = useLook();
  const isCramped = useIsCramped();
  const logDose = useLogDose();
  const [isAnswering, setAnswering] = useState(false);
  const { medication, state } = dose;
  const time = dates.time(dose.scheduledAt);
  const facts: Fact[] = [
    medication.dose,
    state === 'later' ? `due ${time}` : time,
    outcomeOf(dose, dates),
    needsRefill(medication) && { text: 'Refill', tone: 'warning' },
  ];
  const taken = (
    <View style={isCramped ? styles.below : styles.beside}>
      <Button kind="pill" label="Taken" onPress={() => logDose(dose, 'taken')} />
    </View>
  );
  return (
    <View role="group" aria-label={`${medication.name} at ${time}`}>
      <Row
        before={
          <IconButton label="All medication" onPress={openMedication} style={styles.mark}>
            <IconTile name="medkit" hue={hues.medication} />
          </IconButton>
        }
        title={medication.name}
        detail={<Facts lines={NEVER_CUT} facts={facts} />}
        trailing={null}
        after={!isCramped && taken}
        onPress={() => setAnswering(true)}
      />
      {isCramped && taken}
      {isAnswering && <DoseSheet dose={dose} onClose={() => setAnswering(false)} />}
    </View>
  );
}

export function DosesDueTile(): ReactNode {
  const doses = useTodaysDoses();
  const asked = dosesToAsk(doses ?? [], useDates().now);
  if (asked.length === 0) return <NothingToAsk doses={doses} />;
  const hidden = asked.length - MOST_SHOWN;
  return (
    <Rows>
      {asked.slice(0, MOST_SHOWN).map((dose) => (
        <DueRow key={dose.id} dose={dose} />
      ))}
      {hidden > 0 && <Button kind="plain" label={`See ${counted(hidden, 'more dose')}`} onPress={openMedication} />}
    </Rows>
  );
}
