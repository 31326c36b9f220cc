export type Display = object;
