import type { Member } from '@porchlight/domain/households/household';
import { freeFrom } from '@porchlight/domain/notes/locks';
import type { Note } from '@porchlight/domain/notes/note';
import { useHousehold } from '../../state/household';
import { useHasPassed } from '../../state/useHasPassed';

/** Whoever else holds a note's lock, until the moment that it lapses. */
export function useOtherEditor(note: Note): Member | undefined {
  const { me, person } = useHousehold();
  return useHasPassed(freeFrom(note)) || note.lockedBy === me.id ? undefined : person(note.lockedBy);
}
