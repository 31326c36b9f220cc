import { button, checkbox, field, goOffline, goOnline, heading, radio, row, words } from './controls';
import { expect, test } from './fixtures';

test('fortnightly collections are 14 days apart and alternate, also after one is moved or cancelled', async ({
  device,
  family,
}) => {
  const [page, other] = [await device(family.admin), await device(family.member)];
  await row(page, 'Bin duty').click();
  await button(page, 'Add bin').click();
  await field(page, 'Name').fill('Paper');
  await radio(page, 'Blue').click();
  await field(page, 'Start date (the first collection)').fill('2027-01-08');
  await button(page, 'More weeks').click();
  await checkbox(page, 'Ben').click();
  await checkbox(page, 'Ada').click();
  await button(page, 'Move Ada up').click();
  await button(page, 'Save').click();

  await row(other, 'Bin duty Paper tonight Ada’s turn').click();
  for (const each of [page, other]) {
    await expect(words(each, 'Tomorrow, Friday 8 January')).toBeVisible();
    await expect(words(each, 'Ada puts it out tonight')).toBeVisible();
    await expect(words(each, /^Fri \d+ .* turn$/).first()).toHaveText(
      `Fri 22 Jan · ${each === other ? 'Your' : 'Ben’s'} turn`,
    );
  }
  await expect(button(other, /Add bin|Edit bins|Move or cancel/)).toHaveCount(0);

  await goOffline(page);
  await row(page, 'Fri 22 Jan').click();
  await field(page, 'Move to').fill('2027-02-05');
  await button(page, 'Move collection').click();
  await expect(words(page, 'Paper is already collected on that day.')).toBeVisible();
  await field(page, 'Move to').fill('2027-01-23');
  await button(page, 'Move collection').click();
  await button(page, 'Move or cancel').click();
  await button(page, 'Cancel this collection').click();
  await goOnline(page);
  await expect(words(other, 'Saturday 23 January')).toBeVisible();
  await expect(words(other, 'Tomorrow · cancelled')).toBeVisible();
  await expect(words(other, 'Fri 5 Feb · Ada’s turn')).toBeVisible();

  await row(page, 'Tomorrow · cancelled').click();
  await button(page, 'Put back on its usual day').click();
  await expect(words(other, 'Ada puts it out tonight')).toBeVisible();
  await expect(words(page, 'Back on its usual day')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(words(other, 'Tomorrow · cancelled')).toBeVisible();
  await button(page, 'Edit bins').click();
  await row(page, 'Every 2 weeks on Friday').click();
  await button(page, 'Delete bin').click();
  await button(page, 'Delete').click();
  await expect(heading(other, 'No bins yet')).toBeVisible();
});
