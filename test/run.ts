import { spawnSync } from 'node:child_process';
import { migrate } from '../backend/src/models/migrate';
import { exitWithReason } from '../backend/src/serve';
import { MIGRATIONS, throwawayDatabase } from '../dev/database';

/** Runs a test command with a migrated database at hand, which each test server copies. */
async function main([command, ...rest]: string[]) {
  const template = await throwawayDatabase();
  try {
    await migrate(template.url, MIGRATIONS);
    const env = { ...process.env, TEMPLATE_DATABASE_URL: template.url };
    process.exitCode = spawnSync(command, rest, { stdio: 'inherit', env }).status ?? 1;
  } finally {
    await template.drop();
  }
}

main(process.argv.slice(2)).catch(exitWithReason);
