import type { Alert } from '@porchlight/domain/alerts/alert';

export interface Notifier {
  /** Shows it now, in place of any with the same key. */
  show(alert: Alert & { key: string }): Promise<void>;
}
