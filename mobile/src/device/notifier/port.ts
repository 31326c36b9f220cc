import type { DeviceAlert } from '@porchlight/domain/alerts/alert';
import type { Booking } from '@porchlight/domain/alerts/reminder';
import type { StoreApi } from 'zustand/vanilla';

/** `askable` until the system will no longer put the question. `unavailable` in a browser that has no notifications. */
export type NotifyPermission = 'granted' | 'askable' | 'refused' | 'unavailable';

/** A press on a notification. One on a dose's button has its answer in the link. */
export type AlertTap = Pick<DeviceAlert, 'key' | 'link'>;

export type Banners = StoreApi<(DeviceAlert | Booking)[]>;

export interface Notifier {
  /** How many bookings the device will hold. */
  cap: number;
  permission(): Promise<NotifyPermission>;
  askPermission(): Promise<unknown>;

  /** Those that haven't yet been shown. */
  booked(): Promise<Booking[]>;
  /** In place of any with the same key. */
  book(booking: Booking): Promise<unknown>;
  unbook(key: string): Promise<void>;
  /** Shows it now, in place of any with the same key. */
  show(alert: DeviceAlert): Promise<void>;
  /** Takes away one that is showing. */
  dismiss(key: string): Promise<void>;
  /** Unbooks and dismisses them all. */
  clear(): Promise<unknown>;
  /** Hears of each press, and first of the one that started the app. */
  watchTaps(onTap: (tap: AlertTap) => void): () => void;

  /** In a browser: what the page itself should show, which needs no permission. */
  banners?: Banners;
  /** On a phone: this app's page in the system's settings. */
  openSettings?(): Promise<unknown>;
  /** Where Android may make reminders late until it is told otherwise. Resolves when the person is back. */
  openAlarmSettings?(): Promise<unknown>;
  /** On a phone: has the system do this now and then, even when the app is closed. */
  runInBackground?(work: () => Promise<void>): void;
}
