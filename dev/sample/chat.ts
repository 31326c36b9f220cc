import type { SampleFamily } from './family';

export async function addChat(_family: SampleFamily): Promise<void> {}
