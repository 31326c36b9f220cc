import { hash, randomBytes, randomUUID } from 'node:crypto';
import { notSignedIn } from '@porchlight/domain/core/refusal';
import { isoInstant } from '@porchlight/domain/time/moments';
import { DAY } from '@porchlight/domain/time/zones';
import DataLoader from 'dataloader';
import type { Backend } from '../backend';
import { add, OneOf, remove, type Reader } from '../models/storage';
import { sessions, type Session } from '../models/tables';
import type { Write } from './write';

/** Counted from a session's last use. */
const SESSION_LIFETIME = 365 * DAY;

/** Returns the token, of which only a hash is kept. */
export function openSession(write: Write, userId: string): string {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = isoInstant(Date.parse(write.now) + SESSION_LIFETIME);
  write.edits.push(add(sessions, { tokenHash: hash('sha256', token), id: randomUUID(), userId, expiresAt }));
  return token;
}

export function closeSessions(write: Write, closing: readonly Session[]): void {
  write.edits.push(remove(sessions, { id: new OneOf(closing.map((session) => session.id)) }));
  for (const { id, userId } of closing) write.signals.push({ kind: 'signed-out', userId, sessionId: id });
}

/** Signs a person out everywhere, but for the session that is kept. */
export async function closeSessionsOf(write: Write, userId: string, kept?: Session): Promise<void> {
  const all = await write.reader.find(sessions, { userId });
  closeSessions(
    write,
    all.filter(({ id }) => id !== kept?.id),
  );
}

export type SessionsByHash = DataLoader<string, Session | undefined>;

/** Requests that arrive together share one query. Nothing is kept, so a sign-out counts from the very next request. */
export function batchSessionReads(reader: Reader): SessionsByHash {
  async function findAll(hashes: readonly string[]): Promise<(Session | undefined)[]> {
    const found = await reader.find(sessions, { tokenHash: new OneOf(hashes) });
    return hashes.map((wanted) => found.find(({ tokenHash }) => tokenHash === wanted));
  }
  return new DataLoader(findAll, { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate });
}

export async function sessionFor(
  { storage, clock, sessionsByHash }: Backend,
  token: string | undefined,
): Promise<Session> {
  const session = token ? await sessionsByHash.load(hash('sha256', token)) : undefined;
  const timeLeft = session ? Date.parse(session.expiresAt) - clock.now() : 0;
  if (!session || timeLeft <= 0) throw notSignedIn();
  if (timeLeft < SESSION_LIFETIME - DAY) {
    await storage.update(sessions, { id: session.id }, { expiresAt: isoInstant(clock.now() + SESSION_LIFETIME) });
  }
  return session;
}
