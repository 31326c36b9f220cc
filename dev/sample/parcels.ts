import type { SampleFamily } from './family';

export async function addParcels(_family: SampleFamily): Promise<void> {}
