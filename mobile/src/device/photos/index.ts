import type { Photos } from './port';

export const photos: Photos = {};
