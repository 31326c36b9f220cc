import { inFigures, listed } from '@porchlight/domain/core/text';
import type { DoseTally } from '@porchlight/domain/medication/history';
import { DOSE_ACTIONS, type Medication } from '@porchlight/domain/medication/medication';
import type { Dose } from '@porchlight/domain/medication/today';
import { dayOf } from '@porchlight/domain/time/moments';
import type { Fact } from '../../components/Facts';
import type { Dates } from '../../state/dates';

/** No limit on lines, for how much to take and when. */
export const NEVER_CUT = 0;

/** "08:00 and 20:00", by the medication's own clock. */
export function timesInWords({ times }: Medication, dates: Dates): string {
  return listed(times.map((time) => dates.clock(time))) || 'As needed';
}

/** "Yesterday", for one of last night's among today's doses. */
export function dayUnlessToday({ scheduledAt }: Dose, dates: Dates): Fact {
  return dayOf(scheduledAt, dates.zone) !== dates.today && dates.day(scheduledAt);
}

/** What became of a dose. Nothing, for one that is still to come. */
export function outcomeOf({ state, scheduledAt, log }: Dose, dates: Dates): Fact {
  if (state === 'missed') return { text: 'missed', tone: 'danger' };
  if (state === 'unlogged') return 'not logged';
  if (state === 'due') return { text: 'due now', tone: 'accent' };
  if (log?.action !== 'taken') return log?.action;
  const day = dayOf(log.at, dates.zone);
  return `taken ${day === dayOf(scheduledAt, dates.zone) ? '' : `${dates.date(day)} `}at ${dates.time(log.at)}`;
}

/** "26 taken · 1 skipped · 2 missed · 3 as needed" */
export function tallyInWords(tally: DoseTally): string {
  const part = (count: number, words: string): string => `${inFigures(count)}\u00a0${words}`;
  const scheduled = DOSE_ACTIONS.map((action) => part(tally[action], action));
  if (tally.asNeeded === 0) return scheduled.join(' · ');
  return [...(tally.total > 0 ? scheduled : []), part(tally.asNeeded, 'as\u00a0needed')].join(' · ');
}
