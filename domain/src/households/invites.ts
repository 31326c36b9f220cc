import { z } from 'zod';
import { typedCode } from '../account/codes';
import { WEEK } from '../time/zones';

export const INVITE_LENGTH = 8;
export const INVITE_LIFETIME = WEEK;
export const MOST_OPEN_INVITES = 100;

const invitedRole = z.enum(['member', 'child'], 'An invite is for a member or a child.');

export const inviteRequest = z.object({ role: invitedRole.default('member') });

export const inviteSchema = z.object({ code: z.string(), role: invitedRole, expiresAt: z.string() });
export type Invite = z.output<typeof inviteSchema>;

export const joinRequest = z.object({ code: typedCode('invite code', INVITE_LENGTH) });
