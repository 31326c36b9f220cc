import type { Collection, Row } from '@porchlight/domain/core/collection';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useEngine } from './contexts';
import { useHousehold } from './household';
import { useIsWhole, useRecordsIn } from './spaceRecords';

const NONE: readonly never[] = [];

function useSpaceId(collection: Collection): string {
  const { household, me } = useHousehold();
  return collection.space === 'user' ? me.id : household.id;
}

/** A collection in the open household, or in the person's own space, live and with unsent changes applied. */
export function useRecords<R extends Row>(collection: Collection<R>): readonly R[] {
  return useRecordsIn(useSpaceId(collection), collection) ?? NONE;
}

export function useRecord<R extends Row>(collection: Collection<R>, id: string | null | undefined): R | undefined {
  const all = useRecords(collection);
  return useMemo(
    () => (id ? all.find((row) => row.id === id || collection.aliases?.(row).includes(id)) : undefined),
    [all, collection, id],
  );
}

/** True while an empty list may only mean that its records haven't arrived. With no connection, nobody is kept waiting. */
export function useIsLoading(collection: Collection): boolean {
  const spaceId = useSpaceId(collection);
  const rows = useRecordsIn(spaceId, collection);
  const isWhole = useIsWhole(spaceId);
  const isRetrying = useStore(useEngine().health, (health) => health.isRetrying);
  return rows === undefined || (rows.length === 0 && !isWhole && !isRetrying);
}
