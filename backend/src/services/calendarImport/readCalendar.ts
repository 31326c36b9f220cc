import { hash } from 'node:crypto';
import type { CalendarEvent } from '@porchlight/domain/calendar/event';
import { LIMITS } from '@porchlight/domain/core/limits';
import { entryOf } from '@porchlight/domain/core/lists';
import { Pacer } from '../pacing';
import { readComponents, valueOf, type Component } from './components';
import { isPrivate, oneLine, readDetails, titleOf, wasDeclinedBy } from './eventDetails';
import { placedTime, readStart, readTimes } from './eventTimes';
import { assembleFamily, type Entry, type SourceEvent } from './families';
import { FileZones } from './fileZones';
import { BrokenEvent, tooSlowToRead } from './problems';

export interface SkippedEvent {
  /** Null when it has none that can be read. */
  uid: string | null;
  title: string;
  isPrivate: boolean;
  reason: string;
}

export interface SourceCalendar {
  name: string | null;
  events: SourceEvent[];
  skipped: SkippedEvent[];
  /** For a part of a calendar: whether a stored event is in that part, and so has gone if it isn't listed. */
  covers?(event: CalendarEvent): boolean;
}

export interface ReadingHints {
  householdZone: string;
  /** Whose calendar its address says it is. */
  owner?: string;
  /** Taken for the owner when neither the address nor the calendar names one. */
  importerEmail: string;
}

const LONGEST_UID = 1000;
/** Without one of these lines an event is still itself. Without any other it could be at the wrong time. */
const SPARE_LINES = ['SUMMARY', 'LOCATION', 'DESCRIPTION', 'ATTENDEE', 'SEQUENCE', 'CLASS'];

function writtenUid(event: Component): string | null {
  const uid = valueOf(event, 'UID');
  return uid.length > LONGEST_UID ? hash('sha256', uid) : uid || null;
}

/** Makes ids from contents for events that have none. Twins are numbered, so that both are kept. */
function idMaker(): (event: Component) => string {
  const counts = new Map<string, number>();
  return ({ properties: { SUMMARY, DTSTART, DTEND, RRULE, LOCATION } }) => {
    const digest = hash('sha256', JSON.stringify([SUMMARY, DTSTART, DTEND, RRULE, LOCATION])).slice(0, 32);
    counts.set(digest, (counts.get(digest) ?? 0) + 1);
    return `${digest}-${counts.get(digest)}`;
  };
}

const isCancelled = (event: Component): boolean => /^CANCELL?ED$/i.test(valueOf(event, 'STATUS'));

function readEntry(event: Component, uid: string, zones: FileZones, owners: readonly string[]): Entry {
  const damage = event.damaged.find((name) => !SPARE_LINES.includes(name));
  if (damage)
    throw new BrokenEvent(damage === 'END' ? 'It is cut off before its end.' : `Its ${damage} line can’t be read.`);
  const [replaces] = event.properties['RECURRENCE-ID'] ?? [];
  const start = readStart(event, zones);
  const times = readTimes(event, start, zones);
  return {
    uid,
    sequence: Number(valueOf(event, 'SEQUENCE')) || 0,
    replaces: replaces
      ? {
          ...placedTime(replaces, zones, 'original date'),
          andLater: /^THISANDFUTURE$/i.test(replaces.parameters.range ?? ''),
        }
      : null,
    start,
    times,
    details: readDetails(event, times, start),
    isLeftOut: isCancelled(event) || wasDeclinedBy(owners, event),
  };
}

/** Turns an iCalendar file into events, or refuses it whole if it isn't a complete calendar. */
export async function readCalendar(bytes: Buffer, hints: ReadingHints): Promise<SourceCalendar> {
  const pacer = new Pacer(LIMITS.calendarSeconds, tooSlowToRead);
  const result: SourceCalendar = { name: null, events: [], skipped: [] };
  const families = new Map<string, Entry[]>();
  const privateSeries = new Set<string | null>();
  const makeId = idMaker();

  for (const calendar of await readComponents(bytes, pacer)) {
    const name = valueOf(calendar, 'X-WR-CALNAME') || valueOf(calendar, 'NAME');
    result.name ??= oneLine(name, LIMITS.name) || null;
    const named = [hints.owner ?? '', name].filter((each) => each.includes('@')).map((each) => each.toLowerCase());
    const owners = named.length > 0 ? named : [hints.importerEmail];
    const zones = new FileZones(calendar, hints.householdZone);
    await pacer.each(calendar.children, (event) => {
      if (event.name !== 'VEVENT') return;
      const uid = writtenUid(event);
      const isOverride = event.properties['RECURRENCE-ID'] !== undefined;
      if (uid !== null && !isOverride && isPrivate(event)) privateSeries.add(uid);
      try {
        const entry = readEntry(event, uid ?? makeId(event), zones, owners);
        entryOf(families, entry.uid, () => []).push(entry);
      } catch (error) {
        if (!(error instanceof BrokenEvent)) throw error;
        // A cancelled event often keeps nothing but its UID.
        if (isCancelled(event) && !isOverride) return;
        result.skipped.push({ uid, title: titleOf(event), isPrivate: isPrivate(event), reason: error.message });
      }
    });
  }
  await pacer.each(families.values(), (family) => assembleFamily(family).forEach((event) => result.events.push(event)));

  // Every part of a private series is private, even when the series itself couldn't be read.
  for (const event of result.events) event.sourcePrivate ||= privateSeries.has(event.externalId);
  for (const skip of result.skipped) skip.isPrivate ||= privateSeries.has(skip.uid);
  return result;
}
