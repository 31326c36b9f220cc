import { messageActions } from '@porchlight/domain/chat/actions';
import type { Message } from '@porchlight/domain/chat/message';
import { compareText, listed } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useAct } from '../../state/actions';
import { useHousehold } from '../../state/household';
import { themed } from '../../theme/look';
import { radius, reach, space } from '../../theme/scale';
import { useNameOf } from './useNameOf';

const useStyles = themed(({ colours }) => ({
  // The chips overlap the bubble's edge, and their reach overlaps the space around them.
  strip: { ...layout.across, ...layout.wrap, marginTop: -15, marginBottom: -space.sm, marginHorizontal: space.sm },
  reach: { ...layout.centred, minHeight: reach.least, minWidth: reach.least, paddingHorizontal: 2 },
  chip: {
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  mine: { borderColor: colours.accent, backgroundColor: colours.accentTint },
}));

/** In an order of their own, since the database keeps none. */
export function reactionsTo({ reactions }: Message): [emoji: string, userIds: string[]][] {
  return Object.entries(reactions).sort(([a], [b]) => compareText(a, b));
}

/** A tap joins in with a reaction, or takes yours back. */
export function Reactions({ message }: { message: Message }): ReactNode {
  const styles = useStyles();
  const act = useAct();
  const nameOf = useNameOf();
  const { me } = useHousehold();
  const reactions = reactionsTo(message);
  if (reactions.length === 0) return null;
  return (
    <View style={styles.strip}>
      {reactions.map(([emoji, userIds]) => {
        const isMine = userIds.includes(me.id);
        return (
          <Tap
            key={emoji}
            role="checkbox"
            aria-checked={isMine}
            label={`${emoji} ${listed(userIds.map(nameOf))}`}
            onPress={() => act(messageActions.react, message.id, { emoji, on: !isMine })}
            style={styles.reach}
          >
            <View style={[styles.chip, isMine && styles.mine]}>
              <Text type="label">{`${emoji} ${userIds.length}`}</Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
