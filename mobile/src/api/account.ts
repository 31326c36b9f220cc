import { accountClosure, passwordChange, withPassword } from '@porchlight/domain/account/credentials';
import { parseInput } from '@porchlight/domain/core/refusal';
import { MINUTE } from '@porchlight/domain/time/zones';
import { z } from 'zod';
import type { SyncEngine } from '../offline/engine';
import { callFor } from './online';

export async function replacePassword(engine: SyncEngine, typed: z.input<typeof passwordChange>): Promise<void> {
  await engine.call({ method: 'post', path: '/me/password', body: parseInput(passwordChange, typed) });
  await engine.refresh(engine.userId);
}

export async function makeRecoveryCode(engine: SyncEngine, typed: z.input<typeof withPassword>): Promise<string> {
  const call = { method: 'post', path: '/me/recovery-code', body: parseInput(withPassword, typed) } as const;
  const { code } = await callFor(z.object({ code: z.string() }), engine, call);
  void engine.refresh(engine.userId);
  return code;
}

export function fetchOwnData(engine: SyncEngine): Promise<unknown> {
  return engine.call({ method: 'get', path: '/me/export', timeoutMs: 5 * MINUTE });
}

export async function closeAccount(engine: SyncEngine, typed: z.input<typeof accountClosure>): Promise<void> {
  await engine.call({ method: 'delete', path: '/me', body: parseInput(accountClosure, typed) });
}
