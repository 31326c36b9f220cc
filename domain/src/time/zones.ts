import { IANAZone } from 'luxon';
import { boundedMemo } from '../core/lists';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

/** What a clock on the wall shows, counted in milliseconds as though it were UTC. */
export type Wall = number;

export interface Zone {
  /** Milliseconds ahead of UTC at an instant. */
  offsetAt(instant: number): number;
}

// Some phones know a renamed zone by its older spelling only.
const OLDER_SPELLINGS = new Map([
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Nuuk', 'America/Godthab'],
]);

/** Asking Intl is slow, so a week with the same offset at both ends is asked about only once. */
function remembering(zone: IANAZone): Zone {
  const known = boundedMemo<number, number>(20_000);
  const exact = (instant: number): number => known(instant, () => Math.round(zone.offset(instant) * MINUTE));
  return {
    offsetAt(instant) {
      const weekStart = Math.floor(instant / WEEK) * WEEK;
      const offset = exact(weekStart);
      return offset === exact(weekStart + WEEK) ? offset : exact(instant);
    },
  };
}

const namedZones = boundedMemo<string, Zone | null>(1000);

function findZone(name: string): Zone | null {
  return namedZones(name, () => {
    const spelling = [name, OLDER_SPELLINGS.get(name)].find((each) => each && IANAZone.isValidZone(each));
    return spelling && /^[a-z]/i.test(spelling) ? remembering(IANAZone.create(spelling)) : null;
  });
}

export function isKnownZone(name: string): boolean {
  return findZone(name) !== null;
}

export const UTC: Zone = { offsetAt: () => 0 };

/** Names are checked when stored. A device too old to know one shows UTC rather than nothing. */
export function zoneNamed(name: string): Zone {
  return findZone(name) ?? UTC;
}

export function toWall(instant: number, zone: Zone): Wall {
  return instant + zone.offsetAt(instant);
}

/** As RFC 5545 has it: a repeated time is its first, and a skipped one is read with the offset before the gap. */
export function toInstant(wall: Wall, zone: Zone): number {
  const before = zone.offsetAt(wall - DAY);
  const after = zone.offsetAt(wall + DAY);
  if (before === after || zone.offsetAt(wall - before) === before) return wall - before;
  return zone.offsetAt(wall - after) === after ? wall - after : wall - before;
}
