import { addDays, dayOfWall, daysBetween, type Day } from '../time/moments';
import { calendarDate } from './pet';

/** Round values, lowest first, that enclose every weight. A steady weight stays a flat line, and not a wild one. */
export function weightMarks(weights: readonly number[]): number[] {
  const [lightest, heaviest] = [Math.min(...weights), Math.max(...weights)];
  const span = Math.max(heaviest - lightest, heaviest / 10, 0.002);
  const margin = (span - (heaviest - lightest)) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(span / 3));
  const step = magnitude * ([1, 2, 5].find((times) => times * magnitude * 3 >= span) ?? 10);
  const inSteps = (kg: number): number => Number((kg / step).toFixed(6));
  const first = Math.max(0, Math.floor(inSteps(lightest - margin)));
  const last = Math.ceil(inSteps(heaviest + margin));
  return Array.from({ length: last - first + 1 }, (_, index) => Number(((first + index) * step).toPrecision(12)));
}

export interface TimeAxis {
  unit: 'day' | 'month' | 'year';
  marks: Day[];
  /** From 0 at the left to 1 at the right. */
  placeOf(day: Day): number;
}

/** An axis on which every day is as wide as any other, with up to `most` marks on whole days, months or years. */
export function timeAxis(first: Day, last: Day, most: number): TimeAxis {
  const days = daysBetween(first, last);
  const unit = days > 3 * 365 ? 'year' : days > 75 ? 'month' : 'day';
  const start = calendarDate(addDays(first, -1))
    .startOf(unit)
    .plus({ [unit]: 1 });
  const count = Math.floor(calendarDate(last).diff(start, unit).as(unit)) + 1;
  const step = Math.ceil(count / most);
  return {
    unit,
    marks: Array.from({ length: Math.ceil(count / step) }, (_, index) =>
      dayOfWall(start.plus({ [unit]: index * step }).toMillis()),
    ),
    placeOf: (day) => (days === 0 ? 0.5 : daysBetween(first, day) / days),
  };
}
