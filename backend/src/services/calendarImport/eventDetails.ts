import type { CalendarEvent } from '@porchlight/domain/calendar/event';
import { lengthOf } from '@porchlight/domain/calendar/occurrences';
import { LIMITS } from '@porchlight/domain/core/limits';
import { unique } from '@porchlight/domain/core/lists';
import { shorten } from '@porchlight/domain/core/text';
import { DAY, MINUTE, toInstant } from '@porchlight/domain/time/zones';
import { compile } from 'html-to-text';
import { valueOf, type Component } from './components';
import type { EventTimes, Start } from './eventTimes';
import { readLength, readTime } from './values';

export const oneLine = (text: string, max: number): string => shorten(text.replace(/[\r\n\t]+/g, ' '), max);

export const NO_TITLE = '(No title)';

export const tidyTitle = (text: string): string => oneLine(text, LIMITS.name) || NO_TITLE;

export const tidyLocation = (text: string): string | null => oneLine(text.replace(/,?\n+/g, ', '), 500) || null;

export const titleOf = (event: Component): string => tidyTitle(valueOf(event, 'SUMMARY'));

/** The standard has a class that we don't know treated as private. */
export function isPrivate(event: Component): boolean {
  return (
    event.damaged.includes('CLASS') ||
    (event.properties.CLASS ?? []).some(({ value }) => !/^\s*(PUBLIC)?\s*$/i.test(value))
  );
}

export function wasDeclinedBy(owners: readonly string[], event: Component): boolean {
  return (event.properties.ATTENDEE ?? []).some(({ value, parameters }) => {
    const addresses = [value.trim().replace(/^mailto:/i, ''), parameters.email ?? ''];
    return (
      /^DECLINED$/i.test(parameters.partstat ?? '') &&
      addresses.some((address) => owners.includes(address.toLowerCase()))
    );
  });
}

// Only tags and entities that calendars write, so that "<sam@example.com>" and "a < b" stay as typed.
const HTML =
  /<\/?(?:a|b|i|u|p|br|em|ul|ol|li|div|span|strong|table|h\d|html|html-blob|font|img|script|style)(?:\s[^<>]*)?\/?>|&(?:nbsp|amp|quot|[lr][sd]quo|#\d+);/i;

const htmlAsText = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 40 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

export function tidyNotes(description: string): string | null {
  const written = shorten(description, LIMITS.notes * 8);
  const text = HTML.test(written)
    ? htmlAsText(written)
        .replace(/\n{3,}/g, '\n\n')
        .trim()
    : written;
  return shorten(text, LIMITS.notes) || null;
}

/** How long before the start an alarm rings, or NaN if it names no time that we can keep. */
function leadOf(alarm: Component, times: EventTimes, start: Start): number {
  const [trigger] = alarm.properties.TRIGGER ?? [];
  if (!trigger || !/^(DISPLAY|AUDIO)?$/i.test(valueOf(alarm, 'ACTION'))) return NaN;
  const exactly = readTime(trigger.value);
  if (exactly) return times.rules.length > 0 ? NaN : toInstant(start.wall, start.place.zone) - exactly.wall;
  const length = readLength(trigger.value);
  if (!length) return NaN;
  const lead =
    0 - length.onTheClock - length.elapsed - (/^END$/i.test(trigger.parameters.related ?? '') ? lengthOf(times) : 0);
  // An all-day event's "at 09:00" is written as nine hours after its start.
  return times.allDay && lead < 0 && lead > -DAY ? 0 : lead;
}

export type EventDetails = Pick<CalendarEvent, 'title' | 'location' | 'notes' | 'reminders' | 'sourcePrivate'>;

export function readDetails(event: Component, times: EventTimes, start: Start): EventDetails {
  const reminders = event.children
    .map((alarm) => Math.round(leadOf(alarm, times, start) / MINUTE))
    .filter((minutes) => minutes >= 0 && minutes <= LIMITS.reminderMinutes);
  return {
    title: titleOf(event),
    location: tidyLocation(valueOf(event, 'LOCATION')),
    notes: tidyNotes(valueOf(event, 'DESCRIPTION')),
    reminders: unique(reminders)
      .sort((a, b) => a - b)
      .slice(0, LIMITS.reminders),
    sourcePrivate: isPrivate(event),
  };
}
