import { profiles } from '@porchlight/domain/account/profile';
import { sourcesIn } from '@porchlight/domain/alerts/planner';
import type { SpaceView } from '@porchlight/domain/alerts/reminder';
import type { Collection } from '@porchlight/domain/core/collection';
import { actorInOwnSpace } from '@porchlight/domain/core/modules';
import { households, members } from '@porchlight/domain/households/household';
import type { SyncEngine } from '../offline/engine';
import type { Replica } from '../offline/replica';

function plannedFrom({ space: { kind } }: Replica): Collection[] {
  return [...(kind === 'user' ? [profiles] : [households, members]), ...sourcesIn(kind).flatMap(({ reads }) => reads)];
}

/** Loads every list that a plan depends on, one at a time so that taps get in between. Each is the same until it changes. */
export async function readPlanInputs({ spaces }: SyncEngine): Promise<unknown[]> {
  const lists: unknown[] = [];
  for (const replica of spaces.all()) {
    for (const collection of plannedFrom(replica)) lists.push(await replica.read(collection));
  }
  return lists;
}

export function spaceViews({ spaces, userId }: SyncEngine): SpaceView[] {
  return spaces.all().flatMap((replica): SpaceView | [] => {
    const rows: SpaceView['rows'] = (collection) => replica.peek(collection) ?? [];
    if (replica === spaces.own) return { rows, me: actorInOwnSpace(userId), household: null, members: [] };
    const [household] = rows(households);
    const me = rows(members).find(({ id }) => id === userId);
    return household && me ? { rows, me, household, members: rows(members) } : [];
  });
}
