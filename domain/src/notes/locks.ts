import type { RuleContext } from '../core/action';
import { refusal } from '../core/refusal';
import { shorten } from '../core/text';
import { MINUTE } from '../time/zones';
import type { Note } from './note';

export const LOCK_LASTS = 5 * MINUTE;

const beingEdited = refusal(409, 'note_locked', 'Someone else is editing that note.');

/** The moment from which anyone may write. It is long past for a note that has no lock. */
export function freeFrom({ lockedAt }: Note): number {
  return lockedAt === null ? 0 : Date.parse(lockedAt) + LOCK_LASTS;
}

function lockHolder(note: Note, now: number): string | null {
  return now < freeFrom(note) ? note.lockedBy : null;
}

export function mustNotBeHeldByAnother(note: Note, { actor, members, now }: RuleContext): void {
  const holderId = lockHolder(note, Date.parse(now));
  const holder = members.find(({ id }) => id === holderId);
  if (holder && holder.id !== actor.userId) {
    throw beingEdited(`${holder.displayName} is editing “${shorten(note.title, 40)}”.`);
  }
}
