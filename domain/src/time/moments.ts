import { boundedMemo } from '../core/lists';
import { DAY, toInstant, toWall, type Wall, type Zone } from './zones';

/** A date, `2027-01-31`. */
export type Day = string;
/** A date, or an ISO instant in UTC. */
export type Moment = string;

export function isDay(moment: Moment): boolean {
  return moment.length === 10;
}

export function isoInstant(instant: number): string {
  return new Date(instant).toISOString();
}

const writtenDays = boundedMemo<number, Day>(20_000);

export function dayOfWall(wall: Wall): Day {
  return writtenDays(Math.floor(wall / DAY), () => isoInstant(wall).slice(0, 10));
}

export function midnightOf(wall: Wall): Wall {
  return Math.floor(wall / DAY) * DAY;
}

/** Monday is 0. */
export function weekdayOf(wall: Wall): number {
  return (new Date(wall).getUTCDay() + 6) % 7;
}

export function wallOf(moment: Moment, zone: Zone): Wall {
  return isDay(moment) ? Date.parse(moment) : toWall(Date.parse(moment), zone);
}

/** A date counts from its midnight in the zone. */
export function instantOf(moment: Moment, zone: Zone): number {
  return isDay(moment) ? toInstant(Date.parse(moment), zone) : Date.parse(moment);
}

export function momentAt(wall: Wall, asDay: boolean, zone: Zone): Moment {
  return asDay ? dayOfWall(wall) : isoInstant(toInstant(wall, zone));
}

export function dayOf(moment: Moment | number, zone: Zone): Day {
  if (typeof moment === 'number') return dayOfWall(toWall(moment, zone));
  return isDay(moment) ? moment : dayOfWall(wallOf(moment, zone));
}

/** `HH:MM`, or null for a date. */
export function timeOf(moment: Moment, zone: Zone): string | null {
  return isDay(moment) ? null : isoInstant(wallOf(moment, zone)).slice(11, 16);
}

/** The date itself when there is no time. */
export function momentOn(day: Day, time: string | null, zone: Zone): Moment {
  return time === null ? day : momentAt(Date.parse(`${day}T${time}:00Z`), false, zone);
}

export function addDays(day: Day, count: number): Day {
  return dayOfWall(Date.parse(day) + count * DAY);
}

export function daysBetween(from: Day, to: Day): number {
  return Math.round((Date.parse(to) - Date.parse(from)) / DAY);
}
