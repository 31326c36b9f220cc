import type { Page } from '@playwright/test';
import { remove } from '../../backend/src/models/storage';
import { sessions } from '../../backend/src/models/tables';
import { signInOn } from '../../dev/chromium';
import { addItem, button, checkbox, field, goOffline, heading, openTab, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

async function signUp(page: Page, name: string) {
  await radio(page, 'Create account').click();
  await field(page, 'Your name').fill(name);
  await field(page, 'Email').fill(`${name}@example.com`);
  await field(page, 'Password').fill('a long enough one');
  await field(page, 'Password').press('Enter');
}

async function createHousehold(page: Page, name: string) {
  await row(page, 'Create a household').click();
  await field(page, 'Household name').fill(name);
  await button(page, 'Create').click();
  await expect(button(page, `${name}: switch household`)).toBeVisible();
}

test('a second person joins a new household with its invite code', async ({ device }) => {
  const [first, second] = [await device(), await device()];
  await signUp(first, 'Ana');
  await createHousehold(first, 'Home');
  await openTab(first, 'More');
  await button(first, 'Members').click();
  await button(first, 'Make an invite code').click();
  const code = await words(first, /^[A-Z\d]{4} [A-Z\d]{4}$/)
    .first()
    .innerText();

  await signUp(second, 'Bo');
  await row(second, 'Join a household').click();
  await field(second, 'Invite code').fill('AAAA AAAA');
  await button(second, 'Join').click();
  await expect(sheet(second).getByRole('alert')).toContainText('isn’t right, or has expired');
  await field(second, 'Invite code').fill(code.toLowerCase());
  await button(second, 'Join').click();
  await button(second, 'Home: switch household').click();
  await expect(row(second, 'Home Member · 2 people')).toBeVisible();
  await expect(words(first, /^Bo$/)).toBeVisible();
  await button(second, 'Back').click();
  await expect(heading(second, 'Hello, Bo')).toBeVisible();
});

test('a wrong password shows an error', async ({ device, family }) => {
  const page = await device();
  await signInOn(page, family.admin.email, 'not the password');
  await expect(page.getByRole('alert')).toContainText('don’t match');
});

test('each household keeps its own records, and the app reopens in the last one', async ({ device, family }) => {
  await family.admin.post('shopping-items', { name: 'Milk' });
  const page = await device(family.admin);
  await row(page, 'switch household').click();
  await createHousehold(page, 'Cabin');
  await openTab(page, 'Shopping');
  await page.reload();
  await expect(heading(page, 'The list is empty')).toBeVisible();
  await openTab(page, 'More');
  await button(page, 'Switch household').click();
  await row(page, 'Home Administrator').click();
  await openTab(page, 'Shopping');
  await expect(checkbox(page, 'Milk')).toBeVisible();
});

test('signing out warns of unsent changes, and clears the device', async ({ device, family }) => {
  const page = await device(family.admin);
  await goOffline(page);
  await openTab(page, 'Shopping');
  await addItem(page, 'Milk');
  await openTab(page, 'Home');
  await row(page, 'switch household').click();
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('1 change hasn’t been sent');
  await button(page, 'Sign out anyway').click();
  await expect(field(page, 'Email')).toBeVisible();
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(family.admin.id);
});

test('someone who was removed while offline finds what they typed at the picker', async ({ device, family }) => {
  const page = await device(family.member);
  await goOffline(page);
  await openTab(page, 'Shopping');
  await addItem(page, 'Saffron');
  await family.admin.ok('DELETE', `members/${family.member.id}`);
  await page.context().setOffline(false);
  await row(page, 'Unsent changes').click();
  await row(page, 'Saffron').click();
  await expect(button(sheet(page), 'Copy the text')).toBeVisible();
});

test('signing out warns of refused text that is being kept', async ({ device, family: { admin } }) => {
  const { id } = await admin.post('tasks', { title: 'Sweep' });
  const page = await device(admin);
  await page.goto(`/tasks/${id}`);
  await goOffline(page);
  await field(page, 'Notes').fill('Under the stairs too');
  await button(page, 'Save').click();
  await admin.ok('DELETE', `tasks/${id}`);
  await page.context().setOffline(false);
  await button(page, 'Review').waitFor();
  await page.goto('/switch');
  await button(page, 'Sign out').click();
  await expect(sheet(page)).toContainText('Text that couldn’t be saved');
});

test('signing out in one tab leaves nothing of the person in another', async ({
  device,
  family: { admin },
  server,
}) => {
  const page = await device(admin);
  const tab = await page.context().newPage();
  await tab.goto('/settings');
  await expect(tab).toHaveTitle('Settings · Porchlight');
  await button(tab, 'Sign out').click();
  await button(sheet(tab), 'Sign out').click();
  await expect.poll(() => server.backend.storage.find(sessions, { userId: admin.id })).toHaveLength(1);
  await expect(field(page, 'Email')).toHaveValue('');
  await expect(page).toHaveTitle('Porchlight');
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(admin.id);
});

test('a change made after the session ended is sent once the person signs in again', async ({
  device,
  family: { admin },
  server,
}) => {
  const page = await device(admin);
  await openTab(page, 'Shopping');
  await goOffline(page);
  await addItem(page, 'Milk');
  await server.backend.storage.apply([remove(sessions, { userId: admin.id })]);
  await page.context().setOffline(false);
  await expect(words(page, 'You’ve been signed out.')).toBeVisible();
  const sent = page.waitForResponse(/shopping-items/);
  await signInOn(page, admin.email, admin.password);
  expect((await sent).status()).toBe(201);
});
