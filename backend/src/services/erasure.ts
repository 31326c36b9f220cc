import { spacePath } from '@porchlight/domain/protocol';
import { collectionsIn } from '@porchlight/domain/registry';
import { OneOf, remove } from '../models/storage';
import {
  changeMarks,
  credentials,
  feedAddresses,
  inSpace,
  invites,
  pastVersions,
  receipts,
  spaces,
  tableOf,
} from '../models/tables';
import { closeSessionsOf } from './sessions';
import type { OpenSpace, Write } from './write';

/** Nobody can pull a space that has gone, so its records are neither read nor marked as removed. */
function eraseSpace(write: Write, { id, kind, draft }: OpenSpace): void {
  draft.discard();
  write.edits.push(
    ...collectionsIn(kind).map((collection) => remove(tableOf(collection), inSpace(collection, id))),
    remove(changeMarks, { spaceId: id }),
    remove(pastVersions, { spaceId: id }),
    remove(spaces, { id }),
  );
}

export async function eraseHousehold(write: Write, space: OpenSpace): Promise<void> {
  const householdId = space.id;
  eraseSpace(write, space);
  write.edits.push(remove(invites, { householdId }), remove(feedAddresses, { householdId }));
  const path = spacePath('household', householdId);
  for (const { userId } of space.members) {
    const fromHere = (await write.reader.find(receipts, { userId })).filter(({ route }) => route.includes(path));
    if (fromHere.length > 0)
      write.edits.push(remove(receipts, { userId, key: new OneOf(fromHere.map(({ key }) => key)) }));
  }
}

export async function erasePerson(write: Write, own: OpenSpace): Promise<void> {
  const userId = own.id;
  eraseSpace(write, own);
  write.edits.push(remove(credentials, { userId }), remove(receipts, { userId }));
  await closeSessionsOf(write, userId);
}
