/** Sizes past which input is refused. docs/api.md lists them for users. */
export const LIMITS = {
  name: 120,
  notes: 8000,
  members: 50,
  householdsPerPerson: 50,
  reminders: 10,
  reminderMinutes: 40_320,
  seriesDates: 5000,
  idsPerRequest: 2000,
  occurrences: 20_000,
  calendarBytes: 25 * 1024 * 1024,
  calendarEvents: 50_000,
  calendarSeconds: 30,
  calendarsPerPerson: 20,
} as const;
