import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Rows } from '../../components/Card';
import { EmptyView } from '../../components/EmptyView';
import { IconTile } from '../../components/Icon';
import { MoveButtons } from '../../components/MoveButtons';
import { Page } from '../../components/Page';
import { SwitchRow } from '../../components/SwitchRow';
import { useHousehold } from '../../state/household';
import { useLook } from '../../theme/look';
import { arrangeTiles } from './tiles';
import { switched, usePrefs } from './usePrefs';

export function HomeTilesPage(): ReactNode {
  const { hues } = useLook();
  const [{ tileOrder, hiddenTiles }, change] = usePrefs();
  const tiles = arrangeTiles(tileOrder, useHousehold().me);
  const modules = tiles.map((tile) => tile.module);
  return (
    <Page title="Home tiles" subtitle="What you see, and in what order">
      {tiles.length === 0 ? (
        <EmptyView icon="lock-closed" title="No tiles to arrange" hint="An administrator can switch more on for you." />
      ) : (
        <Rows>
          {tiles.map(({ module, title, icon }, index) => (
            <SwitchRow
              key={module}
              title={title}
              leading={<IconTile name={icon} hue={hues[module]} size={32} />}
              value={!hiddenTiles.includes(module)}
              onChange={(isOn) => change({ hiddenTiles: switched(hiddenTiles, module, isOn) })}
              after={
                <MoveButtons
                  name={title}
                  items={modules}
                  index={index}
                  onChange={(moved) => change({ tileOrder: moved })}
                />
              }
            />
          ))}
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
