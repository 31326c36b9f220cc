import type { Backend } from '../backend';

export async function sweepPhotos(_backend: Backend): Promise<void> {}
