import type { SampleFamily } from './family';

export async function addCards(_family: SampleFamily): Promise<void> {}
