import { mayOpen } from '@porchlight/domain/core/modules';
import { shorten } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Grid, layout } from '../../components/layout';
import { Page } from '../../components/Page';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { reach, space } from '../../theme/scale';
import { useIsWide } from '../../theme/useIsWide';
import { HOME_TILES } from './tiles';

const styles = StyleSheet.create({
  switcher: {
    ...layout.inline,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    minHeight: reach.least,
    marginVertical: -space.md,
    zIndex: 1,
  },
});

export function HomePage(): ReactNode {
  const { household, me } = useHousehold();
  const isWide = useIsWide();
  const [firstName = ''] = me.displayName.split(' ');
  const switcher = (
    <Tap label={`${household.name}: switch household`} onPress={() => go('Households')} style={styles.switcher}>
      <Text type="label" tone="accent" lines={1}>
        {household.name}
      </Text>
      <Icon name="chevron-down" size={14} tone="accent" />
    </Tap>
  );
  return (
    <Page title={`Hello, ${shorten(firstName, 16)}`} overline={switcher} width="broad">
      <Grid columns={isWide ? 2 : 1}>
        {HOME_TILES.filter(({ module }) => mayOpen(me, module)).map(({ module, Tile }) => (
          <Tile key={module} />
        ))}
      </Grid>
    </Page>
  );
}
