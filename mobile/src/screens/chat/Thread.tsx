import { messages, type Message } from '@porchlight/domain/chat/message';
import { polls } from '@porchlight/domain/chat/poll';
import { inThreadOrder } from '@porchlight/domain/chat/thread';
import { counted } from '@porchlight/domain/core/text';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useImperativeHandle, useMemo, useRef, useState, type ReactNode, type Ref } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { Button, IconButton } from '../../components/Button';
import { OrderedCell } from '../../components/OrderedCell';
import { useDevice } from '../../state/contexts';
import { useRecords } from '../../state/records';
import { themed } from '../../theme/look';
import { shadow, space } from '../../theme/scale';
import { MessageSheet } from './MessageSheet';
import { ThreadLine } from './ThreadLine';
import { useReading } from './useReading';

/** Within this share of a screen from the end, the thread follows new messages. */
const NEAR_THE_END = 0.2;
const KEEPING_PLACE = {
  autoscrollToBottomThreshold: NEAR_THE_END,
  animateAutoScrollToBottom: false,
};
const LIT_FOR_MS = 2000;
const PAGE = 100;

const useStyles = themed(({ colours }) => ({
  content: { paddingBottom: space.md },
  toNewest: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
  raised: { backgroundColor: colours.raised, boxShadow: shadow.floating },
}));

function isNearTheEnd({ contentSize, contentOffset, layoutMeasurement: { height } }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y - height <= height * NEAR_THE_END;
}

/** From the newest backwards, which is where a quoted message nearly always is. */
function placeOf(thread: readonly Message[], id: string | null): number {
  return id === null ? -1 : thread.findLastIndex((message) => message.id === id);
}

/** FlashList places every row that it is given, so it gets older messages a page at a time. */
function pageBefore(place: number): number {
  return Math.max(0, place - PAGE);
}

function isOnScreen(list: FlashListRef<Message> | null, index: number): boolean {
  if (index < 0 || !list?.getLayout(index)) return false;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return startIndex <= index && index <= endIndex;
}

export interface ThreadHandle {
  showNewest(): void;
}

export function Thread({
  handle,
  onReply,
}: {
  handle: Ref<ThreadHandle>;
  onReply(messageId: string): void;
}): ReactNode {
  const styles = useStyles();
  const { clock } = useDevice();
  const [all, allPolls] = [useRecords(messages), useRecords(polls)];
  const thread = useMemo(() => inThreadOrder(all), [all]);
  const pollsById = useMemo(() => new Map(allPolls.map((poll) => [poll.messageId, poll])), [allPolls]);
  const list = useRef<FlashListRef<Message>>(null);
  // FlashList only estimates where a far row is, so a jump starts the list afresh with that row first.
  const [start, setStart] = useState({ count: 0, isFromBottom: true });
  const [leftOut, setLeftOut] = useState(() => pageBefore(thread.length));
  const listed = useMemo(() => thread.slice(leftOut < thread.length ? leftOut : 0), [thread, leftOut]);
  const offset = thread.length - listed.length;
  const [isAtNewest, setAtNewest] = useState(true);
  const [openId, setOpenId] = useState<string | null>(null);
  const [litId, setLitId] = useState<string | null>(null);
  const { unreadCount, firstUnreadId } = useReading(isAtNewest);
  const open = thread[placeOf(thread, openId)];

  /** At a place in the thread or, without one, at the newest message. */
  function startAt(place?: number): void {
    setLeftOut(place ?? pageBefore(thread.length));
    setStart({ count: start.count + 1, isFromBottom: place === undefined });
    setAtNewest(place === undefined);
  }

  function showNewest(): void {
    if (isOnScreen(list.current, listed.length - 1)) void list.current?.scrollToEnd({ animated: false });
    else if (!isAtNewest) startAt();
  }
  useImperativeHandle(handle, () => ({ showNewest }));

  const goTo = useLatestCallback((id: string): void => {
    setLitId(id);
    const place = placeOf(thread, id);
    // With the one before it on the screen, its top is too.
    if (!isOnScreen(list.current, Math.max(0, place - 1) - offset)) startAt(place);
  });
  useEffect(() => (litId ? clock.after(LIT_FOR_MS, () => setLitId(null)) : undefined), [clock, litId]);

  function follow(scroll: NativeScrollEvent): void {
    setAtNewest(isNearTheEnd(scroll));
    // `onStartReached` would also fire as the list is first drawn.
    if (scroll.contentOffset.y < 2 * scroll.layoutMeasurement.height) setLeftOut(pageBefore(offset));
  }

  return (
    <>
      <FlashList
        key={start.count}
        ref={list}
        onLoad={() => start.isFromBottom || setLeftOut(pageBefore(offset))}
        data={listed}
        keyExtractor={({ id }) => id}
        CellRendererComponent={OrderedCell}
        renderItem={({ item: message, index }) => (
          <ThreadLine
            message={message}
            earlier={thread[offset + index - 1]}
            later={thread[offset + index + 1]}
            original={thread[placeOf(thread, message.replyToId)]}
            poll={pollsById.get(message.id)}
            isFirstUnread={message.id === firstUnreadId}
            isLit={message.id === litId}
            onOpen={setOpenId}
            onGoTo={goTo}
          />
        )}
        maintainVisibleContentPosition={{ ...KEEPING_PLACE, startRenderingFromBottom: start.isFromBottom }}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      />
      {!isAtNewest && (
        <View style={styles.toNewest}>
          {unreadCount > 0 ? (
            <Button kind="pill" icon="arrow-down" label={counted(unreadCount, 'new message')} onPress={showNewest} />
          ) : (
            <IconButton
              icon="arrow-down"
              tone="ink"
              label="Go to the newest"
              onPress={showNewest}
              style={styles.raised}
            />
          )}
        </View>
      )}
      {open && !open.deleted && (
        <MessageSheet message={open} poll={pollsById.get(open.id)} onReply={onReply} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}
