import { DAY, HOUR, MINUTE, type Wall } from '@porchlight/domain/time/zones';
import ICAL from 'ical.js';

/** A date or time as the file writes it, not yet placed in a zone. */
export interface WrittenTime {
  wall: Wall;
  isDate: boolean;
  isUtc: boolean;
}

const DATE_OR_TIME = /^(\d{4})-?(\d\d)-?(\d\d)(?:T([01]\d|2[0-4]):?([0-5]\d)(?::?([0-5]\d|60)(?:\.\d+)?)?)?(Z)?$/i;

/** Null unless it is a real date: ical.js would roll 30 February on into March. */
export function readTime(text: string): WrittenTime | null {
  const parts = DATE_OR_TIME.exec(text.trim());
  if (!parts) return null;
  const [year, month, day] = [Number(parts[1]), Number(parts[2]) - 1, Number(parts[3])];
  const midnight = Date.UTC(year, month, day);
  if (year < 1000 || new Date(midnight).getUTCMonth() !== month) return null;
  const wall = midnight + Number(parts[4] ?? 0) * HOUR + Number(parts[5] ?? 0) * MINUTE + Number(parts[6] ?? 0) * 1000;
  return { wall, isDate: parts[4] === undefined, isUtc: parts[7] !== undefined };
}

/** In milliseconds. Days are counted on the wall clock, and the rest in elapsed time. */
interface WrittenLength {
  onTheClock: number;
  elapsed: number;
}

export function readLength(text: string): WrittenLength | null {
  try {
    const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(text.trim().toUpperCase());
    const sign = isNegative ? -1 : 1;
    return {
      onTheClock: sign * (weeks * 7 + days) * DAY,
      elapsed: sign * (hours * HOUR + minutes * MINUTE + seconds * 1000),
    };
  } catch {
    return null;
  }
}

/** `+0530`, or the offset in a name such as "(UTC+01:00) Amsterdam". */
export function readOffset(text: string): number | null {
  const [, sign, hours, minutes = 0, seconds = 0] =
    /(?:^|UTC|GMT)\s*([+-])(\d\d?)(?:[:.]?(\d\d)(\d\d)?)?(?!\d)/i.exec(text) ?? [];
  if (hours === undefined || Number(hours) > 23) return null;
  return (sign === '-' ? -1 : 1) * (Number(hours) * HOUR + Number(minutes) * MINUTE + Number(seconds) * 1000) || 0;
}
