import type { NoteItem } from '@porchlight/domain/notes/note';
import type { SampleFamily } from './family';

const [PEACH, SAGE, LILAC, SKY] = ['#B93C0B', '#44700C', '#6D28D9', '#0369A1'];

function checklist(doneCount: number, ...texts: string[]): Omit<NoteItem, 'id'>[] {
  return texts.map((text, index) => ({ text, done: index < doneCount }));
}

export async function addNotes({ priya, dan }: SampleFamily): Promise<void> {
  const group = async (name: string): Promise<{ groupId: string }> => ({
    groupId: (await priya.post('note-groups', { name })).id,
  });
  const [home, school, trips] = [await group('Around the house'), await group('School'), await group('Trips')];

  await priya.post('notes', {
    ...home,
    title: 'Dog sitter',
    colour: PEACH,
    body: 'Pepper has one scoop at 7:30 and another at 18:00.\n\nHer lead is behind the back door. Keep socks out of reach.',
  });
  await dan.post('notes', { ...home, title: 'Stopcock', colour: SKY, body: 'Under the sink, behind the bucket.' });
  await dan.post('notes', { ...home, title: 'Light bulbs', colour: LILAC, body: 'Kitchen: GU10\nLanding: B22, warm' });
  const jobs = await dan.post('notes', {
    ...home,
    title: 'Garden jobs',
    colour: SAGE,
    items: checklist(2, 'Clear the gutters', 'Oil the gate', 'Prune the pear', 'Order seeds'),
  });
  await dan.post(`notes/${jobs.id}/lock`);

  await priya.post('notes', { ...school, title: 'Shoe sizes', colour: SKY, body: 'Nell: 4\nArlo: 13' });
  await priya.post('notes', {
    ...trips,
    title: 'Camping kit',
    colour: SAGE,
    items: checklist(3, 'Tent and pegs', 'Sleeping bags', 'Stove', 'Head torches', 'Pepper’s bowl', 'Marshmallows'),
  });
}
