import { capitalised, shorten } from '@porchlight/domain/core/text';
import { doseLogActions, medicationActions } from '@porchlight/domain/medication/actions';
import { doseLogId, type DoseAnswer } from '@porchlight/domain/medication/medication';
import { needsRefill } from '@porchlight/domain/medication/stock';
import type { Dose } from '@porchlight/domain/medication/today';
import { isoInstant } from '@porchlight/domain/time/moments';
import { toast } from '../../components/toast';
import { useAct } from '../../state/actions';
import { useDevice } from '../../state/contexts';
import { useSingleTap } from './useSingleTap';

/** With no `scheduledAt`, it is a dose outside the schedule, at this moment. */
type Answerable = Pick<Dose, 'medication'> & Partial<Dose>;

/** Logs or corrects a dose, and offers Undo. */
export function useLogDose(): (dose: Answerable, action: DoseAnswer, at?: string) => Promise<void> {
  const act = useAct();
  const { clock } = useDevice();
  return async (dose, action, at = isoInstant(clock.now())) => {
    const { medication, scheduledAt = at, log } = dose;
    const asNeeded = dose.scheduledAt === undefined;
    const after = await act(medicationActions.log, medication.id, { scheduledAt, action, at, asNeeded });
    if (!after) return;
    const undo = (): unknown =>
      log
        ? act(medicationActions.log, medication.id, { scheduledAt, action: log.action, at: log.at })
        : act(doseLogActions.delete, doseLogId(medication, scheduledAt));
    const warning = action === 'taken' && needsRefill(after) ? `. Time to refill.` : '';
    toast(`${capitalised(action)}: ${shorten(medication.name, 40)}${warning}`, { label: 'Undo', onPress: undo });
  };
}

/** For buttons that log at a touch. */
export function useTapToLog(): (dose: Answerable, action: DoseAnswer) => unknown {
  const logDose = useLogDose();
  const once = useSingleTap();
  return (dose, action) => once(() => logDose(dose, action));
}
