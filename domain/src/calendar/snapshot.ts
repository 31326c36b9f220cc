import { z } from 'zod';
import * as field from '../core/fields';
import { derivedId } from '../core/ids';
import { LIMITS } from '../core/limits';
import { counted, shorten } from '../core/text';
import { isDay, type Day, type Moment } from '../time/moments';
import { DAY } from '../time/zones';
import { calendarFeeds, feedChoices, type CalendarFeed } from './feed';

const MOST_SNAPSHOT_EVENTS = 5000;
/** How long a phone may be silent before another can take over its calendar unasked. */
export const HANDOVER_AFTER = 2 * DAY;

/** Another app's text. It is cut to fit rather than refused, so that one event can't hold up its calendar. */
function foreignText(max: number): z.ZodType<string, string | null | undefined> {
  return z
    .string()
    .nullish()
    .transform((text) => shorten((text ?? '').replace(/[\0\uD800-\uDFFF]/gu, '').trim(), max));
}

/** One occurrence. Its times are dates when it is all day, and then the end is the day after its last. */
export const snapshotEvent = z
  .object({
    title: foreignText(LIMITS.name),
    location: foreignText(500),
    notes: foreignText(LIMITS.notes),
    startAt: field.moment,
    endAt: field.moment,
    isPrivate: z.boolean().default(false),
  })
  .refine(({ startAt, endAt }) => isDay(startAt) === isDay(endAt), 'Give an event two dates, or two times.')
  .refine(
    ({ startAt, endAt }) => (isDay(startAt) ? endAt > startAt : endAt >= startAt),
    'An event’s end must come after its start.',
  );
export type SnapshotEvent = z.output<typeof snapshotEvent>;

export const snapshotRequest = z
  .object({
    /** Random, and new with each installation. */
    phoneId: field.id,
    /** Adds the calendar, or takes it over from another phone. The choices apply only when it is added. */
    claim: feedChoices.required({ name: true }).extend({ key: field.id }).optional(),
    from: field.day,
    to: field.day,
    events: z
      .array(snapshotEvent)
      .max(MOST_SNAPSHOT_EVENTS, `A snapshot holds up to ${counted(MOST_SNAPSHOT_EVENTS, 'event')}. Send fewer days.`),
  })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'The window must end after it starts.' });
export type Snapshot = z.output<typeof snapshotRequest>;

/** From one date up to another, in UTC, so that every phone and the server agree on what it holds. */
export interface DayWindow {
  from: Day;
  to: Day;
}

export function fallsIn({ from, to }: DayWindow, event: { startAt: Moment; endAt: Moment }): boolean {
  return event.startAt < to && event.endAt >= from;
}

/** A phone's own ids mean nothing on another phone, or after a restore. */
export function phoneCalendarKey({ account, name }: { account: string; name: string }): string {
  return derivedId(account, name);
}

export function phoneFeedId(householdId: string, userId: string, calendarKey: string): string {
  return derivedId(householdId, calendarFeeds.name, userId, calendarKey);
}

/** One phone at a time, or two that disagreed would undo each other's work for ever. */
export function mayFill(feed: CalendarFeed, phoneId: string, now: number): boolean {
  return feed.filledBy === phoneId || now - Date.parse(feed.refreshedAt) >= HANDOVER_AFTER;
}
