import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chromiumOptions, openFirstHousehold, PHONE_IN_LONDON, signInOn } from '../dev/chromium';
import { addSampleHousehold } from '../dev/sample';
import { backdateChat } from '../dev/sample/chat';
import { TOUR } from './browser/tour';
import { ENTRANCE_STOPS } from './browser/tour/entrance';
import { lengthenNames, PADDINGS } from './browser/tour/longNames';
import { misfitsOn } from './browser/tour/misfits';
import { visit, type Stop } from './browser/tour/stop';
import { startServer, WEB_BUILD } from './support/server';

const GAP = 12;
const STRIP_WIDTH = 2300;
/** Anything shorter brings only a page's padding into view. */
const LEAST_SCROLL = 40;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    dark: { type: 'boolean' },
    empty: { type: 'boolean' },
    /** Makes every name as long as it may be: `spaced` or `unbroken`. */
    long: { type: 'string' },
    /** Also photographs the far end of whatever scrolls. */
    ends: { type: 'boolean' },
    as: { type: 'string', default: 'priya' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    font: { type: 'string', default: 'rounded' },
    scale: { type: 'string', default: '1' },
    out: { type: 'string', default: '.data/screenshots' },
    /** A file for the first strip. */
    strip: { type: 'string' },
  },
});
const viewport = { width: Number(options.width), height: Number(options.height) };

/** Once two pictures in a row are the same, nothing is still moving. */
async function settledPicture(page: Page, before?: Buffer, triesLeft = 8): Promise<Buffer> {
  await page.waitForTimeout(150);
  const picture = await page.screenshot();
  return before?.equals(picture) || triesLeft === 0 ? picture : settledPicture(page, picture, triesLeft - 1);
}

/** Scrolls the open sheet, or else the page, to its end. False if that showed nothing new. */
function scrollToEnd(page: Page): Promise<boolean> {
  return page.evaluate((least) => {
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const scrollers = [...front.querySelectorAll('div')].filter(
      (part) =>
        getComputedStyle(part).overflowY === 'auto' && part.scrollHeight - part.clientHeight - part.scrollTop > least,
    );
    for (const scroller of scrollers) scroller.scrollTop = scroller.scrollHeight;
    return scrollers.length > 0;
  }, LEAST_SCROLL);
}

function paddingNamed(name: string): string {
  if (name !== 'spaced' && name !== 'unbroken') throw new Error('--long takes spaced or unbroken.');
  return PADDINGS[name];
}

async function writeStrips(pictures: Buffer[]) {
  const perStrip = Math.max(1, Math.floor(STRIP_WIDTH / (viewport.width + GAP)));
  for (let first = 0; first < pictures.length; first += perStrip) {
    const some = pictures.slice(first, first + perStrip);
    const file = (first === 0 && options.strip) || path.join(options.out, `strip-${first / perStrip + 1}.png`);
    const size = { width: some.length * (viewport.width + GAP) + GAP, height: viewport.height + 2 * GAP };
    await sharp({ create: { ...size, channels: 3, background: '#CFC8BB' } })
      .composite(some.map((input, index) => ({ input, top: GAP, left: GAP + index * (viewport.width + GAP) })))
      .toFile(file);
    console.log(file);
  }
}

/** Photographs the stops of the tour whose names match a pattern, singly and side by side. */
async function main(pattern = '') {
  const server = await startServer({ webBuild: WEB_BUILD });
  const browser = await chromium.launch(chromiumOptions());
  try {
    const family = !options.empty && (await addSampleHousehold(server.origin, server.clock.now(), 'Europe/London'));
    if (family) await backdateChat(server.backend.storage, family);
    if (options.long) await lengthenNames(server.backend.storage, paddingNamed(options.long));
    const user = family ? family[options.as] : await (await server.person()).found('Our house', 'Europe/London');
    await user.ok('PATCH', '/me', { prefs: { font: options.font, fontScale: Number(options.scale) } });
    async function openPage() {
      const page = await browser.newPage({
        ...PHONE_IN_LONDON,
        viewport,
        baseURL: server.origin,
        colorScheme: options.dark ? 'dark' : 'light',
      });
      page
        .on('pageerror', console.error)
        .on('console', (message) => message.type() === 'error' && console.error(message.text()));
      await page.clock.install({ time: server.clock.now() });
      return page;
    }
    mkdirSync(options.out, { recursive: true });
    const pictures: Buffer[] = [];
    async function keepPicture(page: Page, name: string) {
      pictures.push(await settledPicture(page));
      await sharp(pictures.at(-1)).toFile(path.join(options.out, `${name}.png`));
    }
    async function photograph(page: Page, stop: Stop) {
      if (!new RegExp(pattern).test(stop[0])) return;
      if (await visit(page, stop).catch(() => true)) return console.log(`Could not reach ${stop[0]}`);
      await keepPicture(page, stop[0]);
      for (const misfit of await misfitsOn(page)) console.log(`On ${stop[0]}, ${misfit}`);
      if (options.ends && (await scrollToEnd(page))) await keepPicture(page, `${stop[0]}-end`);
    }
    const newcomers = await openPage();
    for (const stop of ENTRANCE_STOPS) await photograph(newcomers, stop);
    const page = await openPage();
    await page.goto('/');
    await signInOn(page, user.email, user.password);
    await openFirstHousehold(page);
    page.setDefaultTimeout(options.empty ? 3000 : 15_000);
    for (const stop of Object.values(TOUR).flat()) await photograph(page, stop);
    await writeStrips(pictures);
  } finally {
    await browser.close();
    await server.stop();
  }
}

void main(positionals[0]);
