import type { SampleFamily } from './family';

export async function addRecipes(_family: SampleFamily): Promise<void> {}
