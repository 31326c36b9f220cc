import { mayOpen } from '@porchlight/domain/core/modules';
import type { ReactNode } from 'react';
import { IconButton, LinkButton } from '../../components/Button';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';

interface Props {
  store: string | null;
  isLabelled?: boolean;
  /** Runs first, and resolves to whether the page may be left. */
  onLeave?(): Promise<boolean>;
}

/** Leads to a store's loyalty cards, for those who may see cards. */
export function CardButton({ store, isLabelled, onLeave }: Props): ReactNode {
  const { me } = useHousehold();
  if (store === null || !mayOpen(me, 'cards')) return null;
  const label = `Card for ${store}`;
  const open = async (): Promise<unknown> => (!onLeave || (await onLeave())) && go('StoreCards', { store });
  return isLabelled ? (
    <LinkButton icon="card-outline" label="Card" spokenLabel={label} onPress={open} />
  ) : (
    <IconButton icon="card-outline" label={label} onPress={open} />
  );
}
