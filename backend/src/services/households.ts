import { randomUUID } from 'node:crypto';
import { mustBeAdmin } from '@porchlight/domain/core/action';
import { LIMITS } from '@porchlight/domain/core/limits';
import type { Role } from '@porchlight/domain/core/modules';
import { limitReached, parseInput, refusal } from '@porchlight/domain/core/refusal';
import { compareText } from '@porchlight/domain/core/text';
import {
  currentMembers,
  freeColourIndex,
  households,
  members,
  memberships,
  newHousehold,
  startingModules,
  type Household,
} from '@porchlight/domain/households/household';
import { joinRequest } from '@porchlight/domain/households/invites';
import { z } from 'zod';
import type { Backend } from '../backend';
import { OneOf, type Reader } from '../models/storage';
import { invites, recordsOf, tableOf } from '../models/tables';
import { profileIn } from './accounts';
import { runCommand, type CommandRequest } from './commands';
import { eraseHousehold } from './erasure';
import { mustKnowRegion } from './holidays';
import { mirrorMembership } from './members';
import { householdSpace, ownSpace, type Asker, type SpaceRef } from './spaces';
import type { OpenSpace, Write } from './write';

const unknownInvite = refusal(
  404,
  'unknown_invite',
  'That code isn’t right, or has expired. Check it, or ask for a new one.',
);

const someCode = z.object({ code: z.string('Enter the invite code.').min(1, 'Enter the invite code.') });

type HouseholdWithRole = Household & { role: Role };

/** Returns their role: someone who is already here keeps the one that they have. */
async function admit(write: Write, space: OpenSpace, userId: string, role: Role): Promise<Role> {
  const present = currentMembers(space.members);
  const already = present.find((member) => member.id === userId);
  if (already) return already.role;
  const own = write.space(ownSpace(userId)).draft;
  if (present.length >= LIMITS.members) throw limitReached(`A household can have up to ${LIMITS.members} members.`);
  if ((await own.where(memberships, {})).length >= LIMITS.householdsPerPerson) {
    throw limitReached(`You can be in up to ${LIMITS.householdsPerPerson} households.`);
  }
  const member = space.draft.put(members, {
    id: userId,
    userId,
    householdId: space.id,
    displayName: (await profileIn(own)).displayName,
    colourIndex: freeColourIndex(space.members),
    role,
    allowedModules: startingModules(role),
    joinedAt: write.now,
    leftAt: null,
  });
  await mirrorMembership(write, member);
  return role;
}

export function createHousehold({ ledger }: Backend, userId: string, body: unknown): Promise<HouseholdWithRole> {
  const household: Household = {
    ...parseInput(newHousehold, body),
    id: randomUUID(),
    createdBy: userId,
    childTaskApproval: false,
    holidayCountry: null,
    holidayRegion: null,
  };
  return ledger.write([ownSpace(userId)], async (write) => {
    const space = write.open(householdSpace(household.id));
    space.draft.put(households, household);
    return { ...household, role: await admit(write, space, userId, 'admin') };
  });
}

export function joinHousehold({ ledger }: Backend, userId: string, body: unknown): Promise<HouseholdWithRole> {
  // Text of the wrong shape is a code that we don't know, like any other.
  const code = joinRequest.safeParse(parseInput(someCode, body)).data?.code ?? '';
  const spacesToLock = async (reader: Reader): Promise<SpaceRef[]> => [
    ownSpace(userId),
    ...(await reader.find(invites, { code })).map((invite) => householdSpace(invite.householdId)),
  ];
  return ledger.write(spacesToLock, async (write) => {
    const [invite] = await write.reader.find(invites, { code });
    const space = invite && write.spaces.get(invite.householdId);
    if (!invite || !space?.household || invite.expiresAt <= write.now) throw unknownInvite();
    return { ...space.household, role: await admit(write, space, userId, invite.role) };
  });
}

export function householdsOf({ storage }: Backend, userId: string): Promise<HouseholdWithRole[]> {
  return storage.snapshot(async (reader) => {
    const joined = await recordsOf(reader, userId).where(memberships, {});
    const homes = await reader.find(tableOf(households), { id: new OneOf(joined.map(({ id }) => id)) });
    return joined
      .sort((a, b) => compareText(a.joinedAt, b.joinedAt))
      .flatMap(({ id, role }) => homes.filter((home) => home.id === id).map((home) => ({ ...home, role })));
  });
}

export function editHousehold(backend: Backend, request: CommandRequest<Household>): Promise<Household | null> {
  return runCommand(backend, request, {
    spaces: [request.space],
    async follow(write, edited) {
      const before = write.space(request.space).household;
      if (edited && edited.holidayRegion !== before?.holidayRegion) await mustKnowRegion(edited);
    },
  });
}

export function deleteHousehold({ ledger }: Backend, { userId, space }: Asker): Promise<void> {
  const spacesToLock = async (reader: Reader): Promise<SpaceRef[]> => [
    space,
    ...(await recordsOf(reader, space.id).where(members, { leftAt: null })).map(({ id }) => ownSpace(id)),
  ];
  return ledger.write(spacesToLock, async (write) => {
    const context = write.contextFor(space, userId);
    mustBeAdmin(context);
    for (const member of currentMembers(context.members))
      await mirrorMembership(write, { ...member, leftAt: write.now });
    await eraseHousehold(write, write.space(space));
  });
}
