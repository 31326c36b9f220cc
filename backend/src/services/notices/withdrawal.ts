import { notices, type Notice } from '@porchlight/domain/alerts/notice';
import type { Change } from '@porchlight/domain/core/draft';
import { groupBy } from '@porchlight/domain/core/lists';
import { memberships, type Membership } from '@porchlight/domain/households/household';
import { OneOf, type Reader, type Where } from '../../models/storage';
import { tableOf } from '../../models/tables';
import type { Ledger } from '../ledger';
import { ownSpace } from '../spaces';

/** Ids come from devices, so one names a record only within its own space. */
function placeOf({ collection, before }: Change): string {
  return Reflect.get(Object(before), collection.space === 'user' ? 'userId' : 'householdId') as string;
}

/** Look-ups for the notices that quote a record which has just been deleted, or a household that someone has left. */
export function outlivedBy(changes: readonly Change[]): Where<Notice>[] {
  const removals = changes.filter((change) => !change.after && change.collection !== notices);
  if (removals.length === 0) return [];
  const departures = removals.filter((change) => change.collection === memberships);
  return [
    ...[...groupBy(removals, placeOf)].map(([place, gone]) => ({
      [gone[0]?.collection.space === 'user' ? 'userId' : 'aboutHousehold']: place,
      aboutRecord: new OneOf(gone.map((change) => change.id)),
    })),
    ...departures.map(({ id, before }) => ({ userId: (before as Membership).userId, aboutHousehold: id })),
  ];
}

export async function withdrawNotices(reader: Reader, ledger: Ledger, which: Where<Notice>): Promise<void> {
  const found = await reader.find(tableOf(notices), which);
  for (const [userId, theirs] of groupBy(found, (notice) => notice.userId)) {
    await ledger.write([ownSpace(userId)], async ({ spaces }) => {
      const draft = spaces.get(userId)?.draft;
      for (const notice of (await draft?.where(notices, {})) ?? []) {
        if (theirs.some(({ id }) => id === notice.id)) draft?.remove(notices, notice);
      }
    });
  }
}
