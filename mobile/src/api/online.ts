import { signedInReply, signInRequest, signUpRequest } from '@porchlight/domain/account/credentials';
import { parseInput } from '@porchlight/domain/core/refusal';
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

export type Entrance = 'login' | 'signup';

export async function enter(server: Transport, way: Entrance, typed: unknown): Promise<z.output<typeof signedInReply>> {
  const body = parseInput(way === 'login' ? signInRequest : signUpRequest, typed);
  return callFor(signedInReply, server, { method: 'post', path: `/auth/${way}`, body });
}
