import { messages, type Message } from '@porchlight/domain/chat/message';
import { polls } from '@porchlight/domain/chat/poll';
import { inThreadOrder } from '@porchlight/domain/chat/thread';
import { counted } from '@porchlight/domain/core/text';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { Button, IconButton } from '../../components/Button';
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
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_THE_END,
  animateAutoScrollToBottom: false,
};
const LIT_FOR_MS = 2000;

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

function isOnScreen(list: FlashListRef<Message> | null, index: number): boolean {
  if (!list?.getLayout(index)) return false;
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
  // FlashList's `scrollToIndex` misses by thousands in a long thread, so a jump starts the list afresh there.
  const [start, setStart] = useState<{ count: number; index?: number }>({ count: 0 });
  const [isAtNewest, setAtNewest] = useState(true);
  const [openId, setOpenId] = useState<string | null>(null);
  const [litId, setLitId] = useState<string | null>(null);
  const { unreadCount, firstUnreadId } = useReading(isAtNewest);
  const open = thread[placeOf(thread, openId)];

  function showNewest(): void {
    if (isOnScreen(list.current, thread.length - 1)) void list.current?.scrollToEnd({ animated: false });
    else if (!isAtNewest) setStart(({ count }) => ({ count: count + 1 }));
    setAtNewest(true);
  }
  useImperativeHandle(handle, () => ({ showNewest }));

  const goTo = useCallback((id: string) => {
    setLitId(id);
    const index = placeOf(list.current?.props.data ?? [], id);
    // With the one before it on the screen, its top is too.
    if (isOnScreen(list.current, Math.max(0, index - 1))) return;
    setStart(({ count }) => ({ count: count + 1, index }));
    setAtNewest(false);
  }, []);
  useEffect(() => (litId ? clock.after(LIT_FOR_MS, () => setLitId(null)) : undefined), [clock, litId]);

  return (
    <>
      <FlashList
        key={start.count}
        ref={list}
        initialScrollIndex={start.index}
        data={thread}
        keyExtractor={({ id }) => id}
        renderItem={({ item: message, index }) => (
          <ThreadLine
            message={message}
            earlier={thread[index - 1]}
            later={thread[index + 1]}
            original={thread[placeOf(thread, message.replyToId)]}
            poll={pollsById.get(message.id)}
            isFirstUnread={message.id === firstUnreadId}
            isLit={message.id === litId}
            onOpen={setOpenId}
            onGoTo={goTo}
          />
        )}
        maintainVisibleContentPosition={KEEPING_PLACE}
        onScroll={({ nativeEvent }) => setAtNewest(isNearTheEnd(nativeEvent))}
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
