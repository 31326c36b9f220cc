import type { Action } from '@porchlight/domain/core/action';
import type { Collection } from '@porchlight/domain/core/collection';
import { endpointOf, spacePath } from '@porchlight/domain/protocol';
import { actionNamed, actionsOf, COLLECTIONS } from '@porchlight/domain/registry';
import { isoInstant } from '@porchlight/domain/time/moments';
import { HOUR } from '@porchlight/domain/time/zones';
import type { ApiUser } from '../../dev/apiUser';
import { appointment, vcalendar } from './calendars';
import type { TestServer } from './server';

/** What an example input is made from. */
export interface Scene {
  /** Text that no other input has. */
  word: string;
  now: number;
  people: string[];
  /** The record acted on, and one of its parent collection's. */
  record: any;
  parentId: string;
}

type Examples = Record<string, (scene: Scene) => object>;
const nothing = () => ({});
const text =
  (name: string, more = {}) =>
  ({ word }: Scene) => ({ [name]: word, ...more });
const justThis = ({ record }: Scene) => ({ ids: record ? [record.id] : [] });
const DOSE = { scheduledAt: '2027-01-07T11:00:00.000Z', action: 'taken' };

/** A good input for every action of every collection. Each `edit` changes one field. */
const EXAMPLES: Record<string, Examples> = {
  profiles: { edit: text('displayName') },
  households: { edit: text('name') },
  tasks: {
    create: ({ word }) => ({
      title: word,
      notes: word,
      dueAt: '2027-01-08',
      rrule: 'FREQ=WEEKLY',
      reminderMinutes: 0,
      assignees: [],
      timeZone: 'Europe/Paris',
    }),
    edit: ({ people }) => ({ assignees: people }),
    skip: ({ record }) => ({ from: record.dueAt }),
    complete: ({ now }) => ({ at: isoInstant(now) }),
    ...{ delete: nothing, reopen: nothing, approve: nothing, reject: nothing },
  },
  'shopping-items': {
    create: text('name', { qty: '2', store: 'Grocer' }),
    edit: () => ({ bought: true }),
    delete: nothing,
    buy: () => ({ seen: '1' }),
    'clear-bought': justThis,
  },
  'item-favourites': { create: text('name'), edit: text('store'), delete: nothing },
  'calendar-feeds': { edit: text('name'), delete: nothing },
  events: {
    create: text('title', {
      startAt: '2027-01-08T10:00:00Z',
      endAt: '2027-01-08T12:00:00Z',
      rrule: 'FREQ=DAILY',
      reminders: [10],
    }),
    edit: text('location'),
    delete: nothing,
    'edit-occurrence': ({ word }) => ({ start: '2027-01-10T10:00:00Z', scope: 'this', changes: { title: word } }),
    'cancel-occurrence': () => ({ start: '2027-01-12T10:00:00Z', scope: 'following' }),
  },
  notices: { read: justThis, clear: justThis, delete: nothing },
  moods: { create: text('note', { mood: 4, date: '2027-01-07' }), edit: text('note'), delete: nothing },
  'chat-bookmarks': { move: () => ({ seq: 99 }) },
  messages: {
    create: ({ word, record }) => ({ text: word, replyToId: record?.id }),
    delete: nothing,
    react: () => ({ emoji: '👍', on: true }),
  },
  polls: {
    create: ({ word, now }) => ({ question: word, options: ['Yes', 'No'], closesAt: isoInstant(now + HOUR) }),
    vote: ({ record }) => ({ optionId: record.options[0].id }),
  },
  'note-groups': { create: text('name'), edit: text('name'), delete: nothing },
  notes: {
    create: ({ word, parentId }) => ({ title: word, groupId: parentId, type: 'checklist', items: [{ text: word }] }),
    edit: text('title'),
    tick: ({ record }) => ({ itemId: record.items[0]?.id, done: true }),
    'put-item': text('text'),
    'remove-item': ({ record }) => ({ itemId: record.items[0]?.id }),
    ...{ delete: nothing, lock: nothing, unlock: nothing },
  },
  medications: {
    create: text('name', { times: ['11:00'], stock: 3, lowStock: 2, timeZone: 'Europe/London' }),
    edit: text('dose'),
    log: () => DOSE,
    refill: () => ({ amount: 5 }),
    ...{ delete: nothing, stop: nothing, resume: nothing },
  },
  'dose-logs': {
    create: ({ parentId }) => ({ ...DOSE, medicationId: parentId }),
    edit: () => ({ at: '2027-01-07T09:00:00.000Z' }),
    delete: nothing,
  },
  'bin-types': {
    create: ({ word, people }) => ({
      name: word,
      startDate: '2027-01-08',
      intervalWeeks: 2,
      remindAt: '18:00',
      rotation: people,
    }),
    edit: text('name'),
    delete: nothing,
    move: () => ({ date: '2027-01-22', to: '2027-01-23' }),
  },
  pets: {
    create: text('name', { species: 'Dog', birthDate: '2024-01-01', photoPath: null }),
    edit: text('name'),
    delete: nothing,
  },
  vaccines: {
    create: ({ word, parentId }) => ({ name: word, petId: parentId, givenOn: '2027-01-01', nextDue: '2028-01-01' }),
    edit: text('name'),
    delete: nothing,
  },
  'weight-entries': {
    create: ({ parentId }) => ({ petId: parentId, date: '2027-01-01', kg: 4.5 }),
    edit: () => ({ kg: 0.035 }),
    delete: nothing,
  },
  recipes: {
    create: text('title', {
      servings: 3,
      ingredients: [{ name: 'Flour', qty: '500 g' }],
      steps: ['Mix'],
      photoPath: null,
    }),
    edit: text('title'),
    delete: nothing,
  },
  'loyalty-cards': {
    create: text('store', { code: '4006381333931', format: 'ean13' }),
    edit: text('store'),
    delete: nothing,
  },
  parcels: {
    create: text('label', { carrier: 'other', trackingNo: 'AB123' }),
    edit: text('label'),
    delete: nothing,
    'set-status': () => ({ status: 'delivered' }),
  },
};

