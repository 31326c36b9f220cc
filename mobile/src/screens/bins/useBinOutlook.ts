import { binTypes } from '@porchlight/domain/bins/binType';
import { binOutlook } from '@porchlight/domain/bins/pickups';
import { counted } from '@porchlight/domain/core/text';
import { daysBetween } from '@porchlight/domain/time/moments';
import { useMemo } from 'react';
import { briefly } from '../../components/briefly';
import { useDates } from '../../state/dates';
import { useRecords } from '../../state/records';

export function useBinOutlook(): ReturnType<typeof binOutlook> {
  const bins = useRecords(binTypes);
  const dates = useDates();
  return useMemo(() => binOutlook(bins, dates), [bins, dates]);
}

/** "Recycling tonight", or "2 bins on Friday". */
export function useBinSummary(): string {
  const { next } = useBinOutlook();
  const dates = useDates();
  if (!next) return 'No collections';
  const { day, pickups } = next;
  const away = daysBetween(dates.today, day);
  const when = ['today', 'tonight'][away] ?? `on ${away < 7 ? dates.weekday(day) : dates.date(day)}`;
  return `${pickups.length > 1 ? counted(pickups.length, 'bin') : briefly(pickups[0].bin.name)} ${when}`;
}
