import { addItem, button, checkbox, field, heading, openTab, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

test('an item added on one device appears on the other', async ({ device, family }) => {
  const [first, second] = [await device(family.admin), await device(family.member)];
  for (const page of [first, second]) await openTab(page, 'Shopping');
  await addItem(first, 'Milk');
  await expect(checkbox(second, 'Milk')).toBeVisible();
  await expect(field(first, 'Add an item')).toBeFocused();
  await expect(field(first, 'Add an item')).toHaveValue('');
});

test('a pasted list adds an item a line, each under its category', async ({ device, family }) => {
  const page = await device(family.admin);
  await openTab(page, 'Shopping');
  await field(page, 'Add an item').fill('- 500 g flour\n- 7up\n- 2 lemons');
  await radio(page, 'Category').click();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['Cupboard', 'Drinks', 'Fruit and veg']);
  await expect(row(page, 'Flour 500 g')).toBeVisible();
});

test('bought items can be cleared and put back, and are suggested again with their store', async ({
  device,
  family,
}) => {
  const page = await device(family.admin);
  await openTab(page, 'Shopping');
  await addItem(page, 'mince');
  await button(page, 'Mince').click();
  await field(page, 'Store').fill('Butcher');
  await field(page, 'Store').press('Enter');
  await checkbox(page, 'Mince').click();
  await button(page, 'Clear bought').click();
  await button(page, 'Undo').click();
  await expect(checkbox(page, 'Mince')).toBeChecked();
  await button(page, 'Clear bought').click();
  await field(page, 'Add an item').fill('2 mi');
  await button(page, 'Add Mince').click();
  await expect(heading(page, 'Butcher')).toBeVisible();
  await expect(button(page, 'Mince 2')).toBeVisible();
});

test('a starred item can be added from the favourites sheet', async ({ device, family }) => {
  const page = await device(family.admin);
  await openTab(page, 'Shopping');
  await addItem(page, 'Tea');
  await button(page, 'Star Tea').click();
  await checkbox(page, 'Tea').click();
  await button(page, 'Favourites').click();
  // A click while the sheet still slides in would scroll its frame, which a finger cannot.
  await expect(button(sheet(page), 'Add Tea')).toBeInViewport({ ratio: 1 });
  await button(sheet(page), 'Add Tea').click();
  await expect(sheet(page)).toContainText('On the list');
  expect((await button(page, 'Close').boundingBox())?.y).toBeGreaterThan(250);
  await button(page, 'Close').click();
  await expect(words(page, '1 to buy')).toBeVisible();
});
