import type { Reminder, ReminderSource } from '../alerts/reminder';
import { isWithin, minutesBefore, MORNING, whenInWords } from '../alerts/timing';
import { groupBy } from '../core/lists';
import { capitalised } from '../core/text';
import { DAY, HOUR, MINUTE } from '../time/zones';
import { events, type CalendarEvent } from './event';
import { eventsNear, inShowingOrder, occurrencesOf } from './occurrences';

function reminds(event: CalendarEvent, userId: string): boolean {
  if (event.reminders.length === 0) return false;
  const isOwnersAlone = event.feedId !== null || event.visibility === 'personal';
  return (isOwnersAlone ? event.ownerId : (event.remindOnly ?? userId)) === userId;
}

/** A calendar writes "the day before at 17:00" as seven hours before an all-day event's midnight. */
function countedFrom(event: CalendarEvent, minutes: number): number {
  return event.remindersFrom === 'source' && (minutes * MINUTE) % DAY !== 0 ? 0 : MORNING;
}

/** In whole days, so that events share a few windows, and one early reminder doesn't widen them all. */
function longestLead(event: CalendarEvent): number {
  return Math.ceil((Math.max(...event.reminders) * MINUTE) / DAY) * DAY;
}

export const eventReminders: ReminderSource = {
  space: 'household',
  module: 'calendar',
  reads: [events],
  plan(view, horizon, writeTime) {
    const { userId } = view.me;
    const mine = view.rows(events).filter((event) => reminds(event, userId));
    const occurrences = [...groupBy(mine, longestLead)].flatMap(([lead, group]) => {
      // A little longer, for a clock change on the way.
      const window = { ...horizon, to: horizon.to + lead + 2 * HOUR };
      return eventsNear(group, window).flatMap((event) => occurrencesOf(event, window));
    });
    return inShowingOrder(occurrences, userId).flatMap(({ event, start }) =>
      event.reminders.flatMap((minutes): Reminder | [] => {
        const at = minutesBefore(start, minutes, horizon.zone, countedFrom(event, minutes));
        if (!isWithin(at, horizon)) return [];
        const when = capitalised(whenInWords(start, at, horizon.zone, writeTime));
        return {
          kind: 'event',
          key: `${event.id}/${start}/${minutes}`,
          at,
          title: event.title,
          body: event.location === null ? when : `${when} · ${event.location}`,
          link: { householdId: event.householdId, page: 'Event', params: { id: event.id, start } },
        };
      }),
    );
  },
};
