import { releaseMember } from '@porchlight/domain/execute';
import { memberships, type Member } from '@porchlight/domain/households/household';
import type { Backend } from '../backend';
import { remove } from '../models/storage';
import { invites } from '../models/tables';
import { runCommand, type CommandRequest } from './commands';
import { ownSpace } from './spaces';
import type { Write } from './write';

/** Keeps a person's own list of households in step with their record in one of them. */
export async function mirrorMembership(write: Write, member: Member): Promise<void> {
  const { householdId: id, userId, role, allowedModules, joinedAt } = member;
  const { draft } = write.space(ownSpace(userId));
  const before = await draft.get(memberships, id);
  if (member.leftAt === null) draft.put(memberships, { id, userId, role, allowedModules, joinedAt });
  else if (before) draft.remove(memberships, before);
}

/** Changes a member's access, or takes them out of the household. */
export function changeMember(backend: Backend, request: CommandRequest<Member>): Promise<Member | null> {
  const { space, recordId } = request;
  return runCommand(backend, request, {
    spaces: recordId === null ? [space] : [space, ownSpace(recordId)],
    async follow(write, member) {
      if (!member) return;
      await mirrorMembership(write, member);
      if (member.leftAt === null) return;
      await releaseMember(write.space(space).draft, member.id);
      // They may have seen any code that is still open.
      write.edits.push(remove(invites, { householdId: space.id }));
    },
  });
}
