import { z } from 'zod';
import { WEEK } from '../time/zones';

/** No 0 or O, 1, I or L, 2 or Z, 5 or S, 8 or B, U or V. */
export const INVITE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';
export const INVITE_LENGTH = 8;
export const INVITE_LIFETIME = WEEK;

export const inviteRequest = z.object({ role: z.enum(['member', 'child']).default('member') });

export const inviteSchema = z.object({ code: z.string(), role: z.enum(['member', 'child']), expiresAt: z.string() });
export type Invite = z.output<typeof inviteSchema>;

export const joinRequest = z.object({
  code: z
    .string('Enter the invite code.')
    .max(100)
    .overwrite((typed) => typed.replace(/[\s\u200b-\u200f\u2010-\u2015-]/g, '').toUpperCase())
    .regex(new RegExp(`^[A-Z0-9]{${INVITE_LENGTH}}$`), `An invite code has ${INVITE_LENGTH} letters and numbers.`),
});

/** `K7QM 4XRD` */
export function spacedCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}
