import type { Stop } from './stop';

export const MEDICATION_STOPS: Stop[] = [];
