import type { DayWindow } from '@porchlight/domain/calendar/snapshot';
import { addDays, dayOfWall } from '@porchlight/domain/time/moments';

const DAYS_BACK = 31;
const DAYS_AHEAD = 366;

/** The days that are kept in step, in both directions. */
export function syncedWindow(now: number): DayWindow {
  const today = dayOfWall(now);
  return { from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD) };
}

export function widened({ from, to }: DayWindow, days: number): DayWindow {
  return { from: addDays(from, -days), to: addDays(to, days) };
}
