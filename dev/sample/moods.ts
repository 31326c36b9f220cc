import type { MoodLevel } from '@porchlight/domain/mood/mood';
import type { ApiUser } from '../apiUser';
import type { SampleFamily } from './family';

export async function addMoods({ priya, dan, nell, arlo, on }: SampleFamily): Promise<void> {
  const felt: [who: ApiUser, days: number, mood: MoodLevel, note?: string][] = [
    [priya, -3, 3, 'Back to the inbox'],
    [nell, -3, 2],
    [dan, -2, 4],
    [nell, -2, 5, 'Played the whole piece without stopping'],
    [priya, -1, 4],
    [dan, -1, 3],
    [nell, -1, 4],
    [arlo, -1, 1, 'Lost my best conker'],
    [dan, 0, 4, 'Frosty walk with Pepper'],
    [arlo, 0, 5, 'Judo tonight!'],
  ];
  for (const [who, days, mood, note] of felt) await who.post('moods', { date: on(days), mood, note });
}
