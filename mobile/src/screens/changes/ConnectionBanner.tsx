import { counted } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useEngine } from '../../state/contexts';
import { themed } from '../../theme/look';
import { radius, space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';

const useStyles = themed(({ hues }) => ({
  inset: { paddingHorizontal: space.lg, paddingTop: space.sm, marginBottom: -space.sm, zIndex: 1 },
  rounded: { borderRadius: radius.md },
  banner: {
    ...layout.centred,
    flexDirection: 'row',
    gap: 6,
    minHeight: 38,
    padding: space.sm,
    backgroundColor: hues.warning.tint,
  },
}));

function useTrouble(): [IconName, string] | null {
  const engine = useEngine();
  const { isSocketDown, isRetrying, isStorageFull } = useStore(engine.health);
  const parked = useStore(engine.outbox.entries, (entries) => entries.filter(({ state }) => state === 'parked').length);
  if (isStorageFull) return ['warning-outline', 'This device is full – free some space'];
  if (isSocketDown || isRetrying) return ['cloud-offline-outline', 'Offline – changes will sync'];
  return parked > 0 ? ['warning-outline', `${counted(parked, 'change')} couldn’t be sent`] : null;
}

export function ConnectionBanner({ canOpenChanges }: { canOpenChanges: boolean }): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  const trouble = useTrouble();
  if (!trouble) return null;
  const [icon, words] = trouble;
  const banner = (
    <View role="status" style={[styles.banner, !isWide && styles.rounded]}>
      <Icon name={icon} size={17} tone="warning" />
      <Text type="label" tone="warning">
        {words}
      </Text>
    </View>
  );
  const frame = !isWide && styles.inset;
  return canOpenChanges ? (
    <Tap label={words} onPress={() => go('Changes')} style={frame}>
      {banner}
    </Tap>
  ) : (
    <View style={frame}>{banner}</View>
  );
}
