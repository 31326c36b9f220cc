export type PhoneCalendar = object;
