import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button, checkbox, field, goOffline, goOnline, heading, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

async function choosePhoto(page: Page, buffer: Buffer) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await choosing).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

const photoOf = (page: Page, name: string) => page.getByAltText(`Photo of ${name}`);

const photosKeptBy = (page: Page) =>
  page.evaluate(async () => {
    const done = (request: IDBRequest) =>
      new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    return done((await done(indexedDB.open('porchlight-photos'))).transaction('files').objectStore('files').count());
  });

test('a photo chosen offline shows at once, reaches the others later, and leaves at sign-out', async ({
  device,
  family,
}) => {
  const [page, other] = [await device(family.admin), await device(family.member)];
  await page.goto('/pets');
  await goOffline(page);
  await button(page, 'Add pet').click();
  await field(page, 'Name').fill('Rex');
  await radio(page, 'Dog').click();
  await field(page, 'Birth date').fill('2023-11-02');
  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(words(page, 'couldn’t be opened as a photo')).toBeVisible();
  await choosePhoto(
    page,
    await sharp({ create: { width: 2000, height: 500, channels: 3, background: 'teal' } })
      .png()
      .toBuffer(),
  );
  await button(page, 'Remove photo').waitFor();
  await button(page, 'Save').click();
  await row(page, 'Rex Dog · 3 years old').click();
  await expect(photoOf(page, 'Rex')).toHaveJSProperty('naturalWidth', 1600);

  await goOnline(page);
  await other.goto('/pets');
  await row(other, 'Rex').click();
  await expect(photoOf(other, 'Rex')).toHaveJSProperty('naturalWidth', 1600);
  await expect(button(other, 'Edit pet')).toBeHidden();
  await other.context().route('**/media/*', (route) => route.abort());
  await other.reload();
  await expect(photoOf(other, 'Rex')).toHaveJSProperty('naturalWidth', 1600);

  await other.goto('/settings');
  expect(await photosKeptBy(other)).toBe(1);
  await button(other, 'Sign out').click();
  await button(sheet(other), 'Sign out').click();
  await expect.poll(() => photosKeptBy(other)).toBe(0);

  await button(page, 'Edit pet').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect(photoOf(page, 'Rex')).toHaveCount(0);
  await button(page, 'Edit pet').click();
  await button(page, 'Delete pet').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'No pets yet')).toBeVisible();
});

test('a child records a booster and a weight, and takes one back', async ({ device, family }) => {
  const { id: petId } = await family.admin.post('pets', { name: 'Tom', species: 'Cat' });
  await family.admin.post('vaccines', { petId, name: 'Flu', givenOn: '2026-01-04', nextDue: '2027-01-04' });
  const page = await device(family.child);
  // The editor's address gives a child the profile.
  await page.goto(`/pets/${petId}/edit`);
  await expect(words(page, 'Flu 3 days overdue')).toBeVisible();
  await button(page, 'Record booster for Flu').click();
  await field(page, 'Date given').fill('2027-01-06');
  await button(page, 'Save').click();
  await expect(words(page, 'Due 6 Jan 2028')).toBeVisible();
  await expect(words(page, 'overdue')).toHaveCount(0);

  await radio(page, 'Weight').click();
  await button(page, 'Add weight').click();
  await field(page, 'Weight in kg').fill('200');
  await button(page, 'Save').click();
  await expect(words(page, 'above 0 and below 200 kg')).toBeVisible();
  await field(page, 'Weight in kg').fill('4,5');
  await field(page, 'Weight in kg').press('Enter');
  await row(page, '4.5 kg').click();
  await button(page, 'Delete weight').click();
  await expect(heading(page, 'No weights yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByRole('img', { name: 'Weight chart: 4.5 kg on 7 January' })).toBeVisible();
});

test('a child who opens the editor of someone else’s recipe by its address is told why not', async ({
  device,
  family,
}) => {
  const { id } = await family.admin.post('recipes', { title: 'Soup' });
  const page = await device(family.child);
  await page.goto(`/recipes/${id}/edit`);
  await expect(words(page, 'You can only change what you added yourself.')).toBeVisible();
  await expect(field(page, 'Title')).toBeHidden();
});

test('a pasted recipe is found, scaled and shopped for by someone else, until it is made personal', async ({
  device,
  family,
}) => {
  await family.admin.post('shopping-items', { name: 'Flour', qty: '500 g' });
  const [page, other] = [await device(family.member), await device(family.admin)];
  await page.goto('/recipes');
  await button(page, 'Add recipe').click();
  await field(page, 'Title').fill('Bread');
  await field(page, 'Servings').fill('1');
  await field(page, 'Add an ingredient').fill('• 250 g flour\n• 1 1/2 tsp yeast\n• a pinch of salt');
  await field(page, 'Add a step').fill('1. Bake\n2. Knead');
  await button(page, 'Move step 2 up').click();
  await field(page, 'Add a step').fill('Eat');
  await field(page, 'Ingredient 2').fill('');
  await button(page, 'Save').click();
  await expect(field(page, 'Ingredient 2')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Ingredient 2').fill('Yeast');
  await button(page, 'Save').click();

  await other.goto('/recipes');
  await field(other, 'Search recipes').fill('YEAST');
  await row(other, 'Bread With yeast').click();
  await expect(other.getByRole('checkbox')).toHaveText(['1Knead', '2Bake', '3Eat']);
  await button(other, 'More servings').click();
  await expect(other.getByRole('main')).toContainText('Flour500 gYeast3 tspSalta pinch');
  await button(other, 'Add ingredients to shopping').click();
  await checkbox(other, /^Salt/).click();
  await button(other, 'Add 2 items').click();
  await expect
    .poll(async () => (await family.admin.list<any>('shopping-items')).map(({ name, qty }) => `${qty} ${name}`).sort())
    .toEqual(['1000 g Flour', '3 tsp Yeast']);

  await row(page, 'Bread').click();
  await button(page, 'Edit recipe').click();
  await radio(page, 'Only me').click();
  await button(page, 'Save').click();
  await expect(words(page, 'Only you can see this')).toBeVisible();
  await expect(heading(other, 'This is no longer here')).toBeVisible();
});
