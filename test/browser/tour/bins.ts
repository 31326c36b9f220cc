import type { Stop } from './stop';

export const BINS_STOPS: Stop[] = [];
