import type { DeviceAlert } from '@porchlight/domain/alerts/alert';
import type { Booking } from '@porchlight/domain/alerts/reminder';
import { MISSED_AFTER } from '@porchlight/domain/medication/schedule';
import { DAY } from '@porchlight/domain/time/zones';
import { createStore } from 'zustand/vanilla';
import type { AlertTap, Banners, Notifier, NotifyPermission } from './port';

/** A timer stands still while the computer sleeps, so the clock is looked at this often. */
const LONGEST_WAIT_MS = 20_000;
const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'refused' } as const;

const bookings = new Map<string, Booking>();
const banners: Banners = createStore(() => [] as DeviceAlert[]);
const popUps = new Map<string, Notification>();
let timer: ReturnType<typeof setTimeout> | undefined;
let onTap: ((tap: AlertTap) => void) | undefined;

function permission(): NotifyPermission {
  return isSecureContext && 'Notification' in window ? PERMISSIONS[Notification.permission] : 'unavailable';
}

function dismiss(key: string): void {
  banners.setState((all) => all.filter((banner) => banner.key !== key), true);
  popUps.get(key)?.close();
  popUps.delete(key);
}

function popUp({ key, title, body, link }: DeviceAlert): void {
  try {
    const shown = new Notification(title, { body, tag: key });
    shown.onclick = () => {
      window.focus();
      onTap?.({ key, link });
    };
    popUps.set(key, shown);
  } catch {
    // Chrome on Android grants permission and then refuses a page's own notifications. The banner still shows.
  }
}

function show(alert: DeviceAlert | Booking): void {
  dismiss(alert.key);
  banners.setState((all) => [alert, ...all], true);
  if (permission() === 'granted' && ('at' in alert || !document.hasFocus())) popUp(alert);
}

/** When a reminder would start to mislead. Last night's dose must not read as one to take now. */
function staleFrom({ kind, at }: Booking): number {
  return at + (kind === 'dose' ? MISSED_AFTER : DAY / 2);
}

function showWhatIsDue(): void {
  clearTimeout(timer);
  for (const booking of bookings.values()) if (booking.at <= Date.now() && bookings.delete(booking.key)) show(booking);
  const shown = banners.getState().filter((alert): alert is Booking => 'at' in alert);
  for (const reminder of shown) if (staleFrom(reminder) <= Date.now()) dismiss(reminder.key);
  const waits = [...bookings.values()]
    .map(({ at }) => at)
    .concat(shown.map(staleFrom))
    .map((at) => at - Date.now());
  if (waits.length > 0) timer = setTimeout(showWhatIsDue, Math.min(LONGEST_WAIT_MS, ...waits));
}

export const notifier: Notifier = {
  cap: 200,
  banners,
  permission: async () => permission(),
  askPermission: () => Notification.requestPermission(),
  booked: async () => [...bookings.values()],
  async book(booking) {
    bookings.set(booking.key, booking);
    showWhatIsDue();
  },
  unbook: async (key) => void bookings.delete(key),
  show: async (alert) => show(alert),
  dismiss: async (key) => dismiss(key),
  async clear() {
    bookings.clear();
    for (const key of popUps.keys()) dismiss(key);
    banners.setState([], true);
  },
  watchTaps(listener) {
    onTap = listener;
    return () => (onTap = undefined);
  },
};
