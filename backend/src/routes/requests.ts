import type { Action } from '@porchlight/domain/core/action';
import type { Row } from '@porchlight/domain/core/collection';
import * as field from '@porchlight/domain/core/fields';
import { invalid, notAMember } from '@porchlight/domain/core/refusal';
import type { Request } from 'express';
import { sessionOf } from '../middleware/signedIn';
import type { CommandRequest } from '../services/commands';
import { householdSpace, ownSpace, type Asker } from '../services/spaces';

export const HOUSEHOLD = '/households/:householdId';

/** The space is the household in the address, or else their own. */
export function askerOf(request: Request): Asker {
  const { userId } = sessionOf(request);
  if (request.params.householdId === undefined) return { userId, space: ownSpace(userId) };
  const id = field.id.safeParse(request.params.householdId).data;
  if (id === undefined) throw notAMember();
  return { userId, space: householdSpace(id) };
}

/** Null for text that is no id, and so names no record. */
export function recordIdOf(request: Request): string | null {
  return request.params.id === undefined ? null : (field.id.safeParse(request.params.id).data ?? null);
}

export function commandFrom<R extends Row>(request: Request, action: Action<R>): CommandRequest<R> {
  const key = request.get('Idempotency-Key');
  if (key !== undefined && !/^[ -~]{1,200}$/.test(key)) {
    throw invalid('Idempotency-Key', 'An Idempotency-Key has 1 to 200 plain characters.');
  }
  const { space } = askerOf(request);
  return {
    session: sessionOf(request),
    space,
    action,
    recordId: action.collection.isRoot ? space.id : recordIdOf(request),
    input: request.body,
    key,
  };
}
