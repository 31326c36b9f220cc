import { randomUUID } from 'node:crypto';
import { calendarFeeds } from '@porchlight/domain/calendar/feed';
import { mayRead } from '@porchlight/domain/core/collection';
import type { Change } from '@porchlight/domain/core/draft';
import { groupBy, unique } from '@porchlight/domain/core/lists';
import { actorInOwnSpace } from '@porchlight/domain/core/modules';
import { currentMembers, members, type Member } from '@porchlight/domain/households/household';
import { add, OneOf, put, remove, type Edit } from '../models/storage';
import {
  changeMarks,
  EVERYONE,
  feedAddresses,
  inSpace,
  pastVersions,
  spaces,
  tableOf,
  type ChangeMark,
} from '../models/tables';
import type { Signal } from '../realtime/signals';
import type { OpenSpace, Write } from './write';

/** An event only prompts a pull, so a large import needn't send one for every record. */
const MOST_LIKE_EVENTS = 20;

function recordEdits(spaceId: string, changes: readonly Change[]): Edit[] {
  const edits: Edit[] = [];
  for (const [collection, group] of groupBy(changes, (change) => change.collection)) {
    const kept = group.flatMap((change) => change.after ?? []);
    const gone = new OneOf(group.filter((change) => !change.after).map((change) => change.id));
    if (kept.length > 0) edits.push(put(tableOf(collection), kept));
    if (gone.values.length === 0) continue;
    edits.push(remove(tableOf(collection), inSpace(collection, spaceId, { id: gone })));
    if (collection === calendarFeeds) edits.push(remove(feedAddresses, { feedId: gone }));
  }
  return edits;
}

function marksFor(
  { collection, id, before, after }: Change,
  spaceId: string,
  version: number,
  now: string,
): ChangeMark[] {
  const [was, is] = [before, after].map((row) => row && (collection.privateTo?.(row) ?? EVERYONE));
  return unique([was, is]).flatMap((audience) =>
    audience
      ? {
          spaceId,
          collection: collection.name,
          recordId: id,
          audience,
          version,
          removedAt: audience === is ? null : now,
        }
      : [],
  );
}

function signalsFor(space: OpenSpace, changes: readonly Change[]): Signal[] {
  const people = new Map(space.members.map((member) => [member.id, member]));
  for (const { collection, id, after } of changes) if (collection === members && after) people.set(id, after as Member);
  const actors = space.kind === 'user' ? [actorInOwnSpace(space.id)] : currentMembers([...people.values()]);
  const counts = new Map<string, number>();
  return changes.flatMap(({ collection, id, before, after }): Signal | [] => {
    const hearers = actors.filter((actor) => [before, after].some((row) => row && mayRead(actor, collection, row)));
    const [type, to] = [collection.event(before, after), hearers.map((actor) => actor.userId)];
    const likeness = type + to.join();
    const count = (counts.get(likeness) ?? 0) + 1;
    counts.set(likeness, count);
    const householdId = space.kind === 'household' ? space.id : null;
    return count > MOST_LIKE_EVENTS ? [] : { kind: 'event', to, message: { type, householdId, id } };
  });
}

/** Turns a space's draft into edits under its next version, and into the events that will follow the commit. */
export function stageChanges({ edits, signals, now }: Write, space: OpenSpace): Change[] {
  const changes = space.draft.changes();
  if (changes.length === 0) return changes;
  const { id, head } = space;
  const version = (head?.version ?? 0) + 1;
  space.nextHead = { id, version, stamp: randomUUID().slice(-12) };
  edits.push(
    put(spaces, [space.nextHead]),
    put(
      changeMarks,
      changes.flatMap((change) => marksFor(change, id, version, now)),
    ),
    ...recordEdits(id, changes),
  );
  if (head) edits.push(add(pastVersions, { spaceId: id, version: head.version, stamp: head.stamp, endedAt: now }));
  signals.push(...signalsFor(space, changes));
  return changes;
}
