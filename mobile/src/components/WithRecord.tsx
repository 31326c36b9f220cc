import type { Collection, Row } from '@porchlight/domain/core/collection';
import { capitalised } from '@porchlight/domain/core/text';
import { useState, type ReactNode } from 'react';
import { useIsLoading, useRecord } from '../state/records';
import { EmptyView, Skeleton } from './EmptyView';
import { Page } from './Page';

interface Props<R extends Row> {
  collection: Collection<R>;
  id: string;
  /** For an editor: if the record is deleted meanwhile, its last copy stays, and so does what was typed. */
  isHeld?: boolean;
  children(record: R): ReactNode;
}

/** Shows a page about one record once it has loaded, or says that it has gone. */
export function WithRecord<R extends Row>({ collection, id, isHeld, children }: Props<R>): ReactNode {
  const live = useRecord(collection, id);
  const isLoading = useIsLoading(collection);
  const [last, setLast] = useState(live);
  if (live && live !== last) setLast(live);
  const record = live ?? (isHeld ? last : undefined);
  if (record) return children(record);
  return (
    <Page title={capitalised(collection.noun)}>
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyView icon="search-outline" title="This is no longer here" hint="Someone may have deleted it." />
      )}
    </Page>
  );
}
