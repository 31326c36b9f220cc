import type { CalendarEvent } from '@porchlight/domain/calendar/event';
import { entryOf } from '@porchlight/domain/core/lists';
import { definedZone, type Observance } from '@porchlight/domain/time/definedZones';
import { repeatsWithinADay } from '@porchlight/domain/time/recurrence';
import { parseRule, ruleText } from '@porchlight/domain/time/rule';
import { seriesProblem } from '@porchlight/domain/time/screening';
import { isKnownZone, UTC, zoneNamed, type Zone } from '@porchlight/domain/time/zones';
import { findIana } from 'windows-iana';
import { valueOf, type Component } from './components';
import { readOffset, readTime } from './values';

/** A zone, with what an event stores in order to find it again. */
export type FileZone = Pick<CalendarEvent, 'timeZone' | 'definedZone'> & { zone: Zone };

const MOST_OBSERVANCES = 400;

/** A file's "EST" or "GMT" often has summer time too, and Intl takes "BST" for Bangladesh and "AST" for Alaska. */
const ABBREVIATION = /^[A-Z]{2}T$/;
const CLEAR_ABBREVIATION = /GMT|[CEMW]ET|[CEHJMP]ST/;

export const IN_UTC: FileZone = { timeZone: 'UTC', definedZone: null, zone: UTC };

function named(name: string | undefined): FileZone | undefined {
  return name && isKnownZone(name) ? { timeZone: name, definedZone: null, zone: zoneNamed(name) } : undefined;
}

/** Some programs put a path in front: `/mozilla.org/20070129_1/Europe/Paris`. */
function ianaZone(tzid: string): FileZone | undefined {
  if (!tzid.startsWith('/')) return named(tzid);
  const parts = tzid.split('/');
  return named([-3, -2, -1].map((from) => parts.slice(from).join('/')).find(isKnownZone));
}

function readObservance(part: Component): Observance | null {
  const start = readTime(valueOf(part, 'DTSTART'))?.wall;
  const offsetTo = readOffset(valueOf(part, 'TZOFFSETTO'));
  if (start === undefined || offsetTo === null) return null;
  const rule = parseRule(valueOf(part, 'RRULE'));
  if (part.properties.RRULE && (rule?.FREQ !== 'YEARLY' || repeatsWithinADay(rule))) return null;
  if (rule && seriesProblem({ rule, start, zone: UTC, keepsShortMonths: false })) return null;
  const dates = (part.properties.RDATE ?? [])
    .flatMap(({ value }) => value.split(','))
    .flatMap((text) => readTime(text)?.wall ?? []);
  return {
    start,
    offsetFrom: readOffset(valueOf(part, 'TZOFFSETFROM')) ?? offsetTo,
    offsetTo,
    rrule: rule && ruleText(rule),
    dates,
  };
}

/** Works out what each TZID in one calendar means. */
export class FileZones {
  /** Where a time with no usable zone is placed. */
  readonly floating: FileZone;
  private readonly known = new Map<string, FileZone | null>();
  private readonly definitions: Map<string, Component>;

  constructor(
    calendar: Component,
    private readonly householdZone: string,
  ) {
    const zones = calendar.children.filter((child) => child.name === 'VTIMEZONE');
    this.definitions = new Map(zones.map((zone) => [valueOf(zone, 'TZID').replaceAll('"', '').toLowerCase(), zone]));
    this.floating = this.find(valueOf(calendar, 'X-WR-TIMEZONE')) ?? named(householdZone) ?? IN_UTC;
  }

  find(written = ''): FileZone | null {
    return entryOf(this.known, written, () => {
      const tzid = written.trim();
      if (tzid === '') return null;
      if (ABBREVIATION.test(tzid)) return this.definedAs(tzid) ?? named(CLEAR_ABBREVIATION.exec(tzid)?.[0]) ?? null;
      return ianaZone(tzid) ?? this.definedAs(tzid) ?? named(findIana(tzid, '001')[0]) ?? this.statedIn(tzid) ?? null;
    });
  }

  private definedAs(tzid: string): FileZone | undefined {
    const parts = this.definitions.get(tzid.toLowerCase())?.children ?? [];
    if (parts.length === 0 || parts.length > MOST_OBSERVANCES) return undefined;
    const observances = parts.map(readObservance);
    return observances.every((each) => each !== null) ? this.spelledOut(observances) : undefined;
  }

  private statedIn(tzid: string): FileZone | undefined {
    const offset = readOffset(tzid);
    return offset === null
      ? undefined
      : this.spelledOut([{ start: 0, offsetFrom: offset, offsetTo: offset, rrule: null, dates: [] }]);
  }

  private spelledOut(observances: Observance[]): FileZone {
    return { timeZone: this.householdZone, definedZone: observances, zone: definedZone(observances) };
  }
}
