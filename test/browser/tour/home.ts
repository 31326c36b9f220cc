import type { Stop } from './stop';

export const HOME_STOPS: Stop[] = [];
