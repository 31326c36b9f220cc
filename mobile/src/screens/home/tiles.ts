import type { ModuleName } from '@porchlight/domain/core/modules';
import type { ComponentType } from 'react';
import { NextEventsTile } from '../calendar/NextEventsTile';
import { TodaysTasksTile } from '../tasks/TodaysTasksTile';
import { BinDutyTile } from '../bins/BinDutyTile';
import { ParcelsTile } from '../parcels/ParcelsTile';
import { DosesDueTile } from '../medication/DosesDueTile';

export interface HomeTile {
  /** Its id too: a module has one tile at most. */
  module: ModuleName;
  title: string;
  Tile: ComponentType;
  /** Two small tiles that come together share a row. */
  isSmall?: boolean;
}

/** In their default order. */
export const HOME_TILES: readonly HomeTile[] = [
  { module: 'tasks', title: 'Today’s tasks', Tile: TodaysTasksTile },
  { module: 'calendar', title: 'Next up', Tile: NextEventsTile },
  { module: 'bins', title: 'Bin duty', Tile: BinDutyTile, isSmall: true },
  { module: 'parcels', title: 'Parcels', Tile: ParcelsTile, isSmall: true },
  { module: 'medication', title: 'Medication due', Tile: DosesDueTile },
];