/** For the collections whose records can be personal: the fields that make one so, and those that share it. */
export const SECRECY: Record<string, [personal: object, shared: object]> = {
  events: [{ visibility: 'personal' }, { visibility: 'shared' }],
  'calendar-feeds': [{ visibility: 'personal' }, { visibility: 'shared' }],
  recipes: [{ visibility: 'personal' }, { visibility: 'shared' }],
  'loyalty-cards': [{ shared: false }, { shared: true }],
};

export const EVERY_ACTION = COLLECTIONS.flatMap(actionsOf);

export function exampleInput({ collection, name }: Action, scene: Scene) {
  const example = EXAMPLES[collection.name]?.[name];
  if (!example) throw new Error(`Add an example of ${collection.name} ${name} to everyAction.ts.`);
  return example(scene);
}

export const listPath = ({ space, name }: Collection, user: ApiUser) => `${spacePath(space, user.householdId)}/${name}`;

let words = 0;

/** The request for an action, as someone would send it. A parent for a new record is made by `parentMaker`. */
export async function exampleRequest(
  server: TestServer,
  action: Action,
  user: ApiUser,
  record?: any,
  parentMaker = user,
) {
  const parent =
    action.name === 'create' && action.collection.name !== 'polls' && action.collection.name !== 'events'
      ? action.collection.parent
      : undefined;
  const parentId = parent && (await exampleRecord(server, parent.collection, parentMaker)).id;
  const word = `Word${(words += 1)}x`;
  const { method, path } = endpointOf(action, user.householdId, record?.id);
  return {
    method: method.toUpperCase(),
    path,
    word,
    body: exampleInput(action, { word, now: server.clock.now(), people: [user.id], record, parentId }),
  };
}

/** A fresh record of any collection, made in whichever way those come about. */
export async function exampleRecord(
  server: TestServer,
  collection: Collection,
  user: ApiUser,
  fields = {},
): Promise<any> {
  const create = actionNamed(collection.name, 'create');
  if (create) {
    const { path, body } = await exampleRequest(server, create, user);
    return user.post(path, { ...body, ...fields });
  }
  const word = `Word${(words += 1)}x`;
  if (collection.name === 'calendar-feeds') {
    return user.post(
      `calendar-feeds/file?${new URLSearchParams({ visibility: 'shared', name: word, ...fields })}`,
      vcalendar(appointment(word)),
    );
  }
  if (collection.name === 'notices') await server.backend.push.send(user.id, word, word);
  if (collection.module === 'chat')
    await user.post('messages', { text: word }).then(() => user.post('chat-bookmarks/move', { seq: 10_000 }));
  const { changed } = await user.ok<any>('GET', `${spacePath(collection.space, user.householdId)}/changes`);
  return changed[collection.name].find(({ id }) => id === user.id) ?? changed[collection.name][0];
}
