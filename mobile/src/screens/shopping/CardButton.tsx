import { mayOpen } from '@porchlight/domain/core/modules';
import type { ReactNode } from 'react';
import { IconButton, LinkButton } from '../../components/Button';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';

/** Leads to a store's loyalty cards, for those who may see cards. */
export function CardButton({ store, isLabelled }: { store: string | null; isLabelled?: boolean }): ReactNode {
  const { me } = useHousehold();
  if (store === null || !mayOpen(me, 'cards')) return null;
  const label = `Card for ${store}`;
  const open = (): void => go('StoreCards', { store });
  return isLabelled ? (
    <LinkButton icon="card-outline" label="Card" spokenLabel={label} onPress={open} />
  ) : (
    <IconButton icon="card-outline" label={label} onPress={open} />
  );
}
