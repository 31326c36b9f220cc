import type { Backend } from '../backend';

export async function logMissedDoses(_backend: Backend): Promise<void> {}
