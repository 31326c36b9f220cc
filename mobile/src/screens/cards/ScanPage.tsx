import { usePreventRemove } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { PRINT } from '../../theme/cardColours';
import { themed } from '../../theme/look';
import { radius } from '../../theme/scale';
import { LazyCodeCamera } from './lazyParts';

/** A bank card's. */
const CARD_PROPORTIONS = 85.6 / 54;

const useStyles = themed(({ colours }) => ({
  view: {
    ...layout.centred,
    flexGrow: 1,
    minHeight: 300,
    maxHeight: 720,
    borderRadius: radius.xl,
    overflow: 'hidden',
    backgroundColor: PRINT.ink,
  },
  guide: {
    width: '84%',
    aspectRatio: CARD_PROPORTIONS,
    borderRadius: radius.lg,
    borderWidth: 3,
    borderColor: PRINT.paper,
    boxShadow: `0 0 0 400px ${colours.scrim}`,
  },
}));

interface Props extends ComponentProps<typeof LazyCodeCamera> {
  store: string;
  /** Going back then returns to what was typed. */
  hasFormBehind: boolean;
  onType(): void;
}

export function ScanPage({ store, hasFormBehind, onType, ...camera }: Props): ReactNode {
  const styles = useStyles();
  usePreventRemove(hasFormBehind, onType);
  return (
    <Page title="Scan a card" subtitle={store !== '' && store} width="form">
      <View aria-hidden style={styles.view}>
        <ErrorBoundary fallback={null} onError={camera.onUnavailable}>
          <LazyCodeCamera {...camera} />
        </ErrorBoundary>
        <View style={styles.guide} />
      </View>
      <Text tone="soft" isCentred>
        Hold its code inside the frame.
      </Text>
      <Button kind="quiet" icon="keypad-outline" label="Type the number instead" onPress={onType} />
    </Page>
  );
}
