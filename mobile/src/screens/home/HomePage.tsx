import { firstNameOf } from '@porchlight/domain/account/profile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Page } from '../../components/Page';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { go } from '../../navigation/go';
import { useHousehold } from '../../state/household';
import { useProfile } from '../../state/spaceRecords';
import { reach, space } from '../../theme/scale';
import { MoodButton } from '../mood/MoodButton';
import { RecoveryNudge } from '../settings/RecoveryNudge';
import { DeviceWarning } from './DeviceAdvice';
import { FirstSteps } from './FirstSteps';
import { NoticesButton } from './NoticesButton';
import { TileBoard } from './TileBoard';
import { arrangeTiles } from './tiles';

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
  const { tileOrder, hiddenTiles } = useProfile().prefs;
  const allowed = arrangeTiles(tileOrder, me);
  const shown = allowed.filter(({ module }) => !hiddenTiles.includes(module));
  const switcher = (
    <Tap label={`${household.name}: switch household`} onPress={() => go('Households')} style={styles.switcher}>
      <Text type="label" tone="accent" lines={1}>
        {household.name}
      </Text>
      <Icon name="chevron-down" size={14} tone="accent" />
    </Tap>
  );
  const actions = (
    <>
      <MoodButton />
      <NoticesButton />
    </>
  );
  return (
    <Page title={`Hello, ${firstNameOf(me.displayName)}`} overline={switcher} actions={actions} width="broad">
      <DeviceWarning />
      <FirstSteps place="above" />
      {shown.length > 0 ? (
        <TileBoard tiles={shown} />
      ) : (
        <EmptyView icon="home" hue="porch" title="A quiet Home" hint="No tiles are showing. The rest is in the menu." />
      )}
      <FirstSteps place="below" />
      <RecoveryNudge />
      {allowed.length > 0 && (
        <Button kind="plain" icon="options-outline" label="Arrange tiles" onPress={() => go('HomeTiles')} />
      )}
    </Page>
  );
}
