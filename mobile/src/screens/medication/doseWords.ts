import { listed } from '@porchlight/domain/core/text';
import type { DoseTally } from '@porchlight/domain/medication/history';
import { DOSE_ACTIONS, type Medication } from '@porchlight/domain/medication/medication';
import type { Dose } from '@porchlight/domain/medication/today';
import { dayOf } from '@porchlight/domain/time/moments';
import type { Fact } from '../../components/Facts';
import type { Dates } from '../../state/dates';

/** "08:00 and 20:00", by the medication's own clock. */
export function timesInWords({ times }: Medication, dates: Dates): string {
  return listed(times.map((time) => dates.clock(time))) || 'As needed';
}

/** "New York" for America/New_York. */
export function placeOf(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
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

/** "26 taken · 1 skipped · 2 missed" */
export function tallyInWords(tally: DoseTally): string {
  return DOSE_ACTIONS.map((action) => `${tally[action].toLocaleString('en-GB')}\u00a0${action}`).join(' · ');
}
