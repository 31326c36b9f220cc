import type { Notifier } from './port';

export const notifier: Notifier = { show: async () => undefined };
