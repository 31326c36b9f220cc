import type { SpaceKind } from '@porchlight/domain/core/collection';
import { actorInOwnSpace, type Actor } from '@porchlight/domain/core/modules';
import { notAMember } from '@porchlight/domain/core/refusal';
import { members } from '@porchlight/domain/households/household';
import type { Reader } from '../models/storage';
import { recordsOf } from '../models/tables';

export interface SpaceRef {
  kind: SpaceKind;
  id: string;
}

/** Who is asking, and in which space. */
export interface Asker {
  userId: string;
  space: SpaceRef;
}

export const householdSpace = (id: string): SpaceRef => ({ kind: 'household', id });
export const ownSpace = (userId: string): SpaceRef => ({ kind: 'user', id: userId });

/** Who someone is in a space that they want to read. A household that doesn't exist refuses like any other. */
export async function enterSpace(
  reader: Reader,
  space: SpaceRef,
  userId: string,
): Promise<Actor & { joinedAt?: string }> {
  if (space.kind === 'user' && space.id === userId) return actorInOwnSpace(userId);
  const [member] = await recordsOf(reader, space.id).where(members, { id: userId, leftAt: null });
  if (!member) throw notAMember();
  return member;
}
