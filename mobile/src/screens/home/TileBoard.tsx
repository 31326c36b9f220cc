import type { ReactNode } from 'react';
import { Columns, Stack } from '../../components/layout';
import { SharesRowContext } from '../../components/SmallTile';
import { useFitsColumns } from '../../theme/useFitsColumns';
import { useIsCramped } from '../../theme/useIsCramped';
import type { HomeTile } from './tiles';

const NARROWEST_TILE = 130;

function inRows(tiles: readonly HomeTile[]): HomeTile[][] {
  const rows: HomeTile[][] = [];
  for (const tile of tiles) {
    const last = rows.at(-1);
    if (tile.isSmall && last?.length === 1 && last[0]?.isSmall) last.push(tile);
    else rows.push([tile]);
  }
  return rows;
}

/** One column of tiles or, on a wide screen, two that are dealt to in turn. */
export function TileBoard({ tiles }: { tiles: readonly HomeTile[] }): ReactNode {
  const rows = useIsCramped() ? tiles.map((tile) => [tile]) : inRows(tiles);
  const columns = useFitsColumns() && rows.length > 1 ? [0, 1] : [0];
  return (
    <Columns gap="xl">
      {columns.map((column) => (
        <Stack key={column}>
          {rows
            .filter((_row, index) => index % columns.length === column)
            .map((row) => (
              <SharesRowContext key={row[0]?.module} value={row.length > 1}>
                <Columns least={NARROWEST_TILE}>
                  {row.map(({ module, Tile }) => (
                    <Tile key={module} />
                  ))}
                </Columns>
              </SharesRowContext>
            ))}
        </Stack>
      ))}
    </Columns>
  );
}
