import { bookmarkActions } from '@porchlight/domain/chat/actions';
import { useEffect, useState } from 'react';
import { useAct } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { useIsWhole } from '../../state/spaceRecords';
import { useIsInFront } from '../../state/useIsInFront';
import { threadsInView } from '../../notifications/announcer';
import { useUnread } from './unread';

/** Moves the bookmark while the newest message can be seen. `firstUnreadId` stays put, to show where the news began. */
export function useReading(isAtNewest: boolean): { unreadCount: number; firstUnreadId: string | undefined } {
  const act = useAct();
  const { id: householdId } = useHousehold().household;
  const isInFront = useIsInFront();
  const isReading = useIsWhole(householdId) && isInFront && isAtNewest;
  const unread = useUnread();
  const [oldestId, newestSeq] = [unread[0]?.id, unread.at(-1)?.seq];
  const [firstUnreadId, setFirstUnreadId] = useState(oldestId);
  if (!isReading && oldestId && oldestId !== firstUnreadId) setFirstUnreadId(oldestId);

  useEffect(() => {
    if (isInFront) threadsInView.add(householdId);
    return () => void threadsInView.delete(householdId);
  }, [isInFront, householdId]);

  useEffect(() => {
    if (isReading && newestSeq !== undefined) void act(bookmarkActions.move, { seq: newestSeq });
  }, [act, isReading, newestSeq]);

  return { unreadCount: unread.length, firstUnreadId };
}
