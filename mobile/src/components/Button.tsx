import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { themed, useLook, type Tone } from '../theme/look';
import { radius, reach, shadow, space } from '../theme/scale';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress(): unknown;
}

const TONES = {
  primary: 'onAccent',
  pill: 'onAccent',
  floating: 'onAccent',
  quiet: 'ink',
  plain: 'accent',
  danger: 'danger',
  destructive: 'danger',
} as const;

interface Props extends ButtonAction {
  /** `danger` is a line of red text that leads to a question, and `destructive` the filled button that answers it. */
  kind?: keyof typeof TONES;
  isBusy?: boolean;
  isDisabled?: boolean;
}

const useStyles = themed(({ colours, hues }) => ({
  base: {
    ...layout.centred,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: reach.usual,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colours.accent },
  pill: {
    backgroundColor: colours.accent,
    minHeight: reach.least,
    borderRadius: radius.pill,
    paddingHorizontal: space.lg + 2,
  },
  floating: {
    backgroundColor: colours.accent,
    minHeight: reach.large,
    borderRadius: radius.pill,
    paddingRight: space.xl - 2,
    boxShadow: shadow.floating,
  },
  quiet: { backgroundColor: colours.inset },
  plain: {},
  danger: {},
  destructive: { backgroundColor: hues.danger.tint },
  icon: { ...layout.centred, width: reach.least, height: reach.least, borderRadius: radius.pill },
  link: {
    ...layout.inline,
    gap: space.xs,
    minHeight: reach.least,
    minWidth: reach.least,
    justifyContent: 'flex-end',
    marginVertical: -space.md,
  },
}));

export function Button({ label, icon, onPress, kind = 'primary', isBusy, isDisabled }: Props): ReactNode {
  const styles = useStyles();
  const { colours } = useLook();
  const tone = TONES[kind];
  return (
    <Tap
      label={label}
      onPress={() => isBusy || onPress()}
      disabled={isDisabled}
      aria-busy={isBusy}
      style={[styles.base, styles[kind]]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colours[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={icon === 'add' ? 24 : 20} />
      )}
      <Text type="strong" tone={tone} isCentred>
        {label}
      </Text>
    </Tap>
  );
}

interface IconButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of an icon. */
  children?: ReactNode;
}

/** A bare icon, for use inside a row or a field. */
export function IconButton({ icon, tone = 'soft', style, children, ...rest }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Tap style={[styles.icon, style]} {...rest}>
      {icon && <Icon name={icon} tone={tone} size={22} />}
      {children}
    </Tap>
  );
}

/** For a page's header. */
export function RoundButton(props: IconButtonProps): ReactNode {
  return <IconButton tone="ink" style={useStyles().quiet} {...props} />;
}

/** A few words in the accent colour, beside a heading or a label. Its reach overlaps the space around it. */
export function LinkButton({ label, icon, onPress, spokenLabel }: ButtonAction & { spokenLabel?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Tap label={spokenLabel ?? label} onPress={onPress} style={styles.link}>
      {icon && <Icon name={icon} tone="accent" size={16} />}
      <Text type="label" tone="accent">
        {label}
      </Text>
    </Tap>
  );
}
