import { DateTime } from 'luxon';
import type { FeedFetcher } from '../backend/src/services/calendarImport/fetchFeed';

export const SAMPLE_CALENDAR_ADDRESS = 'https://calendar.example/calendar/ical/school/private-sample/basic.ics';

function sampleCalendar(now: number): string {
  const date = (days: number): string => DateTime.fromMillis(now).startOf('week').plus({ days }).toFormat('yyyyMMdd');
  const events = [
    [
      'UID:choir',
      'SUMMARY:Choir',
      'LOCATION:School hall',
      `DTSTART:${date(2)}T153000`,
      'DURATION:PT1H',
      'RRULE:FREQ=WEEKLY;COUNT=12',
      `EXDATE:${date(16)}T153000`,
    ],
    [
      'UID:choir',
      'SUMMARY:Choir concert',
      `RECURRENCE-ID:${date(9)}T153000`,
      `DTSTART:${date(9)}T183000`,
      'DURATION:PT90M',
    ],
    [
      'UID:parents',
      'SUMMARY:Parents’ evening',
      `DTSTART:${date(14)}T170000`,
      'DURATION:PT2H',
      'DESCRIPTION:<b>Ten minutes</b> with each teacher.<br>Use the side gate.',
    ],
    ['UID:trip', 'SUMMARY:Year 6 trip', `DTSTART;VALUE=DATE:${date(21)}`, `DTEND;VALUE=DATE:${date(24)}`],
    ['UID:fees', 'SUMMARY:Talk about fees', 'CLASS:PRIVATE', `DTSTART:${date(11)}T090000`, 'DURATION:PT30M'],
  ];
  const body = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', 'X-WR-CALNAME:Brookfield School', ...body, 'END:VCALENDAR', ''].join(
    '\r\n',
  );
}

/** Answers the sample address itself, so that importing can be tried without the internet. */
export function withSampleCalendar(fetchFeed: FeedFetcher, clock: { now(): number }): FeedFetcher {
  return (address) =>
    address === SAMPLE_CALENDAR_ADDRESS
      ? Promise.resolve(Buffer.from(sampleCalendar(clock.now())))
      : fetchFeed(address);
}
