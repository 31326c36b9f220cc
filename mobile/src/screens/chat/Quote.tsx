import type { Message } from '@porchlight/domain/chat/message';
import { shorten } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useLook } from '../../theme/look';
import { LAMP } from '../../theme/palette';
import { space } from '../../theme/scale';
import { useNameOf } from './useNameOf';

export const DELETED_WORDS = 'Message deleted';

const styles = StyleSheet.create({ quote: { borderLeftWidth: 3, paddingLeft: space.sm } });

export function Quote({
  original,
  lines = 2,
  isOnAccent,
}: {
  original: Message;
  lines?: number;
  isOnAccent?: boolean;
}): ReactNode {
  const nameOf = useNameOf();
  const { scheme, colours } = useLook();
  // The lamp is lost on a dark theme's pale accent.
  const borderColor = isOnAccent && scheme === 'dark' ? colours.onAccent : LAMP;
  return (
    <View style={[styles.quote, { borderColor }]}>
      <Text type="label" tone={isOnAccent ? 'onAccent' : 'ink'} lines={1}>
        {nameOf(original.authorId)}
      </Text>
      <Text type="small" tone={isOnAccent ? 'onAccent' : 'soft'} lines={lines}>
        {original.deleted ? DELETED_WORDS : shorten(original.text, 200)}
      </Text>
    </View>
  );
}
