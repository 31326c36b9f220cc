import type { Backend } from '../backend';

export async function pollParcels(_backend: Backend): Promise<void> {}
