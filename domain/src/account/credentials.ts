import { z } from 'zod';
import * as field from '../core/fields';

const typedEmail = field
  .line(254, 'Enter your email address.')
  .overwrite((typed) => typed.replace(/\s/g, '').toLowerCase())
  .min(1, 'Enter your email address.');

// Keyboards differ in how they compose an accented letter.
const typedPassword = z.string('Enter your password.').max(200, 'Use 200 characters or fewer.').normalize('NFKC');

export const signInRequest = z.object({ email: typedEmail, password: typedPassword.min(1, 'Enter your password.') });

export const signUpRequest = z.object({
  displayName: field.name('Enter your name.'),
  email: typedEmail.regex(/^[^@]+@[^@.]+(\.[^@.]+)+$/, 'Enter an address like you@example.com.'),
  password: typedPassword.min(8, 'Use at least 8 characters.'),
});

export const signedInReply = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string(), displayName: z.string() }),
});
