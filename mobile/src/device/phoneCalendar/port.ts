import type { DayWindow } from '@porchlight/domain/calendar/snapshot';
import type { Moment } from '@porchlight/domain/time/moments';

export interface ListedCalendar {
  /** Means something on this phone alone. */
  id: string;
  account: string;
  name: string;
  /** Made by Porchlight, perhaps before a reinstall. */
  isOurs: boolean;
  /** Android lists no events for a calendar that is hidden in its own app. */
  isHidden: boolean;
}

/** One occurrence. Its times are dates when it is all day, and then the end is the day after its last. */
export interface PhoneEvent {
  title: string;
  location: string;
  notes: string;
  startAt: Moment;
  endAt: Moment;
}

export interface FoundEvent extends PhoneEvent {
  isPrivate: boolean;
  remove(): Promise<void>;
}

/** The calendars that the phone's own calendar app shows. */
export interface CalendarApp {
  hasAccess(): Promise<boolean>;
  askAccess(): Promise<boolean>;
  /** Where a refusal can be taken back. */
  openSettings(): Promise<void>;
  list(): Promise<ListedCalendar[]>;
  read(calendarId: string, window: DayWindow): Promise<FoundEvent[]>;
  /** Returns its id. */
  addOurCalendar(): Promise<string>;
  addEvent(calendarId: string, event: PhoneEvent): Promise<void>;
  removeCalendar(calendarId: string): Promise<void>;
}

/** Null in a browser. */
export type PhoneCalendar = CalendarApp | null;
