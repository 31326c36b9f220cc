import { execFileSync } from 'node:child_process';
import { MIGRATIONS } from '../../dev/database';

/** Migrates in another process, since Jest can't load node-pg-migrate. */
export function migrateAside(databaseUrl: string) {
  const script = `require('../../backend/src/models/migrate').migrate(...process.argv.slice(1))`;
  execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script, databaseUrl, MIGRATIONS], {
    cwd: __dirname,
  });
}
