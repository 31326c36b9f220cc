import { unique } from '@porchlight/domain/core/lists';
import { mayOpen, type Actor, type ModuleName } from '@porchlight/domain/core/modules';
import type { ComponentType } from 'react';
import type { IconName } from '../../components/Icon';
import { BinDutyTile } from '../bins/BinDutyTile';
import { NextEventsTile } from '../calendar/NextEventsTile';
import { DosesDueTile } from '../medication/DosesDueTile';
import { ParcelsTile } from '../parcels/ParcelsTile';
import { TodaysTasksTile } from '../tasks/TodaysTasksTile';

export interface HomeTile {
  /** Its id too: a module has one tile at most. */
  module: ModuleName;
  title: string;
  icon: IconName;
  Tile: ComponentType;
  /** Two small tiles that come together share a row. */
  isSmall?: boolean;
}

/** In their default order. */
const HOME_TILES: readonly HomeTile[] = [
  { module: 'tasks', title: 'Today’s tasks', icon: 'checkbox', Tile: TodaysTasksTile },
  { module: 'calendar', title: 'Next up', icon: 'calendar', Tile: NextEventsTile },
  { module: 'bins', title: 'Bin duty', icon: 'trash', Tile: BinDutyTile, isSmall: true },
  { module: 'parcels', title: 'Parcels', icon: 'cube', Tile: ParcelsTile, isSmall: true },
  { module: 'medication', title: 'Medication due', icon: 'medkit', Tile: DosesDueTile },
];

/** The tiles that this person may see, hidden ones too, in their order. */
export function arrangeTiles(order: readonly ModuleName[], me: Actor): HomeTile[] {
  const placed = order.flatMap((module) => HOME_TILES.filter((tile) => tile.module === module));
  return unique([...placed, ...HOME_TILES]).filter((tile) => mayOpen(me, tile.module));
}
