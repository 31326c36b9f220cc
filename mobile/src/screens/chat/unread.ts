import { chatBookmarks, messages, type Message } from '@porchlight/domain/chat/message';
import { unreadBy } from '@porchlight/domain/chat/thread';
import { shorten } from '@porchlight/domain/core/text';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useDevice, useEngine } from '../../state/contexts';
import { useHousehold } from '../../state/household';
import { useIsLoading, useRecords } from '../../state/records';
import { useRecordsIn } from '../../state/spaceRecords';
import { useSpaceChanges } from '../../state/useSpaceChanges';
import { useNameOf } from './useNameOf';

const START_UP_SETTLES_IN_MS = 1000;

/** Empty until something has loaded the messages, which this doesn't do. */
export function useUnread(): Message[] {
  const { spaces } = useEngine();
  const { household, me } = useHousehold();
  const all = useSyncExternalStore(useSpaceChanges(), () => spaces.get(household.id)?.peek(messages));
  const bookmarks = useRecordsIn(household.id, chatBookmarks);
  return useMemo(() => (all && bookmarks ? unreadBy(me, all, bookmarks[0]) : []), [me, all, bookmarks]);
}

/** The tab bar asks from the first frame, and years of messages must not hold up Home. */
export function useUnreadCount(): number {
  const { spaces } = useEngine();
  const { clock } = useDevice();
  const { id } = useHousehold().household;
  useEffect(() => clock.after(START_UP_SETTLES_IN_MS, () => void spaces.get(id)?.read(messages)), [clock, spaces, id]);
  return useUnread().length;
}

function newestStanding(all: readonly Message[]): Message | undefined {
  let newest: Message | undefined;
  for (const message of all) if (!message.deleted && message.seq > (newest?.seq ?? 0)) newest = message;
  return newest;
}

export function useChatSummary(): string {
  const all = useRecords(messages);
  const isLoading = useIsLoading(messages);
  const nameOf = useNameOf();
  const newest = useMemo(() => newestStanding(all), [all]);
  if (newest) return `${nameOf(newest.authorId)}: ${shorten(newest.text, 60)}`;
  return isLoading ? 'Catching up…' : 'No messages yet';
}
