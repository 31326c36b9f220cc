import type { Stop } from './stop';

export const DAYS_STOPS: Stop[] = [];
