import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../components/Chip';
import { Icon, type IconName } from '../components/Icon';
import { layout } from '../components/layout';
import { Tap } from '../components/Tap';
import { Text } from '../components/Text';
import { useIsKeyboardUp } from '../state/useIsKeyboardUp';
import { themed } from '../theme/look';
import { NARROW_UNDER, radius, reach, space, TYPE_SCALE } from '../theme/scale';
import { useIsWide } from '../theme/useIsWide';
import { go, tabOf } from './go';
import { useMenu } from './menu';
import type { Section } from './section';

const useStyles = themed(({ colours, fontScale }) => ({
  bar: { flexDirection: 'row', backgroundColor: colours.card, borderColor: colours.line, borderTopWidth: 1 },
  rail: {
    width: 96,
    gap: space.xs,
    padding: space.sm,
    paddingTop: space.lg,
    backgroundColor: colours.card,
    borderColor: colours.line,
    borderRightWidth: 1,
  },
  tab: { ...layout.centred, gap: 2, minHeight: reach.large + space.sm, borderRadius: radius.lg },
  chosenOnRail: { backgroundColor: colours.accentTint },
  // Five labels have to fit across the narrowest phone.
  label: { fontSize: TYPE_SCALE.tag.size * Math.min(fontScale, 1.08) },
  narrowLabel: { fontSize: TYPE_SCALE.tag.size * Math.min(fontScale, 1) },
  badge: { position: 'absolute', top: space.xs, left: '54%' },
}));

/** Adds up sections' badges one component at a time, since each count comes from a hook of its own. */
function BadgeTotal({ sections: [first, ...rest], total = 0 }: { sections: Section[]; total?: number }): ReactNode {
  const count = total + (first?.useBadge?.() ?? 0);
  return rest.length > 0 ? <BadgeTotal sections={rest} total={count} /> : <Badge count={count} />;
}

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const isNarrow = useWindowDimensions().width < NARROW_UNDER;
  const { tabs, underMore } = useMenu();
  const more = tabs.at(-1);
  const isOpen = (section: Section): boolean => tabOf(section) === state.routes[state.index]?.name;
  const chosen = tabs.find(isOpen) ?? more;
  const givesWay = useIsKeyboardUp() || underMore.find(isOpen)?.needsFullHeight;
  if (givesWay && !isWide) return null;
  return (
    <View role="tablist" style={isWide ? styles.rail : [styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map((section) => {
        const isChosen = section === chosen;
        const tone = isChosen ? 'accent' : 'soft';
        const counted = (section === more ? underMore : [section]).filter((each) => each.useBadge);
        return (
          <Tap
            key={section.title}
            role="tab"
            aria-selected={isChosen}
            onPress={() => go(section.pages[0].name)}
            style={[styles.tab, isWide ? isChosen && styles.chosenOnRail : layout.fill]}
          >
            <Icon name={isChosen ? section.icon : (`${section.icon}-outline` as IconName)} size={24} tone={tone} />
            <Text
              type="tag"
              tone={tone}
              maxFontSizeMultiplier={1.1}
              style={isNarrow ? styles.narrowLabel : styles.label}
            >
              {section.shortTitle ?? section.title}
            </Text>
            <View style={styles.badge}>
              <BadgeTotal key={counted.map(tabOf).join()} sections={counted} />
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
