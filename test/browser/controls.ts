import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

const byRole = (role: Parameters<Page['getByRole']>[0]) => (scope: Scope, name: Name) =>
  scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const radio = byRole('radio');
export const toggle = byRole('switch');
export const heading = byRole('heading');
/** A row or card, by any part of its text. */
export const row = (scope: Scope, text: Name) => scope.getByRole('button', { name: text });
export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });
export const words = (scope: Scope, text: Name) => scope.getByText(text).filter({ visible: true });
export const sheet = (page: Page) => page.getByRole('dialog').last();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const offlineBanner = (page: Page) => words(page, 'Offline – changes will sync');

export async function goOffline(page: Page) {
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await offlineBanner(page).waitFor();
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
  await offlineBanner(page).waitFor({ state: 'hidden' });
}

export async function addItem(page: Page, typed: string) {
  await field(page, 'Add an item').fill(typed);
  await field(page, 'Add an item').press('Enter');
}
