import { recoveryRequest, signedInReply, signInRequest, signUpRequest } from '@porchlight/domain/account/credentials';
import { invalid, parseInput } from '@porchlight/domain/core/refusal';
import { z } from 'zod';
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

const ENTRANCES = { login: signInRequest, signup: signUpRequest, recover: recoveryRequest };
export type Entrance = keyof typeof ENTRANCES;

export async function enter(server: Transport, way: Entrance, typed: unknown): Promise<z.output<typeof signedInReply>> {
  const body = parseInput(ENTRANCES[way], typed);
  return callFor(signedInReply, server, { method: 'post', path: `/auth/${way}`, body });
}

export async function mustBeOurs(server: Transport): Promise<void> {
  await callFor(z.object({ status: z.literal('ok') }), server, {
    method: 'get',
    path: '/health',
    timeoutMs: 10_000,
  }).catch(() => {
    throw invalid('address', 'No Porchlight server answered there. Check the address and your connection.');
  });
}
