import type { DoseAction, Medication } from '@porchlight/domain/medication/medication';
import { isoInstant } from '@porchlight/domain/time/moments';
import { MINUTE } from '@porchlight/domain/time/zones';
import type { ApiUser } from '../apiUser';
import type { SampleFamily } from './family';

type Course = Partial<Medication> & {
  /** How many days ago its history begins and ends. */
  days: [first: number, last: number];
  /** By the dose's place in that history. The rest were taken. */
  slips?: Record<number, DoseAction>;
};

export async function addMedication({ priya, nell, on }: SampleFamily): Promise<void> {
  async function addCourse(person: ApiUser, { days: [first, last], slips = {}, ...fields }: Course): Promise<string> {
    const { id, times, createdAt } = await person.post<Medication>('/me/medications', fields);
    const days = Array.from({ length: first - last + 1 }, (_, index) => index - first);
    const doses = days.flatMap((day) => times.map((time) => on(day, time))).filter((dose) => dose < createdAt);
    for (const [index, scheduledAt] of doses.entries()) {
      const at = isoInstant(Date.parse(scheduledAt) + ((index * 7) % 19) * MINUTE);
      await person.post(`/me/medications/${id}/log`, { scheduledAt, action: slips[index] ?? 'taken', at });
    }
    return id;
  }

  await addCourse(priya, {
    name: 'Metformin',
    dose: '500 mg with food',
    times: ['07:30', '19:30'],
    stock: 16,
    lowStock: 8,
    days: [5, 0],
    slips: { 7: 'missed' },
  });
  await addCourse(priya, {
    name: 'Folic acid',
    dose: '1 tablet',
    times: ['12:30'],
    stock: 30,
    lowStock: 7,
    days: [5, 1],
    slips: { 4: 'skipped' },
  });
  const finished = await addCourse(priya, { name: 'Cetirizine', dose: '10 mg', times: ['21:00'], days: [5, 4] });
  await priya.post(`/me/medications/${finished}/stop`);
  const { id } = await priya.post('/me/medications', { name: 'Paracetamol', dose: '2 tablets' });
  const at = on(-1, '15:40');
  await priya.post(`/me/medications/${id}/log`, { scheduledAt: at, at, action: 'taken', asNeeded: true });
  await addCourse(nell, {
    name: 'Brown inhaler',
    dose: '2 puffs',
    times: ['07:45', '19:00'],
    stock: 60,
    lowStock: 14,
    days: [1, 0],
  });
}
