import type { Occurrence } from '@porchlight/domain/calendar/occurrences';
import type { DayWindow } from '@porchlight/domain/calendar/snapshot';
import { groupBy } from '@porchlight/domain/core/lists';
import type { CalendarApp, FoundEvent, PhoneEvent } from '../device/phoneCalendar/port';
import { widened } from './window';

/** Ends each copy's notes. An event without it was put there by a person, and is never removed. */
const SIGNATURE = 'Copied from Porchlight. Change it there.';

/** Far enough to find the copies that the window has left behind. iOS reads at most four years at once. */
const SEARCHED_DAYS = 500;

export const isCopy = ({ notes }: PhoneEvent): boolean => notes.includes(SIGNATURE);

function copyOf({ event: { title, location, notes }, start, end }: Occurrence): PhoneEvent {
  return {
    title,
    location: location ?? '',
    notes: notes === null ? SIGNATURE : `${notes}\n\n${SIGNATURE}`,
    startAt: start,
    endAt: end,
  };
}

/** A calendar may round times and rewrite line breaks, neither of which is a change. */
function contentsOf({ title, location, notes, startAt, endAt }: PhoneEvent): string {
  return [title, location, notes, startAt.slice(0, 16), endAt.slice(0, 16)].join('\0').replace(/\s+/g, ' ');
}

const readAll = (app: CalendarApp, id: string, window: DayWindow): Promise<FoundEvent[]> =>
  app.read(id, widened(window, SEARCHED_DAYS));

/** The calendar itself stays if someone has put events of their own in it. */
async function clear(app: CalendarApp, id: string, window: DayWindow): Promise<void> {
  const found = await readAll(app, id, window);
  if (found.every(isCopy)) await app.removeCalendar(id);
  else for (const copy of found.filter(isCopy)) await copy.remove();
}

export async function removeOurCalendar(app: CalendarApp, window: DayWindow): Promise<void> {
  for (const { id, isOurs } of await app.list()) if (isOurs) await clear(app, id, window);
}

/**
 * Makes our calendar hold just these occurrences. It goes by what is there, and keeps no list of its own, so that
 * neither a reinstall nor a run that was cut short can double anything.
 */
export async function fillOurCalendar(
  app: CalendarApp,
  wanted: readonly Occurrence[],
  window: DayWindow,
  isStillWanted: () => boolean,
): Promise<void> {
  const [ours, ...spares] = (await app.list()).filter(({ isOurs }) => isOurs);
  if (ours?.isHidden) return;
  for (const spare of spares) await clear(app, spare.id, window);
  const id = ours?.id ?? (await app.addOurCalendar());
  const unmatched = groupBy((await readAll(app, id, window)).filter(isCopy), contentsOf);
  const missing = wanted.map(copyOf).filter((copy) => !unmatched.get(contentsOf(copy))?.pop());
  for (const stale of [...unmatched.values()].flat()) await stale.remove();
  for (const copy of missing) if (isStillWanted()) await app.addEvent(id, copy);
}
