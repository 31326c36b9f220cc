import {
  awaitingBooster,
  lastGivenFirst,
  vaccines,
  type DueVaccine,
  type Vaccine,
} from '@porchlight/domain/pets/vaccine';
import { lastWeighedFirst, weightEntries, type WeightEntry } from '@porchlight/domain/pets/weight';
import { useMemo } from 'react';
import { useRecords } from '../../state/records';

/** `given` is newest first, and `due` soonest first. */
export function useVaccinesOf(petId: string): { given: Vaccine[]; due: DueVaccine[] } {
  const all = useRecords(vaccines);
  return useMemo(() => {
    const given = all.filter((vaccine) => vaccine.petId === petId).sort(lastGivenFirst);
    return { given, due: awaitingBooster(given) };
  }, [all, petId]);
}

/** Newest first. */
export function useWeightsOf(petId: string): WeightEntry[] {
  const all = useRecords(weightEntries);
  return useMemo(() => all.filter((entry) => entry.petId === petId).sort(lastWeighedFirst), [all, petId]);
}
