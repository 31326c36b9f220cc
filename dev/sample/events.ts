import type { SampleFamily } from './family';

const [VIOLET, JADE, ORANGE, MOSS] = ['#6D28D9', '#047857', '#B93C0B', '#44700C'];

export async function addEvents({ priya, dan, on, toWeekday }: SampleFamily): Promise<void> {
  const between = (days: number, from: string, to: string): object => ({
    startAt: on(days, from),
    endAt: on(days, to),
  });
  const weekly = (weekday: number, from: string, to: string): object => ({
    ...between(toWeekday(weekday), from, to),
    rrule: 'FREQ=WEEKLY',
  });
  await priya.post('events', { title: 'Violin lesson', colour: VIOLET, ...weekly(1, '16:30', '17:15') });
  await dan.post('events', { title: 'Judo club', colour: JADE, reminders: [30], ...weekly(3, '17:30', '18:30') });
  await dan.post('events', {
    title: 'Fun run',
    colour: ORANGE,
    location: 'Mill Meadow',
    ...weekly(12, '09:00', '10:00'),
  });
  await priya.post('events', {
    title: 'Optician for Nell',
    location: 'Market Street Eyecare',
    reminders: [60],
    ...between(0, '17:00', '18:00'),
  });
  await priya.post('events', { title: 'Nani’s birthday', startAt: on(2), isBirthday: true, reminders: [1440] });
  await dan.post('events', {
    title: 'Cousins to stay',
    colour: MOSS,
    startAt: on(toWeekday(18)),
    endAt: on(toWeekday(21)),
  });
  await priya.post('events', {
    title: 'Choose Dan’s present',
    visibility: 'personal',
    ...between(4, '12:30', '13:30'),
  });
}
