import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../theme/look';
import type { HueName } from '../theme/palette';
import { space } from '../theme/scale';
import { Card, Rows } from './Card';
import { IconTile, type IconName } from './Icon';
import { Inline } from './layout';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  icon: IconName;
  hue: HueName;
  label: string;
  title: string;
  detail: string;
  onPress(): unknown;
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: space.sm, padding: space.lg - 2 } });

export const SharesRowContext = createContext(false);

/** A Home tile that needs only half the width. With nothing beside it, it lies flat as a row. */
export function SmallTile({ icon, hue, label, title, detail, onPress }: Props): ReactNode {
  const { hues } = useLook();
  if (!use(SharesRowContext)) {
    return (
      <Rows>
        <Row
          leading={<IconTile name={icon} hue={hues[hue]} />}
          label={`${label} ${title} ${detail}`}
          title={title}
          detail={`${label} · ${detail}`}
          onPress={onPress}
        />
      </Rows>
    );
  }
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Inline>
        <IconTile name={icon} hue={hues[hue]} size={30} />
        <Text type="label" tone="soft">
          {label}
        </Text>
      </Inline>
      <View>
        <Text type="strong" lines={2}>
          {title}
        </Text>
        <Text type="small" tone="soft" lines={1}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}
