import type { PhoneCalendar } from './port';

export const phoneCalendar: PhoneCalendar = null;
