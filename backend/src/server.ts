import path from 'node:path';
import dotenv from 'dotenv';
import { openLog } from './config/log';
import { readSettings } from './config/settings';
import { migrate } from './models/migrate';
import { openPostgres } from './models/postgres';
import { exitWithReason, serve } from './serve';
import { realSurroundings } from './surroundings';

async function main(): Promise<void> {
  dotenv.config({ quiet: true });
  const settings = readSettings(process.env);
  const log = openLog();
  await migrate(settings.DATABASE_URL, path.join(__dirname, '../migrations'));
  const storage = await openPostgres(settings.DATABASE_URL);
  const webBuild = path.join(__dirname, '../../mobile/dist');
  const { port } = await serve({ ...realSurroundings({ settings, storage, clock: Date, log }), webBuild });
  log.info({ port }, `Porchlight is listening on port ${port}`);
}

main().catch(exitWithReason);
