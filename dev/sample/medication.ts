import type { SampleFamily } from './family';

export async function addMedication(_family: SampleFamily): Promise<void> {}
