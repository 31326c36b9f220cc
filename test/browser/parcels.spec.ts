import { HOUR, MINUTE } from '@porchlight/domain/time/zones';
import { pollParcels } from '../../backend/src/jobs/pollParcels';
import { startServer, WEB_BUILD } from '../support/server';
import { button, field, goOffline, goOnline, heading, openTab, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

const testWithoutTracker = test.extend({
  server: async ({}, provide) => {
    const server = await startServer({ webBuild: WEB_BUILD, tracker: null });
    await provide(server);
    await server.stop();
  },
});

test('a pasted number finds its carrier, and the carrier’s news reaches both devices', async ({
  device,
  family,
  server,
  passTime,
}) => {
  const [page, other] = [await device(family.admin), await device(family.member)];
  await row(page, 'None on the way').click();
  await button(page, 'Add parcel').click();
  await field(page, 'Tracking number').fill('RB 1234 5678 5GB');
  await expect(field(page, 'Tracking number')).toHaveValue('RB123456785GB');
  await expect(button(page, 'Carrier: Royal Mail')).toBeVisible();
  await expect(words(page, 'about every two hours')).toBeVisible();
  await field(page, 'Label').fill('Wellies');
  await field(page, 'Label').press('Enter');
  await row(page, /Wellies.*Royal Mail/).click();
  await expect(words(page, 'No news yet')).toBeVisible();
  await expect(row(other, 'Registered Wellies')).toBeVisible();

  await pollParcels(server.backend);
  await expect(heading(page, 'In transit')).toBeVisible();
  await passTime(2 * HOUR);
  await pollParcels(server.backend);
  await passTime(20 * MINUTE);
  await expect(row(other, 'Out for delivery Wellies')).toBeVisible();
  await expect(words(page, /Checked 2\d minutes ago/)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([/On the van.*Bristol/, /depot/, /hub/, /sender/]);
  await expect(button(page, 'Open carrier’s page')).toBeVisible();
});

testWithoutTracker(
  'with no tracker the screens say so, and a status is set by hand offline',
  async ({ device, family }) => {
    const page = await device(family.admin);
    await openTab(page, 'More');
    await row(page, 'None on the way').click();
    await expect(words(page, 'Updates are by hand.')).toBeVisible();
    await goOffline(page);
    await button(page, 'Add parcel').click();
    await field(page, 'Tracking number').fill('1234 5678');
    await field(page, 'Label').fill('Lamp');
    await button(page, 'Save').click();
    await expect(words(page, 'Choose a carrier.')).toBeVisible();
    await row(page, 'Carrier:').click();
    await field(page, 'Search carriers').fill('hermes');
    await expect(sheet(page).getByRole('radio')).toHaveText([/Evri/, /Other/]);
    await radio(page, /Evri/).click();
    await button(page, 'Save').click();
    await row(page, /Lamp.*Evri/).click();
    await expect(words(page, 'Updates are by hand')).toBeVisible();
    await button(page, 'Set status').click();
    await radio(page, 'Ready to collect').click();
    await button(page, 'Collected').click();
    await expect(page.getByRole('listitem')).toHaveText([/Delivered/, /Ready to collect/, /Added by Ada/]);
    await expect(words(page, /Checked/)).toHaveCount(0);
    await goOnline(page);
    await expect.poll(() => family.member.list('parcels')).toMatchObject([{ status: 'delivered', events: [{}, {}] }]);

    await button(page, 'Edit parcel').click();
    await button(page, 'Delete parcel').click();
    await button(sheet(page), 'Delete').click();
    await expect(heading(page, 'No parcels yet')).toBeVisible();
  },
);
