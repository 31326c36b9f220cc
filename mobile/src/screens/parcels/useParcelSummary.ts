import { isExpected } from '@porchlight/domain/parcels/listing';
import { parcels } from '@porchlight/domain/parcels/parcel';
import { useMemo } from 'react';
import { useRecords } from '../../state/records';

export function useParcelSummary(): string {
  const all = useRecords(parcels);
  return useMemo(() => `${all.filter(isExpected).length || 'None'} on the way`, [all]);
}
