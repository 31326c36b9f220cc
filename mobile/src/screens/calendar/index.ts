import type { Day, Moment } from '@porchlight/domain/time/moments';
import type { Section } from '../../navigation/section';
import { useDates } from '../../state/dates';
import { AddCalendarPage } from '../calendarImport/AddCalendarPage';
import { CalendarOptionsPage } from '../calendarImport/CalendarOptionsPage';
import { ImportedCalendarsPage } from '../calendarImport/ImportedCalendarsPage';
import { CalendarPage } from './CalendarPage';
import { CalendarSettingsPage } from './CalendarSettingsPage';
import { EventPage, NewEventPage } from './EventPage';
import { HolidayPlacePage } from './HolidayPlacePage';
import { LazyDayTimeline, LazyMonthGrid } from './lazyParts';
import { useUpcoming } from './useOccurrences';

declare module '../../navigation/section' {
  interface RouteParams {
    Calendar: { day?: Day } | undefined;
    NewEvent: { day?: Day } | undefined;
    /** `start` picks one occurrence of a series. */
    Event: { id: string; start?: Moment };
    CalendarSettings: undefined;
    HolidayPlace: undefined;
    ImportedCalendars: undefined;
    AddCalendar: { from?: 'file' } | undefined;
    CalendarOptions: { id: string };
  }
}

export const calendarSection: Section = {
  module: 'calendar',
  title: 'Calendar',
  icon: 'calendar',
  pages: [
    { name: 'Calendar', path: 'calendar', page: () => CalendarPage },
    { name: 'NewEvent', path: 'calendar/events/new', page: () => NewEventPage, coversTabs: true },
    { name: 'Event', path: 'calendar/events/:id', page: () => EventPage, coversTabs: true },
    { name: 'CalendarSettings', path: 'calendar/settings', page: () => CalendarSettingsPage },
    { name: 'HolidayPlace', path: 'calendar/holidays', page: () => HolidayPlacePage, coversTabs: true },
    { name: 'ImportedCalendars', path: 'calendar/imports', page: () => ImportedCalendarsPage },
    { name: 'AddCalendar', path: 'calendar/imports/new', page: () => AddCalendarPage, coversTabs: true },
    { name: 'CalendarOptions', path: 'calendar/imports/:id', page: () => CalendarOptionsPage, coversTabs: true },
  ],
  useSummary() {
    const dates = useDates();
    const [next] = useUpcoming(1);
    return next ? `${dates.day(next.start)}: ${next.event.title}` : 'Nothing coming up';
  },
  preloads: () => [LazyMonthGrid, LazyDayTimeline],
};
