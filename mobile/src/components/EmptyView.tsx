import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themed, useLook } from '../theme/look';
import type { HueName } from '../theme/palette';
import { radius, space } from '../theme/scale';
import { Button, type ButtonAction } from './Button';
import { Rows } from './Card';
import { IconTile, type IconName } from './Icon';
import { layout, Stack } from './layout';
import { Row } from './Row';
import { Text } from './Text';

const useStyles = themed(({ colours }) => ({
  empty: { ...layout.centred, flexGrow: 1, padding: space.xl },
  words: { maxWidth: '100%' },
  dot: { width: 26, height: 26, borderRadius: radius.pill, backgroundColor: colours.inset },
  bar: { height: 14, borderRadius: radius.pill, backgroundColor: colours.inset },
}));

interface Props {
  icon: IconName;
  hue?: HueName;
  title: string;
  hint: string;
  /** Has a plus sign unless it names another icon. */
  action?: ButtonAction;
}

export function EmptyView({ icon, hue = 'quiet', title, hint, action }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="lg" style={styles.empty}>
      <IconTile name={icon} hue={useLook().hues[hue]} size={80} isRound />
      <Stack gap="sm" style={styles.words}>
        <Text role="heading" aria-level={2} type="heading" isCentred>
          {title}
        </Text>
        <Text tone="soft" isCentred>
          {hint}
        </Text>
      </Stack>
      {action && <Button icon="add" {...action} />}
    </Stack>
  );
}

export function NoMatches({
  hint = 'Try other words, or check the spelling.',
  action,
}: Partial<Pick<Props, 'hint' | 'action'>>): ReactNode {
  return <EmptyView icon="search-outline" title="Nothing matches" hint={hint} action={action} />;
}

/** The shape of a list that is still on its way. */
export function Skeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading">
      <Rows>
        {(['62%', '44%', '74%'] as const).map((width) => (
          <Row key={width} leading={<View style={styles.dot} />} title={<View style={[styles.bar, { width }]} />} />
        ))}
      </Rows>
    </View>
  );
}
