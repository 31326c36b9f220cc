import { z } from 'zod';
import { ActionsOn, mustBeFreeToChange, noInput, type RuleContext } from '../core/action';
import * as field from '../core/fields';
import { derivedId } from '../core/ids';
import { sameValue } from '../core/lists';
import { invalid, limitReached, notFound, refusal } from '../core/refusal';
import { inFormOfType, itemPlacing, withItem, withoutItem, withTick } from './checklist';
import { mustNotBeHeldByAnother } from './locks';
import {
  groupFields,
  NOTE_LIMITS,
  noteFields,
  noteGroups,
  notes,
  releasedBy,
  TOO_MANY_ITEMS,
  UNLOCKED,
  type Note,
} from './note';

const notText = refusal(409, 'not_a_text_note', 'That note is a checklist.');
const notAChecklist = refusal(409, 'not_a_checklist', 'That note isn’t a checklist.');

function mustBeWritable(note: Note, context: RuleContext): void {
  mustBeFreeToChange(context.actor, notes, note);
  mustNotBeHeldByAnother(note, context);
}

/** A write renews its author's lock, and clears anyone's lapsed one. Only `lock` takes a new one. */
function written(before: Note, changes: Partial<Note>, { actor: { userId }, now }: RuleContext): Note {
  const after = { ...before, ...changes };
  return {
    ...after,
    ...(!sameValue(before, after) && { editedBy: userId, editedAt: now }),
    ...(before.lockedBy === userId ? { lockedAt: now } : UNLOCKED),
  };
}

/** Where a note goes when it is given no group. */
async function generalGroupId({ spaceId: householdId, actor, draft }: RuleContext): Promise<string> {
  const id = derivedId(householdId, noteGroups.name, 'general');
  if (!(await draft.get(noteGroups, id))) {
    draft.put(noteGroups, { id, householdId, name: 'General', createdBy: actor.userId });
  }
  return id;
}

const onGroup = new ActionsOn(noteGroups);

export const noteGroupActions = {
  create: onGroup.create(groupFields.extend({ id: field.id.optional() }), (input, { spaceId, actor }) => ({
    ...input,
    householdId: spaceId,
    createdBy: actor.userId,
  })),

  edit: onGroup.edit(groupFields.partial()),

  delete: onGroup.delete(async ({ id }, context) => {
    for (const note of await context.draft.where(notes, { groupId: id })) mustBeWritable(note, context);
  }),
};

const on = new ActionsOn(notes);
const anItem = z.object({ itemId: field.id });

export const noteActions = {
  create: on.create(
    noteFields.partial().extend({ id: field.id.optional(), title: noteFields.shape.title }),
    async ({ id, title, groupId, colour = null, body = null, items = null, ...given }, context) => {
      const type = given.type ?? (items?.length ? 'checklist' : 'text');
      return {
        id,
        householdId: context.spaceId,
        groupId: groupId ?? (await generalGroupId(context)),
        type,
        title,
        colour,
        ...inFormOfType({ type, body, items }, context.newId),
        createdBy: context.actor.userId,
        editedBy: context.actor.userId,
        editedAt: context.now,
        ...UNLOCKED,
      };
    },
  ),

  edit: on.record('edit', noteFields.partial(), (note, sent, context) => {
    mustBeWritable(note, context);
    const edited = { ...note, ...sent };
    if (edited.type === 'checklist' && sent.body) throw notText();
    if (edited.type === 'text' && sent.items?.length) throw notAChecklist();
    return written(note, { ...edited, ...inFormOfType(edited, context.newId) }, context);
  }),

  delete: on.delete(mustNotBeHeldByAnother),

  lock: on.record('lock', noInput, (note, _input, context) => {
    mustBeWritable(note, context);
    return { ...note, lockedBy: context.actor.userId, lockedAt: context.now };
  }),

  unlock: on.record('unlock', noInput, (note, _input, { actor }) => releasedBy(note, actor.userId)),

  /** Children may tick in anyone's checklist. */
  tick: on.record('tick', anItem.extend({ done: z.boolean() }), (note, input, context) => {
    mustNotBeHeldByAnother(note, context);
    if (!note.items.some(({ id }) => id === input.itemId)) throw notFound('That item has been removed.');
    return written(note, { items: withTick(note.items, input) }, context);
  }),

  putItem: on.record('put-item', itemPlacing, (note, { itemId, ...placing }, context) => {
    mustBeWritable(note, context);
    if (note.type !== 'checklist') throw notAChecklist();
    if (itemId === undefined && placing.text === undefined) throw invalid('text', 'A new item needs some text.');
    const items = withItem(note.items, { ...placing, itemId: itemId ?? context.newId('item') });
    if (items.length > NOTE_LIMITS.items) throw limitReached(TOO_MANY_ITEMS);
    return written(note, { items }, context);
  }),

  removeItem: on.record('remove-item', anItem, (note, input, context) => {
    mustBeWritable(note, context);
    return written(note, { items: withoutItem(note.items, input) }, context);
  }),
};
