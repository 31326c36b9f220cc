import type { DurationLikeObject } from 'luxon';
import { z } from 'zod';
import type { Collection } from '../core/collection';
import * as field from '../core/fields';
import { compareText, foldedName } from '../core/text';
import { dayOfWall, daysBetween, type Day } from '../time/moments';
import { aboutAPet, calendarDate, pets } from './pet';

export const vaccineFields = z.object({
  name: field.name('Say which vaccine it was.'),
  givenOn: field.day,
  nextDue: field.day.nullable(),
});

const vaccineSchema = vaccineFields.extend(aboutAPet);
export type Vaccine = z.output<typeof vaccineSchema>;
export type DueVaccine = Vaccine & { nextDue: Day };

export const vaccines: Collection<Vaccine> = {
  name: 'vaccines',
  noun: 'vaccine',
  space: 'household',
  module: 'pets',
  schema: vaccineSchema,
  event: () => 'vaccine.changed',
  parent: { collection: pets, field: 'petId' },
  author: (vaccine) => vaccine.addedBy,
};

export function lastGivenFirst(a: Vaccine, b: Vaccine): number {
  return compareText(b.givenOn, a.givenOn) || compareText(b.addedAt, a.addedAt) || compareText(b.id, a.id);
}

/** The entries that still wait for a booster, soonest first. A later one of the same pet and name is that booster. */
export function awaitingBooster(all: readonly Vaccine[]): DueVaccine[] {
  const oldestFirst = [...all].sort(lastGivenFirst).reverse();
  const latest = new Map(oldestFirst.map((vaccine) => [vaccine.petId + foldedName(vaccine), vaccine]));
  return [...latest.values()]
    .filter((vaccine): vaccine is DueVaccine => vaccine.nextDue !== null)
    .sort((a, b) => compareText(a.nextDue, b.nextDue));
}

/** Long enough to get an appointment. */
const SOON_DAYS = 30;

type Urgency = 'overdue' | 'soon' | 'later';

export function urgencyOf({ nextDue }: DueVaccine, today: Day): Urgency {
  if (nextDue < today) return 'overdue';
  return daysBetween(today, nextDue) <= SOON_DAYS ? 'soon' : 'later';
}

export function dueAfter(givenOn: Day, gap: DurationLikeObject): Day {
  return dayOfWall(calendarDate(givenOn).plus(gap).toMillis());
}

/** How long an entry was meant to last, in whole months if it was within a few days of that. */
export function gapBetween(givenOn: Day, nextDue: Day): DurationLikeObject {
  const { months } = calendarDate(nextDue).diff(calendarDate(givenOn), 'months');
  const isMonthly = Number.isInteger(months) || (months > 2 && Math.abs(months - Math.round(months)) < 0.2);
  return isMonthly ? { months: Math.round(months) } : { days: daysBetween(givenOn, nextDue) };
}
