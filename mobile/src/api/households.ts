import { parseInput } from '@porchlight/domain/core/refusal';
import { newHousehold, type Member } from '@porchlight/domain/households/household';
import { inviteSchema, joinRequest, type Invite } from '@porchlight/domain/households/invites';
import { spacePath } from '@porchlight/domain/protocol';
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

export type Access = Partial<Pick<Member, 'role' | 'allowedModules'>>;

/** Managing a household's people, which needs a connection. */
export class HouseholdDesk {
  private readonly path: string;

  constructor(
    private readonly engine: SyncEngine,
    private readonly householdId: string,
  ) {
    this.path = spacePath('household', householdId);
  }

  async invites(): Promise<Invite[]> {
    const reply = z.object({ invites: z.array(inviteSchema) });
    return (await callFor(reply, this.engine, { method: 'get', path: `${this.path}/invites` })).invites;
  }

  async invite(role: Invite['role']): Promise<Invite> {
    const reply = z.object({ invite: inviteSchema });
    return (await callFor(reply, this.engine, { method: 'post', path: `${this.path}/invites`, body: { role } })).invite;
  }

  async revoke(code: string): Promise<void> {
    await this.engine.call({ method: 'delete', path: `${this.path}/invites/${code}` });
  }

  async setAccess(userId: string, body: Access): Promise<void> {
    await this.engine.call({ method: 'patch', path: `${this.path}/members/${userId}`, body });
    await this.engine.refresh(this.householdId);
  }

  async remove(userId: string): Promise<void> {
    await this.engine.call({ method: 'delete', path: `${this.path}/members/${userId}` });
    await this.engine.refresh(this.householdId);
  }

  /** Anything unsent goes first, while it can still be taken. */
  async leave(): Promise<void> {
    await this.engine.syncNow();
    await this.engine.call({ method: 'delete', path: `${this.path}/members/${this.engine.userId}` });
  }

  async delete(): Promise<void> {
    await this.engine.call({ method: 'delete', path: this.path });
  }
}
