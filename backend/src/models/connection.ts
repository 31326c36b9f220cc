import { userInfo } from 'node:os';
import pg, { type ClientConfig } from 'pg';

const { builtins } = pg.types;
const TEXT_ARRAY = 1009;
const DATE_ARRAY = 1182;

/** `2027-01-07 21:00:00.12+00`, as an ISO instant. */
function isoFromPostgres(text: string): string {
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, isoFromPostgres);
types.setTypeParser(builtins.DATE, String);
types.setTypeParser(DATE_ARRAY, types.getTypeParser(TEXT_ARRAY) as (text: unknown) => string[]);
types.setTypeParser(builtins.INT8, Number);
types.setTypeParser(builtins.NUMERIC, Number);

export function connectionTo(databaseUrl: string): ClientConfig {
  // pg looks only at $USER, which a service or container may not have.
  if (!databaseUrl.includes('@')) pg.defaults.user ??= userInfo().username;
  return {
    connectionString: databaseUrl,
    application_name: 'porchlight',
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    connectionTimeoutMillis: 10_000,
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    types,
  };
}
