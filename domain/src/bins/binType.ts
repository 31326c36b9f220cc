import { z } from 'zod';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { timeOfDay } from '../time/timeOfDay';

export const BIN_LIMITS = { bins: 30, intervalWeeks: 52, moves: 200 } as const;

export const BIN_DEFAULTS = { colour: '#4B5563', intervalWeeks: 1, remindAt: '19:00' };

export const binDate = field.day.refine((day) => day < '3000', 'Choose a date before the year 3000.');

const WEEKS_APART = `Collections can be from 1 to ${BIN_LIMITS.intervalWeeks} whole weeks apart.`;

export const binFields = z.object({
  name: field.name('Give the bin a name.'),
  colour: field.colour,
  startDate: binDate,
  intervalWeeks: z.int(WEEKS_APART).min(1, WEEKS_APART).max(BIN_LIMITS.intervalWeeks, WEEKS_APART),
  /** On the evening before, by the household's clock. */
  remindAt: timeOfDay,
  rotation: field.people,
});

const binSchema = binFields.extend({
  ...inHousehold,
  /** From a collection's usual date to its new one, or to null if it is cancelled. */
  moves: z.record(z.string(), binDate.nullable()),
});
export type BinType = z.output<typeof binSchema>;

export const binTypes: Collection<BinType> = {
  name: 'bin-types',
  noun: 'bin',
  space: 'household',
  module: 'bins',
  schema: binSchema,
  event: () => 'bin.changed',
  withoutMember: (bin, userId) =>
    bin.rotation.includes(userId) ? { ...bin, rotation: bin.rotation.filter((id) => id !== userId) } : bin,
};
