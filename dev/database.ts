import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { CannotStart } from '../backend/src/config/settings';
import { connectionTo } from '../backend/src/models/connection';

export const MIGRATIONS = path.join(__dirname, '../backend/migrations');

/** By its socket where there is one, since most installations ask for no password there. */
function localServer(): string {
  const folder = ['/var/run/postgresql', '/tmp'].find((each) => existsSync(`${each}/.s.PGSQL.5432`));
  return `postgres://${encodeURIComponent(userInfo().username)}@localhost/postgres${folder ? `?host=${folder}` : ''}`;
}

/** The address of a database on DATABASE_URL's server, or else on the local one. */
export function databaseNamed(name: string): string {
  const url = new URL(process.env.DATABASE_URL || localServer());
  url.pathname = `/${name}`;
  return url.href;
}

const nameIn = (databaseUrl: string): string =>
  pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));

export async function runSql<Row extends object>(databaseUrl: string, sql: string): Promise<Row[]> {
  const client = new pg.Client(connectionTo(databaseUrl));
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

function explain(error: NodeJS.ErrnoException): never {
  throw new CannotStart(
    `PostgreSQL said no (${error.message || error.code}). Start it, or set DATABASE_URL to ` +
      'postgres://user:password@host/database with a user who may create databases.',
  );
}

export async function createIfMissing(databaseUrl: string): Promise<void> {
  await runSql(databaseUrl, 'SELECT').catch((error: NodeJS.ErrnoException) =>
    error.code === '3D000'
      ? runSql(
          databaseNamed('postgres'),
          `CREATE DATABASE ${nameIn(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
        ).catch(explain)
      : explain(error),
  );
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<unknown>;
}

/** An empty database, or a copy of a template. */
export async function throwawayDatabase(templateUrl?: string): Promise<ThrowawayDatabase> {
  const url = databaseNamed(`porchlight_tmp_${randomUUID().slice(-12)}`);
  const server = databaseNamed('postgres');
  const template = templateUrl ? nameIn(templateUrl) : "template0 ENCODING 'UTF8'";
  await runSql(server, `CREATE DATABASE ${nameIn(url)} TEMPLATE ${template}`).catch(explain);
  return { url, drop: () => runSql(server, `DROP DATABASE ${nameIn(url)} WITH (FORCE)`) };
}
