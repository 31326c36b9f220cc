import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import bwip from 'bwip-js/node';
import sharp from 'sharp';
import { chromiumOptions } from '../../dev/chromium';
import { ONE_OF_EACH_FORMAT, readBack } from '../support/barcodes';
import { button, field, goOffline, goOnline, heading, openTab, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

const DIGITS = '5012345678900';
const FILM = path.join(tmpdir(), `porchlight-card-${process.pid}.y4m`);

const usual = chromiumOptions();
const filmedCamera = ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${FILM}`];
test.use({ launchOptions: { ...usual, args: [...usual.args, ...filmedCamera] } });

// One grey frame of a card held a little askew.
test.beforeAll(async () => {
  const [width, height] = [640, 480];
  const card = await bwip.toBuffer({ bcid: 'ean13', text: DIGITS, scale: 4, padding: 30, backgroundcolor: 'FFFFFF' });
  const frame = sharp(card).rotate(3, { background: 'white' }).resize(width, height).removeAlpha().greyscale();
  const header = `YUV4MPEG2 W${width} H${height} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  await writeFile(FILM, [header, await frame.raw().toBuffer(), Buffer.alloc((width * height) / 2, 128)]);
});
test.afterAll(() => rm(FILM));

const barcodeFor = (page: Page, code: string) => page.getByRole('img', { name: `for ${code}` }).locator('svg');

async function goOfflineOncePreloaded(page: Page) {
  const encoder = async () => (await page.requests()).find((request) => request.url().includes('BarcodePicture'));
  await expect.poll(async () => (await encoder())?.timing().responseEnd ?? -1).toBeGreaterThanOrEqual(0);
  await goOffline(page);
}

async function openCards(page: Page) {
  await openTab(page, 'More');
  await row(page, 'Loyalty cards').click();
}

test('an EAN-13 shown to the camera is saved, and its page shows the same digits', async ({
  device,
  family,
  server,
}) => {
  const page = await device(family.admin, { permissions: ['camera'] });
  await openCards(page);
  await button(page, 'Add card').click();
  await expect(field(page, 'Card number')).toHaveValue(DIGITS);
  await field(page, 'Store').fill('Harvest Foods');
  await button(page, 'Save').click();
  await expect(heading(page, 'Harvest Foods')).toBeVisible();
  await expect(words(page, DIGITS)).toBeVisible();
  await barcodeFor(page, DIGITS).waitFor();
  expect(await readBack(await page.screenshot(), 'ean13')).toBe(DIGITS);
  await expect.poll(() => family.member.list('loyalty-cards')).toMatchObject([{ format: 'ean13', code: DIGITS }]);
  const fetched = await page.requests();
  expect(
    fetched.map((request) => request.url()).filter((url) => /^http/.test(url) && !url.startsWith(server.origin)),
  ).toEqual([]);

  await button(page, 'Edit card').click();
  await button(page, 'Delete card').click();
  await button(sheet(page), 'Delete').click();
  await expect(heading(page, 'No cards yet')).toBeVisible();
});

test('a camera that was still starting when its page was left is turned off', async ({ device, family }) => {
  const page = await device(family.admin, { permissions: ['camera'] });
  // The first stream only asks for permission. The second, which is the viewfinder's, is held back.
  const camera = await page.evaluateHandle(() => {
    const held = { tracks: [] as MediaStreamTrack[], release: () => {} };
    const start = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const stream = await start(wanted);
      if (held.tracks.push(...stream.getTracks()) === 2) await new Promise<void>((go) => (held.release = go));
      return stream;
    };
    return held;
  });
  const states = () => camera.evaluate(({ tracks }) => tracks.map(({ readyState }) => readyState));
  await openCards(page);
  await button(page, 'Add card').click();
  await expect.poll(states).toEqual(['ended', 'live']);
  await button(page, 'Back').click();
  await expect(heading(page, 'No cards yet')).toBeVisible();
  await camera.evaluate(({ release }) => release());
  await expect.poll(states).toEqual(['ended', 'ended']);
});

test('every format, and a very long code, is read back from the dark screen offline', async ({ device, family }) => {
  const cards = [...ONE_OF_EACH_FORMAT, { format: 'code39' as const, code: '633104729958116400271845-LONG' }];
  for (const [index, card] of cards.entries())
    await family.admin.post('loyalty-cards', { store: `Shop ${index}`, ...card });
  const page = await device(family.member, { colorScheme: 'dark' });
  await openCards(page);
  await goOfflineOncePreloaded(page);
  for (const [index, { format, code }] of cards.entries()) {
    await row(page, `Shop ${index},`).click();
    await barcodeFor(page, code).waitFor();
    expect([format, await readBack(await page.screenshot(), format)]).toEqual([format, code]);
    await button(page, 'Back').click();
  }
  await field(page, 'Search cards').fill('SHOP12');
  await expect(row(page, /^Shop \d/)).toHaveCount(1);
});

test('Shopping leads to a store’s cards, or to typing one in when the camera is refused', async ({
  device,
  family,
}) => {
  await family.admin.post('shopping-items', { name: 'Plasters', store: 'Bell’s Pharmacy' });
  await family.admin.post('loyalty-cards', { store: 'Harvest Foods', code: '11' });
  const page = await device(family.admin);
  await openTab(page, 'Shopping');
  await goOfflineOncePreloaded(page);
  await button(page, 'Card for Bell’s Pharmacy').click();
  await button(page, 'Add card').click();
  await expect(words(page, 'The camera isn’t available.')).toBeVisible();
  await expect(field(page, 'Store')).toHaveValue('Bell’s Pharmacy');
  await field(page, 'Card number').fill('0 036000 291453');
  await field(page, 'Card number').press('Enter');
  await expect(page.getByRole('alert').filter({ hasText: 'check digit' })).toBeVisible();
  await field(page, 'Card number').fill('0 036000 291452');
  await expect(row(page, 'Format')).toContainText('EAN-13');
  await expect(barcodeFor(page, '0036000291452')).toBeVisible();
  await radio(page, 'Only me').click();
  await button(page, 'Save').click();
  await expect(words(page, 'Only you can see this')).toBeVisible();
  await button(page, 'Back').click();
  await goOnline(page);

  await family.member.post('loyalty-cards', { store: 'bells  PHARMACY', code: '7788' });
  await radio(page, 'Category').click();
  await button(page, 'Card for Bell’s Pharmacy').click();
  await expect(row(page, /ending/)).toHaveText([/Ada.*1452/, /Ben.*7788/]);
  expect(await family.member.list('loyalty-cards')).toHaveLength(2);

  const childs = await device(family.child);
  await openTab(childs, 'Shopping');
  await expect(heading(childs, 'Bell’s Pharmacy')).toBeVisible();
  await expect(row(childs, 'Card for')).toHaveCount(0);
});
