import { memberships } from '@porchlight/domain/households/household';
import { mayOpenMedication } from '@porchlight/domain/medication/access';
import { medicationActions } from '@porchlight/domain/medication/actions';
import { medications } from '@porchlight/domain/medication/medication';
import { isOnOtherClock } from '@porchlight/domain/medication/schedule';
import { isoInstant, momentOn } from '@porchlight/domain/time/moments';
import { zoneNamed } from '@porchlight/domain/time/zones';
import { useEffect, type ReactNode } from 'react';
import { QuestionSheet } from '../../components/ask';
import { toastProblem } from '../../components/toast';
import { useEngine } from '../../state/contexts';
import { useDates } from '../../state/dates';
import { useRecordsIn } from '../../state/spaceRecords';
import { useRemembered } from '../../state/useRemembered';
import { cityOf } from '../households/zoneWords';

/** Asks, once on each arrival in another time zone, whether dose times should follow the device. */
export function DoseZoneWatch(): ReactNode {
  const engine = useEngine();
  const dates = useDates();
  const here = dates.region.timeZone;
  const all = useRecordsIn(engine.userId, medications) ?? [];
  const joined = useRecordsIn(engine.userId, memberships);
  const [settledIn, setSettledIn] = useRemembered('medication.settledIn', '');
  const timed = all.filter(({ stoppedAt, times }) => stoppedAt === null && times.length > 0);
  const elsewhere = timed.filter((medication) => isOnOtherClock(medication, dates));

  // Noted so that a tablet left at home doesn't ask when the phone moves the times abroad.
  const isInStep = timed.length > 0 && elsewhere.length === 0;
  useEffect(() => {
    if (isInStep && settledIn !== here) setSettledIn(here);
  }, [isInStep, settledIn, here, setSettledIn]);

  const [example] = elsewhere;
  const time = example?.times[0];
  if (!example || !time || settledIn === here || !joined || !mayOpenMedication(joined)) return null;

  function settle(follows: boolean | undefined): void {
    setSettledIn(here);
    if (!follows) return;
    const change = { timeZone: here, at: isoInstant(dates.now) };
    for (const { id } of elsewhere)
      engine.submit(engine.userId, medicationActions.edit, id, change).catch(toastProblem);
  }

  const [from, to] = [cityOf(example.timeZone), cityOf(here)];
  const timeHere = dates.time(momentOn(dates.today, time, zoneNamed(example.timeZone)));
  const question = {
    title: `Move your doses to ${to} time?`,
    message: `Your ${dates.clock(time)} dose is on ${from} time, which is ${timeHere} here. If you move it, it will be due at ${dates.clock(time)} here. Ask a pharmacist if the gap between doses matters.`,
    answers: [{ value: true, label: `Use ${to} time` }],
    cancelLabel: `Keep ${from} time`,
  };
  return <QuestionSheet question={question} onAnswer={settle} />;
}
