import { parseInput } from '@porchlight/domain/core/refusal';
import { newHousehold } from '@porchlight/domain/households/household';
import { inviteSchema, joinRequest, type Invite } from '@porchlight/domain/households/invites';
import { z } from 'zod';
import type { SyncEngine } from '../offline/engine';
import { callFor } from './online';

const householdReply = z.object({ household: z.object({ id: z.string() }) });

/** Returns the household's id once the device has it. */
async function gain(engine: SyncEngine, path: string, body: unknown): Promise<string> {
  const { household } = await callFor(householdReply, engine, { method: 'post', path, body });
  await engine.refresh(engine.userId);
  await engine.refresh(household.id);
  return household.id;
}

export async function createHousehold(engine: SyncEngine, typed: z.input<typeof newHousehold>): Promise<string> {
  return gain(engine, '/households', parseInput(newHousehold, typed));
}

export async function joinHousehold(engine: SyncEngine, typed: z.input<typeof joinRequest>): Promise<string> {
  return gain(engine, '/households/join', parseInput(joinRequest, typed));
}

export async function createInvite(engine: SyncEngine, householdId: string, role: Invite['role']): Promise<Invite> {
  const path = `/households/${householdId}/invites`;
  return (await callFor(z.object({ invite: inviteSchema }), engine, { method: 'post', path, body: { role } })).invite;
}
