import { recoveryRequest, signedInReply, signInRequest, signUpRequest } from '@porchlight/domain/account/credentials';
import { invalid, parseInput } from '@porchlight/domain/core/refusal';
import { z } from 'zod';
import { callFor } from './online';
import type { Transport } from './transport';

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
