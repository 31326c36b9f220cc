import type { Backend } from '../backend';

export async function sendNotices(_backend: Backend): Promise<void> {}
