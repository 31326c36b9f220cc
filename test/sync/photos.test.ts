import { recipeActions } from '@porchlight/domain/recipes/actions';
import type { ApiUser } from '../../dev/apiUser';
import { DeviceWithPhotos } from '../support/deviceWithPhotos';
import { serverPerFile } from '../support/serverPerFile';
import { LOSES_REPLIES, OFFLINE, ONLINE } from '../support/syncingDevice';

const server = serverPerFile();

async function offlineWithARecipe(user: ApiUser) {
  const device = await new DeviceWithPhotos(user).start();
  await device.useNetwork(OFFLINE);
  return { device, id: (await device.act(recipeActions.create, { title: 'Pie' })).id };
}

it('sends the last photo chosen offline, through a restart and a lost reply', async () => {
  const { admin } = await server.family();
  const { device, id } = await offlineWithARecipe(admin);
  await device.choose(id);
  const last = await device.choose(id);
  await device.start();
  device.clock.advance(60_000);
  await device.sendOver(LOSES_REPLIES);
  expect(device.queue.unsent.getState()).toMatchObject([{ id: last }]);
  await device.sendOver(ONLINE);
  expect(await admin.list('recipes')).toMatchObject([{ photoPath: `/media/${last}` }]);
  expect([device.queue.unsent.getState(), device.refusals]).toEqual([[], []]);
});

it('sends other changes while a photo can’t get through', async () => {
  const { admin } = await server.family();
  const { device, id } = await offlineWithARecipe(admin);
  await device.choose(id);
  await device.act(recipeActions.edit, id, { title: 'Tart' });
  await device.sendOver((deliver, call) => (call.path.startsWith('/media') ? OFFLINE : ONLINE)(deliver, call));
  expect(await admin.list('recipes')).toMatchObject([{ title: 'Tart', photoPath: null }]);
});

it('never uploads the photo of a recipe that was deleted first', async () => {
  const { admin } = await server.family();
  const { device, id } = await offlineWithARecipe(admin);
  const photo = await device.choose(id);
  await device.act(recipeActions.delete, id);
  await device.sendOver(ONLINE);
  expect([(await admin.send('GET', `/media/${photo}`)).status, device.queue.unsent.getState()]).toEqual([404, []]);
});

it('doesn’t attach a photo that was removed while it was uploading', async () => {
  const { admin } = await server.family();
  const { device, id } = await offlineWithARecipe(admin);
  await device.choose(id);
  await device.sendOver((deliver, { path }) =>
    deliver().finally(() => path.startsWith('/media') && device.queue.withdraw(id)),
  );
  expect(await admin.list('recipes')).toMatchObject([{ photoPath: null }]);
});

it('says why a photo was refused, and stops trying', async () => {
  const { device, id } = await offlineWithARecipe((await server.family()).admin);
  await device.choose(id, Buffer.from('words'));
  await device.sendOver(ONLINE);
  expect([device.refusals, device.queue.unsent.getState()]).toEqual([[expect.stringContaining('isn’t a photo')], []]);
});

it('fetches a photo once, and lets it go when its recipe becomes personal', async () => {
  const { admin, member } = await server.family();
  const { device, id } = await offlineWithARecipe(member);
  const photo = await device.choose(id);
  await device.sendOver(ONLINE);
  const other = await new DeviceWithPhotos(admin).start();
  await Promise.all([other.album.open(photo), other.album.open(photo)]);
  await other.album.prune([]);
  await other.album.open(photo);
  expect(other.calls.filter(({ expectsPhoto }) => expectsPhoto)).toHaveLength(1);
  await member.patch(`recipes/${id}`, { visibility: 'personal' });
  await other.engine.syncNow();
  await other.album.prune([]);
  expect([await other.files.names(), other.album.uris.getState()]).toEqual([[], {}]);
});
