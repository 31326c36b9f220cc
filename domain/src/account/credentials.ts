import { z } from 'zod';
import * as field from '../core/fields';
import { typedCode } from './codes';

export const RECOVERY_CODE_LENGTH = 16;

const typedEmail = field
  .line(254, 'Enter your email address.')
  .overwrite((typed) => typed.replace(/\s/g, '').toLowerCase())
  .min(1, 'Enter your email address.');

// Keyboards differ in how they compose an accented letter.
const typedPassword = z.string('Enter your password.').max(200, 'Use 200 characters or fewer.').normalize('NFKC');
const newPassword = typedPassword.min(8, 'Use at least 8 characters.');

export const withEmail = z.object({ email: typedEmail });
export const withPassword = z.object({ password: typedPassword.min(1, 'Enter your password.') });

export const signInRequest = withEmail.extend(withPassword.shape);

export const signUpRequest = z.object({
  displayName: field.name('Enter your name.'),
  email: typedEmail.regex(/^[^@]+@[^@.]+(\.[^@.]+)+$/, 'Enter an address like you@example.com.'),
  password: newPassword,
});

export const passwordChange = withPassword.extend({ newPassword });

export const recoveryRequest = withEmail.extend({
  code: typedCode('recovery code', RECOVERY_CODE_LENGTH),
  newPassword,
});

export const accountClosure = withPassword.extend({
  /** By household id: who takes over where the person is the last administrator. */
  successors: z.record(field.id, field.id).default({}),
});

export const signedInReply = z.object({
  token: z.string(),
  user: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    hasRecoveryCode: z.boolean().default(false),
  }),
});
