import type { z } from 'zod';
import { Unreachable, type Call, type Transport } from './transport';

/** A call that can't wait in the outbox, with its reply checked. */
export async function callFor<Reply extends z.ZodType>(
  reply: Reply,
  server: Pick<Transport, 'call'>,
  call: Call,
): Promise<z.output<Reply>> {
  const result = reply.safeParse(await server.call(call));
  if (!result.success) throw new Unreachable();
  return result.data;
}
