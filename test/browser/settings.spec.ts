import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { DAY } from '@porchlight/domain/time/zones';
import { button, field, heading, openTab, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

const DARK_PAGE = 'rgb(21, 19, 15)';

async function openSetting(page: Page, name: string) {
  await openTab(page, 'More');
  await button(page, 'Settings').click();
  await row(page, name).click();
}

test('the look and the menu change at once on every device, and a reload starts in the chosen theme', async ({
  device,
  family,
}) => {
  const [page, other] = [await device(family.member), await device(family.member)];
  await openSetting(page, 'Appearance');
  for (const choice of ['Dark', 'Plum', 'Serif', 'Largest']) await radio(page, choice).click();
  await row(page, 'Menu order').click();
  await button(page, 'Make Pets a tab').click();
  await button(page, 'Move Pets up').click();
  await expect(other.getByRole('tab')).toHaveText([/Home/, /Tasks/, /Pets/, /Shopping/, /More/]);
  await expect(other.locator('html')).toHaveCSS('background-color', DARK_PAGE);
  await expect(other.getByRole('tab').getByText('Home')).toHaveCSS('color', 'rgb(229, 163, 172)');
  await expect(heading(other, 'Hello, Ben')).toHaveCSS('font', /33\.6px.*Lora/);

  await other.route(/_expo/, (route) => route.abort());
  await other.reload();
  await expect(other.locator('#root')).toBeEmpty();
  await expect(other.locator('html')).toHaveCSS('background-color', DARK_PAGE);
});

test('a code made from Home’s suggestion replaces a forgotten password, and clears the other device', async ({
  device,
  family: { member },
  passTime,
}) => {
  const [page, fresh] = [await device(member), await device()];
  await row(page, 'Remind me about a recovery code later').click();
  await expect(row(page, 'Make a recovery code')).toBeHidden();
  await passTime(15 * DAY);
  await row(page, 'Make a recovery code').click();
  await field(page, 'Your password').fill(member.password);
  await field(page, 'Your password').press('Enter');
  const code = await words(page, /^([A-Z\d]{4} ?){4}$/).innerText();
  await button(page, 'Done').click();
  await expect(row(page, 'Make a recovery code')).toBeHidden();

  await field(fresh, 'Email').fill(member.email);
  await button(fresh, 'Forgot your password?').click();
  await field(fresh, 'Recovery code').fill(code.toLowerCase());
  await field(fresh, 'New password').fill('one I can remember');
  await button(fresh, 'Set new password').click();
  await expect(heading(fresh, 'Your households')).toBeVisible();

  await expect(words(page, 'You’ve been signed out.')).toBeVisible();
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain('Cleo');
  await page.route('/me/**', (route) => route.abort());
  await page.reload();
  await expect(words(page, 'You’ve been signed out.')).toBeVisible();
});

test('someone changes their name and password, downloads their data, and deletes their account with a handover', async ({
  device,
  family: { admin, member },
}) => {
  await admin.post('tasks', { title: 'Bleed the radiators' });
  const page = await device(admin);
  await openSetting(page, 'Account');
  await row(page, /^Name/).click();
  await field(page, 'Your name').fill('Adaeze');
  await button(page, 'Save').click();

  await button(page, 'Password').click();
  await field(page, 'Current password').fill('not it');
  await field(page, 'New password').fill('one I can remember');
  await button(page, 'Change password').click();
  await expect(sheet(page).getByRole('alert')).toContainText('isn’t your password');
  await field(page, 'Current password').fill(admin.password);
  await button(page, 'Change password').click();
  await expect(words(page, 'Password changed')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), row(page, 'Download my data').click()]);
  expect(download.suggestedFilename()).toBe('porchlight-2027-01-07.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
    account: { profiles: [{ displayName: 'Adaeze' }] },
    households: [{ tasks: [{ title: 'Bleed the radiators' }] }],
  });

  await button(page, 'Delete my account').click();
  await field(page, 'Your password').fill('one I can remember');
  await button(page, 'Delete for good').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Choose who will be the administrator of Home');
  await radio(page, 'Ben').click();
  await button(page, 'Delete for good').click();
  await expect(field(page, 'Email')).toHaveValue('');
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(admin.id);
  expect(await member.ok('GET', '/households')).toMatchObject({ households: [{ role: 'admin' }] });
});
