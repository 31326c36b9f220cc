import type { SampleFamily } from './family';

export async function addMoods(_family: SampleFamily): Promise<void> {}
