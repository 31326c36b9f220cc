import { moods, moodsByDay, type MemberMood } from '@porchlight/domain/mood/mood';
import { addDays, type Day } from '@porchlight/domain/time/moments';
import { useMemo } from 'react';
import { useHousehold } from '../../state/household';
import { useRecords } from '../../state/records';

export function useMoodsByDay(first: Day, count: number): Map<Day, MemberMood[]> {
  const all = useRecords(moods);
  const { members } = useHousehold();
  return useMemo(() => moodsByDay(all, members, first, addDays(first, count - 1)), [all, members, first, count]);
}
