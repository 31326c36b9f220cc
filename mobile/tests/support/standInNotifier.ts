import type { Notifier } from '../../src/device/notifier/port';

export function standInNotifier(): Notifier {
  return { show: async () => undefined };
}
