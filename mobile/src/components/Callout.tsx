import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../theme/look';
import { radius, space } from '../theme/scale';
import { useIsCramped } from '../theme/useIsCramped';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const styles = StyleSheet.create({
  callout: { ...layout.inline, gap: space.sm + 2, padding: space.md, borderRadius: radius.md },
});

interface Props {
  kind: 'quiet' | 'good' | 'warning' | 'danger';
  icon?: IconName;
  /** In bold, before the text. */
  lead?: string;
  /** With none, nothing is shown. */
  text: string | undefined;
  /** Sits at the right. */
  children?: ReactNode;
}

/** A tinted note within a page. */
export function Callout({ kind, icon, lead, text, children }: Props): ReactNode {
  const { strong, tint } = useLook().hues[kind];
  const hasRoomForIcon = !useIsCramped() || !children;
  if (text === undefined) return null;
  return (
    <View role={kind === 'danger' ? 'alert' : undefined} style={[styles.callout, { backgroundColor: tint }]}>
      {icon && hasRoomForIcon && <Icon name={icon} colour={strong} />}
      <Text type="small" colour={strong} style={layout.fill}>
        {lead !== undefined && (
          <Text type="label" colour={strong}>
            {lead}{' '}
          </Text>
        )}
        {text}
      </Text>
      {children}
    </View>
  );
}
