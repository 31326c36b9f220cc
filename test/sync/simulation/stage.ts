import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { COLLECTIONS } from '@porchlight/domain/registry';
import type { Edit } from '../../../backend/src/models/storage';
import type { ApiUser } from '../../../dev/apiUser';
import type { Call } from '../../../mobile/src/api/transport';
import { exampleRecord } from '../../support/everyAction';
import { memoryStorage } from '../../support/memoryStorage';
import { startServer } from '../../support/server';

/** Ways to take a guard out, to show that the simulation notices. */
export interface Sabotage {
  serverWrites?(edits: readonly Edit[]): Edit[];
  /** Undefined loses the write. */
  deviceWrites?(key: string, value: string): string | undefined;
  replies?(body: any): any;
}

/** The real routes on in-memory storage, with a household that has a record of each kind. Each seed starts from this. */
export async function openStage(sabotage: Sabotage = {}) {
  const storage = memoryStorage();
  const { transaction } = storage;
  storage.transaction = (work) => transaction(async (open) => (sabotage.serverWrites ?? Array.from)(await work(open)));
  const server = await startServer({ storage, settings: { RATE_LIMIT_FACTOR: '1000000' } });
  const family = await server.family();
  for (const collection of COLLECTIONS) await exampleRecord(server, collection, family.admin);
  await server.backend.ledger.settled();
  const agent = new Agent({ keepAlive: true });

  async function send({ token }: ApiUser, { method, path, body, idempotencyKey }: Call) {
    const text = JSON.stringify(body) ?? '';
    const headers = {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Content-Length': Buffer.byteLength(text),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    };
    const response = await new Promise<any>((resolve, reject) =>
      request(server.origin + path, { agent, method, headers }, resolve)
        .on('error', reject)
        .end(text),
    );
    const answer = { status: response.statusCode as number, body: (await json(response)) as any };
    await server.backend.ledger.settled();
    return answer;
  }

  return { server, storage, family, sabotage, send, rewind: storage.backUp() };
}

export type Stage = Awaited<ReturnType<typeof openStage>>;
