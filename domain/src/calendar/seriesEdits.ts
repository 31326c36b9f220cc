import { mustBeFreeToChange, mustFind, type RuleContext } from '../core/action';
import { LIMITS } from '../core/limits';
import { changedFields, sameValue, unique } from '../core/lists';
import { limitReached, notFound } from '../core/refusal';
import { dayOfWall, momentAt, wallOf, type Moment } from '../time/moments';
import { expandSeries, periodsOn, repeatsWithinADay, untilWall } from '../time/recurrence';
import { restarted } from '../time/repeatChanges';
import { parseRule, ruleText, untilText, withoutEnd } from '../time/rule';
import { DAY } from '../time/zones';
import { mustBeOurs, mustOwnToHide, mustRemindAMember, settled } from './checks';
import { events, type CalendarEvent, type EventFields } from './event';
import { endFrom, seriesOf } from './occurrences';
import { daysMoved, movedLike, movedWithSeries, timesFrom } from './seriesMoves';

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

/** A changed occurrence after an edit to its series, from which it inherits whatever it hadn't changed. */
function following(
  changed: CalendarEvent,
  before: CalendarEvent,
  after: CalendarEvent,
  move: (start: Moment) => Moment,
): CalendarEvent {
  const inherited = INHERITED.filter((key) => sameValue(changed[key], before[key])).map((key) => [key, after[key]]);
  const event = { ...changed, ...(Object.fromEntries(inherited) as Partial<EventFields>) };
  if (after.rrule === null || changed.recurrenceId === null) return { ...event, seriesId: null, recurrenceId: null };
  const recurrenceId = move(changed.recurrenceId);
  const isOnTime = changed.startAt === changed.recurrenceId && changed.endAt === endFrom(changed.startAt, before);
  return { ...event, recurrenceId, ...(isOnTime && timesFrom(recurrenceId, after)) };
}

/** Settles an edit to a whole event. A series takes its exceptions along, by as many `days` as it has moved. */
export async function revised(
  edited: CalendarEvent,
  before: CalendarEvent,
  { draft }: RuleContext,
  days = daysMoved(before, edited),
): Promise<CalendarEvent> {
  const after = settled(edited);
  if (before.rrule === null) return after;
  const hasMoved = days !== 0 || after.startAt !== before.startAt || after.timeZone !== before.timeZone;
  const move = (start: Moment): Moment => (hasMoved ? movedWithSeries(start, before, after, days) : start);
  for (const changed of await draft.where(events, { seriesId: before.id }))
    draft.put(events, following(changed, before, after, move));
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
  const wall = wallOf(start, zone);
  const earlier = expandSeries(series, rule.COUNT ? series.start : periodsOn(rule, wall, -2), wall - 1);
  // It ends on its own last day, so that moving it later on can't bring back a day that the rest has taken.
  const last = earlier.at(-1) ?? Math.min(wall - DAY, untilWall(series));
  const until = repeatsWithinADay(rule) ? momentAt(earlier.at(-1) ?? wall - 1000, false, zone) : dayOfWall(last);
  context.draft.put(events, {
    ...event,
    rrule: ruleText({ ...withoutEnd(rule), UNTIL: untilText(until) }),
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
    rrule: ruleText({
      ...restarted(rule, dayOfWall(series.start), dayOfWall(wall)),
      COUNT: rule.COUNT && Math.max(1, rule.COUNT - earlier.length),
    }),
    excludedDates: event.excludedDates.filter((date) => date >= start),
  };
}

/** The occurrence as a single event. */
function asSingle({ series, start, changed }: Chosen, context: RuleContext): CalendarEvent {
  const link = { seriesId: series.id, recurrenceId: start, rrule: null, excludedDates: [] };
  return changed ?? { ...series, id: context.newId('occurrence'), ...timesFrom(start, series), ...link };
}

/** A new repeat for the rest of a series. The times that have gone by still count, unless the number was changed too. */
function withTurnsLeft(rrule: string, whole: CalendarEvent, rest: CalendarEvent): string {
  const rule = parseRule(rrule);
  if (!rule?.COUNT || rule.COUNT !== seriesOf(whole)?.rule.COUNT) return rrule;
  return ruleText({ ...rule, COUNT: seriesOf(rest)?.rule.COUNT });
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
  const shown = asSingle(chosen, context);
  // A new start alone keeps its length.
  const single = settled({ ...shown, ...timesFrom(changes.startAt ?? shown.startAt, shown), ...changes, rrule: null });
  if (scope === 'this') {
    context.draft.put(events, excluding(chosen.series, chosen.start));
    return single;
  }
  if (chosen.changed) context.draft.put(events, single);
  const series = scope === 'all' ? chosen.series : await splitAt(chosen, context);
  const { startAt, endAt, allDay, timeZone, rrule, ...others } = changes;
  if (rrule === null) {
    // What stays of a series that no longer repeats is the occurrence that the person had open.
    if (chosen.changed) context.draft.remove(events, single);
    return revised({ ...single, id: series.id, seriesId: null, recurrenceId: null }, series, context);
  }
  const edited = { ...series, ...changedFields(series, others) };
  const newRule = rrule === chosen.series.rrule ? undefined : rrule && withTurnsLeft(rrule, chosen.series, series);
  if (!(startAt ?? endAt ?? timeZone ?? newRule)) return revised(edited, series, context);
  const moved = movedLike(edited, { start: chosen.start, shown, edited: single, rrule: newRule });
  return revised(moved, series, context, daysMoved(shown, single));
}

/** Whether every one of a series' occurrences has been deleted, so that nobody could find it to delete the rest. */
async function isSpent(event: CalendarEvent, { draft }: RuleContext): Promise<boolean> {
  const series = seriesOf(event);
  if (!series || !(series.rule.COUNT ?? series.rule.UNTIL)) return false;
  const excluded = new Set(event.excludedDates);
  const isLeft = expandSeries(series, series.start, Infinity, excluded.size + 1).some(
    (wall) => !excluded.has(momentAt(wall, event.allDay, series.zone)),
  );
  return !isLeft && (await draft.where(events, { seriesId: event.id })).length === 0;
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
    context.draft.put(events, excluding(chosen.series, chosen.start));
  } else {
    const cancelled = scope === 'following' ? await splitAt(chosen, context) : chosen.series;
    await removeChangedOccurrences(cancelled, context);
    context.draft.remove(events, cancelled);
  }
  const left = await context.draft.get(events, chosen.series.id);
  if (!left || !(await isSpent(left, context))) return left ?? null;
  context.draft.remove(events, left);
  return null;
}
