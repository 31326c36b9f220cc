import { ActionsOn } from '../core/action';
import type { Actor } from '../core/modules';
import { notAllowed } from '../core/refusal';
import { BIRTHDAY_COLOUR } from './colours';
import { events, type CalendarEvent } from './event';
import { calendarFeeds, feedChoices, type CalendarFeed } from './feed';

/** An imported event with what it takes from its calendar: colour, audience and default reminder. */
export function dressedBy(feed: CalendarFeed, event: CalendarEvent): CalendarEvent {
  const byDefault = feed.defaultReminder === null ? [] : [feed.defaultReminder];
  return {
    ...event,
    colour: event.isBirthday ? BIRTHDAY_COLOUR : feed.colour,
    visibility: event.sourcePrivate ? 'personal' : feed.visibility,
    reminders: event.remindersFrom === 'calendar' ? byDefault : event.reminders,
  };
}

export function mustOwnFeed(feed: CalendarFeed, actor: Actor): void {
  if (feed.ownerId !== actor.userId) throw notAllowed('Only the person who added this calendar can change it.');
}

const on = new ActionsOn(calendarFeeds);

/** Adding, refreshing and a phone's snapshot need the network, so the server's import service does those. */
export const feedActions = {
  edit: on.edit(feedChoices, async (feed, _before, { actor, draft }) => {
    mustOwnFeed(feed, actor);
    for (const event of await draft.where(events, { feedId: feed.id })) draft.put(events, dressedBy(feed, event));
    return feed;
  }),

  delete: on.delete((feed, { actor }) => {
    if (actor.role !== 'admin') mustOwnFeed(feed, actor);
  }),
};
