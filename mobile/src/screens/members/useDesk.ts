import { useMemo } from 'react';
import { HouseholdDesk } from '../../api/households';
import { useEngine } from '../../state/contexts';
import { useHousehold } from '../../state/household';

export function useDesk(): HouseholdDesk {
  const engine = useEngine();
  const { id } = useHousehold().household;
  return useMemo(() => new HouseholdDesk(engine, id), [engine, id]);
}
