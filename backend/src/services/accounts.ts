import { randomUUID } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import { signInRequest, signUpRequest } from '@porchlight/domain/account/credentials';
import { DEFAULT_PREFS, profiles, type Profile } from '@porchlight/domain/account/profile';
import type { RowSource } from '@porchlight/domain/core/draft';
import { notSignedIn, parseInput, Refusal, refusal } from '@porchlight/domain/core/refusal';
import { members, memberships } from '@porchlight/domain/households/household';
import type { Backend } from '../backend';
import { add, KeyTaken, type Reader } from '../models/storage';
import { credentials, recordsOf, type Session } from '../models/tables';
import { runCommand, type CommandRequest } from './commands';
import { prove } from './proof';
import { closeSessions, openSession } from './sessions';
import { householdSpace, ownSpace, type SpaceRef } from './spaces';

const badCredentials = refusal(
  401,
  'bad_credentials',
  'That email and password don’t match. Check them and try again.',
);
const EMAIL_TAKEN = 'That address already has an account. Sign in instead.';

export interface SignedIn {
  token: string;
  user: Profile;
}

export async function profileIn(ownRecords: RowSource): Promise<Profile> {
  const [profile] = await ownRecords.where(profiles, {});
  if (!profile) throw notSignedIn();
  return profile;
}

export async function signUp({ ledger }: Backend, body: unknown): Promise<SignedIn> {
  const { email, password, displayName } = parseInput(signUpRequest, body);
  const passwordHash = await argon2.hash(password);
  const user: Profile = { id: randomUUID(), displayName, email, prefs: DEFAULT_PREFS, hasRecoveryCode: false };
  try {
    return await ledger.write([], (write) => {
      write.open(ownSpace(user.id)).draft.put(profiles, user);
      write.edits.push(add(credentials, { email, userId: user.id, passwordHash, recoveryHash: null }));
      return { token: openSession(write, user.id), user };
    });
  } catch (error) {
    throw error instanceof KeyTaken ? new Refusal(409, 'email_taken', EMAIL_TAKEN, { email: EMAIL_TAKEN }) : error;
  }
}

export async function signIn({ ledger, storage }: Backend, body: unknown): Promise<SignedIn> {
  const { email, password } = parseInput(signInRequest, body);
  const proof = await prove(storage, { email }, 'passwordHash', password, badCredentials);
  const own = ownSpace(proof.userId);
  return ledger.write([own], async (write) => {
    await proof.confirm(write);
    return { token: openSession(write, own.id), user: await profileIn(write.space(own).draft) };
  });
}

export function signOut({ ledger }: Backend, session: Session): Promise<void> {
  return ledger.write([], (write) => closeSessions(write, [session]));
}

export async function spacesOfUser(reader: Reader, userId: string): Promise<SpaceRef[]> {
  const joined = await recordsOf(reader, userId).where(memberships, {});
  return [ownSpace(userId), ...joined.map(({ id }) => householdSpace(id))];
}

/** A new name goes to each of the person's households in the same write. */
export function editProfile(backend: Backend, request: CommandRequest<Profile>): Promise<Profile | null> {
  return runCommand(backend, request, {
    spaces: (reader) => spacesOfUser(reader, request.session.userId),
    follow(write, profile) {
      for (const space of write.spaces.values()) {
        const member = space.members.find(({ id }) => id === profile?.id);
        if (member && profile) space.draft.put(members, { ...member, displayName: profile.displayName });
      }
    },
  });
}
