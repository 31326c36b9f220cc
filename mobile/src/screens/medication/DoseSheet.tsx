import { doseLogActions } from '@porchlight/domain/medication/actions';
import { takenAtTime } from '@porchlight/domain/medication/logging';
import { isAnswered, type DoseAnswer } from '@porchlight/domain/medication/medication';
import { MISSED_AFTER } from '@porchlight/domain/medication/schedule';
import { doseAt, type Dose } from '@porchlight/domain/medication/today';
import { isoInstant, timeOf } from '@porchlight/domain/time/moments';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { TimeField } from '../../components/DateField';
import { Facts } from '../../components/Facts';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/toast';
import { useAct } from '../../state/actions';
import { useDates } from '../../state/dates';
import { useFieldChecks } from '../../state/fieldChecks';
import { AnswerButtons } from './DoseCard';
import { NEVER_CUT, outcomeOf } from './doseWords';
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
  const checks = useFieldChecks();
  const logDose = useLogDose();
  const { medication, scheduledAt, log } = dose;
  const [time, setTime] = useState<string>();
  const likely = likelyTakenAt(dose, dates.now);
  const takenAt = time === undefined ? likely : takenAtTime(time, scheduledAt, dates);

  function answer(action: DoseAnswer): unknown {
    const at = action === 'taken' ? takenAt : undefined;
    if (at === null || (action === 'taken' && !checks.pass())) return;
    onClose();
    if (log?.action !== action) return logDose(dose, action, at);
    return at !== undefined && act(doseLogActions.edit, log.id, { at });
  }

  async function clear(): Promise<void> {
    onClose();
    if (!log) return;
    // One that is past its two hours goes straight back to missed, and so keeps the dose that was prescribed then.
    const isOverdue = doseAt(medication, scheduledAt, [], dates.now)?.state === 'missed';
    const cleared = isOverdue
      ? act(doseLogActions.edit, log.id, { action: 'missed' })
      : act(doseLogActions.delete, log.id);
    if ((await cleared) !== undefined)
      toast('Answer cleared', { label: 'Undo', onPress: () => act(doseLogActions.create, log) });
  }

  const buttons = (
    <>
      {log?.asNeeded ? <Button label="Save" onPress={() => answer('taken')} /> : <AnswerButtons onAnswer={answer} />}
      {isAnswered(log) && <Button kind="danger" label="Clear this answer" onPress={clear} />}
    </>
  );
  return (
    <Sheet title={medication.name} onClose={onClose} footer={buttons} checks={checks}>
      <Facts
        lines={NEVER_CUT}
        facts={[(log ?? medication).dose, dates.dayAndTime(scheduledAt), outcomeOf(dose, dates)]}
      />
      <TimeField
        label={log?.asNeeded ? 'When did you take it?' : 'If you took it, when?'}
        value={time ?? timeOf(likely, dates.zone)}
        error={takenAt === null ? 'That time is still to come.' : undefined}
        onChange={setTime}
      />
    </Sheet>
  );
}
