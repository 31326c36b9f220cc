import type { CalendarEvent } from '@porchlight/domain/calendar/event';
import {
  eventsNear,
  inShowingOrder,
  likenessOf,
  occurrencesOf,
  type Occurrence,
} from '@porchlight/domain/calendar/occurrences';
import type { DayWindow } from '@porchlight/domain/calendar/snapshot';
import { UTC } from '@porchlight/domain/time/zones';
import type { CalendarApp } from '../device/phoneCalendar/port';

const MOST_COPIES = 5000;
const SLICE_MS = 8;

/** In slices, so that a tap is answered meanwhile. */
async function expand(events: readonly CalendarEvent[], { from, to }: DayWindow): Promise<Occurrence[]> {
  const window = { from: Date.parse(from), to: Date.parse(to), zone: UTC };
  const found: Occurrence[] = [];
  let sliceEnds = performance.now() + SLICE_MS;
  for (const event of eventsNear(events, window)) {
    found.push(...occurrencesOf(event, window, MOST_COPIES));
    if (performance.now() < sliceEnds) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceEnds = performance.now() + SLICE_MS;
  }
  return found;
}

/** What the phone's other calendars hold. It is only compared here, and never sent. */
async function alreadyOnPhone(app: CalendarApp, window: DayWindow): Promise<Set<string>> {
  const others = (await app.list()).filter(({ isOurs }) => !isOurs);
  const found = await Promise.all(others.map(({ id }) => app.read(id, window)));
  return new Set(found.flat().map(({ title, startAt }) => likenessOf(title, startAt)));
}

/** What our calendar should hold: all that the person can see, less what their phone has from elsewhere. */
export async function occurrencesToCopy(
  app: CalendarApp,
  events: readonly CalendarEvent[],
  userId: string,
  window: DayWindow,
): Promise<Occurrence[]> {
  const isImported = ({ event }: Occurrence): boolean => event.source !== 'app';
  const shown = inShowingOrder(await expand(events, window), userId).filter(
    (each) => !isImported(each) || each.event.ownerId !== userId,
  );
  // Someone else may have brought in a calendar that this phone has too, such as Google's Family one.
  const known = shown.some(isImported) ? await alreadyOnPhone(app, window) : new Set();
  return shown
    .filter((each) => !isImported(each) || !known.has(likenessOf(each.event.title, each.start)))
    .slice(0, MOST_COPIES);
}
