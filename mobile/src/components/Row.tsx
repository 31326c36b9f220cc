import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/look';
import { reach, space } from '../theme/scale';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

export interface RowProps extends Pick<TapProps, 'role' | 'label' | 'aria-checked' | 'disabled'> {
  title: ReactNode;
  tone?: Tone;
  detail?: ReactNode;
  icon?: IconName;
  leading?: ReactNode;
  /** The current setting, at the right. */
  value?: string;
  /** A row that can be pressed shows a chevron unless this is given, or is null. */
  trailing?: ReactNode;
  /** Controls of their own, such as a tick or a star, which sit outside the part that is pressed. */
  before?: ReactNode;
  after?: ReactNode;
  onPress?(): unknown;
}

const styles = StyleSheet.create({
  body: {
    ...layout.inline,
    flex: 1,
    gap: space.md,
    minHeight: reach.usual + space.xs,
    paddingVertical: space.sm + 1,
    paddingHorizontal: space.lg - 2,
  },
  hasBefore: { paddingLeft: space.xs },
  hasAfter: { paddingRight: space.xs },
  value: { textAlign: 'right', maxWidth: '45%' },
});

export function Row({
  title,
  tone,
  detail,
  icon,
  leading,
  value,
  trailing,
  before,
  after,
  onPress,
  ...access
}: RowProps): ReactNode {
  const edges = [Boolean(before) && styles.hasBefore, Boolean(after) && styles.hasAfter];
  const body = (
    <>
      {icon ? <Icon name={icon} tone={tone ?? 'ink'} /> : leading}
      <View style={layout.fill}>
        {typeof title === 'string' ? (
          <Text type="strong" tone={tone} lines={3}>
            {title}
          </Text>
        ) : (
          title
        )}
        {typeof detail === 'string'
          ? detail !== '' && (
              <Text type="small" tone="soft" lines={3}>
                {detail}
              </Text>
            )
          : detail}
      </View>
      {value !== undefined && (
        <Text type="small" tone="soft" lines={2} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  return (
    <View style={[layout.inline, edges]}>
      {before}
      {onPress ? (
        <Tap onPress={onPress} style={[styles.body, edges]} {...access}>
          {body}
        </Tap>
      ) : (
        <View style={[styles.body, edges]}>{body}</View>
      )}
      {after}
    </View>
  );
}

/** One option in a list. It is a radio button unless given the role of a checkbox. */
export function ChoiceRow({ isChosen, ...rest }: RowProps & { isChosen: boolean }): ReactNode {
  return (
    <Row
      role="radio"
      aria-checked={isChosen}
      trailing={isChosen ? <Icon name="checkmark" tone="accent" size={22} /> : null}
      {...rest}
    />
  );
}
