import { byName, counted, listed } from '@porchlight/domain/core/text';
import { pets } from '@porchlight/domain/pets/pet';
import { awaitingBooster, urgencyOf, vaccines } from '@porchlight/domain/pets/vaccine';
import { useMemo } from 'react';
import { useDates } from '../../state/dates';
import { useRecords } from '../../state/records';

export function usePetSummary(): string {
  const [all, given] = [useRecords(pets), useRecords(vaccines)];
  const { today } = useDates();
  return useMemo(() => {
    const urgencies = awaitingBooster(given).map((vaccine) => urgencyOf(vaccine, today));
    const [overdue, soon] = ['overdue', 'soon'].map((urgency) => urgencies.filter((each) => each === urgency).length);
    if (overdue) return `${counted(overdue, 'vaccine')} overdue`;
    if (soon) return `${counted(soon, 'vaccine')} due soon`;
    if (all.length > 2) return counted(all.length, 'pet');
    return listed([...all].sort(byName).map(({ name }) => name)) || 'No pets yet';
  }, [all, given, today]);
}
