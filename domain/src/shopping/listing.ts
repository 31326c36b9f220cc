import { groupBy } from '../core/lists';
import { byName, compareText, fold, foldedName } from '../core/text';
import type { Grouping, ItemFavourite, ShoppingItem } from './item';

interface ItemGroup {
  /** Null for the items that have no store, category or room. */
  label: string | null;
  items: ShoppingItem[];
}

/** In alphabetical order, with the unlabelled group last. */
export function groupItems(items: readonly ShoppingItem[], grouping: Grouping): ItemGroup[] {
  return [...groupBy(items, (item) => fold(item[grouping] ?? ''))]
    .sort(([a], [b]) => Number(a === '') - Number(b === '') || compareText(a, b))
    .map(([, members]) => {
      const first = members.reduce((oldest, item) => (item.addedAt < oldest.addedAt ? item : oldest));
      return { label: first[grouping], items: members.sort(byName) };
    });
}

/** Remembered items with a word that starts as typed, the most used first. */
export function suggestItems(remembered: readonly ItemFavourite[], typed: string, limit: number): ItemFavourite[] {
  const start = fold(typed);
  if (start === '') return [];
  return remembered
    .filter((item) => ` ${foldedName(item)}`.includes(` ${start}`))
    .sort((a, b) => b.useCount - a.useCount || byName(a, b))
    .slice(0, limit);
}

/** The stores, categories or rooms in use, the commonest first. */
export function labelsInUse(remembered: readonly ItemFavourite[], grouping: Grouping): string[] {
  const labels = remembered.flatMap((item) => item[grouping] ?? []);
  return [...groupBy(labels, fold).values()].sort((a, b) => b.length - a.length).flatMap((same) => same.slice(0, 1));
}
