import { counted } from '@porchlight/domain/core/text';
import { doseLogs, medications } from '@porchlight/domain/medication/medication';
import { needsRefill } from '@porchlight/domain/medication/stock';
import { dosesToday, type Dose } from '@porchlight/domain/medication/today';
import { useMemo } from 'react';
import { useDates } from '../../state/dates';
import { useIsLoading, useRecords } from '../../state/records';

/** Undefined until the logs are in too, so that a dose that was taken never shows as due. */
export function useTodaysDoses(): Dose[] | undefined {
  const [all, logs] = [useRecords(medications), useRecords(doseLogs)];
  const isLoading = [useIsLoading(medications), useIsLoading(doseLogs)].includes(true);
  const dates = useDates();
  return useMemo(() => (isLoading ? undefined : dosesToday(all, logs, dates)), [isLoading, all, logs, dates]);
}

export function useMedicationSummary(): string {
  const all = useRecords(medications);
  const doses = useTodaysDoses() ?? [];
  const dates = useDates();
  const due = doses.filter(({ state }) => state === 'due').length;
  const low = all.filter(needsRefill).length;
  const next = doses.find(({ state }) => state === 'later');
  if (due > 0) return `${counted(due, 'dose')} due`;
  if (low > 0) return `${low} to refill`;
  if (next) return `Next at ${dates.time(next.scheduledAt)}`;
  return all.length === 0 ? 'Private to you' : 'Nothing more today';
}
