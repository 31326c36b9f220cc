import type { Stop } from './stop';

export const NOTES_STOPS: Stop[] = [];
