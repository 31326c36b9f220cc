import { randomUUID } from 'node:crypto';
import type { RuleContext } from '@porchlight/domain/core/action';
import { mayRead, type Collection, type Row } from '@porchlight/domain/core/collection';
import { resolveRecord } from '@porchlight/domain/core/draft';
import { Refusal, refusal, refusalFromCode } from '@porchlight/domain/core/refusal';
import { execute, type Command } from '@porchlight/domain/execute';
import { endpointOf } from '@porchlight/domain/protocol';
import type { Backend } from '../backend';
import type { StoredPhoto } from '../models/photos';
import { put } from '../models/storage';
import { receipts, type Receipt, type Session } from '../models/tables';
import type { SpacesToLock } from './ledger';
import { settlePhotos } from './photos/attaching';
import { removePhotoFiles } from './photos/disk';
import type { SpaceRef } from './spaces';
import type { Write } from './write';

const keyReused = refusal(409, 'key_reused', 'That Idempotency-Key was already used for another request.');

export interface CommandRequest<R extends Row> extends Omit<Command<R>, 'key'> {
  session: Session;
  space: SpaceRef;
  key: string | undefined;
}

/** For the few commands that reach beyond their own space. */
export interface Reach<R extends Row> {
  spaces: SpacesToLock;
  /** Runs after the rule, in the same transaction, and may still refuse. */
  follow(write: Write, record: R | null): Promise<void> | void;
}

async function answerAgain<R extends Row>(
  receipt: Receipt,
  collection: Collection<R>,
  { actor, draft }: Pick<RuleContext, 'actor' | 'draft'>,
): Promise<R | null> {
  if (receipt.code !== null) throw refusalFromCode(receipt.status, receipt.code);
  const record = receipt.recordId === null ? undefined : await resolveRecord(draft, collection, receipt.recordId);
  return record && mayRead(actor, collection, record) ? record : null;
}

function refusalIn(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

function gistOf(result: Row | Refusal | null): Pick<Receipt, 'status' | 'code' | 'recordId'> {
  if (result instanceof Refusal) return { status: result.status, code: result.code, recordId: null };
  return { status: 200, code: null, recordId: result?.id ?? null };
}

/** Runs a command once. Sent again under the same key, it gets the same answer, refusals included. */
export async function runCommand<R extends Row>(
  backend: Backend,
  request: CommandRequest<R>,
  reach?: Reach<R>,
): Promise<R | null> {
  const { session, space, action, recordId, key } = request;
  const { userId } = session;
  const route = Object.values(endpointOf(action, space.id, recordId)).join(' ');
  let droppedPhotos: StoredPhoto[] = [];

  async function decide(write: Write): Promise<R | Refusal | null> {
    const context = write.contextFor(space, userId);
    async function attempt(): Promise<R | null> {
      const record = await execute({ ...request, key: key ?? randomUUID() }, context);
      await reach?.follow(write, record);
      droppedPhotos = await settlePhotos(write, context);
      return record;
    }
    // A receipt is rarely there, so it is looked for in the same round trip as the rule's first read.
    const [found, tried] = await Promise.allSettled([
      key === undefined ? [] : write.reader.find(receipts, { userId, key }),
      attempt(),
    ]);
    if (found.status === 'rejected') throw found.reason;
    const [earlier] = found.value;
    if (earlier || tried.status === 'rejected') {
      write.discard();
      droppedPhotos = [];
    }
    if (earlier && earlier.route !== route) throw keyReused();
    if (earlier) return answerAgain(earlier, action.collection, context);

    const result = tried.status === 'fulfilled' ? tried.value : refusalIn(tried.reason);
    if (key !== undefined)
      write.edits.push(
        put(receipts, [{ userId, key, sessionId: session.id, route, createdAt: write.now, ...gistOf(result) }]),
      );
    return result;
  }

  const outcome = await backend.ledger.write(reach?.spaces ?? [space], decide, { mayRunTwice: !reach });
  if (outcome instanceof Refusal) throw outcome;
  await removePhotoFiles(backend, droppedPhotos);
  return outcome;
}
