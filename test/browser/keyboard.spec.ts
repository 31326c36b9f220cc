import { button, field, radio, row, words } from './controls';
import { expect, test } from './fixtures';

test('Space chooses, a sheet copies as on plain HTTP, and Save scrolls to its complaint', async ({
  device,
  family: { admin },
}) => {
  const page = await device(admin, { viewport: { width: 390, height: 450 } });
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'clipboard'));
  await page.goto('/settings/appearance');
  await radio(page, 'Dark').press('Space');
  await expect(radio(page, 'Dark')).toBeChecked();

  await page.goto('/settings/account');
  await row(page, 'Recovery code').click();
  await field(page, 'Your password').fill(admin.password);
  await button(page, 'Make my code').click();
  await button(page, 'Copy').click();
  const code = await words(page, /^(\w{4} ){3}\w{4}$/).innerText();

  await page.goto('/calendar/events/new');
  await field(page, 'Notes').press('ControlOrMeta+V');
  await expect(field(page, 'Notes')).toHaveValue(code);
  await expect(field(page, 'Title')).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport();
});
