import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ApiUser } from '../../dev/apiUser';
import { runSql, throwawayDatabase } from '../../dev/database';
import { DeviceWithPhotos } from '../support/deviceWithPhotos';
import { migrateAside } from '../support/migrateAside';
import { startServer } from '../support/server';
import { ONLINE } from '../support/syncingDevice';
import { holdingsOf } from './holdings';

const RELEASES = readdirSync(__dirname).filter((name) => /^\d/.test(name));

it.each(RELEASES)('opens the database, photos and unsent changes of release %s whole', async (release) => {
  const kept = (name: string) => path.join(__dirname, release, name);
  const {
    user: login,
    photoPath,
    unsent,
    files,
    before,
    onceSent,
  } = JSON.parse(readFileSync(kept('device.json'), 'utf8'));
  const database = await throwawayDatabase();
  await runSql(database.url, readFileSync(kept('database.sql'), 'utf8'));
  migrateAside(database.url);
  const server = await startServer({ settings: { DATABASE_URL: database.url } });
  try {
    cpSync(kept('photos'), server.backend.settings.MEDIA_DIR, { recursive: true });
    const user = Object.assign(new ApiUser(server.origin), login);
    user.token = (await user.ok('POST', '/auth/login', login)).token;
    const device = await new DeviceWithPhotos(user).start();
    expect(await holdingsOf(device)).toMatchObject(before);
    expect((await user.send('GET', photoPath)).status).toBe(200);

    for (const [key, value] of unsent) device.store.values.set(key, value);
    for (const [name, bytes] of files) await device.files.write(name, Buffer.from(bytes, 'base64') as any);
    await device.start();
    await device.sendOver(ONLINE);
    expect([device.states(), device.refusals]).toEqual([[], []]);
    expect(await holdingsOf(device)).toMatchObject(onceSent);
  } finally {
    await server.stop();
    await database.drop();
  }
});
