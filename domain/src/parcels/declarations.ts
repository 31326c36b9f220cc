import type { Declarations } from '../core/action';
import { parcelActions } from './actions';
import { parcels } from './parcel';

export const parcelDeclarations: Declarations = [[parcels, parcelActions]];
