import type { Stop } from './stop';

export const CARDS_STOPS: Stop[] = [];
