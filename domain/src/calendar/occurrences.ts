import { entryOf, groupBy } from '../core/lists';
import { compareText, fold } from '../core/text';
import {
  addDays,
  dayOf,
  dayOfWall,
  instantOf,
  isDay,
  isoInstant,
  momentAt,
  wallOf,
  type Day,
  type Moment,
} from '../time/moments';
import { expandSeries, type Series } from '../time/recurrence';
import { parseRule } from '../time/rule';
import { DAY, MINUTE, type Wall, type Zone } from '../time/zones';
import { zoneOfEvent, type CalendarEvent } from './event';

export interface Span {
  start: Moment;
  end: Moment;
}

export interface Occurrence extends Span {
  event: CalendarEvent;
  /** As instants, with dates placed in the viewer's zone. */
  startsAt: number;
  endsAt: number;
}

/** From one instant up to another, as someone in a zone sees it. */
export interface TimeWindow {
  from: number;
  to: number;
  zone: Zone;
}

export function windowOfDays(first: Day, count: number, zone: Zone): TimeWindow {
  return { from: instantOf(first, zone), to: instantOf(addDays(first, count), zone), zone };
}

export function lengthOf(event: Pick<CalendarEvent, 'startAt' | 'endAt'>): number {
  return Date.parse(event.endAt) - Date.parse(event.startAt);
}

/** When an event would end if it started at another moment. */
export function endFrom(start: Moment, event: CalendarEvent): Moment {
  const end = Date.parse(start) + lengthOf(event);
  return event.allDay ? dayOfWall(end) : isoInstant(end);
}

function firstWall(event: CalendarEvent, zone: Zone): Wall {
  return event.repeatsFrom === null ? wallOf(event.startAt, zone) : Date.parse(`${event.repeatsFrom}Z`);
}

export function seriesOf(event: CalendarEvent): Series | null {
  const rule = event.rrule === null ? null : parseRule(event.rrule);
  const zone = zoneOfEvent(event);
  return rule && { rule, start: firstWall(event, zone), zone, keepsShortMonths: event.source === 'app' };
}

/** A series' spans in and a little around a window. */
function spansNear(event: CalendarEvent, window: TimeWindow, limit: number): Span[] {
  const zone = zoneOfEvent(event);
  const series = seriesOf(event);
  // The later part of an imported series keeps the first part's dates, all moved by as much as its own start was.
  const partFrom = event.recurrenceId === null ? -Infinity : wallOf(event.recurrenceId, zone);
  const partBefore = event.repeatsBefore === null ? Infinity : wallOf(event.repeatsBefore, zone);
  const moved = event.recurrenceId === null ? 0 : wallOf(event.startAt, zone) - partFrom;

  const from = Math.max(partFrom, window.from - lengthOf(event) - moved - 2 * DAY);
  const to = Math.min(partBefore - 1, window.to - moved + 2 * DAY);
  const walls = series ? expandSeries(series, from, to, limit) : [firstWall(event, zone)];
  const ends = new Map<Wall, Moment | null>(walls.map((wall) => [wall, null]));
  for (const extra of event.extraDates) ends.set(wallOf(extra.start, zone), extra.end);

  const excluded = new Set(event.excludedDates);
  const spans = new Map<Moment, Span>();
  for (const [wall, end] of ends) {
    if (wall < partFrom || wall >= partBefore) continue;
    const original = momentAt(wall, event.allDay, zone);
    if (excluded.size > 0 && (excluded.has(original) || excluded.has(dayOfWall(wall)))) continue;
    const start = moved === 0 ? original : momentAt(wall + moved, event.allDay, zone);
    spans.set(start, { start, end: moved === 0 && end !== null ? end : endFrom(start, event) });
  }
  return [...spans.values()];
}

/** One event's occurrences that overlap a window. `limit` bounds the work on a window of many years. */
export function occurrencesOf(event: CalendarEvent, window: TimeWindow, limit = Infinity): Occurrence[] {
  const repeats = event.rrule !== null || event.extraDates.length > 0;
  const spans = repeats ? spansNear(event, window, limit) : [{ start: event.startAt, end: event.endAt }];
  const found: Occurrence[] = [];
  for (const { start, end } of spans) {
    const [startsAt, endsAt] = [instantOf(start, window.zone), instantOf(end, window.zone)];
    const overlaps = startsAt < window.to && (endsAt > window.from || startsAt >= window.from);
    if (overlaps) found.push({ event, start, end, startsAt, endsAt });
  }
  return found;
}

