import { shorten } from '@porchlight/domain/core/text';
import { medicationActions } from '@porchlight/domain/medication/actions';
import { medications, type Medication } from '@porchlight/domain/medication/medication';
import { isOnOtherClock } from '@porchlight/domain/medication/schedule';
import { needsRefill } from '@porchlight/domain/medication/stock';
import { isoInstant } from '@porchlight/domain/time/moments';
import { use, useMemo, useState, type ReactNode } from 'react';
import { confirmFirst } from '../../components/ask';
import { Button, RoundButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Rows } from '../../components/Card';
import { Columns } from '../../components/layout';
import { BackContext, Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { toast } from '../../components/toast';
import { WithRecord } from '../../components/WithRecord';
import { go } from '../../navigation/go';
import { useAct } from '../../state/actions';
import { useDevice } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { DoseHistoryList } from './DoseHistoryList';
import { placeOf, timesInWords } from './doseWords';
import { RefillSheet } from './RefillSheet';
import { StockLevel } from './StockRow';
import { useLogDose } from './useLogDose';

const BUTTON_WIDTH = 150;

function WhileTaking({ medication }: { medication: Medication }): ReactNode {
  const act = useAct();
  const logDose = useLogDose();
  const dates = useDates();
  const { clock } = useDevice();
  const [isRefilling, setRefilling] = useState(false);
  const { id, name, times, timeZone } = medication;
  const daily = isOnOtherClock(medication, dates) ? `Every day, ${placeOf(timeZone)} time` : 'Every day';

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
  const onBack = use(BackContext);
  const alone = useMemo(() => [medication], [medication]);
  const { id, name, dose, stoppedAt } = medication;

  async function remove(): Promise<void> {
    const instead = stoppedAt === null ? ' To keep the history, choose Stop taking instead.' : '';
    if (!(await confirmFirst('Delete this medication?', `“${name}” and all its history will go.${instead}`, 'Delete')))
      return;
    if ((await act(medicationActions.delete, id)) === null) onBack?.();
  }

  const actions = (
    <>
      <RoundButton icon="trash-outline" label="Delete medication" onPress={remove} />
      <RoundButton icon="create-outline" label="Edit medication" onPress={() => go('EditMedication', { id })} />
    </>
  );
  return (
    <Page title={name} subtitle={dose} actions={actions} isFixed>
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
  return (
    <WithRecord collection={medications} id={id}>
      {(medication) => <MedicationDetails medication={medication} />}
    </WithRecord>
  );
}
