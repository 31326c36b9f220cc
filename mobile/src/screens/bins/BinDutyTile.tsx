import { binTypes } from '@porchlight/domain/bins/binType';
import type { ReactNode } from 'react';
import { SmallTile } from '../../components/SmallTile';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { useIsLoading } from '../../state/records';
import { turnInWords } from './binWords';
import { useBinOutlook, useBinSummary } from './useBinOutlook';

export function BinDutyTile(): ReactNode {
  const home = useHousehold();
  const { next } = useBinOutlook();
  const summary = useBinSummary();
  const isLoading = useIsLoading(binTypes);
  const whenNone = home.me.role === 'admin' ? 'Add your bins' : 'Nothing to put out';
  const detail = next ? (turnInWords(next.pickups, home) ?? 'Nobody on duty') : whenNone;
  return (
    <SmallTile
      icon="trash"
      hue="bins"
      label="Bin duty"
      title={isLoading ? '…' : summary}
      detail={isLoading ? ' ' : detail}
      onPress={() => go('Bins')}
    />
  );
}
