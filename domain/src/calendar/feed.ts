import { z } from 'zod';
import { inHousehold, ownerIfPersonal, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { eventColour } from './colours';

export const feedFields = z.object({
  name: field.name(),
  colour: eventColour,
  visibility: field.visibility,
  /** Given to events that bring no alarm of their own. */
  defaultReminder: field.reminderOffset.nullable(),
});

export const feedChoices = feedFields.partial();
export type FeedChoices = z.output<typeof feedChoices>;

export const feedAddress = field.line(2000, 'Paste the calendar’s address.').min(1, 'Paste the calendar’s address.');

const importSummary = z.object({
  added: z.int(),
  updated: z.int(),
  removed: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
});

/** `title` is null for a private event, since others may read the calendar's record. */
const skipSchema = z.object({ title: z.string().nullable(), reason: z.string() });

const feedSchema = feedFields.extend({
  ...inHousehold,
  ownerId: field.id,
  kind: z.enum(['address', 'file', 'device']),
  /** A digest of the name that the calendar gives itself, by which a file is known again. */
  sourceKey: z.string().nullable(),
  /** For a phone's calendar, the phone that sends its events. */
  filledBy: field.id.nullable(),
  refreshedAt: field.instant,
  eventCount: z.int(),
  summary: importSummary,
  skips: z.array(skipSchema),
  /** Why the last refresh failed, if it did. */
  problem: z.object({ code: z.string(), message: z.string() }).nullable(),
});
/** An imported calendar. Its address is a secret, and is no part of this record. */
export type CalendarFeed = z.output<typeof feedSchema>;

export const importReply = z.object({ record: feedSchema, summary: importSummary });
export type ImportReply = z.output<typeof importReply>;

export const calendarFeeds: Collection<CalendarFeed> = {
  name: 'calendar-feeds',
  noun: 'calendar',
  space: 'household',
  module: 'calendar',
  schema: feedSchema,
  event: () => 'feed.changed',
  privateTo: ownerIfPersonal,
  author: (feed) => feed.ownerId,
  // Its address leaves with its owner, so what was shared stays as it last was.
  withoutMember: (feed, userId) =>
    feed.ownerId === userId && feed.kind === 'address' ? { ...feed, kind: 'file', problem: null } : feed,
};
