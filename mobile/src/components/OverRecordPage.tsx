import type { Collection, Row } from '@porchlight/domain/core/collection';
import { use, useCallback, type ReactNode } from 'react';
import { go } from '../navigation/go';
import type { PageName } from '../navigation/section';
import { useRecord } from '../state/records';
import { BackContext } from './Page';
import { WithRecord } from './WithRecord';

interface Props<R extends Row> {
  collection: Collection<R>;
  id: string;
  list: PageName;
  children(record: R): ReactNode;
}

/** For an editor that opens from its record's own page. Once the record has gone, closing it leads to the list. */
export function OverRecordPage<R extends Row>({ list, ...editor }: Props<R>): ReactNode {
  const back = use(BackContext);
  const toList = useCallback(() => go(list), [list]);
  return (
    <BackContext value={useRecord(editor.collection, editor.id) ? back : toList}>
      <WithRecord isHeld {...editor} />
    </BackContext>
  );
}
