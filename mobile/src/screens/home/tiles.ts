import type { ModuleName } from '@porchlight/domain/core/modules';
import type { ComponentType } from 'react';
import { NextEventsTile } from '../calendar/NextEventsTile';
import { TodaysTasksTile } from '../tasks/TodaysTasksTile';

export interface HomeTile {
  /** Its id too: a module has one tile at most. */
  module: ModuleName;
  title: string;
  Tile: ComponentType;
}

/** In their default order. */
export const HOME_TILES: readonly HomeTile[] = [
  { module: 'tasks', title: 'Today’s tasks', Tile: TodaysTasksTile },
  { module: 'calendar', title: 'Next up', Tile: NextEventsTile },
];
