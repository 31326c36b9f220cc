import type { Message } from '@porchlight/domain/chat/message';
import { inSameRun, onSameDay } from '@porchlight/domain/chat/thread';
import { shorten } from '@porchlight/domain/core/text';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Inline } from '../../components/layout';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { themed } from '../../theme/look';
import { pageWidth, radius, reach, space } from '../../theme/scale';
import { Bubble, type BubbleProps } from './Bubble';
import { Reactions } from './Reactions';
import { useNameOf } from './useNameOf';

const FACE = 32;

const useStyles = themed(({ colours }) => ({
  column: { width: '100%', maxWidth: pageWidth.usual, alignSelf: 'center' },
  runStart: { paddingTop: space.sm },
  divider: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  rule: { flex: 1, height: 1, backgroundColor: colours.accent, opacity: 0.35 },
  line: { flexDirection: 'row', paddingHorizontal: space.lg - 2, paddingVertical: 1.5, borderRadius: radius.md },
  mine: { flexDirection: 'row-reverse' },
  lit: { backgroundColor: colours.accentTint },
  face: { width: FACE, marginRight: 6, justifyContent: 'flex-end' },
  myStack: { flexShrink: 1, alignItems: 'flex-end' },
  theirStack: { flexShrink: 1, alignItems: 'flex-start' },
  gutter: { width: reach.least - space.sm, alignItems: 'center', justifyContent: 'center' },
  options: { position: 'absolute' },
}));

interface Props extends Omit<BubbleProps, 'startsRun'> {
  earlier: Message | undefined;
  later: Message | undefined;
  isFirstUnread: boolean;
  /** Just reached from a quote. */
  isLit: boolean;
}

/** One message in the thread, under any dividers that come before it. */
export const ThreadLine = memo(function ThreadLine({
  earlier,
  later,
  isFirstUnread,
  isLit,
  ...bubble
}: Props): ReactNode {
  const styles = useStyles();
  const dates = useDates();
  const nameOf = useNameOf();
  const { me, person } = useHousehold();
  const [isPointedAt, setPointedAt] = useState(false);
  const { message, onOpen } = bubble;
  const author = person(message.authorId);
  const isMine = message.authorId === me.id;
  const startsRun = isFirstUnread || !inSameRun(earlier, message, dates.zone);
  return (
    <View style={[styles.column, startsRun && styles.runStart]}>
      {!(earlier && onSameDay(earlier, message, dates.zone)) && (
        <Text role="heading" aria-level={2} type="small" tone="soft" isCentred style={styles.divider}>
          {dates.day(message.createdAt)}
        </Text>
      )}
      {isFirstUnread && (
        <Inline gap="md" style={styles.divider}>
          <View style={styles.rule} />
          <Text type="tag" tone="accent">
            New messages
          </Text>
          <View style={styles.rule} />
        </Inline>
      )}
      <View
        role="article"
        onPointerEnter={({ nativeEvent }) => setPointedAt(nativeEvent.pointerType === 'mouse')}
        onPointerLeave={() => setPointedAt(false)}
        style={[styles.line, isMine && styles.mine, isLit && styles.lit]}
      >
        {!isMine && (
          <View style={styles.face}>
            {author && !inSameRun(message, later, dates.zone) && <Avatar person={author} size={FACE} />}
          </View>
        )}
        <View style={isMine ? styles.myStack : styles.theirStack}>
          <Bubble startsRun={startsRun} {...bubble} />
          <Reactions message={message} />
        </View>
        <View style={styles.gutter}>
          {!message.deleted && (
            <IconButton
              icon={isPointedAt ? 'ellipsis-horizontal' : undefined}
              label={`Options for “${shorten(message.text, 40)}” from ${nameOf(message.authorId)}`}
              onFocus={() => setPointedAt(true)}
              onBlur={() => setPointedAt(false)}
              onPress={() => onOpen(message.id)}
              style={styles.options}
            />
          )}
        </View>
      </View>
    </View>
  );
});
