import {
  addItem,
  button,
  checkbox,
  field,
  goOffline,
  goOnline,
  heading,
  offlineBanner,
  openTab,
  row,
  sheet,
  words,
} from './controls';
import { expect, test } from './fixtures';

test('an event added offline reaches the other device', async ({ device, family }) => {
  const [first, second] = [await device(family.admin), await device(family.member)];
  await goOffline(first);
  await openTab(first, 'Calendar');
  await button(first, 'Add event').click();
  await field(first, 'Title').fill('Sports day');
  await button(first, 'Save').click();
  await expect(row(first, 'Sports day')).toBeVisible();
  await expect(row(second, 'Sports day')).toBeHidden();
  await goOnline(first);
  await expect(row(second, 'Sports day')).toBeVisible();
});

test('changes made with the server stopped survive a restart of the app and arrive once, in order', async ({
  device,
  family,
  server,
}) => {
  const page = await device(family.admin);
  await openTab(page, 'Shopping');
  await server.pause();
  await addItem(page, '2 milk');
  await addItem(page, '1 milk');
  await checkbox(page, 'Milk').click();
  await offlineBanner(page).click();
  await expect(words(page, /shopping item “Milk”/)).toHaveText([/^Add/, /^Add/, /^Tick/]);
  await page.goto('about:blank');
  await server.resume();
  await page.goto('/unsent');
  await expect(heading(page, 'Everything has been sent')).toBeVisible();
  expect(await family.member.list('shopping-items')).toMatchObject([{ qty: '3', bought: true }]);
});

test('two people who edit different fields of one task both keep their edit', async ({ device, family }) => {
  const { id } = await family.admin.post('tasks', { title: 'Mow' });
  const [first, second] = [await device(family.admin), await device(family.member)];
  for (const page of [first, second]) await page.goto(`/tasks/${id}`);
  await field(first, 'Title').fill('Mow the lawn');
  await field(second, 'Notes').fill('Front only');
  for (const page of [first, second]) await button(page, 'Save').click();
  await row(second, 'Mow the lawn').click();
  await expect(field(second, 'Notes')).toHaveValue('Front only');
});

test('a refused change is rolled back with a toast, and its text can be got back', async ({ device, family }) => {
  const { id } = await family.admin.post('tasks', { title: 'Mow' });
  const page = await device(family.member);
  await page.goto(`/tasks/${id}`);
  await field(page, 'Notes').fill('A long thought');
  await goOffline(page);
  await button(page, 'Save').click();
  await family.admin.ok('DELETE', `tasks/${id}`);
  await goOnline(page);
  await expect(page.getByRole('alert')).toContainText('That task no longer exists.');
  await expect(heading(page, 'No tasks yet')).toBeVisible();
  await button(page, 'Review').click();
  await row(page, 'Edit task “Mow”').click();
  await expect(sheet(page)).toContainText('A long thought');
  await button(page, 'Discard this change').click();
  await expect(heading(page, 'Everything has been sent')).toBeVisible();
});

test('two tabs of one browser both work, and the second carries on when the first closes', async ({
  device,
  family,
}) => {
  const first = await device(family.admin);
  const second = await first.context().newPage();
  await second.goto('/shopping');
  await addItem(second, 'Tea');
  await openTab(first, 'Shopping');
  await expect(checkbox(first, 'Tea')).toBeVisible();
  await first.close();
  await addItem(second, 'Jam');
  await expect.poll(() => family.admin.list('shopping-items')).toHaveLength(2);
  await second.reload();
  await expect(second.getByRole('checkbox')).toHaveCount(2);
});

test('Back and reload keep your place', async ({ device, family }) => {
  const page = await device(family.admin);
  await openTab(page, 'Tasks');
  await openTab(page, 'Calendar');
  await button(page, 'Next month').click();
  await button(page, 'Calendar settings').click();
  await page.goBack();
  await expect(heading(page, 'February')).toBeVisible();
  await page.reload();
  await expect(heading(page, 'February')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Tasks')).toBeVisible();
});
