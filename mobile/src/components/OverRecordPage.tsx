import { mayChange } from '@porchlight/domain/core/action';
import type { Collection, Row } from '@porchlight/domain/core/collection';
import { capitalised } from '@porchlight/domain/core/text';
import { use, useCallback, type ReactNode } from 'react';
import { go } from '../navigation/go';
import type { PageName } from '../navigation/section';
import { useHousehold } from '../state/household';
import { useRecord } from '../state/records';
import { NotAvailable } from './NotAvailable';
import { OnceAllowed } from './OnceAllowed';
import { BackContext } from './Page';
import { WithRecord } from './WithRecord';

interface Props<R extends Row> {
  collection: Collection<R>;
  id: string;
  list: PageName;
  children(record: R): ReactNode;
}

/** For an editor that opens from its record's own page. Once the record has gone, closing it leads to the list. */
export function OverRecordPage<R extends Row>({ collection, id, list, children }: Props<R>): ReactNode {
  const back = use(BackContext);
  const toList = useCallback(() => go(list), [list]);
  const { me } = useHousehold();
  const record = useRecord(collection, id);
  const refusal = (
    <NotAvailable title={capitalised(collection.noun)} hint="You can only change what you added yourself." />
  );
  return (
    <BackContext value={record ? back : toList}>
      <WithRecord isHeld collection={collection} id={id}>
        {(held) => (
          <OnceAllowed isAllowed={mayChange(me, collection, held)} otherwise={refusal}>
            {children(held)}
          </OnceAllowed>
        )}
      </WithRecord>
    </BackContext>
  );
}
