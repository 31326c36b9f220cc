import type { z } from 'zod';

export type FieldErrors = Record<string, string>;

/** A request that we decline on purpose, with words that can be shown to the person. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: FieldErrors,
  ) {
    super(message);
  }
}

const standardMessages = new Map<string, string>();

/** Declares one kind of refusal. A receipt keeps only the code, and finds the words again here. */
export function refusal(status: number, code: string, standard: string): (message?: string) => Refusal {
  standardMessages.set(code, standard);
  return (message = standard) => new Refusal(status, code, message);
}

export function refusalFromCode(status: number, code: string): Refusal {
  return new Refusal(status, code, standardMessages.get(code) ?? 'That change wasn’t accepted.');
}

export const notSignedIn = refusal(401, 'not_signed_in', 'Please sign in again.');
export const notAMember = refusal(403, 'not_a_member', 'You aren’t a member of this household.');
export const notAllowed = refusal(403, 'not_allowed', 'You aren’t allowed to do that.');
export const adminsOnly = refusal(403, 'admins_only', 'Only an administrator can do that.');
export const moduleOff = refusal(403, 'module_off', 'That section isn’t available to you.');
export const notFound = refusal(404, 'not_found', 'That no longer exists.');
export const alreadyExists = refusal(409, 'already_exists', 'Something with that id already exists.');
export const limitReached = refusal(409, 'limit_reached', 'There is no room for more of those.');

export function invalid(field: string, message: string): Refusal {
  return new Refusal(400, 'invalid', message, { [field]: message });
}

/** The parsed value, or a 400 that holds the first complaint about each field. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const details: FieldErrors = {};
  for (const issue of result.error.issues) details[String(issue.path[0] ?? 'body')] ??= issue.message;
  throw new Refusal(400, 'invalid', Object.values(details)[0] ?? 'That isn’t valid.', details);
}
