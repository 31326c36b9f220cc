import type { Day } from '../time/moments';

export interface DayLanes<Shown> {
  /** From the top. A bar is listed on its first day alone; null keeps a lane's place. */
  bars: ({ occurrence: Shown; days: number } | null)[];
  /** How many found no lane. */
  hidden: number;
}

/** Lays a week's events and holidays out in lanes, so that one that lasts several days is one unbroken bar. */
export function laneWeek<Shown>(
  week: readonly Day[],
  byDay: Map<Day, Shown[]>,
  laneCount: number,
): Map<Day, DayLanes<Shown>> {
  const freeFrom = Array.from({ length: laneCount }, () => 0);
  const lastColumn = new Map(
    week.flatMap((day, column) => (byDay.get(day) ?? []).map((each): [Shown, number] => [each, column])),
  );
  const placed = new Set<Shown>();
  const lanes = new Map<Day, DayLanes<Shown>>();
  week.forEach((day, column) => {
    const waiting = (byDay.get(day) ?? [])
      .filter((occurrence) => !placed.has(occurrence))
      .map((occurrence) => ({ occurrence, days: (lastColumn.get(occurrence) ?? column) - column + 1 }))
      .sort((a, b) => b.days - a.days);
    const bars = freeFrom.map((from, lane) => {
      const bar = from <= column ? waiting.shift() : undefined;
      if (!bar) return null;
      placed.add(bar.occurrence);
      freeFrom[lane] = column + bar.days;
      return bar;
    });
    lanes.set(day, {
      bars: bars.slice(0, freeFrom.findLastIndex((from) => from > column) + 1),
      hidden: waiting.length,
    });
  });
  return lanes;
}
