import type { PhoneCalendar } from '../../src/device/phoneCalendar/port';

export function standInPhoneCalendar(): PhoneCalendar {
  return {};
}
