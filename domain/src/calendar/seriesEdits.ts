import { mustBeFreeToChange, mustFind, type RuleContext } from '../core/action';
import { LIMITS } from '../core/limits';
import { changedFields, sameValue, unique } from '../core/lists';
import { limitReached, notFound } from '../core/refusal';
import { dayOf, dayOfWall, isoInstant, momentAt, wallOf, type Moment } from '../time/moments';
import { expandSeries } from '../time/recurrence';
import { followStart } from '../time/repeatWords';
import { ruleText, withoutEnd } from '../time/rule';
import { DAY, WEEK } from '../time/zones';
import { mustBeOurs, mustOwnToHide, mustRemindAMember, settled } from './checks';
import { events, zoneOfEvent, type CalendarEvent, type EventFields } from './event';
import { endFrom, seriesOf } from './occurrences';

export const SCOPES = ['this', 'following', 'all'] as const;
export type Scope = (typeof SCOPES)[number];

const INHERITED = [
  'title',
  'location',
  'notes',
  'visibility',
  'reminders',
  'remindOnly',
  'isBirthday',
  'colour',
] as const;

/** Where a cancelled or changed occurrence belongs once its series has moved. */
function movedWithSeries(start: Moment, before: CalendarEvent, after: CalendarEvent): Moment {
  const [oldZone, zone] = [zoneOfEvent(before), zoneOfEvent(after)];
  const shifted = wallOf(start, oldZone) + wallOf(after.startAt, zone) - wallOf(before.startAt, oldZone);
  const series = seriesOf(after);
  const nearby = series ? expandSeries(series, shifted - WEEK, shifted + WEEK) : [];
  // A date that is still in the series stays. Otherwise "second Tuesday" can become a Wednesday a week away.
  const sameDay = nearby.find((wall) => dayOfWall(wall) === dayOf(start, oldZone));
  const monthly = series?.rule.FREQ === 'MONTHLY' && nearby.length === 1 ? nearby[0] : undefined;
  return momentAt(sameDay ?? monthly ?? shifted, after.allDay, zone);
}

/** Settles an edit to a whole event. A series takes its exceptions along, and they inherit what they hadn't changed. */
export async function revised(
  edited: CalendarEvent,
  before: CalendarEvent,
  { draft }: RuleContext,
): Promise<CalendarEvent> {
  const after = settled(edited);
  if (before.rrule === null) return after;
  const hasMoved = after.startAt !== before.startAt || after.timeZone !== before.timeZone;
  const move = (start: Moment): Moment => (hasMoved ? movedWithSeries(start, before, after) : start);
  for (const changed of await draft.where(events, { seriesId: before.id })) {
    const inherited = INHERITED.filter((key) => sameValue(changed[key], before[key])).map((key) => [key, after[key]]);
    const link =
      after.rrule === null
        ? { seriesId: null, recurrenceId: null }
        : { recurrenceId: changed.recurrenceId && move(changed.recurrenceId) };
    draft.put(events, { ...changed, ...(Object.fromEntries(inherited) as Partial<EventFields>), ...link });
  }
  return { ...after, excludedDates: after.rrule === null ? [] : unique(before.excludedDates.map(move)) };
}

/** An occurrence: its series, the start that the rule gives it, and its own record if it was changed before. */
interface Chosen {
  series: CalendarEvent;
  start: Moment;
  changed?: CalendarEvent;
}

async function choose(event: CalendarEvent, start: Moment, context: RuleContext): Promise<Chosen> {
  mustBeOurs(event);
  mustBeFreeToChange(context.actor, events, event);
  if (event.recurrenceId !== null) {
    return { series: await mustFind(context, events, event.seriesId), start: event.recurrenceId, changed: event };
  }
  const [changed] = await context.draft.where(events, { seriesId: event.id, recurrenceId: start });
  if (changed) return { series: event, start, changed: await mustFind(context, events, changed.id) };
  const series = seriesOf(event);
  const wall = series ? wallOf(start, series.zone) : 0;
  const starts = series
    ? expandSeries(series, wall - DAY, wall).map((each) => momentAt(each, event.allDay, series.zone))
    : [];
  if (start !== event.startAt && !starts.includes(start)) throw notFound('That event no longer happens at that time.');
  return { series: event, start };
}

function excluding(series: CalendarEvent, start: Moment): CalendarEvent {
  if (series.excludedDates.length >= LIMITS.seriesDates) throw limitReached('That series has too many exceptions.');
  return { ...series, excludedDates: unique([...series.excludedDates, start]) };
}

