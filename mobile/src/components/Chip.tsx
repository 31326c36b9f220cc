import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { themed, useLook } from '../theme/look';
import type { Hue } from '../theme/palette';
import { radius, reach, space, TYPE_SCALE } from '../theme/scale';
import { useIsWide } from '../theme/useIsWide';
import { Icon, type IconName } from './Icon';
import { Inline, layout } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

const MOST_BADGE_GROWTH = 1.15;

const useStyles = themed(({ colours, fontScale }) => ({
  reach: { minHeight: reach.least, maxWidth: 280, justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    ...layout.inline,
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md + 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.inset,
    backgroundColor: colours.inset,
  },
  roundReach: { width: reach.least, flexShrink: 1, paddingHorizontal: 1 },
  round: { aspectRatio: 1, paddingHorizontal: 0, justifyContent: 'center' },
  led: { paddingLeft: 6 },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  wrapped: { marginVertical: -space.xs },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
  pill: {
    ...layout.inline,
    gap: space.xs,
    flexShrink: 1,
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  badge: { ...layout.centred, minWidth: 20, minHeight: 20, paddingHorizontal: 6, borderRadius: radius.pill },
  // Any larger, and it hides the icon that it sits on.
  count: { fontSize: TYPE_SCALE.tag.size * Math.min(fontScale, MOST_BADGE_GROWTH), lineHeight: TYPE_SCALE.label.line },
}));

interface ChipProps {
  label: string;
  spokenLabel?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** With this it is a checkbox, or a radio button if `role` says so. Without, it is a button. */
  isChosen?: boolean;
  role?: 'radio';
  /** For a label of a letter or two. */
  isRound?: boolean;
  onPress(): unknown;
}

export function Chip({ label, spokenLabel, icon, leading, isChosen, role, isRound, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = isChosen ? 'accent' : 'soft';
  return (
    <Tap
      role={role ?? (isChosen === undefined ? 'button' : 'checkbox')}
      aria-checked={isChosen}
      label={spokenLabel ?? label}
      onPress={onPress}
      style={[styles.reach, isRound && styles.roundReach]}
    >
      <View style={[styles.chip, Boolean(leading) && styles.led, isRound && styles.round, isChosen && styles.chosen]}>
        {icon ? <Icon name={icon} size={16} tone={icon === 'star' ? 'star' : tone} /> : leading}
        <Text type="label" tone={tone} lines={1}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

/** Chips on one line, which scrolls out to the page's edges. On a wide screen they wrap, since a mouse can't swipe. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  if (useIsWide())
    return (
      <Inline wraps style={styles.wrapped}>
        {children}
      </Inline>
    );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

/** A state, in a word or two. */
export function Pill({ label, icon, hue }: { label: string; icon?: IconName; hue: Hue }): ReactNode {
  return (
    <View style={[useStyles().pill, { backgroundColor: hue.tint }]}>
      {icon && <Icon name={icon} size={13} colour={hue.strong} />}
      <Text type="tag" colour={hue.strong}>
        {label}
      </Text>
    </View>
  );
}

/** Nothing, for a count of none. */
export function Badge({ count, tone = 'danger' }: { count: number; tone?: 'danger' | 'accent' }): ReactNode {
  const styles = useStyles();
  const { colours } = useLook();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colours[tone] }]}>
      <Text type="tag" tone="onAccent" maxFontSizeMultiplier={MOST_BADGE_GROWTH} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
