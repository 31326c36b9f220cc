import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { IconTile } from '../../components/Icon';
import { Inline } from '../../components/layout';
import { MoveButtons } from '../../components/MoveButtons';
import { Page } from '../../components/Page';
import { SwitchRow } from '../../components/SwitchRow';
import { useHousehold } from '../../state/household';
import { switched, usePrefs } from '../../state/usePrefs';
import { useLook } from '../../theme/look';
import { useIsCramped } from '../../theme/useIsCramped';
import { arrangeTiles } from './tiles';

const styles = StyleSheet.create({ arrows: { justifyContent: 'flex-end' } });

export function HomeTilesPage(): ReactNode {
  const { hues } = useLook();
  const isCramped = useIsCramped();
  const [{ tileOrder, hiddenTiles }, change] = usePrefs();
  const tiles = arrangeTiles(tileOrder, useHousehold().me);
  const modules = tiles.map((tile) => tile.module);
  // Tiles that are closed to them here keep their order, for their other households.
  const reorder = (moved: typeof modules): unknown => change({ tileOrder: [...moved, ...tileOrder] });
  return (
    <Page title="Home tiles" subtitle="Show, hide and reorder">
      {tiles.length === 0 ? (
        <EmptyView icon="lock-closed" title="No tiles to arrange" hint="An administrator can switch more on for you." />
      ) : (
        <Rows>
          {tiles.map(({ module, title, icon }, index) => {
            const arrows = <MoveButtons name={title} items={modules} index={index} onChange={reorder} />;
            return (
              <View key={module}>
                <SwitchRow
                  title={title}
                  leading={<IconTile name={icon} hue={hues[module]} size={32} />}
                  value={!hiddenTiles.includes(module)}
                  onChange={(isOn) => change({ hiddenTiles: switched(hiddenTiles, module, isOn) })}
                  after={!isCramped && arrows}
                />
                {isCramped && <Inline style={styles.arrows}>{arrows}</Inline>}
              </View>
            );
          })}
        </Rows>
      )}
      {tileOrder.length + hiddenTiles.length > 0 && (
        <Button
          kind="plain"
          label="Restore the usual tiles"
          onPress={() => change({ tileOrder: [], hiddenTiles: [] })}
        />
      )}
    </Page>
  );
}
