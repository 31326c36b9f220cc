import pg from 'pg';
import { CannotStart } from '../config/settings';
import { connectionTo } from './connection';

/** Brings a database up to date. A second server that starts meanwhile waits its turn. */
export async function migrate(databaseUrl: string, folder: string): Promise<void> {
  const { runner } = await import('node-pg-migrate');
  const dbClient = new pg.Client(connectionTo(databaseUrl));
  await dbClient.connect().catch((error: NodeJS.ErrnoException) => {
    throw new CannotStart(
      `PostgreSQL did not accept a connection (${error.message || error.code}). Check DATABASE_URL.`,
    );
  });
  try {
    const { rows } = await dbClient.query<{ server_encoding: string }>('SHOW server_encoding');
    if (rows[0]?.server_encoding !== 'UTF8') throw new CannotStart('DATABASE_URL must name a database in UTF-8.');
    await runner({
      dbClient,
      dir: folder,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => undefined,
    });
  } finally {
    await dbClient.end();
  }
}
