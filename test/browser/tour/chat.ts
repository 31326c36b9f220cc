import type { Stop } from './stop';

export const CHAT_STOPS: Stop[] = [];
