import { appendFileSync, cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { startServer, WEB_BUILD } from '../support/server';
import { addItem, checkbox, goOffline, goOnline, offlineBanner, openTab, row } from './controls';
import { expect, test } from './fixtures';

const untilInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('the app reloads with no network, in its last household and with its unsent changes', async ({
  device,
  family,
}) => {
  await family.admin.post('shopping-items', { name: 'Tea' });
  const page = await device(family.admin, { serviceWorkers: 'allow' });
  await untilInstalled(page);
  await goOffline(page);
  await openTab(page, 'Shopping');
  await addItem(page, 'Jam');
  await openTab(page, 'Calendar');
  await page.reload();
  await expect(row(page, 'Thursday 7 January')).toBeVisible();
  await expect(offlineBanner(page)).toBeVisible();
  await openTab(page, 'Shopping');
  await expect(checkbox(page, /Tea|Jam/)).toHaveCount(2);
  await goOnline(page);
  await expect.poll(() => family.member.list('shopping-items')).toHaveLength(2);
});

test('the browser can install it, and it picks up a new release', async ({ browser }) => {
  const webBuild = mkdtempSync(path.join(tmpdir(), 'porchlight-'));
  cpSync(WEB_BUILD, webBuild, { recursive: true });
  const server = await startServer({ webBuild });
  const page = await browser.newPage();
  await page.goto(server.origin);
  await untilInstalled(page);
  const { installabilityErrors } = await (
    await page.context().newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const worker = path.join(webBuild, 'worker.js');
  appendFileSync(path.join(webBuild, 'index.html'), '<meta name="next-release" />');
  writeFileSync(worker, readFileSync(worker, 'utf8').replace(/(index\.html",\s*"?revision"?:\s*")/, '$1next'));
  await page.evaluate(`new Promise((resolve) => {
    navigator.serviceWorker.oncontrollerchange = () => resolve();
    document.dispatchEvent(new Event('visibilitychange'));
  })`);
  await page.reload();
  await expect(page.locator('meta[name=next-release]')).toHaveCount(1);
  await page.close();
  await server.stop();
  rmSync(webBuild, { recursive: true });
});
