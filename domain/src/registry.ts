import { profileActions, profiles } from './account/profile';
import { noticeActions, notices } from './alerts/notice';
import { binActions } from './bins/actions';
import { binTypes } from './bins/binType';
import { eventActions } from './calendar/actions';
import { events } from './calendar/event';
import { calendarFeeds } from './calendar/feed';
import { feedActions } from './calendar/feedActions';
import { cardActions } from './cards/actions';
import { loyaltyCards } from './cards/card';
import { bookmarkActions, messageActions, pollActions } from './chat/actions';
import { chatBookmarks, chatThreads, messages } from './chat/message';
import { polls } from './chat/poll';
import type { Action } from './core/action';
import type { Collection, SpaceKind } from './core/collection';
import { householdActions } from './households/actions';
import { households, members, memberships } from './households/household';
import { doseLogActions, medicationActions } from './medication/actions';
import { doseLogs, medications } from './medication/medication';
import { moodActions } from './mood/actions';
import { moods } from './mood/mood';
import { noteActions, noteGroupActions } from './notes/actions';
import { noteGroups, notes } from './notes/note';
import { parcelActions } from './parcels/actions';
import { parcels } from './parcels/parcel';
import { petActions, vaccineActions, weightActions } from './pets/actions';
import { pets } from './pets/pet';
import { vaccines } from './pets/vaccine';
import { weightEntries } from './pets/weight';
import { recipeActions } from './recipes/actions';
import { recipes } from './recipes/recipe';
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
  [notices, noticeActions],
  [moods, moodActions],
  [chatThreads, {}],
  [chatBookmarks, bookmarkActions],
  [messages, messageActions],
  [polls, pollActions],
  [noteGroups, noteGroupActions],
  [notes, noteActions],
  [medications, medicationActions],
  [doseLogs, doseLogActions],
  [binTypes, binActions],
  [pets, petActions],
  [vaccines, vaccineActions],
  [weightEntries, weightActions],
  [recipes, recipeActions],
  [loyaltyCards, cardActions],
  [parcels, parcelActions],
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
