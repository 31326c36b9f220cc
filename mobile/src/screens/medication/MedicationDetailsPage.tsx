import { shorten } from '@porchlight/domain/core/text';
import { medicationActions } from '@porchlight/domain/medication/actions';
import { medications, type Medication } from '@porchlight/domain/medication/medication';
import { isOnOtherClock } from '@porchlight/domain/medication/schedule';
import { needsRefill } from '@porchlight/domain/medication/stock';
import { isoInstant } from '@porchlight/domain/time/moments';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Button, RoundButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Columns } from '../../components/layout';
import { BackContext, Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { toast } from '../../components/toast';
import { WithRecord } from '../../components/WithRecord';
import { go } from '../../navigation/go';
import { useAct } from '../../state/actions';
import { useDevice } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useRecord } from '../../state/records';
import { cityOf } from '../households/zoneWords';
import { DoseHistoryList } from './DoseHistoryList';
import { timesInWords } from './doseWords';
import { RefillSheet } from './RefillSheet';
import { StockLevel } from './StockRow';
import { useTapToLog } from './useLogDose';

const BUTTON_WIDTH = 150;

function WhileTaking({ medication }: { medication: Medication }): ReactNode {
  const act = useAct();
  const logDose = useTapToLog();
  const dates = useDates();
  const { clock } = useDevice();
  const [isRefilling, setRefilling] = useState(false);
  const { id, name, times, timeZone } = medication;
  const daily = isOnOtherClock(medication, dates) ? `Every day, ${cityOf(timeZone)} time` : 'Every day';

  async function stop(): Promise<void> {
    if (await act(medicationActions.stop, id, { at: isoInstant(clock.now()) }))
      toast(`Stopped: ${shorten(name, 40)}`, { label: 'Undo', onPress: () => act(medicationActions.resume, id) });
  }

  return (
    <>
      <Rows>
        <Row
          icon="alarm-outline"
          title={timesInWords(medication, dates)}
          detail={times.length > 0 ? daily : 'No reminders'}
        />
        <Row
          icon="cube-outline"
          title="Stock"
          detail={<StockLevel medication={medication} />}
          trailing={
            <Button
              kind={needsRefill(medication) ? 'primary' : 'quiet'}
              label="Refill"
              onPress={() => setRefilling(true)}
            />
          }
        />
      </Rows>
      <Columns least={BUTTON_WIDTH}>
        <Button
          kind="quiet"
          label={times.length > 0 ? 'Log an extra dose' : 'Log a dose'}
          onPress={() => logDose({ medication }, 'taken')}
        />
        <Button kind="quiet" label="Stop taking" onPress={stop} />
      </Columns>
      {isRefilling && <RefillSheet medication={medication} onClose={() => setRefilling(false)} />}
    </>
  );
}

function MedicationDetails({ medication }: { medication: Medication }): ReactNode {
  const act = useAct();
  const dates = useDates();
  const alone = useMemo(() => [medication], [medication]);
  const { id, name, dose, stoppedAt } = medication;

  const edit = (
    <RoundButton icon="create-outline" label="Edit medication" onPress={() => go('EditMedication', { id })} />
  );
  return (
    <Page title={name} subtitle={<Facts facts={[dose]} lines={4} />} actions={edit} isFixed>
      <DoseHistoryList of={alone}>
        {stoppedAt === null ? (
          <WhileTaking medication={medication} />
        ) : (
          <>
            <Callout
              kind="quiet"
              icon="pause-circle-outline"
              lead={`Stopped ${dates.ago(stoppedAt)}.`}
              text="It has no reminders, and its history is kept."
            />
            <Button kind="quiet" label="Start taking again" onPress={() => act(medicationActions.resume, id)} />
          </>
        )}
      </DoseHistoryList>
    </Page>
  );
}

export function MedicationDetailsPage({ id }: { id: string }): ReactNode {
  const onBack = use(BackContext);
  const exists = useRecord(medications, id) !== undefined;
  const [hasExisted, setHasExisted] = useState(exists);
  if (exists && !hasExisted) setHasExisted(true);
  // Deleting it in the editor leads back to the list, and not to a page about nothing.
  const shouldLeave = useIsFocused() && hasExisted && !exists;
  useEffect(() => {
    if (shouldLeave) onBack?.();
  }, [shouldLeave, onBack]);
  return (
    <WithRecord collection={medications} id={id}>
      {(medication) => <MedicationDetails medication={medication} />}
    </WithRecord>
  );
}