/** The occurrence that a link names by its start. A single event has just the one, wherever it has moved to. */
export function occurrenceStarting(event: CalendarEvent, named: Moment | undefined, zone: Zone): Occurrence {
  const repeats = event.rrule !== null || event.extraDates.length > 0;
  const start = repeats && named !== undefined && isDay(named) === event.allDay ? named : event.startAt;
  const end = event.extraDates.find((extra) => extra.start === start)?.end ?? endFrom(start, event);
  return { event, start, end, startsAt: instantOf(start, zone), endsAt: instantOf(end, zone) };
}

/** Drops, by comparing text alone, the single events that are nowhere near a window. */
export function eventsNear(all: readonly CalendarEvent[], window: TimeWindow): CalendarEvent[] {
  const [earliest, latest] = [dayOfWall(window.from - 2 * DAY), dayOfWall(window.to + 2 * DAY)];
  return all.filter(
    (event) =>
      event.extraDates.length > 0 || (event.startAt <= latest && (event.rrule !== null || event.endAt >= earliest)),
  );
}

// Small feeds number their events 1, 2, 3, so a short id names an invitation only together with its title.
const SHORTEST_UNIQUE_ID = 16;

function invitationKey({ event, start }: Occurrence): string {
  const id = event.externalId ?? '';
  return `${id}\n${start}\n${id.length >= SHORTEST_UNIQUE_ID ? '' : event.title}`;
}

/** A phone tells us no UID, so its copy of an event is known by title and start. */
export function likenessOf(title: string, start: Moment): string {
  return `${start}\n${fold(title)}`;
}

const isFromPhone = ({ event }: Occurrence): boolean => event.source === 'device';

/** Of the imported occurrences that share a key, keeps one calendar's: the viewer's own first, and a phone's last. */
function withoutCopies(
  all: readonly Occurrence[],
  viewerId: string,
  keyOf: (occurrence: Occurrence) => string,
  areCopies: (a: Occurrence, b: Occurrence) => boolean = () => true,
): Occurrence[] {
  const rank = (each: Occurrence): string =>
    `${each.event.ownerId === viewerId ? 0 : 1}${isFromPhone(each) ? 1 : 0}${each.event.feedId}`;
  const imported = all.filter(({ event }) => event.feedId !== null);
  const copies = new Set<Occurrence>();
  for (const group of groupBy(imported, keyOf).values()) {
    const shown = group.reduce((best, each) => (rank(each) < rank(best) ? each : best));
    for (const each of group) if (each.event.feedId !== shown.event.feedId && areCopies(each, shown)) copies.add(each);
  }
  return all.filter((each) => !copies.has(each));
}

/** In time order, with an event that came in several calendars shown once. */
export function inShowingOrder(all: readonly Occurrence[], viewerId: string): Occurrence[] {
  let shown = withoutCopies(all, viewerId, invitationKey);
  if (shown.some(isFromPhone)) {
    const likeness = ({ event, start }: Occurrence): string => likenessOf(event.title, start);
    shown = withoutCopies(shown, viewerId, likeness, (a, b) => isFromPhone(a) || isFromPhone(b));
  }
  return shown.sort(
    (a, b) =>
      a.startsAt - b.startsAt ||
      b.endsAt - a.endsAt ||
      compareText(a.event.title, b.event.title) ||
      compareText(a.event.id, b.event.id),
  );
}

export function occurrencesIn(all: readonly CalendarEvent[], window: TimeWindow, viewerId: string): Occurrence[] {
  const found = eventsNear(all, window).flatMap((event) => occurrencesOf(event, window));
  return inShowingOrder(found, viewerId);
}

/** The first and last dates that an occurrence touches. One that ends at midnight doesn't touch the next day. */
export function daysTouched({ start, startsAt, endsAt }: Occurrence, zone: Zone): [first: Day, last: Day] {
  return [dayOf(start, zone), dayOf(Math.max(startsAt, endsAt - 1), zone)];
}

/** Many feeds write a whole day as times, from midnight to midnight or to 23:59. */
export function fillsDay({ startsAt, endsAt }: Occurrence, day: Day, zone: Zone): boolean {
  const { from, to } = windowOfDays(day, 1, zone);
  return startsAt <= from && endsAt >= to - MINUTE;
}

export function occurrencesByDay(all: readonly Occurrence[], { from, to, zone }: TimeWindow): Map<Day, Occurrence[]> {
  const [firstShown, lastShown] = [dayOf(from, zone), dayOf(to - 1, zone)];
  const days = new Map<Day, Occurrence[]>();
  for (const occurrence of all) {
    const [first, last] = daysTouched(occurrence, zone);
    for (let day = first < firstShown ? firstShown : first; day <= last && day <= lastShown; day = addDays(day, 1)) {
      entryOf(days, day, () => []).push(occurrence);
    }
  }
  return days;
}
