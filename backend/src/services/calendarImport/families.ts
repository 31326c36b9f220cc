import type { CalendarEvent } from '@porchlight/domain/calendar/event';
import { unique } from '@porchlight/domain/core/lists';
import { compareText } from '@porchlight/domain/core/text';
import { isDay, isoInstant, midnightOf, momentAt, type Moment } from '@porchlight/domain/time/moments';
import { NO_TITLE, type EventDetails } from './eventDetails';
import { occurrenceAt, type EventTimes, type PlacedTime, type Start } from './eventTimes';

/** One VEVENT, read. */
export interface Entry {
  uid: string;
  sequence: number;
  /** The occurrence that it replaces, and whether it replaces all later ones too. */
  replaces: (PlacedTime & { andLater: boolean }) | null;
  start: Start;
  times: EventTimes;
  details: EventDetails;
  /** Cancelled, or declined by the calendar's owner. */
  isLeftOut: boolean;
}

type SeriesFields = Pick<
  CalendarEvent,
  'rrule' | 'excludedDates' | 'extraDates' | 'timeZone' | 'definedZone' | 'repeatsFrom' | 'repeatsBefore'
>;

/** What a source says of an event. Its calendar and the people who read it add the rest. */
export type SourceEvent = EventDetails &
  SeriesFields &
  Pick<CalendarEvent, 'allDay' | 'startAt' | 'endAt' | 'recurrenceId'> & {
    externalId: string;
    /** Tells apart the records that share a UID. Empty for the first or only one. */
    part: string;
  };

export const ONE_OFF: Omit<SeriesFields, 'timeZone'> = {
  rrule: null,
  excludedDates: [],
  extraDates: [],
  definedZone: null,
  repeatsFrom: null,
  repeatsBefore: null,
};

function single({ uid, start, times, details }: Entry, recurrenceId: Moment | null): SourceEvent {
  return {
    externalId: uid,
    part: recurrenceId ?? '',
    recurrenceId,
    allDay: times.allDay,
    startAt: times.startAt,
    endAt: times.endAt,
    timeZone: start.place.timeZone,
    ...ONE_OFF,
    ...details,
  };
}

/** One record for each of a series' rules. Only the first shows the start and the extra dates. */
function repeating(
  base: SourceEvent,
  { start, times }: Entry,
  leftOut: Moment[],
  repeatsBefore: Moment | null,
): SourceEvent[] {
  const { timeZone, definedZone } = start.place;
  return (times.rules.length > 0 ? times.rules : [null]).map((rrule, index) => ({
    ...base,
    part: index === 0 ? base.part : `${base.part} rule ${index}`,
    rrule,
    timeZone,
    definedZone,
    repeatsFrom: isoInstant(start.wall).slice(0, 19),
    repeatsBefore,
    excludedDates: unique([...times.excludedDates, ...leftOut, ...(index === 0 ? [] : [times.startAt])]).sort(),
    extraDates: index === 0 ? times.extraDates : [],
  }));
}

const FEWEST_WITH_ONE_UID = 3;

/** Some feeds give all their events one UID. Two such are copies of one event, but no event is sent on three dates. */
function areSeparateEvents(entries: readonly Entry[]): boolean {
  return (
    entries.length >= FEWEST_WITH_ONE_UID &&
    entries.every(({ replaces, sequence }) => !replaces && sequence === entries[0]?.sequence) &&
    unique(entries.map(({ times }) => times.startAt)).length >= FEWEST_WITH_ONE_UID
  );
}

/** Outlook leaves out of a changed occurrence the title, place and notes that didn't change. */
function withDetailsOf(series: Entry | undefined, entry: Entry): Entry {
  if (!series || entry.details.title !== NO_TITLE) return entry;
  const { title, location, notes } = series.details;
  const { details } = entry;
  return {
    ...entry,
    details: { ...details, title, location: details.location ?? location, notes: details.notes ?? notes },
  };
}

/** The records for all the entries that share a UID: a series, its later parts and its changed occurrences. */
export function assembleFamily(entries: readonly Entry[]): SourceEvent[] {
  if (areSeparateEvents(entries)) {
    return entries.flatMap((entry) =>
      assembleFamily([entry]).map((event) => ({ ...event, part: `${event.startAt} ${event.title} ${event.part}` })),
    );
  }
  // The sort is stable, so of two copies the higher SEQUENCE comes last, and then the later one.
  const ranked = [...entries].sort((a, b) => a.sequence - b.sequence);
  const series = ranked.findLast((entry) => !entry.replaces);
  const overrides = new Map<Moment, Entry>();
  for (const entry of ranked) {
    if (!entry.replaces) continue;
    const replaced = occurrenceAt(entry.replaces, series?.start ?? { ...entry.start, isDate: false });
    overrides.set(replaced, withDetailsOf(series, entry));
  }
  const repeats = series !== undefined && series.times.rules.length + series.times.extraDates.length > 0;
  const splits = [...overrides]
    .filter(
      ([, entry]) =>
        repeats && entry.replaces?.andLater && (entry.isLeftOut || entry.times.allDay === series.times.allDay),
    )
    .sort(([a], [b]) => compareText(a, b));
  for (const [start] of splits) overrides.delete(start);

  const replaced = [...overrides.keys()];
  const records = [...overrides].flatMap(([start, entry]) => (entry.isLeftOut ? [] : single(entry, start)));
  if (series && repeats) {
    const { wall, isDate, place } = series.start;
    const exactly = (start: Moment): Moment =>
      isDay(start) ? momentAt(Date.parse(start) + wall - midnightOf(wall), isDate, place.zone) : start;
    const parts = [{ from: null, entry: series }, ...splits.map(([start, entry]) => ({ from: exactly(start), entry }))];
    parts.forEach(({ from, entry }, index) => {
      if (!entry.isLeftOut)
        records.push(...repeating(single(entry, from), series, replaced, parts[index + 1]?.from ?? null));
    });
  } else if (series && !series.isLeftOut) {
    const isGone = [...replaced, ...series.times.excludedDates].some(
      (start) => start === occurrenceAt({ ...series.start, isDate: isDay(start) }, series.start),
    );
    if (!isGone) records.push(single(series, null));
  }
  return records;
}
