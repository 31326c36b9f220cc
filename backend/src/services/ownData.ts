import { accountClosure } from '@porchlight/domain/account/credentials';
import { mustFind } from '@porchlight/domain/core/action';
import type { Row } from '@porchlight/domain/core/collection';
import { parseInput } from '@porchlight/domain/core/refusal';
import { fateWithout, othersThan, successorIn } from '@porchlight/domain/households/departure';
import { members } from '@porchlight/domain/households/household';
import { collectionsIn } from '@porchlight/domain/registry';
import { isoInstant } from '@porchlight/domain/time/moments';
import type { Backend } from '../backend';
import type { Reader } from '../models/storage';
import { spacesOfUser } from './accounts';
import { eraseHousehold, erasePerson } from './erasure';
import { clearUpAfter, mirrorMembership } from './members';
import { provePassword } from './proof';
import { readAll } from './reading';
import { enterSpace, ownSpace, type SpaceRef } from './spaces';
import type { OpenSpace, Write } from './write';

/** By collection name. */
type SpaceCopy = Record<string, Row[]>;

interface DataCopy {
  exportedAt: string;
  account: SpaceCopy;
  households: SpaceCopy[];
}

async function copyOfSpace(reader: Reader, space: SpaceRef, userId: string): Promise<SpaceCopy> {
  const visit = { reader, space, actor: await enterSpace(reader, space, userId) };
  const copy: SpaceCopy = {};
  for (const collection of collectionsIn(space.kind)) copy[collection.name] = await readAll(visit, collection);
  return copy;
}

/** Every record that a person may read, at one moment. */
export function copyOfData({ storage, clock }: Backend, userId: string): Promise<DataCopy> {
  return storage.snapshot(async (reader) => {
    const account = await copyOfSpace(reader, ownSpace(userId), userId);
    const households: SpaceCopy[] = [];
    for (const space of await spacesOfUser(reader, userId))
      if (space.kind === 'household') households.push(await copyOfSpace(reader, space, userId));
    return { exportedAt: isoInstant(clock.now()), account, households };
  });
}

async function depart(write: Write, space: OpenSpace, userId: string, successorId: string | undefined): Promise<void> {
  const { household, members: everyone, draft } = space;
  if (!household) return;
  const fate = fateWithout(everyone, userId);
  if (fate === 'deleted') return eraseHousehold(write, space);
  if (fate === 'handed-over') {
    const successor = successorIn(household, othersThan(everyone, userId), successorId);
    await mirrorMembership(write, draft.put(members, successor));
  }
  const leaver = await mustFind(write.contextFor(space, userId), members, userId);
  draft.put(members, { ...leaver, leftAt: write.now });
  await clearUpAfter(write, space, userId);
}

/** Leaves every household, deletes those that had nobody else, and erases the person's own space: all or nothing. */
export async function closeAccount({ ledger, storage }: Backend, userId: string, body: unknown): Promise<void> {
  const { password, successors } = parseInput(accountClosure, body ?? {});
  const proof = await provePassword(storage, userId, password);
  async function spacesToLock(reader: Reader): Promise<SpaceRef[]> {
    const theirs = await spacesOfUser(reader, userId);
    return [...theirs, ...theirs.flatMap(({ id }) => successors[id] ?? []).map(ownSpace)];
  }
  await ledger.write(spacesToLock, async (write) => {
    await proof.confirm(write);
    for (const space of await spacesOfUser(write.reader, userId))
      await depart(write, write.space(space), userId, successors[space.id]);
    await erasePerson(write, write.space(ownSpace(userId)));
  });
}
