import type { SampleFamily } from './family';

export async function addHolidays({ priya }: SampleFamily): Promise<void> {
  await priya.ok('PATCH', `/households/${priya.householdId}`, { holidayCountry: 'GB', holidayRegion: 'ENG' });
}
