import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildApi } from '../../backend/src/app';
import type { Surroundings } from '../../backend/src/backend';
import { openLog } from '../../backend/src/config/log';
import { readSettings } from '../../backend/src/config/settings';
import { openPostgres } from '../../backend/src/models/postgres';
import { realSurroundings } from '../../backend/src/surroundings';
import { ApiUser } from '../../dev/apiUser';
import { throwawayDatabase } from '../../dev/database';
import { withStandIns } from '../../dev/standIns';
import { TestClock } from './clock';

export const WEB_BUILD = path.join(__dirname, '../../mobile/dist');
export const PASSWORD = 'correct horse battery';

export type ServerOptions = Partial<Omit<Surroundings, 'settings' | 'clock'>> & {
  clock?: TestClock;
  settings?: Record<string, string>;
};

/** The real API on a loopback port. Unless it is handed a storage or a DATABASE_URL, it gets a database of its own. */
export async function startServer({ settings: given, clock = new TestClock(), ...standIns }: ServerOptions = {}) {
  const database =
    standIns.storage || given?.DATABASE_URL ? null : await throwawayDatabase(process.env.TEMPLATE_DATABASE_URL);
  const mediaFolder = path.join(tmpdir(), `porchlight-${randomUUID()}`);
  const settings = readSettings({
    DATABASE_URL: database?.url ?? 'postgres://unused',
    MEDIA_DIR: mediaFolder,
    HOST: '127.0.0.1',
    PORT: '0',
    RATE_LIMIT_FACTOR: '1000',
    FEED_ALLOWED_ADDRESSES: '127.0.0.1',
    ...given,
  });
  const logged: string[] = [];
  const log = openLog({ write: (line) => logged.push(line) });
  const storage = standIns.storage ?? (await openPostgres(settings.DATABASE_URL));
  const surroundings = { ...withStandIns(realSurroundings({ settings, storage, clock, log })), ...standIns };
  let api = buildApi(surroundings);
  settings.PORT = await api.listen();
  const origin = `http://127.0.0.1:${settings.PORT}`;
  const person = (name = 'Sam') => new ApiUser(origin).signUp(name, `${randomUUID()}@example.com`, PASSWORD);

  return {
    origin,
    clock,
    logged,
    databaseUrl: settings.DATABASE_URL,
    get backend() {
      return api.backend;
    },
    person,
    /** A new household in London, with one person in each role. */
    async family() {
      const [admin, member, child] = await Promise.all(['Ada', 'Ben', 'Cleo'].map(person));
      await admin.found('Home', 'Europe/London');
      return { admin, member: await member.join(admin), child: await child.join(admin, 'child') };
    },
    /** Stops answering, as a server that is down does, until `resume`. */
    pause: () => api.close(),
    async resume() {
      api = buildApi(surroundings);
      await api.listen();
    },
    async stop() {
      api.server.closeAllConnections();
      await api.close();
      await surroundings.storage.close();
      await database?.drop();
      await rm(mediaFolder, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
