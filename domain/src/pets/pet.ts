import { DateTime } from 'luxon';
import { z } from 'zod';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { counted } from '../core/text';
import { photoPath } from '../photos/photo';
import { daysBetween, type Day } from '../time/moments';

export const petFields = z.object({
  name: field.name('Give your pet a name.'),
  species: field.line(),
  birthDate: field.day.nullable(),
  photoPath,
});

const petSchema = petFields.extend(inHousehold);
export type Pet = z.output<typeof petSchema>;

export const pets: Collection<Pet> = {
  name: 'pets',
  noun: 'pet',
  space: 'household',
  module: 'pets',
  schema: petSchema,
  event: () => 'pet.changed',
};

/** What every entry in a pet's history has. */
export const aboutAPet = { ...inHousehold, petId: field.id, addedBy: field.id, addedAt: field.instant };

export const calendarDate = (day: Day): DateTime => DateTime.fromISO(day, { zone: 'utc' });

/** "9 weeks old", "14 months old" or "3 years old": the unit that a vet would use. */
export function ageInWords(birthDate: Day, today: Day): string {
  const days = daysBetween(birthDate, today);
  const months = Math.floor(calendarDate(today).diff(calendarDate(birthDate), 'months').months);
  if (days < 1) return 'Born today';
  if (days < 14) return `${counted(days, 'day')} old`;
  if (months < 4) return `${counted(Math.floor(days / 7), 'week')} old`;
  return `${months < 24 ? counted(months, 'month') : counted(Math.floor(months / 12), 'year')} old`;
}
