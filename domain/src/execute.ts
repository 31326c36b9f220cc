import { mustFind, type Action, type RuleContext } from './core/action';
import type { Collection, Row } from './core/collection';
import type { Draft } from './core/draft';
import { derivedId } from './core/ids';
import { mayOpen } from './core/modules';
import { moduleOff, parseInput } from './core/refusal';
import { COLLECTIONS, collectionsIn } from './registry';

/** One thing that a person did. */
export interface Command<R extends Row = Row> {
  action: Action<R>;
  recordId: string | null;
  input: unknown;
  /** Its idempotency key, from which the ids of its new records come. */
  key: string;
}

async function removeWithChildren(draft: Draft, collection: Collection, row: Row): Promise<void> {
  draft.remove(collection, row);
  for (const child of COLLECTIONS) {
    if (child.parent?.collection !== collection) continue;
    for (const each of await draft.where(child, { [child.parent.field]: row.id }))
      await removeWithChildren(draft, child, each);
  }
}

/** Runs a command's rule into the context's draft. A device does it for the instant result, the server for the true one. */
export async function execute<R extends Row>(
  command: Command<R>,
  given: Omit<RuleContext, 'newId'>,
): Promise<R | null> {
  const { action, recordId, input, key } = command;
  if (!mayOpen(given.actor, action.collection.module)) throw moduleOff();
  const context: RuleContext = { ...given, newId: (purpose) => derivedId(given.actor.userId, key, purpose) };
  const record = await action.run(context, recordId, parseInput(action.input, input ?? {}));
  for (const { collection, before, after } of context.draft.changes()) {
    if (before && !after) await removeWithChildren(context.draft, collection, before);
    if (!after || !collection.parent) continue;
    const { field } = collection.parent;
    const parentId = Reflect.get(after, field) as string | null;
    const isNewParent = parentId !== null && parentId !== (before && Reflect.get(before, field));
    if (isNewParent) await mustFind(context, collection.parent.collection, parentId);
  }
  return record;
}

/** Takes someone who has left out of a household's records: their personal ones go, and the shared ones let them go. */
export async function releaseMember(draft: Draft, userId: string): Promise<void> {
  for (const collection of collectionsIn('household')) {
    if (!collection.privateTo && !collection.withoutMember) continue;
    for (const row of await draft.where(collection, {})) {
      const released = collection.withoutMember ? collection.withoutMember(row, userId) : row;
      if (!released || collection.privateTo?.(row) === userId) await removeWithChildren(draft, collection, row);
      else if (released !== row) draft.put(collection, released);
    }
  }
}
