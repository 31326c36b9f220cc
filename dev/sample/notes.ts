import type { SampleFamily } from './family';

export async function addNotes(_family: SampleFamily): Promise<void> {}
