import type { ComponentProps, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { layout } from '../../components/layout';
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
    maxHeight: 560,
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

export function Viewfinder(camera: ComponentProps<typeof LazyCodeCamera>): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.view}>
      <ErrorBoundary fallback={null} onError={camera.onUnavailable}>
        <LazyCodeCamera {...camera} />
      </ErrorBoundary>
      <View style={styles.guide} />
    </View>
  );
}
