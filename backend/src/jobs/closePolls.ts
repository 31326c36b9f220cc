import type { Backend } from '../backend';

export async function closePolls(_backend: Backend): Promise<void> {}
