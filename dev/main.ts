import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import dotenv from 'dotenv';
import { openLog } from '../backend/src/config/log';
import { readSettings } from '../backend/src/config/settings';
import { migrate } from '../backend/src/models/migrate';
import { openPostgres } from '../backend/src/models/postgres';
import { credentials } from '../backend/src/models/tables';
import { exitWithReason, serve } from '../backend/src/serve';
import { realSurroundings } from '../backend/src/surroundings';
import { createIfMissing, databaseNamed, MIGRATIONS } from './database';
import { addSampleHousehold } from './sample';
import { backdateChat } from './sample/chat';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from './sample/family';
import { SAMPLE_CALENDAR_ADDRESS } from './sampleCalendar';
import { withStandIns } from './standIns';

/** Every name by which a browser on this network may reach the app. */
function originsOn(port: number): string {
  const addresses = Object.values(networkInterfaces()).flatMap(
    (each) => each?.filter(({ family }) => family === 'IPv4') ?? [],
  );
  return ['localhost', ...addresses.map(({ address }) => address)].map((host) => `http://${host}:${port}`).join();
}

function startExpo(appPort: number, apiPort: number): void {
  const expo = spawn(
    process.execPath,
    [path.join(__dirname, '../mobile/expo.mjs'), 'start', '--port', String(appPort)],
    {
      // In one bundle, so that every page still opens when the browser goes offline.
      env: { ...process.env, EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`, EXPO_NO_METRO_LAZY: '1' },
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => process.exit(code ?? 0));
}

async function main(): Promise<void> {
  dotenv.config({ quiet: true });
  const { default: getPort, portNumbers } = await import('get-port');
  const appPort = await getPort({ port: portNumbers(8081, 8181) });
  const settings = readSettings({
    PORT: String(await getPort({ port: portNumbers(4000, 4040) })),
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || databaseNamed('porchlight_dev'),
    CORS_ORIGINS: `${originsOn(appPort)},${process.env.CORS_ORIGINS ?? ''}`,
  });
  await createIfMissing(settings.DATABASE_URL);
  await migrate(settings.DATABASE_URL, MIGRATIONS);
  const storage = await openPostgres(settings.DATABASE_URL);
  const isNew = (await storage.find(credentials, {}, { orderBy: ['email'], limit: 1 })).length === 0;
  const { port } = await serve(withStandIns(realSurroundings({ settings, storage, clock: Date, log: openLog() })));
  const host = settings.HOST === '0.0.0.0' ? '127.0.0.1' : settings.HOST;
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  if (isNew) await backdateChat(storage, await addSampleHousehold(`http://${host}:${port}`, Date.now(), timeZone));

  console.log(`
Porchlight is starting.

  App   http://localhost:${appPort}
  API   http://localhost:${port}

Sign in to the sample household with the password ${SAMPLE_PASSWORD}
${Object.values(SAMPLE_LOGINS)
  .map(({ email, role }) => `  ${email.padEnd(24)}${role}`)
  .join('\n')}

A calendar to import: ${SAMPLE_CALENDAR_ADDRESS}
`);
  startExpo(appPort, port);
}

main().catch(exitWithReason);
