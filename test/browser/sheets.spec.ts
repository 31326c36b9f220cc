import { button, field, heading, openTab, row } from './controls';
import { expect, test } from './fixtures';

/** Playwright's own `goBack` waits for a move that a sheet is meant to prevent. */
async function pressBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

async function typeNewName(page) {
  await page.goto('/settings');
  await row(page, 'Ada').click();
  await row(page, /^Name/).click();
  await field(page, 'Your name').fill('Ada Lovelace');
}

test('the browser’s Back closes a sheet and leaves its page open', async ({ device, family }) => {
  await family.admin.post('tasks', { title: 'Sweep' });
  const page = await device(family.admin);
  await openTab(page, 'Tasks');
  await button(page, 'Filter tasks').click();
  await heading(page, 'Filter tasks').waitFor();
  await pressBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL('/tasks');
  await page.goBack();
  await expect(heading(page, 'Hello, Ada')).toBeVisible();
});

for (const [browser, prepare] of Object.entries({
  'a browser': () => undefined,
  'a browser with no Navigation API': () => Reflect.deleteProperty(window, 'navigation'),
})) {
  test(`Back in ${browser} asks before it drops what was typed in a sheet`, async ({ device, family }) => {
    const page = await device(family.admin);
    await page.addInitScript(prepare);
    await typeNewName(page);
    await pressBack(page);
    await expect(page.getByRole('alert')).toHaveText('Discard your changes?');
    await button(page, 'Keep editing').click();
    await expect(field(page, 'Your name')).toHaveValue('Ada Lovelace');
    await expect(page).toHaveURL('/settings/account');
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test('reloading asks before it drops what was typed in a sheet', async ({ device, family }) => {
  const page = await device(family.admin);
  await typeNewName(page);
  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss().then(() => dialog.type()));
  await page.evaluate('location.reload()');
  expect(await asked).toBe('beforeunload');
  await expect(field(page, 'Your name')).toHaveValue('Ada Lovelace');
});
