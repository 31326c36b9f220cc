import { photoPath } from '@porchlight/domain/photos/photo';
import { z } from 'zod';
import { callFor } from './online';
import type { Transport } from './transport';

type Server = Pick<Transport, 'call'>;

const timeoutMs = 120_000;
const uploadReply = z.object({ path: photoPath.unwrap() });

/** Returns the photo's path. */
export async function sendPhoto(server: Server, id: string, body: ArrayBuffer): Promise<string> {
  const call = { method: 'post', path: `/media?id=${id}`, body, contentType: 'image/jpeg', timeoutMs } as const;
  return (await callFor(uploadReply, server, call)).path;
}

export function fetchPhoto(server: Server, path: string): Promise<ArrayBuffer> {
  return server.call({ method: 'get', path, expectsPhoto: true, timeoutMs }) as Promise<ArrayBuffer>;
}
