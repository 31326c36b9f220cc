import {
  fallsIn,
  phoneCalendarKey,
  snapshotEvent,
  type DayWindow,
  type SnapshotEvent,
} from '@porchlight/domain/calendar/snapshot';
import { LIMITS } from '@porchlight/domain/core/limits';
import { entryOf } from '@porchlight/domain/core/lists';
import { byName, compareText, shorten } from '@porchlight/domain/core/text';
import { addDays, daysBetween } from '@porchlight/domain/time/moments';
import type { CalendarApp, ListedCalendar } from '../device/phoneCalendar/port';
import { isCopy } from './ourCalendar';
import { widened } from './window';

/** At three bytes each, this many still fit the server's 1 MB for a request. */
const MOST_CHARACTERS = 300_000;

/** One of the phone's calendars that can be brought in. Two with the same account and name count as one. */
export interface OfferedCalendar {
  key: string;
  account: string;
  name: string;
  ids: string[];
}

export function offeredCalendars(listed: readonly ListedCalendar[]): OfferedCalendar[] {
  const offered = new Map<string, OfferedCalendar>();
  for (const calendar of listed) {
    if (calendar.isOurs || calendar.isHidden) continue;
    const key = phoneCalendarKey(calendar);
    const name = shorten(calendar.name.trim(), LIMITS.name) || 'Calendar';
    entryOf(offered, key, () => ({ key, account: calendar.account, name, ids: [] })).ids.push(calendar.id);
  }
  return [...offered.values()].sort((a, b) => compareText(a.account, b.account) || byName(a, b));
}

type SnapshotPart = DayWindow & { events: SnapshotEvent[] };

/** Halves a window until each part fits a request. Each is a whole snapshot of its own days. */
function inParts(window: DayWindow, all: readonly SnapshotEvent[]): SnapshotPart[] {
  const events = all.filter((event) => fallsIn(window, event));
  const middle = addDays(window.from, Math.floor(daysBetween(window.from, window.to) / 2));
  if (middle === window.from || JSON.stringify(events).length <= MOST_CHARACTERS) return [{ ...window, events }];
  return [...inParts({ ...window, to: middle }, events), ...inParts({ ...window, from: middle }, events)];
}

/** Throws unless all of it was read, since a gap would be taken for events that had been deleted. */
export async function readSnapshot(
  app: CalendarApp,
  { ids }: OfferedCalendar,
  window: DayWindow,
): Promise<SnapshotPart[]> {
  // A little wider, as the phone's days aren't UTC's.
  const found = await Promise.all(ids.map((id) => app.read(id, widened(window, 2))));
  // One of our copies may have been moved into this calendar, and mustn't come back as a second event.
  const theirs = found.flat().filter((event) => !isCopy(event));
  return inParts(
    window,
    theirs.flatMap((event) => snapshotEvent.safeParse(event).data ?? []),
  );
}
