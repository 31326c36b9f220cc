import type { Message } from '@porchlight/domain/chat/message';
import type { Poll } from '@porchlight/domain/chat/poll';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useHousehold } from '../../state/household';
import { themed, useLook } from '../../theme/look';
import { radius, reach, space } from '../../theme/scale';
import { Ballot } from './Ballot';
import { LinkedText } from './LinkedText';
import { DELETED_WORDS, Quote } from './Quote';
import { Stamped } from './Stamped';

const useStyles = themed(({ colours }) => ({
  bubble: {
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: space.md + 1,
    paddingVertical: space.sm,
    borderRadius: radius.lg + 2,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  filled: { borderColor: colours.accent, backgroundColor: colours.accent },
  poll: { width: 340 },
  myTail: { borderBottomRightRadius: 6 },
  theirTail: { borderBottomLeftRadius: 6 },
  myJoin: { borderTopRightRadius: 6 },
  theirJoin: { borderTopLeftRadius: 6 },
  quote: { minHeight: reach.least, justifyContent: 'center' },
}));

export interface BubbleProps {
  message: Message;
  /** The message that it quotes. */
  original: Message | undefined;
  poll: Poll | undefined;
  startsRun: boolean;
  onOpen(messageId: string): void;
  onGoTo(messageId: string): void;
}

export function Bubble({ message, original, poll, startsRun, onOpen, onGoTo }: BubbleProps): ReactNode {
  const styles = useStyles();
  const { hueOfPerson } = useLook();
  const { me, person } = useHousehold();
  const author = person(message.authorId);
  const isMine = message.authorId === me.id;
  const isFilled = isMine && !poll && !message.deleted;
  const tone = isFilled ? 'onAccent' : 'ink';
  const open = message.deleted ? undefined : () => onOpen(message.id);
  return (
    // It holds controls, so it can't be one. Keyboards and screen readers use the button beside it.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      onLongPress={open}
      style={[
        styles.bubble,
        isFilled && styles.filled,
        poll && styles.poll,
        isMine ? styles.myTail : styles.theirTail,
        !startsRun && (isMine ? styles.myJoin : styles.theirJoin),
      ]}
    >
      {startsRun && !isMine && author && (
        <Text type="label" colour={hueOfPerson(author).strong} lines={1}>
          {author.displayName}
        </Text>
      )}
      {original && (
        <Tap onPress={() => onGoTo(original.id)} onLongPress={open} style={styles.quote}>
          <Quote original={original} isOnAccent={isFilled} />
        </Tap>
      )}
      {poll && <Ballot poll={poll} />}
      <Stamped message={message} tone={message.deleted ? 'faint' : tone}>
        {message.deleted ? DELETED_WORDS : !poll && <LinkedText text={message.text} tone={tone} />}
      </Stamped>
    </Pressable>
  );
}
