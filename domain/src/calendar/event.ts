import { z } from 'zod';
import { inHousehold, ownerIfPersonal, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { LIMITS } from '../core/limits';
import { unique } from '../core/lists';
import { definedZone, observanceSchema } from '../time/definedZones';
import { zoneNamed, type Zone } from '../time/zones';
import { calendarFeeds } from './feed';

export const eventFields = z.object({
  title: field.name('Give the event a title.'),
  location: field.orNull(field.line(500)),
  notes: field.notes,
  allDay: z.boolean(),
  /** Dates when it is all day, and then the end is the day after its last. */
  startAt: field.moment,
  endAt: field.moment,
  timeZone: field.timeZone,
  rrule: field.orNull(field.line(2000)),
  visibility: field.visibility,
  reminders: z
    .array(field.reminderOffset)
    .max(LIMITS.reminders, `An event can have up to ${LIMITS.reminders} reminders.`)
    .overwrite(unique),
  /** The one member whom a shared event reminds, or null for everyone. */
  remindOnly: field.id.nullable(),
  isBirthday: z.boolean(),
  colour: field.colour,
});
export type EventFields = z.output<typeof eventFields>;

const eventSchema = eventFields.extend({
  ...inHousehold,
  ownerId: field.id,
  /** Starts that the series leaves out. A date leaves out all of that day. */
  excludedDates: z.array(field.moment),
  /** Occurrences beyond the rule's. Without an end, one lasts as long as the first. */
  extraDates: z.array(z.object({ start: field.moment, end: field.moment.nullable() })),
  /** For a changed occurrence: the series that it came from, and the start that it had there. */
  seriesId: field.id.nullable(),
  recurrenceId: field.moment.nullable(),

  source: z.enum(['app', 'google', 'device']),
  feedId: field.id.nullable(),
  externalId: z.string().nullable(),
  /** The zone that an imported series repeats in, when that has no IANA name. */
  definedZone: z.array(observanceSchema).nullable(),
  /** An imported series' first start on the wall clock, as written. With a `recurrenceId`, this is its later part. */
  repeatsFrom: z.string().nullable(),
  /** Where a later part takes over. */
  repeatsBefore: field.moment.nullable(),
  /** Marked private at its source, so that it stays personal in a shared calendar. */
  sourcePrivate: z.boolean(),
  /** Whose reminders an imported event has: its own alarms, its calendar's default, or a person's choice. */
  remindersFrom: z.enum(['source', 'calendar', 'person']),
});
export type CalendarEvent = z.output<typeof eventSchema>;

export const events: Collection<CalendarEvent> = {
  name: 'events',
  noun: 'event',
  space: 'household',
  module: 'calendar',
  schema: eventSchema,
  event: () => 'event.changed',
  parent: { collection: calendarFeeds, field: 'feedId' },
  privateTo: ownerIfPersonal,
  author: (event) => event.ownerId,
  withoutMember: (event, userId) =>
    event.remindOnly === userId && event.visibility === 'shared'
      ? { ...event, reminders: [], remindOnly: null }
      : event,
};

export function zoneOfEvent(event: Pick<CalendarEvent, 'definedZone' | 'timeZone'>): Zone {
  return event.definedZone ? definedZone(event.definedZone) : zoneNamed(event.timeZone);
}

export function isPartOfSeries(event: CalendarEvent): boolean {
  return event.rrule !== null || event.seriesId !== null;
}
