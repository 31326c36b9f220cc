import type { Message } from '@porchlight/domain/chat/message';
import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useLook, type Tone } from '../../theme/look';
import { space } from '../../theme/scale';
import { useDelivery } from './useDelivery';

const MARK = 13;
/** No digit in any of our fonts is wider than this share of its size. */
const WIDEST_DIGIT = 0.62;
/** Such a line ends at the left, where room for the stamp would be of no use. */
const RIGHT_TO_LEFT = /[\u0590-\u08FF]/;

const styles = StyleSheet.create({
  stamp: { ...layout.inline, gap: 3, alignSelf: 'flex-end' },
  tucked: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
});

interface Props {
  message: Message;
  tone: Tone;
  /** Its words, as text. */
  children?: ReactNode;
}

/** A message's words, with its time and delivery tucked into the end of the last line if they fit. */
export function Stamped({ message, tone, children }: Props): ReactNode {
  const delivery = useDelivery(message.id);
  const time = useDates().time(message.createdAt);
  const showsDelivery = useHousehold().me.id === message.authorId && !message.deleted;
  const timeWidth = time.length * WIDEST_DIGIT * useLook().type.fine.fontSize * PixelRatio.getFontScale();
  const isTucked = Boolean(children) && !RIGHT_TO_LEFT.test(message.text);
  const stampTone = tone === 'ink' ? 'faint' : tone;
  return (
    <View>
      {Boolean(children) && (
        <Text tone={tone}>
          {children}
          {isTucked && <View style={{ width: space.xs + timeWidth + (showsDelivery ? space.lg : 0), height: 1 }} />}
        </Text>
      )}
      <View style={[styles.stamp, isTucked && styles.tucked]}>
        <Text type="fine" tone={stampTone}>
          {time}
        </Text>
        {showsDelivery && <Icon size={MARK} tone={stampTone} {...delivery} />}
      </View>
    </View>
  );
}
