import * as argon2 from '@node-rs/argon2';
import {
  passwordChange,
  RECOVERY_CODE_LENGTH,
  recoveryRequest,
  withEmail,
  withPassword,
} from '@porchlight/domain/account/credentials';
import { profiles, type Profile } from '@porchlight/domain/account/profile';
import { notFound, parseInput, refusal } from '@porchlight/domain/core/refusal';
import type { Backend } from '../backend';
import { put, type Reader } from '../models/storage';
import { credentials, type Credential, type Session } from '../models/tables';
import { profileIn, type SignedIn } from './accounts';
import { randomCode } from './codes';
import type { Ledger } from './ledger';
import { prove, provePassword, type Proof } from './proof';
import { closeSessionsOf, openSession } from './sessions';
import { ownSpace } from './spaces';
import type { Write } from './write';

const badRecoveryCode = refusal(
  401,
  'bad_recovery_code',
  'That email and recovery code don’t match. A code works once, and only the newest counts.',
);

async function storeCredential(write: Write, credential: Credential): Promise<Profile> {
  const { draft } = write.space(ownSpace(credential.userId));
  write.edits.push(put(credentials, [credential]));
  return draft.put(profiles, { ...(await profileIn(draft)), hasRecoveryCode: credential.recoveryHash !== null });
}

/** Whoever knew the old password may have signed in or made a recovery code, so both end with it. */
async function storePassword(write: Write, proof: Proof, passwordHash: string, kept?: Session): Promise<Profile> {
  const credential = await proof.confirm(write);
  await closeSessionsOf(write, proof.userId, kept);
  return storeCredential(write, { ...credential, passwordHash, recoveryHash: null });
}

export async function replacePassword({ ledger, storage }: Backend, session: Session, body: unknown): Promise<Profile> {
  const { password, newPassword } = parseInput(passwordChange, body);
  const proof = await provePassword(storage, session.userId, password);
  const passwordHash = await argon2.hash(newPassword);
  return ledger.write([ownSpace(proof.userId)], (write) => storePassword(write, proof, passwordHash, session));
}

export async function recoverAccount({ ledger, storage }: Backend, body: unknown): Promise<SignedIn> {
  const { email, code, newPassword } = parseInput(recoveryRequest, body);
  const proof = await prove(storage, { email }, 'recoveryHash', code, badRecoveryCode);
  const passwordHash = await argon2.hash(newPassword);
  return ledger.write([ownSpace(proof.userId)], async (write) => {
    const user = await storePassword(write, proof, passwordHash);
    return { token: openSession(write, user.id), user };
  });
}

/** Replaces any earlier code. Only a hash is kept. */
async function issueRecoveryCode(ledger: Ledger, proof: Proof): Promise<string> {
  const code = randomCode(RECOVERY_CODE_LENGTH);
  const recoveryHash = await argon2.hash(code);
  await ledger.write([ownSpace(proof.userId)], async (write) =>
    storeCredential(write, { ...(await proof.confirm(write)), recoveryHash }),
  );
  return code;
}

export async function ownRecoveryCode({ ledger, storage }: Backend, userId: string, body: unknown): Promise<string> {
  return issueRecoveryCode(ledger, await provePassword(storage, userId, parseInput(withPassword, body).password));
}

/** The operator has the database, which is proof enough. No route leads here. */
export async function operatorsRecoveryCode(
  { ledger, storage }: Pick<Backend, 'ledger' | 'storage'>,
  typedEmail: string,
): Promise<string> {
  const { email } = parseInput(withEmail, { email: typedEmail });
  async function credentialIn(reader: Reader): Promise<Credential> {
    const [known] = await reader.find(credentials, { email });
    if (!known) throw notFound(`No account has the address ${email}.`);
    return known;
  }
  const { userId } = await credentialIn(storage);
  return issueRecoveryCode(ledger, { userId, confirm: ({ reader }) => credentialIn(reader) });
}
