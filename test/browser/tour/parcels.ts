import type { Stop } from './stop';

export const PARCELS_STOPS: Stop[] = [];
