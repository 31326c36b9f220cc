import { z } from 'zod';
import type { Collection } from '../core/collection';
import * as field from '../core/fields';
import { typedNumber } from '../core/numbers';
import { compareText } from '../core/text';
import { aboutAPet, pets } from './pet';

const HEAVIEST_KG = 200;
const OUT_OF_RANGE = `Enter a weight above 0 and below ${HEAVIEST_KG} kg.`;

export const weightFields = z.object({
  date: field.day,
  kg: z.number('Enter the weight in kilograms, such as 4.5.').gt(0, OUT_OF_RANGE).lt(HEAVIEST_KG, OUT_OF_RANGE),
});

const weightSchema = weightFields.extend(aboutAPet);
export type WeightEntry = z.output<typeof weightSchema>;

export const weightEntries: Collection<WeightEntry> = {
  name: 'weight-entries',
  noun: 'weight',
  space: 'household',
  module: 'pets',
  schema: weightSchema,
  event: () => 'weight.changed',
  parent: { collection: pets, field: 'petId' },
  author: (entry) => entry.addedBy,
};

export function lastWeighedFirst(a: WeightEntry, b: WeightEntry): number {
  return compareText(b.date, a.date) || compareText(b.addedAt, a.addedAt) || compareText(b.id, a.id);
}

/** Kilograms, from `4,5`, `4.5 kg` or `1,200 g`. */
export function typedWeight(typed: string): number {
  const [, amount = '', grams] = /^(.*?)(?:(?:kg|kilo(?:gram)?|(g|gram))s?\.?)?$/i.exec(typed.trim()) ?? [];
  if (grams === undefined) return typedNumber(amount);
  return Number((typedNumber(amount.replace(/,(?=\d{3}\b)/, '')) / 1000).toPrecision(12));
}

/** To a tenth of a gram, without the tails that sums of decimals leave. */
export function kilos(kg: number): string {
  return String(Number(kg.toFixed(4)));
}

/** "+0.2 kg", "−0.05 kg" or "No change". */
export function weightChange(from: WeightEntry, to: WeightEntry): string {
  const size = kilos(Math.abs(to.kg - from.kg));
  return size === '0' ? 'No change' : `${to.kg > from.kg ? '+' : '−'}${size} kg`;
}
