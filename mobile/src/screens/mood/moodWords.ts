import type { MemberMood, MoodLevel } from '@porchlight/domain/mood/mood';

export const FACES: Record<MoodLevel, { emoji: string; word: string }> = {
  1: { emoji: '😢', word: 'Awful' },
  2: { emoji: '🙁', word: 'Low' },
  3: { emoji: '😐', word: 'Okay' },
  4: { emoji: '🙂', word: 'Good' },
  5: { emoji: '😄', word: 'Great' },
};

/** What a screen reader says in place of a row of faces. */
export function moodsInWords(felt: readonly MemberMood[]): string {
  return `Moods: ${felt.map(({ member, mood }) => `${member.displayName} ${FACES[mood].word.toLowerCase()}`).join(', ')}`;
}
