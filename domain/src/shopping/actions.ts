import { z } from 'zod';
import { ActionsOn, mayChange, type RuleContext } from '../core/action';
import * as field from '../core/fields';
import { LIMITS } from '../core/limits';
import { changedFields } from '../core/lists';
import { notAllowed } from '../core/refusal';
import { fitsIn, fold } from '../core/text';
import { guessCategory } from './categories';
import {
  favouriteId,
  itemFavourites,
  itemFields,
  placeFields,
  shoppingItems,
  type ItemFavourite,
  type ShoppingItem,
} from './item';
import { combineQuantities, quantityGained } from './quantities';

const MOST_ALIASES = 200;

type Place = z.output<typeof placeFields>;
const placeOf = ({ store, category, room }: Place): Place => ({ store, category, room });

/** What the household remembers of a name, or what it would start by remembering. */
async function memoryOf(name: string, { draft, spaceId }: RuleContext): Promise<ItemFavourite> {
  const id = favouriteId(spaceId, name);
  const known = await draft.get(itemFavourites, id);
  const place = { store: null, category: guessCategory(name), room: null };
  return known ?? { id, householdId: spaceId, name, ...place, useCount: 0, starred: false };
}

/** The item, or the open line for the same thing and store that it has become part of, under the plural of the two names. */
async function merged(item: ShoppingItem, { draft }: RuleContext): Promise<ShoppingItem> {
  if (item.bought) return item;
  const open = await draft.where(shoppingItems, { favouriteId: item.favouriteId, bought: false });
  const line = open.find((other) => other.id !== item.id && fold(other.store ?? '') === fold(item.store ?? ''));
  if (!line) return item;
  const qty = combineQuantities(line.qty, item.qty);
  if (qty !== null && !fitsIn(qty, LIMITS.name)) return item;
  draft.remove(shoppingItems, item);
  const aliases = [...line.aliases, ...item.aliases, item.id].slice(-MOST_ALIASES);
  const name = fold(item.name).length > fold(line.name).length ? item.name : line.name;
  return { ...line, name, qty, category: line.category ?? item.category, room: line.room ?? item.room, aliases };
}

/** A renamed item takes what is remembered of its new name. An old name used only for it was a slip, and is forgotten. */
async function renamed(item: ShoppingItem, before: ShoppingItem, context: RuleContext): Promise<ShoppingItem> {
  const [old, memory] = [await memoryOf(before.name, context), await memoryOf(item.name, context)];
  if (old.id === memory.id) return item;
  if (old.useCount <= 1 && !old.starred) context.draft.remove(itemFavourites, old);
  const filled = (key: keyof Place): string | null => item[key] ?? (before[key] === null ? memory[key] : null);
  return {
    ...item,
    favouriteId: memory.id,
    store: filled('store'),
    category: filled('category'),
    room: filled('room'),
  };
}

const newItem = itemFields.partial().extend({ id: field.id.optional(), name: itemFields.shape.name });
const on = new ActionsOn(shoppingItems);

export const shoppingActions = {
  create: on.create(newItem, async (input, context) => {
    const memory = await memoryOf(input.name, context);
    const item: ShoppingItem = {
      qty: null,
      bought: false,
      ...placeOf(memory),
      ...input,
      householdId: context.spaceId,
      addedBy: context.actor.userId,
      addedAt: context.now,
      favouriteId: memory.id,
      aliases: [],
    };
    // One that arrives ticked is being put back by Undo, not bought again.
    if (!item.bought) context.draft.put(itemFavourites, { ...memory, ...placeOf(item), useCount: memory.useCount + 1 });
    return merged(item, context);
  }),

  edit: on.edit(
    itemFields.partial(),
    async (edited, before, context) => {
      const isRenamed = edited.name !== before.name;
      const item = isRenamed ? await renamed(edited, before, context) : edited;
      const learnt = isRenamed ? placeOf(item) : changedFields(placeOf(before), placeOf(item));
      if (Object.keys(learnt).length > 0) {
        const memory = await memoryOf(item.name, context);
        context.draft.put(itemFavourites, { ...memory, ...learnt, name: item.name, useCount: memory.useCount || 1 });
      }
      return merged(item, context);
    },
    ['bought'],
  ),

  /** Ticks the quantity that the person saw. Any more that was asked for meanwhile stays on the list. */
  buy: on.record('buy', z.object({ seen: itemFields.shape.qty }), (item, { seen }, { draft, newId }) => {
    const unseen = item.bought ? null : quantityGained(seen, item.qty);
    if (unseen === null) return { ...item, bought: true };
    draft.put(shoppingItems, { ...item, id: newId('unseen'), qty: unseen, aliases: [] });
    return { ...item, qty: seen, bought: true };
  }),

  delete: on.delete(),

  /** Takes the ids that the person saw ticked, so that arriving late clears nothing else. */
  clearBought: on.list(
    'clear-bought',
    z.object({ ids: z.array(field.id).max(LIMITS.idsPerRequest) }),
    async ({ ids }, { actor, draft }) => {
      const seen = new Set(ids);
      for (const item of await draft.where(shoppingItems, { bought: true })) {
        const wasSeen = [item.id, ...item.aliases].some((id) => seen.has(id));
        if (wasSeen && mayChange(actor, shoppingItems, item)) draft.remove(shoppingItems, item);
      }
      return null;
    },
  ),
};

const favouriteFields = placeFields.extend({ starred: z.boolean() }).partial();
const onFavourite = new ActionsOn(itemFavourites);

export const favouriteActions = {
  create: onFavourite.list(
    'create',
    favouriteFields.extend({ name: itemFields.shape.name }),
    async ({ name, starred = true, ...place }, context) => ({ ...(await memoryOf(name, context)), ...place, starred }),
  ),
  edit: onFavourite.edit(favouriteFields),
  delete: onFavourite.delete((_favourite, { actor }) => {
    if (actor.role === 'child') throw notAllowed('Ask an adult to remove that suggestion.');
  }),
};
