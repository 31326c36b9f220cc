import { hash, randomBytes, randomUUID } from 'node:crypto';
import { notSignedIn } from '@porchlight/domain/core/refusal';
import { isoInstant } from '@porchlight/domain/time/moments';
import { DAY } from '@porchlight/domain/time/zones';
import type { Backend } from '../backend';
import { add, OneOf, remove } from '../models/storage';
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

export async function sessionFor({ storage, clock }: Backend, token: string | undefined): Promise<Session> {
  const [session] = token ? await storage.find(sessions, { tokenHash: hash('sha256', token) }) : [];
  const timeLeft = session ? Date.parse(session.expiresAt) - clock.now() : 0;
  if (!session || timeLeft <= 0) throw notSignedIn();
  if (timeLeft < SESSION_LIFETIME - DAY) {
    await storage.update(sessions, { id: session.id }, { expiresAt: isoInstant(clock.now() + SESSION_LIFETIME) });
  }
  return session;
}
