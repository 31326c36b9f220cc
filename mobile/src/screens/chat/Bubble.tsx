import type { Message } from '@porchlight/domain/chat/message';
import type { Poll } from '@porchlight/domain/chat/poll';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { themed, useLook, type Tone } from '../../theme/look';
import { radius, reach, space } from '../../theme/scale';
import { Ballot } from './Ballot';
import { LinkedText } from './LinkedText';
import { DELETED_WORDS, Quote } from './Quote';
import { useDelivery } from './useDelivery';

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
  words: { ...layout.across, ...layout.wrap, alignItems: 'flex-end', columnGap: space.sm },
  stamp: { ...layout.inline, gap: 3, marginLeft: 'auto' },
}));

function Stamp({ message, tone }: { message: Message; tone: Tone }): ReactNode {
  const delivery = useDelivery(message.id);
  return (
    <View style={useStyles().stamp}>
      <Text type="fine" tone={tone}>
        {useDates().time(message.createdAt)}
      </Text>
      {useHousehold().me.id === message.authorId && !message.deleted && <Icon size={13} tone={tone} {...delivery} />}
    </View>
  );
}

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
      <View style={styles.words}>
        {message.deleted && <Text tone="faint">{DELETED_WORDS}</Text>}
        {!message.deleted && !poll && <LinkedText text={message.text} tone={isFilled ? 'onAccent' : 'ink'} />}
        <Stamp message={message} tone={isFilled ? 'onAccent' : 'faint'} />
      </View>
    </Pressable>
  );
}
