import type { SampleFamily } from './family';

export async function addBins(_family: SampleFamily): Promise<void> {}
