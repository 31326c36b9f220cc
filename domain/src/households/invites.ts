import { z } from 'zod';
import { CODE_ALPHABET, spacedCode, typedCode } from '../account/codes';
import { WEEK } from '../time/zones';

export const INVITE_LENGTH = 8;
export const INVITE_LIFETIME = WEEK;
export const MOST_OPEN_INVITES = 100;

const invitedRole = z.enum(['member', 'child'], 'An invite is for a member or a child.');

export const inviteRequest = z.object({ role: invitedRole.default('member') });

export const inviteSchema = z.object({ code: z.string(), role: invitedRole, expiresAt: z.string() });
export type Invite = z.output<typeof inviteSchema>;

export function invitationTo(householdName: string, code: string): string {
  return `Join ${householdName} on Porchlight with the code ${spacedCode(code)}`;
}

const WRITTEN_CODE = new RegExp(`\\b[${CODE_ALPHABET}]{4}[\\s-]?[${CODE_ALPHABET}]{4}\\b`, 'g');

/** A phone copies a message whole, so that is what gets pasted. */
const withoutInvitation = (typed: unknown): unknown =>
  typeof typed === 'string' ? (typed.match(WRITTEN_CODE)?.at(-1) ?? typed) : typed;

export const joinRequest = z.object({ code: z.preprocess(withoutInvitation, typedCode('invite code', INVITE_LENGTH)) });
