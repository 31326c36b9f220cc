import type { DeviceAlert } from '@porchlight/domain/alerts/alert';
import type { Booking } from '@porchlight/domain/alerts/reminder';
import type { AlertTap, Notifier, NotifyPermission } from '../../src/device/notifier/port';

/** A phone's notifications, with an iPhone's cap. `answer` is what its owner will say when asked for permission. */
export function standInNotifier(given: NotifyPermission = 'granted', answer: NotifyPermission = 'granted') {
  const bookings = new Map<string, Booking>();
  const showing = new Map<string, DeviceAlert>();
  let onTap: ((tap: AlertTap) => void) | undefined;
  let startedBy: AlertTap | undefined;
  const phone = {
    bookings,
    showing,
    /** All that it has ever shown. */
    shown: [] as DeviceAlert[],
    allowed: given,
    /** Shows what is due, as the system does whether or not the app is open. */
    ringUpTo(now: number) {
      for (const booking of bookings.values())
        if (booking.at <= now && bookings.delete(booking.key)) void phone.show(booking);
    },
    /** With the app closed, it is kept for the next start. */
    tap: (tap: AlertTap) => (onTap ? onTap(tap) : void (startedBy = tap)),

    cap: 64,
    permission: async () => phone.allowed,
    askPermission: async () => void (phone.allowed = answer),
    booked: async () => [...bookings.values()],
    async book(booking: Booking) {
      if (!bookings.has(booking.key) && bookings.size >= phone.cap) throw new Error('The phone is full.');
      bookings.set(booking.key, JSON.parse(JSON.stringify(booking)));
    },
    unbook: async (key: string) => void bookings.delete(key),
    async show(alert: DeviceAlert) {
      showing.set(alert.key, alert);
      phone.shown.push(alert);
    },
    dismiss: async (key: string) => void showing.delete(key),
    clear: async () => [bookings, showing].forEach((each) => each.clear()),
    watchTaps(listener: (tap: AlertTap) => void) {
      onTap = listener;
      if (startedBy) listener(startedBy);
      startedBy = undefined;
      return () => void (onTap = undefined);
    },
    openSettings: async () => undefined,
  };
  return phone satisfies Notifier;
}
