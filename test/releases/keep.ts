import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { compareText } from '@porchlight/domain/core/text';
import { recipes } from '@porchlight/domain/recipes/recipe';
import { COLLECTIONS } from '@porchlight/domain/registry';
import { SAMPLE_CALENDAR_ADDRESS } from '../../dev/sampleCalendar';
import { version } from '../../package.json';
import { DeviceWithPhotos, TINY_JPEG } from '../support/deviceWithPhotos';
import { EVERY_ACTION, exampleRecord, exampleRequest } from '../support/everyAction';
import { startServer } from '../support/server';
import { OFFLINE, ONLINE } from '../support/syncingDevice';
import { holdingsOf } from './holdings';

/** Keeps what this release stores: a database, its photos, and a device with an unsent change of every kind. */
async function main() {
  const server = await startServer();
  const { admin, child } = await server.family();
  await admin.ok('PATCH', `/households/${admin.householdId}`, { childTaskApproval: true });
  await admin.post('calendar-feeds', { url: SAMPLE_CALENDAR_ADDRESS });
  const photo = await admin.ok<any>('POST', '/media', await TINY_JPEG);
  await admin.post('pets', { name: 'Rex', photoPath: photo.path });
  for (const collection of COLLECTIONS) await exampleRecord(server, collection, admin);

  const changes: any[][] = [];
  for (const action of [...EVERY_ACTION].sort((a, b) =>
    compareText(`${a.name === 'delete'}`, `${b.name === 'delete'}`),
  )) {
    const record = await exampleRecord(server, action.collection, /approve|reject/.test(action.name) ? child : admin);
    const { body } = await exampleRequest(server, action, admin, record);
    changes.push(action.target === 'list' ? [action, body] : [action, record.id, body]);
  }
  await server.backend.ledger.settled();
  const device = await new DeviceWithPhotos(admin).start();
  const before = await holdingsOf(device);
  await device.useNetwork(OFFLINE);
  for (const [action, ...rest] of changes) await device.act(action, ...rest);
  await device.choose((await device.shows(recipes))[0].id);

  const folder = path.join(__dirname, version);
  mkdirSync(folder);
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', server.databaseUrl], { encoding: 'utf8' });
  writeFileSync(path.join(folder, 'database.sql'), dump.replace(/^(--.*|\\.*|)\n/gm, ''));
  cpSync(server.backend.settings.MEDIA_DIR, path.join(folder, 'photos'), { recursive: true });
  const unsent = [...device.store.values].filter(([key]) => key.includes('outbox/'));
  const files = await Promise.all(
    (await device.files.names()).map(async (name) => [
      name,
      Buffer.from((await device.files.read(name))!).toString('base64'),
    ]),
  );

  await device.sendOver(ONLINE);
  const after = await holdingsOf(device);
  // Notices get new ids each time that they are sent.
  const changed = Object.entries(after).filter(
    ([key, row]) => !key.startsWith('notices') && JSON.stringify(row) !== JSON.stringify(before[key]),
  );
  const { id, email, password, householdId } = admin;
  const kept = {
    user: { id, email, password, householdId },
    photoPath: photo.path,
    unsent,
    files,
    before,
    onceSent: Object.fromEntries(changed),
  };
  writeFileSync(path.join(folder, 'device.json'), JSON.stringify(kept));
  await server.stop();
}

void main();
