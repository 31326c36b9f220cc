import type { SampleFamily } from './family';

export async function addBins({ priya, dan, nell, arlo, on }: SampleFamily): Promise<void> {
  const fortnightly = { intervalWeeks: 2, remindAt: '19:00' };
  await priya.post('bin-types', {
    ...fortnightly,
    name: 'Paper',
    colour: '#1D5FA8',
    startDate: on(1),
    rotation: [dan.id, nell.id, priya.id],
  });
  const rubbish = await priya.post('bin-types', {
    ...fortnightly,
    name: 'Rubbish',
    startDate: on(-6),
    rotation: [dan.id, priya.id],
  });
  await priya.post('bin-types', { name: 'Glass', colour: '#F5C518', startDate: on(8), intervalWeeks: 4 });
  const compost = await priya.post('bin-types', {
    ...fortnightly,
    name: 'Compost',
    colour: '#44700C',
    startDate: on(4),
    rotation: [arlo.id, nell.id],
  });
  await priya.post(`bin-types/${compost.id}/move`, { date: on(18), to: null });
  await priya.post(`bin-types/${rubbish.id}/move`, { date: on(22), to: on(23) });
}
