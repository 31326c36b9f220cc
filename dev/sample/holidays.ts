import type { SampleFamily } from './family';

export async function addHolidays(_family: SampleFamily): Promise<void> {}
