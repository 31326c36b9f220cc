import type { Stop } from './stop';

export const SETTINGS_STOPS: Stop[] = [];
