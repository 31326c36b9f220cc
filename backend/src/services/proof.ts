import * as argon2 from '@node-rs/argon2';
import { Refusal } from '@porchlight/domain/core/refusal';
import type { Reader } from '../models/storage';
import { credentials, type Credential } from '../models/tables';
import type { Write } from './write';

/** Someone knew an account's secret. Hashing is slow, so that is settled before any lock is taken. */
export interface Proof {
  userId: string;
  /** Under the lock: the credential as it is now, or the refusal if that secret has changed meanwhile. */
  confirm(write: Write): Promise<Credential>;
}

export async function prove(
  storage: Reader,
  whose: { email: string } | { userId: string },
  secret: 'passwordHash' | 'recoveryHash',
  typed: string,
  refuse: () => Refusal,
): Promise<Proof> {
  const [known] = await storage.find(credentials, whose);
  const hash = known?.[secret];
  // An unknown address takes as long to refuse as a wrong guess.
  const matches = hash ? await argon2.verify(hash, typed) : await argon2.hash(typed).then(() => false);
  if (!known || !matches) throw refuse();
  const { userId } = known;
  return {
    userId,
    async confirm({ reader }) {
      const [current] = await reader.find(credentials, { userId });
      if (!current || current[secret] !== hash) throw refuse();
      return current;
    },
  };
}

const WRONG_PASSWORD = 'That isn’t your password. Check it and try again.';

/** For someone who is signed in, to whom a 401 would say that their session had ended. */
export function provePassword(storage: Reader, userId: string, password: string): Promise<Proof> {
  const refuse = (): Refusal => new Refusal(403, 'wrong_password', WRONG_PASSWORD, { password: WRONG_PASSWORD });
  return prove(storage, { userId }, 'passwordHash', password, refuse);
}
