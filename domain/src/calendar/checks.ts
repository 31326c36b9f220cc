import type { RuleContext } from '../core/action';
import { invalid, notAllowed, refusal } from '../core/refusal';
import { onlyMembers } from '../households/household';
import { addDays, isDay } from '../time/moments';
import { parseRule } from '../time/rule';
import { mustRepeatSafely, overlapProblem } from '../time/screening';
import { BIRTHDAY_COLOUR, DEFAULT_EVENT_COLOUR } from './colours';
import type { CalendarEvent, EventFields } from './event';
import { lengthOf, seriesOf } from './occurrences';

export const importedReadOnly = refusal(
  403,
  'imported_read_only',
  'This event comes from another calendar. Change it there, and it will update here.',
);

export function mustBeOurs(event: CalendarEvent): void {
  if (event.feedId !== null) throw importedReadOnly();
}

/** An event made in the app, with what follows from its fields filled in, or a refusal. */
export function settled(event: CalendarEvent): CalendarEvent {
  for (const key of ['startAt', 'endAt'] as const) {
    if (isDay(event[key]) === event.allDay) continue;
    throw invalid(
      key,
      event.allDay ? 'An all-day event takes dates without times.' : 'Give a time, or make it all day.',
    );
  }
  if (event.endAt < event.startAt) throw invalid('endAt', 'The end can’t be before the start.');
  const result = { ...event };
  if (event.allDay && event.endAt === event.startAt) result.endAt = addDays(event.startAt, 1);
  if (event.isBirthday) {
    result.colour = BIRTHDAY_COLOUR;
    if (event.seriesId === null && parseRule(event.rrule ?? '')?.FREQ !== 'YEARLY') result.rrule = 'FREQ=YEARLY';
  } else if (event.colour === BIRTHDAY_COLOUR) {
    result.colour = DEFAULT_EVENT_COLOUR;
  }
  if (result.rrule !== null) {
    if (event.seriesId !== null) throw invalid('rrule', 'One occurrence can’t have a repeat of its own.');
    mustRepeatSafely(result.rrule, result.startAt, result.timeZone);
    const series = seriesOf(result);
    const problem = series && overlapProblem(series, lengthOf(result));
    if (problem) throw invalid('endAt', problem);
  }
  return result;
}

/** Anyone else would make the event vanish, even from themselves. */
export function mustOwnToHide(
  visibility: CalendarEvent['visibility'],
  before: CalendarEvent,
  { actor }: RuleContext,
): void {
  if (visibility !== before.visibility && before.ownerId !== actor.userId) {
    throw notAllowed('Only the person who added an event can make it personal.');
  }
}

export function mustRemindAMember({ remindOnly }: Partial<EventFields>, { members }: RuleContext): void {
  if (remindOnly) onlyMembers([remindOnly], members, 'remindOnly');
}
