import type { Stop } from './stop';

export const RECIPES_STOPS: Stop[] = [];
