import { capitalised, counted } from '@porchlight/domain/core/text';
import { urgencyOf, type DueVaccine } from '@porchlight/domain/pets/vaccine';
import { daysBetween } from '@porchlight/domain/time/moments';
import type { ReactNode } from 'react';
import { briefly } from '../../components/briefly';
import { Pill } from '../../components/Chip';
import { Inline } from '../../components/layout';
import { useDates, type Dates } from '../../state/dates';
import { useLook } from '../../theme/look';

const HUES = { overdue: 'danger', soon: 'warning', later: 'good' } as const;

function dueInWords({ nextDue }: DueVaccine, dates: Dates): string {
  const days = daysBetween(dates.today, nextDue);
  if (days < -60) return `overdue since ${dates.month(nextDue, 'short')}`;
  if (days < 0) return `${counted(-days, 'day')} overdue`;
  return `due ${days < 2 ? dates.day(nextDue).toLowerCase() : dates.date(nextDue)}`;
}

export function DuePill({ vaccine, isNamed }: { vaccine: DueVaccine; isNamed?: boolean }): ReactNode {
  const dates = useDates();
  const { hues } = useLook();
  const urgency = urgencyOf(vaccine, dates.today);
  const words = dueInWords(vaccine, dates);
  const named = urgency === 'later' ? 'Vaccines up to date' : `${briefly(vaccine.name)} ${words}`;
  return (
    <Inline>
      <Pill label={isNamed ? named : capitalised(words)} hue={hues[HUES[urgency]]} />
    </Inline>
  );
}
