import { calendarFeeds } from '@porchlight/domain/calendar/feed';
import { Refusal, refusal } from '@porchlight/domain/core/refusal';
import { releaseMember } from '@porchlight/domain/execute';
import { memberships, type Member } from '@porchlight/domain/households/household';
import type { Backend } from '../backend';
import { OneOf, remove } from '../models/storage';
import { feedAddresses, invites } from '../models/tables';
import { runCommand, type CommandRequest } from './commands';
import { enterSpace, ownSpace } from './spaces';
import type { OpenSpace, Write } from './write';

const justDemoted = refusal(
  409,
  'just_demoted',
  'Another administrator has just changed your place in this household.',
);

/** Keeps a person's own list of households in step with their record in one of them. */
export async function mirrorMembership(write: Write, member: Member): Promise<void> {
  const { householdId: id, userId, role, allowedModules, joinedAt } = member;
  const { draft } = write.space(ownSpace(userId));
  const before = await draft.get(memberships, id);
  if (member.leftAt === null) draft.put(memberships, { id, userId, role, allowedModules, joinedAt });
  else if (before) draft.remove(memberships, before);
}

/** Clears a household of what belonged to someone who has left it. What they shared stays. */
export async function clearUpAfter(write: Write, { id: householdId, draft }: OpenSpace, userId: string): Promise<void> {
  await releaseMember(draft, userId);
  const sharedCalendars = await draft.where(calendarFeeds, { ownerId: userId });
  write.edits.push(
    remove(feedAddresses, { feedId: new OneOf(sharedCalendars.map(({ id }) => id)) }),
    // They may have seen any code that is still open.
    remove(invites, { householdId }),
  );
}

/** Changes a member's access, or takes them out of the household. */
export async function changeMember(backend: Backend, request: CommandRequest<Member>): Promise<Member | null> {
  const { space, recordId, session } = request;
  const wasAdmin = (await enterSpace(backend.storage, space, session.userId)).role === 'admin';
  return runCommand(backend, request, {
    spaces: recordId === null ? [space] : [space, ownSpace(recordId)],
    async follow(write, member) {
      if (!member) return;
      await mirrorMembership(write, member);
      if (member.leftAt !== null) await clearUpAfter(write, write.space(space), member.id);
    },
  }).catch((error: unknown) => {
    throw wasAdmin && error instanceof Refusal && error.status === 403 ? justDemoted() : error;
  });
}
