import { z } from 'zod';
import { inHousehold, type Collection } from '../core/collection';
import * as field from '../core/fields';
import { derivedId } from '../core/ids';
import { groupBy } from '../core/lists';
import type { Member } from '../households/household';
import type { Day } from '../time/moments';

const LONGEST_MOOD_NOTE = 280;

/** From the lowest to the best. */
export const MOOD_LEVELS = [1, 2, 3, 4, 5] as const;
export type MoodLevel = (typeof MOOD_LEVELS)[number];

export const moodFields = z.object({
  mood: z.literal(MOOD_LEVELS, 'Choose one of the five moods.'),
  note: field.orNull(field.line(LONGEST_MOOD_NOTE)),
});

const moodSchema = moodFields.extend({
  ...inHousehold,
  userId: field.id,
  /** The date where the person was. */
  date: field.day,
});
export type Mood = z.output<typeof moodSchema>;

export const moods: Collection<Mood> = {
  name: 'moods',
  noun: 'mood',
  space: 'household',
  module: 'mood',
  schema: moodSchema,
  event: () => 'mood.changed',
  author: (mood) => mood.userId,
  withoutMember: (mood, userId) => (mood.userId === userId ? null : mood),
};

export function moodId(householdId: string, userId: string, date: Day): string {
  return derivedId(householdId, moods.name, userId, date);
}

export type MemberMood = Mood & { member: Member };

/** The moods from one date to another, both included. Each day's are in the order of the members. */
export function moodsByDay(
  all: readonly Mood[],
  members: readonly Member[],
  first: Day,
  last: Day,
): Map<Day, MemberMood[]> {
  const inRange = all.filter(({ date }) => date >= first && date <= last);
  const named = members.flatMap((member) =>
    inRange.filter(({ userId }) => userId === member.id).map((mood) => ({ ...mood, member })),
  );
  return groupBy(named, ({ date }) => date);
}
