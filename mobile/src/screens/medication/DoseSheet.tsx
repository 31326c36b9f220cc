import { doseLogActions } from '@porchlight/domain/medication/actions';
import { takenAtTime } from '@porchlight/domain/medication/logging';
import { isAnswered, type DoseAnswer } from '@porchlight/domain/medication/medication';
import { MISSED_AFTER } from '@porchlight/domain/medication/schedule';
import type { Dose } from '@porchlight/domain/medication/today';
import { isoInstant, timeOf } from '@porchlight/domain/time/moments';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { TimeField } from '../../components/DateField';
import { Facts } from '../../components/Facts';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/toast';
import { useAct } from '../../state/actions';
import { useDates } from '../../state/dates';
import { AnswerButtons } from './DoseCard';
import { outcomeOf } from './doseWords';
import { useLogDose } from './useLogDose';

/** A dose that is put right long afterwards was most likely taken on time, and only not logged. */
function likelyTakenAt({ log, scheduledAt }: Dose, now: number): string {
  if (log?.action === 'taken') return log.at;
  return now < Date.parse(scheduledAt) + MISSED_AFTER ? isoInstant(now) : scheduledAt;
}

/** Answers any dose, early or late, or corrects its answer. */
export function DoseSheet({ dose, onClose }: { dose: Dose; onClose(): void }): ReactNode {
  const dates = useDates();
  const act = useAct();
  const logDose = useLogDose();
  const { medication, scheduledAt, log } = dose;
  const [takenAt, setTakenAt] = useState(likelyTakenAt(dose, dates.now));

  function answer(action: DoseAnswer): unknown {
    onClose();
    if (log?.action !== action) return logDose(dose, action, action === 'taken' ? takenAt : undefined);
    return action === 'taken' && act(doseLogActions.edit, log.id, { at: takenAt });
  }

  async function clear(): Promise<void> {
    onClose();
    if (log && (await act(doseLogActions.delete, log.id)) === null)
      toast('Answer cleared', { label: 'Undo', onPress: () => act(doseLogActions.create, log) });
  }

  const buttons = (
    <>
      <AnswerButtons onAnswer={answer} />
      {isAnswered(log) && <Button kind="danger" label="Clear this answer" onPress={clear} />}
    </>
  );
  return (
    <Sheet title={medication.name} onClose={onClose} footer={buttons}>
      <Facts lines={5} facts={[(log ?? medication).dose, dates.dayAndTime(scheduledAt), outcomeOf(dose, dates)]} />
      <TimeField
        label="If you took it, when?"
        value={timeOf(takenAt, dates.zone)}
        onChange={(time) => setTakenAt(takenAtTime(time, scheduledAt, dates))}
      />
    </Sheet>
  );
}
