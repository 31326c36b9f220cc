import { mustBeAdmin } from '@porchlight/domain/core/action';
import { limitReached, parseInput } from '@porchlight/domain/core/refusal';
import { compareText } from '@porchlight/domain/core/text';
import {
  INVITE_LENGTH,
  INVITE_LIFETIME,
  inviteRequest,
  joinRequest,
  MOST_OPEN_INVITES,
  type Invite,
} from '@porchlight/domain/households/invites';
import { isoInstant } from '@porchlight/domain/time/moments';
import type { Backend } from '../backend';
import { add, remove, type Reader } from '../models/storage';
import { invites } from '../models/tables';
import { randomCode } from './codes';
import { visiting } from './reading';
import type { Asker } from './spaces';

/** Newest first. */
async function openInvites(reader: Reader, householdId: string, now: string): Promise<Invite[]> {
  const all = await reader.find(invites, { householdId });
  return all.filter(({ expiresAt }) => expiresAt > now).sort((a, b) => compareText(b.expiresAt, a.expiresAt));
}

export function listInvites(backend: Backend, asker: Asker): Promise<Invite[]> {
  return visiting(backend, asker, (visit) => {
    mustBeAdmin(visit);
    return openInvites(visit.reader, visit.space.id, isoInstant(backend.clock.now()));
  });
}

export function createInvite({ ledger }: Backend, { userId, space }: Asker, body: unknown): Promise<Invite> {
  return ledger.write([space], async (write) => {
    mustBeAdmin(write.contextFor(space, userId));
    if ((await openInvites(write.reader, space.id, write.now)).length >= MOST_OPEN_INVITES)
      throw limitReached(`A household can have up to ${MOST_OPEN_INVITES} open invites. Revoke one first.`);
    const invite = {
      ...parseInput(inviteRequest, body ?? {}),
      code: randomCode(INVITE_LENGTH),
      householdId: space.id,
      expiresAt: isoInstant(Date.parse(write.now) + INVITE_LIFETIME),
    };
    write.edits.push(add(invites, invite));
    return invite;
  });
}

/** A code that has already gone is no error. */
export function revokeInvite({ ledger }: Backend, { userId, space }: Asker, named: unknown): Promise<void> {
  return ledger.write([space], (write) => {
    mustBeAdmin(write.contextFor(space, userId));
    write.edits.push(remove(invites, { code: parseInput(joinRequest, named).code, householdId: space.id }));
  });
}
