import { byUrgency, isExpected } from '@porchlight/domain/parcels/listing';
import { parcels } from '@porchlight/domain/parcels/parcel';
import { STAGE_NAMES, stageOf } from '@porchlight/domain/parcels/stages';
import { instantOf, isoInstant } from '@porchlight/domain/time/moments';
import { useMemo, type ReactNode } from 'react';
import { SmallTile } from '../../components/SmallTile';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useRecords } from '../../state/records';

const TILE = { icon: 'cube', hue: 'parcels', label: 'Parcels' } as const;

/** The most pressing of the parcels that are on their way or came today. */
export function ParcelsTile(): ReactNode {
  const all = useRecords(parcels);
  const { today, zone } = useDates();
  const midnight = isoInstant(instantOf(today, zone));
  const current = useMemo(
    () => all.filter((parcel) => isExpected(parcel) || parcel.statusAt >= midnight).sort(byUrgency),
    [all, midnight],
  );
  const [first, second] = current;
  if (!first)
    return <SmallTile {...TILE} title="None on the way" detail="Add a parcel" onPress={() => go('Parcels')} />;
  return (
    <SmallTile
      {...TILE}
      title={STAGE_NAMES[stageOf(first)]}
      detail={first.label}
      onPress={() => (second ? go('Parcels') : go('Parcel', { id: first.id }))}
    />
  );
}
