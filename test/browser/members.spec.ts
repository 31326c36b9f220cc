import type { Page } from '@playwright/test';
import {
  button,
  checkbox,
  field,
  goOffline,
  goOnline,
  heading,
  openTab,
  radio,
  row,
  sheet,
  toggle,
  words,
} from './controls';
import { expect, test } from './fixtures';

async function openMembers(page: Page) {
  await openTab(page, 'More');
  await button(page, 'Members').click();
}

const storedOn = async (page: Page) => JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('a child’s task waits in the administrator’s Pending tab, and is active for its assignee once approved', async ({
  device,
  family,
}) => {
  const [admin, child] = [await device(family.admin), await device(family.child)];
  await openMembers(admin);
  await toggle(admin, 'Approve children’s tasks').click();
  await openTab(child, 'Tasks');
  await button(child, 'Add task').click();
  await field(child, 'Title').fill('Bake a cake');
  await checkbox(child, 'Cleo').click();
  await button(child, 'Save').click();
  await expect(heading(child, /Waiting for approval/)).toBeVisible();
  await expect(checkbox(child, 'Bake a cake')).toBeDisabled();

  await openTab(admin, 'Tasks');
  await radio(admin, 'Pending approval 1').click();
  await button(admin.getByRole('group', { name: 'Bake a cake' }), 'Approve').click();
  await expect(checkbox(child, 'Bake a cake')).toBeEnabled();
  expect(await family.member.list('tasks')).toMatchObject([{ status: 'active', assignees: [family.child.id] }]);
});

test('a section that is switched off leaves a child’s navigation and device, and comes back whole', async ({
  device,
  family,
}) => {
  await family.admin.post('shopping-items', { name: 'Birthday candles' });
  const [admin, child] = [await device(family.admin), await device(family.child)];
  await openTab(child, 'More');
  await expect(row(child, /^Chat/)).toBeVisible();
  await expect.poll(() => storedOn(child)).toContain('Birthday candles');

  await openMembers(admin);
  await row(admin, 'Cleo Child · 9 of 12 sections').click();
  await toggle(admin, 'Chat').click();
  await toggle(admin, 'Shopping').click();
  await expect(child.getByRole('tab', { name: /Shopping|Chat/ })).toHaveCount(0);
  await expect(words(child, 'Chat')).toHaveCount(0);
  await expect.poll(() => storedOn(child)).not.toContain('Birthday candles');
  await child.goto('/shopping');
  await expect(heading(child, 'Not available')).toBeVisible();

  await goOffline(admin);
  await toggle(admin, 'Shopping').click();
  await expect(admin.getByRole('alert')).toContainText('needs a connection');
  await expect(toggle(admin, 'Shopping')).not.toBeChecked();
  await goOnline(admin);
  await toggle(admin, 'Shopping').click();
  await expect(checkbox(child, 'Birthday candles')).toBeVisible();
});

test('an administrator revokes an invite, removes one person, hands over to another and leaves', async ({
  device,
  family,
}) => {
  const [admin, child] = [await device(family.admin), await device(family.child)];
  await openMembers(admin);
  await button(admin, 'New code').click();
  await expect(button(admin, 'Revoke')).toHaveCount(3);
  await button(admin, 'Revoke').first().click();
  await button(admin, 'Revoke invite').click();
  await expect(button(admin, 'Revoke')).toHaveCount(2);

  await openMembers(child);
  await button(child, 'Leave household').click();
  await row(admin, /^Cleo/).click();
  await button(admin, 'Remove from household').click();
  await button(admin, 'Remove').click();
  await expect(words(child, 'no longer in the household')).toBeVisible();
  await expect.poll(() => storedOn(child)).not.toContain(family.admin.id);
  await expect(sheet(child)).toBeHidden();
  await row(child, 'Create a household').click();
  await field(child, 'Household name').fill('Den');
  await button(child, 'Create').click();
  await expect(heading(child, 'Hello, Cleo')).toBeVisible();
  await expect(button(admin, 'Make an invite code')).toBeVisible();

  await button(admin, 'Leave household').click();
  await expect(sheet(admin)).toContainText('only administrator');
  await button(admin, 'OK').click();
  await row(admin, /^Ben/).click();
  await radio(admin, 'Administrator').click();
  await button(admin, 'Change role').click();
  await button(admin, 'Back').click();
  await expect(row(admin, 'Ben Administrator')).toBeVisible();
  await button(admin, 'Leave household').click();
  await button(admin, 'Leave').click();
  await expect(heading(admin, 'Welcome, Ada')).toBeVisible();
  expect(await family.member.ok('GET', 'members')).toMatchObject({ members: [{ role: 'admin' }] });
});

test('a household is renamed, moved to another time zone and deleted', async ({ device, family }) => {
  const page = await device(family.admin);
  await openMembers(page);
  await button(page, 'Household settings').click();
  await row(page, /^Name/).click();
  await field(page, 'Household name').fill('The Burrow');
  await button(page, 'Save').click();
  await row(page, 'Time zone London').click();
  await page.getByRole('searchbox').fill('calcutta');
  await radio(page, /^Kolkata, India 15:3/).click();
  await expect(row(page, 'Time zone Kolkata')).toBeVisible();
  await expect
    .poll(() => family.member.ok('GET', '/households'))
    .toMatchObject({ households: [{ name: 'The Burrow', timeZone: 'Asia/Kolkata' }] });

  await button(page, 'Delete household').click();
  await button(page, 'Delete for good').click();
  await expect(sheet(page).getByRole('alert')).toContainText('Type the word');
  await sheet(page).getByRole('textbox').fill('Delete ');
  await button(page, 'Delete for good').click();
  await expect(heading(page, 'Welcome, Ada')).toBeVisible();
  expect(await family.member.ok('GET', '/households')).toEqual({ households: [] });
  await button(page, 'Account').click();
  await expect(button(page, 'Delete my account')).toBeVisible();
});
