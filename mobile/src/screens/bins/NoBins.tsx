import { binTypes } from '@porchlight/domain/bins/binType';
import type { ReactNode } from 'react';
import { EmptyView, Skeleton } from '../../components/EmptyView';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { useIsLoading } from '../../state/records';

export const ADD_BIN = { label: 'Add bin', onPress: () => go('NewBin') };

export function NoBins(): ReactNode {
  const isAdmin = useHousehold().me.role === 'admin';
  if (useIsLoading(binTypes)) return <Skeleton />;
  return (
    <EmptyView
      icon="trash"
      hue="bins"
      title="No bins yet"
      hint={isAdmin ? 'Add a bin, and never miss its day.' : 'An administrator can add your bins.'}
      action={isAdmin ? ADD_BIN : undefined}
    />
  );
}
