import { z } from 'zod';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { derivedId } from '../core/ids';
import { thingNamed } from './names';

const label = field.orNull(field.line());

export const placeFields = z.object({ store: label, category: label, room: label });
export type Grouping = keyof z.output<typeof placeFields>;

export const itemFields = placeFields.extend({ name: field.name('Say what to buy.'), qty: label, bought: z.boolean() });

const itemSchema = itemFields.extend({
  ...inHousehold,
  addedBy: field.id,
  addedAt: field.instant,
  /** The id under which its name is remembered, which every line for the same thing shares. */
  favouriteId: field.id,
  aliases: z.array(field.id),
});
export type ShoppingItem = z.output<typeof itemSchema>;

export const shoppingItems: Collection<ShoppingItem> = {
  name: 'shopping-items',
  noun: 'shopping item',
  space: 'household',
  module: 'shopping',
  schema: itemSchema,
  event: () => 'shopping.changed',
  author: (item) => item.addedBy,
  aliases: (item) => item.aliases,
};

const favouriteSchema = placeFields.extend({
  ...inHousehold,
  name: itemFields.shape.name,
  useCount: z.int(),
  starred: z.boolean(),
});
/** What the household remembers of anything that it has added. The starred ones are its favourites. */
export type ItemFavourite = z.output<typeof favouriteSchema>;

export const itemFavourites: Collection<ItemFavourite> = {
  name: 'item-favourites',
  noun: 'favourite',
  space: 'household',
  module: 'shopping',
  schema: favouriteSchema,
  event: () => 'favourite.changed',
};

export function favouriteId(householdId: string, name: string): string {
  return derivedId(householdId, itemFavourites.name, thingNamed(name));
}
