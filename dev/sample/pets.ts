import type { SampleFamily } from './family';

export async function addPets(_family: SampleFamily): Promise<void> {}