/** Ends a series before `start`, and returns the rest as a series of its own with the exceptions that fall in it. */
async function splitAt({ series: event, start }: Chosen, context: RuleContext): Promise<CalendarEvent> {
  const series = seriesOf(event);
  if (!series || start === event.startAt) return event;
  const { rule, zone } = series;
  const justBefore = isoInstant(Date.parse(start) - 1000).replace(/[-:]|\.\d+/g, '');
  const earlier = rule.COUNT && expandSeries(series, series.start, wallOf(start, zone) - 1).length;
  context.draft.put(events, {
    ...event,
    rrule: ruleText({ ...withoutEnd(rule), UNTIL: event.allDay ? justBefore.slice(0, 8) : justBefore }),
    excludedDates: event.excludedDates.filter((date) => date < start),
  });
  const id = context.newId('following');
  for (const changed of await context.draft.where(events, { seriesId: event.id })) {
    if ((changed.recurrenceId ?? '') >= start) context.draft.put(events, { ...changed, seriesId: id });
  }
  return {
    ...event,
    id,
    startAt: start,
    endAt: endFrom(start, event),
    rrule: ruleText({ ...rule, COUNT: rule.COUNT && Math.max(1, rule.COUNT - (earlier ?? 0)) }),
    excludedDates: event.excludedDates.filter((date) => date >= start),
  };
}

/** The occurrence as a single event with the changes made. A new start alone keeps its length. */
function asSingle(
  { series, start, changed }: Chosen,
  changes: Partial<EventFields>,
  context: RuleContext,
): CalendarEvent {
  const single = changed ?? {
    ...series,
    id: context.newId('occurrence'),
    startAt: start,
    endAt: endFrom(start, series),
    excludedDates: [],
    seriesId: series.id,
    recurrenceId: start,
  };
  const endAt = changes.startAt === undefined ? single.endAt : endFrom(changes.startAt, single);
  return settled({ ...single, endAt, ...changes, rrule: null });
}

/** The series' times and rule, once it has moved as one of its occurrences did. */
function movedLike(single: CalendarEvent, start: Moment, series: CalendarEvent): Partial<EventFields> {
  const [oldZone, zone] = [zoneOfEvent(series), zoneOfEvent(single)];
  const rrule = series.rrule && followStart(series.rrule, dayOf(start, oldZone), dayOf(single.startAt, zone));
  const shifted = wallOf(series.startAt, oldZone) + wallOf(single.startAt, zone) - wallOf(start, oldZone);
  // The first date must be one that the rule gives, or it would show as an occurrence too many.
  const probe = seriesOf({ ...single, rrule });
  const ruleDates = probe?.rule.BYDAY
    ? expandSeries(
        { ...probe, rule: { ...withoutEnd(probe.rule), INTERVAL: 1 }, start: shifted - 2 * WEEK },
        shifted - WEEK,
        shifted + WEEK,
      )
    : [];
  const sameDay = ruleDates.find((wall) => dayOfWall(wall) === dayOf(series.startAt, oldZone));
  const nearest = ruleDates.sort((a, b) => Math.abs(a - shifted) - Math.abs(b - shifted))[0];
  const startAt = momentAt(start === series.startAt ? shifted : (sameDay ?? nearest ?? shifted), single.allDay, zone);
  return { startAt, endAt: endFrom(startAt, single), allDay: single.allDay, rrule };
}

export async function editOccurrence(
  event: CalendarEvent,
  { start, scope, changes }: { start: Moment; scope: Scope; changes: Partial<EventFields> },
  context: RuleContext,
): Promise<CalendarEvent> {
  const chosen = await choose(event, start, context);
  mustOwnToHide(changes.visibility ?? event.visibility, event, context);
  mustRemindAMember(changes, context);
  if (chosen.series.rrule === null) return settled({ ...chosen.series, ...changes });
  if (!chosen.changed && chosen.series.excludedDates.includes(chosen.start))
    throw notFound('That occurrence was deleted.');
  const single = asSingle(chosen, changes, context);
  if (scope === 'this') {
    context.draft.put(events, excluding(chosen.series, chosen.start));
    return single;
  }
  if (chosen.changed) context.draft.put(events, single);
  const series = scope === 'all' ? chosen.series : await splitAt(chosen, context);
  const { startAt, endAt, ...others } = changes;
  if (changes.rrule === null) {
    // What stays of a series that no longer repeats is the occurrence that the person had open.
    if (chosen.changed) context.draft.remove(events, single);
    const times = { startAt: single.startAt, endAt: single.endAt, allDay: single.allDay };
    return revised({ ...series, ...others, ...times }, series, context);
  }
  const times = (startAt ?? endAt) ? movedLike(single, chosen.start, series) : {};
  return revised({ ...series, ...times, ...changedFields(chosen.series, others) }, series, context);
}

export async function removeChangedOccurrences(series: CalendarEvent, { draft }: RuleContext): Promise<void> {
  if (series.rrule === null) return;
  for (const changed of await draft.where(events, { seriesId: series.id })) draft.remove(events, changed);
}

export async function cancelOccurrence(
  event: CalendarEvent,
  { start, scope }: { start: Moment; scope: Scope },
  context: RuleContext,
): Promise<CalendarEvent | null> {
  const chosen = await choose(event, start, context);
  if (scope === 'this' && chosen.series.rrule !== null) {
    if (chosen.changed) context.draft.remove(events, chosen.changed);
    return excluding(chosen.series, chosen.start);
  }
  const cancelled = scope === 'following' ? await splitAt(chosen, context) : chosen.series;
  await removeChangedOccurrences(cancelled, context);
  context.draft.remove(events, cancelled);
  return (await context.draft.get(events, chosen.series.id)) ?? null;
}
