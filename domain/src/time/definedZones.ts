import { z } from 'zod';
import { boundedMemo } from '../core/lists';
import { expandSeries, untilWall } from './recurrence';
import { parseRule } from './rule';
import { DAY, type Zone } from './zones';

/** One STANDARD or DAYLIGHT part of a calendar file's VTIMEZONE. Times are wall-clock, and all is in milliseconds. */
export const observanceSchema = z.object({
  start: z.number(),
  offsetFrom: z.number(),
  offsetTo: z.number(),
  rrule: z.string().nullable(),
  dates: z.array(z.number()),
});
export type Observance = z.output<typeof observanceSchema>;

interface ClockChange {
  at: number;
  offset: number;
}

const SPAN = 366 * DAY;

/** The changes that can matter in the span before `end`: those within it, and the last before it. */
function changesBefore(end: number, { start, offsetFrom, offsetTo, rrule, dates }: Observance): ClockChange[] {
  const walls = [start, ...dates];
  const rule = rrule === null ? null : parseRule(rrule);
  if (rule) {
    const series = { rule, start, zone: { offsetAt: () => offsetFrom }, keepsShortMonths: false };
    const last = Math.min(end + DAY, untilWall(series));
    walls.push(...expandSeries(series, rule.COUNT ? start : last - 3 * SPAN, last));
  }
  return walls.map((wall) => ({ at: wall - offsetFrom, offset: offsetTo }));
}

const zones = boundedMemo<string, Zone>(200);

/** A zone that a calendar file spells out for itself. */
export function definedZone(observances: readonly Observance[]): Zone {
  return zones(JSON.stringify(observances), () => {
    const spans = boundedMemo<number, ClockChange[]>(500);
    const original = [...observances].sort((a, b) => a.start - b.start)[0]?.offsetFrom ?? 0;
    return {
      offsetAt(instant) {
        const span = Math.floor(instant / SPAN);
        const latestFirst = spans(span, () =>
          observances.flatMap((each) => changesBefore((span + 1) * SPAN, each)).sort((a, b) => b.at - a.at),
        );
        return latestFirst.find((change) => change.at <= instant)?.offset ?? original;
      },
    };
  });
}
