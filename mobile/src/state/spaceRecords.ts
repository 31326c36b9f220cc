import { DEFAULT_PREFS, profiles, type Profile } from '@porchlight/domain/account/profile';
import type { Collection, Row } from '@porchlight/domain/core/collection';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useEngine, useVisit } from './contexts';
import { useSpaceChanges } from './useSpaceChanges';

/** A collection in any of the person's spaces, live. Undefined until it has been read from the device. */
export function useRecordsIn<R extends Row>(spaceId: string, collection: Collection<R>): readonly R[] | undefined {
  const { spaces } = useEngine();
  const subscribe = useSpaceChanges();
  const replica = useSyncExternalStore(subscribe, () => spaces.get(spaceId));
  useEffect(() => void replica?.read(collection), [replica, collection]);
  return useSyncExternalStore(subscribe, () => replica?.peek(collection));
}

/** False until a space's first sync has finished. */
export function useIsWhole(spaceId: string): boolean {
  const { spaces } = useEngine();
  return useSyncExternalStore(useSpaceChanges(), () => spaces.get(spaceId)?.cache.isWhole ?? false);
}

export function useProfile(): Profile {
  const { user } = useVisit().account;
  const stored = useRecordsIn(user.id, profiles)?.[0];
  return useMemo(() => ({ ...user, ...stored, prefs: { ...DEFAULT_PREFS, ...stored?.prefs } }), [user, stored]);
}
