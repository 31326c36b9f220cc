import { profileActions, profiles } from './account/profile';
import { noticeDeclarations } from './alerts/declarations';
import { binDeclarations } from './bins/declarations';
import { eventActions } from './calendar/actions';
import { events } from './calendar/event';
import { calendarFeeds } from './calendar/feed';
import { feedActions } from './calendar/feedActions';
import { cardDeclarations } from './cards/declarations';
import { chatDeclarations } from './chat/declarations';
import type { Action } from './core/action';
import type { Collection, SpaceKind } from './core/collection';
import { householdActions } from './households/actions';
import { households, members, memberships } from './households/household';
import { medicationDeclarations } from './medication/declarations';
import { moodDeclarations } from './mood/declarations';
import { noteDeclarations } from './notes/declarations';
import { parcelDeclarations } from './parcels/declarations';
import { petDeclarations } from './pets/declarations';
import { recipeDeclarations } from './recipes/declarations';
import { favouriteActions, shoppingActions } from './shopping/actions';
import { itemFavourites, shoppingItems } from './shopping/item';
import { taskActions } from './tasks/actions';
import { tasks } from './tasks/task';

/** Every collection, with the actions that a device can queue for it. */
const REGISTRY = new Map<Collection, Record<string, Action>>([
  [profiles, profileActions],
  [memberships, {}],
  [households, householdActions],
  [members, {}],
  [tasks, taskActions],
  [shoppingItems, shoppingActions],
  [itemFavourites, favouriteActions],
  [calendarFeeds, feedActions],
  [events, eventActions],
  ...noticeDeclarations,
  ...moodDeclarations,
  ...chatDeclarations,
  ...noteDeclarations,
  ...medicationDeclarations,
  ...binDeclarations,
  ...petDeclarations,
  ...recipeDeclarations,
  ...cardDeclarations,
  ...parcelDeclarations,
]);

export const COLLECTIONS: readonly Collection[] = [...REGISTRY.keys()];

export function collectionsIn(space: SpaceKind): Collection[] {
  return COLLECTIONS.filter((collection) => collection.space === space);
}

export function collectionNamed(name: string): Collection | undefined {
  return COLLECTIONS.find((collection) => collection.name === name);
}

export function actionsOf(collection: Collection): Action[] {
  return Object.values(REGISTRY.get(collection) ?? {});
}

export function actionNamed(collectionName: string, name: string): Action | undefined {
  const collection = collectionNamed(collectionName);
  return collection && actionsOf(collection).find((action) => action.name === name);
}
