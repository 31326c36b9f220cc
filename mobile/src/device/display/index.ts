import type { Display } from './port';

export const display: Display = {};
