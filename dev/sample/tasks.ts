import type { SampleFamily } from './family';

export async function addTasks({ priya, dan, nell, arlo, on }: SampleFamily): Promise<void> {
  await priya.post('tasks', { title: 'Send back the school trip form', dueAt: on(-1), assignees: [priya.id] });
  await priya.post('tasks', {
    title: 'Pack the PE kit',
    notes: 'Trainers, shorts and a water bottle',
    dueAt: on(0, '19:00'),
    rrule: 'FREQ=WEEKLY',
    reminderMinutes: 30,
    assignees: [nell.id],
  });
  await dan.post('tasks', {
    title: 'Walk Pepper',
    dueAt: on(0, '20:30'),
    rrule: 'FREQ=DAILY',
    assignees: [dan.id, arlo.id],
  });
  await dan.post('tasks', { title: 'Book the car’s MOT', dueAt: on(1), reminderMinutes: 0, assignees: [dan.id] });
  await priya.post('tasks', { title: 'Make a card for Nani', dueAt: on(1), assignees: [nell.id, arlo.id] });
  await priya.post('tasks', { title: 'Water the plants', dueAt: on(3), rrule: 'FREQ=WEEKLY' });
  await dan.post('tasks', {
    title: 'Test the smoke alarms',
    dueAt: on(12),
    rrule: 'FREQ=MONTHLY',
    assignees: [dan.id],
  });
  await dan.post('tasks', { title: 'Fix the garden gate' });
  await dan.post(`tasks/${(await priya.post('tasks', { title: 'Pay the window cleaner', dueAt: on(0) })).id}/complete`);
  await priya.ok('PATCH', `/households/${priya.householdId}`, { childTaskApproval: true });
  await nell.post('tasks', { title: 'Bake flapjacks for the cake sale', dueAt: on(4), assignees: [nell.id, dan.id] });
}
