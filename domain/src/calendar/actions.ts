import { z } from 'zod';
import { ActionsOn, householdOf, type RuleContext } from '../core/action';
import { mayRead } from '../core/collection';
import * as field from '../core/fields';
import { changedFields } from '../core/lists';
import { isDay, isoInstant } from '../time/moments';
import { HOUR } from '../time/zones';
import { importedReadOnly, mustBeOurs, mustOwnToHide, mustRemindAMember, settled } from './checks';
import { DEFAULT_EVENT_COLOUR } from './colours';
import { eventFields, events, type CalendarEvent } from './event';
import { calendarFeeds } from './feed';
import { dressedBy } from './feedActions';
import { cancelOccurrence, editOccurrence, removeChangedOccurrences, revised, SCOPES } from './seriesEdits';

/** What an event has unless it is told otherwise. */
export const PLAIN_EVENT = {
  location: null,
  notes: null,
  rrule: null,
  visibility: 'shared',
  reminders: [],
  remindOnly: null,
  isBirthday: false,
  colour: DEFAULT_EVENT_COLOUR,
  excludedDates: [],
  extraDates: [],
  seriesId: null,
  recurrenceId: null,
  source: 'app',
  feedId: null,
  externalId: null,
  definedZone: null,
  repeatsFrom: null,
  repeatsBefore: null,
  sourcePrivate: false,
  remindersFrom: 'person',
} satisfies Partial<CalendarEvent>;

/** Only the reminders and the birthday flag are ours to change, and they hold for the whole series. */
async function annotated(
  edited: CalendarEvent,
  before: CalendarEvent,
  { actor, draft }: RuleContext,
): Promise<CalendarEvent> {
  const { reminders, isBirthday, ...others } = changedFields(before, edited);
  const feed = await draft.get(calendarFeeds, before.feedId ?? '');
  if (!feed || Object.keys(others).length > 0) throw importedReadOnly();
  const annotate = (event: CalendarEvent): CalendarEvent =>
    dressedBy(feed, {
      ...event,
      isBirthday: isBirthday ?? event.isBirthday,
      ...(reminders && { reminders, remindersFrom: 'person' }),
    });
  for (const changed of await draft.where(events, { seriesId: before.id })) {
    if (mayRead(actor, events, changed)) draft.put(events, annotate(changed));
  }
  return annotate(before);
}

const newEvent = eventFields
  .partial()
  .extend({ id: field.id.optional(), ...eventFields.pick({ title: true, startAt: true }).shape });
const occurrence = z.object({ start: field.moment, scope: z.enum(SCOPES, 'The scope is this, following or all.') });
const on = new ActionsOn(events);

export const eventActions = {
  create: on.create(newEvent, (input, context) => {
    mustRemindAMember(input, context);
    return settled({
      ...PLAIN_EVENT,
      allDay: isDay(input.startAt),
      endAt: isDay(input.startAt) ? input.startAt : isoInstant(Date.parse(input.startAt) + HOUR),
      timeZone: householdOf(context).timeZone,
      ...input,
      householdId: context.spaceId,
      ownerId: context.actor.userId,
    });
  }),

  edit: on.edit(eventFields.partial(), (edited, before, context) => {
    if (before.feedId !== null) return annotated(edited, before, context);
    mustOwnToHide(edited.visibility, before, context);
    mustRemindAMember(edited, context);
    return revised(edited, before, context);
  }),

  delete: on.delete((event, context) => {
    mustBeOurs(event);
    return removeChangedOccurrences(event, context);
  }),

  editOccurrence: on.record('edit-occurrence', occurrence.extend({ changes: eventFields.partial() }), editOccurrence),
  cancelOccurrence: on.record('cancel-occurrence', occurrence, cancelOccurrence),
};
