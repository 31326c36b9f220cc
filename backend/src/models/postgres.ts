import { Socket } from 'node:net';
import { entryOf } from '@porchlight/domain/core/lists';
import pg, { type Pool, type PoolClient } from 'pg';
import { openBus } from './bus';
import { connectionTo } from './connection';
import { Statement } from './sql';
import { KeyTaken, StorageDown, type Storage, type Transaction } from './storage';

/** Classes of SQLSTATE that speak of the server or the connection, and not of the statement. */
const PASSING_TROUBLE = /^(08|25P03|28|3D|40|53|55|57|58)/;

function rethrow(error: unknown): never {
  if (!(error instanceof pg.DatabaseError) || PASSING_TROUBLE.test(error.code ?? '')) {
    throw new StorageDown('The database did not answer.', { cause: error });
  }
  throw error.code === '23505' ? new KeyTaken() : error;
}

/** pg corks its socket around each statement. Uncorking a tick later sends those asked for together as one packet. */
class GatheringSocket extends Socket {
  override uncork(): void {
    process.nextTick(() => super.uncork());
  }
}

const preparedNames = new Map<string, string>();

async function run<T>(on: Pool | PoolClient, write: (statement: Statement) => string): Promise<T[]> {
  const statement = new Statement();
  const text = write(statement);
  const name = entryOf(preparedNames, text, () => `s${preparedNames.size}`);
  return (await on.query({ name, text }, statement.values).catch(rethrow)).rows as T[];
}

function readerOn(connection: Pool | PoolClient): Transaction {
  return {
    find: (table, where, slice) => run(connection, (sql) => sql.select(table, where, slice)),
    lock: (table, where) => run(connection, (sql) => sql.lock(table, where)),
  };
}

export async function openPostgres(databaseUrl: string): Promise<Storage> {
  const bus = await openBus(connectionTo(databaseUrl));
  // Pipelined, so that statements asked for together share one round trip.
  const pool = new pg.Pool({
    ...connectionTo(databaseUrl),
    max: 12,
    idleTimeoutMillis: 300_000,
    pipeline: true,
    stream: () => new GatheringSocket(),
  });
  // A broken connection fails its own queries, which is where it is dealt with.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));

  async function within<Result>(begin: string, work: (client: PoolClient) => Promise<Result>): Promise<Result> {
    const client = await pool.connect().catch(rethrow);
    let isBroken = false;
    try {
      const [begun, worked] = [run(client, () => begin), work(client)];
      await Promise.allSettled([begun, worked]);
      await begun;
      return await worked;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  const commit = (client: PoolClient): Promise<unknown> => client.query('COMMIT').catch(rethrow);

  return {
    ...bus,
    ...readerOn(pool),
    update: (table, where, set, limit) => run(pool, (sql) => sql.update(table, where, set, limit ?? null)),
    async apply(edits) {
      if (edits.length > 0) await run(pool, (sql) => sql.edits(edits));
    },
    transaction: (work) =>
      within('BEGIN ISOLATION LEVEL READ COMMITTED', async (client) => {
        const edits = await work(readerOn(client));
        await Promise.all([edits.length > 0 && run(client, (sql) => sql.edits(edits)), commit(client)]);
      }),
    snapshot: (work) =>
      within('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', async (client) => {
        const result = await work(readerOn(client));
        await commit(client);
        return result;
      }),
    async close() {
      await Promise.all([bus.close(), pool.end()]);
    },
  };
}
