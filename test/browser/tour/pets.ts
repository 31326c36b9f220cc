import type { Stop } from './stop';

export const PETS_STOPS: Stop[] = [];
