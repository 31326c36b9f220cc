import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function chromiumOptions(): LaunchOptions & { args: string[] } {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => NAMES.map((name) => path.join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Chromium isn’t on the PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--no-first-run',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  };
}

export const PHONE_IN_LONDON: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  permissions: ['notifications'],
  timezoneId: 'Europe/London',
};

/** Signs in through the screen, and stops at the household picker. */
export async function signInOn(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export async function openFirstHousehold(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /· \d+ (person|people)/ })
    .first()
    .click();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}
