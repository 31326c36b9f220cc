import { randomUUID } from 'node:crypto';
import { phoneFeedId } from '@porchlight/domain/calendar/snapshot';
import { DAY } from '@porchlight/domain/time/zones';
import { button, field, goOffline, goOnline, heading, openTab, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

test('a mood set offline reaches another device’s calendar in every view, can be changed, and lasts a day', async ({
  device,
  family,
  passTime,
}) => {
  const [page, other] = [await device(family.child), await device(family.admin)];
  await openTab(other, 'Calendar');
  await goOffline(page);
  await button(page, 'Share your mood').click();
  await button(page, 'Save').click();
  await expect(sheet(page).getByRole('alert')).toHaveText('Choose one of the five moods.');
  await radio(page, 'Low').click();
  await field(page, 'Note').fill('Spelling test');
  await field(page, 'Note').press('Enter');
  await expect(button(page, 'Your mood: Low')).toHaveText('🙁');
  await goOnline(page);
  await expect(row(other, /^Thursday 7 January.*Cleo low/)).toContainText('🙁');
  await expect(words(other, 'Low · Spelling test')).toBeVisible();

  await button(page, 'Your mood: Low').click();
  await radio(page, 'Great').click();
  await button(page, 'Save').click();
  await radio(other, 'Week').click();
  await button(other, 'Moods: Cleo great').click();
  await expect(sheet(other)).toContainText('Great · Spelling test');
  await button(other, 'Close').click();
  await radio(other, 'Day').click();
  await button(page, 'Your mood: Great').click();
  await button(page, 'Remove my mood').click();
  await expect(words(other, '😄')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(other, 'Moods: Cleo great')).toContainText('😄 Cleo Spelling test');

  await passTime(DAY);
  await expect(button(page, 'Share your mood')).toBeVisible();
  await family.admin.ok('PATCH', `members/${family.child.id}`, { allowedModules: ['calendar'] });
  await expect(button(page, 'Share your mood')).toBeHidden();
});

test('an administrator chooses a region, and everyone has its holidays in every view, offline too', async ({
  device,
  family,
}) => {
  const [page, other] = [await device(family.admin), await device(family.member)];
  await page.goto('/calendar/settings');
  await row(page, 'Public holidays').click();
  await field(page, 'Search countries').fill('uk');
  await row(page, 'United Kingdom').click();
  const fetched = other.waitForResponse(/country=GB&region=SCT&year=2027/);
  await radio(page, 'Scotland').click();
  await expect(row(page, 'Scotland, United Kingdom')).toBeVisible();

  await (await fetched).finished();
  await goOffline(other);
  await openTab(other, 'Calendar');
  await row(other, /^Saturday 2 January, 0 events, January 2nd/).click();
  for (const view of ['Week', 'Day']) {
    await radio(other, view).click();
    await expect(words(other, /^January 2nd$/)).toBeVisible();
  }
  await goOnline(other);
  await other.route('**/holidays?*', (route) => route.abort());
  await other.reload();
  await expect(words(other, /^January 2nd$/)).toBeVisible();

  await row(page, 'Public holidays').click();
  await radio(page, 'No holidays').click();
  await expect(words(other, /^January 2nd$/)).toBeHidden();
  await button(other, 'Calendar settings').click();
  await expect(words(other, 'an administrator can change this')).toBeVisible();
});

test('a browser points to the phone app, and can share a phone’s calendar, which isn’t among Google’s', async ({
  device,
  family: { admin, member },
}) => {
  const key = randomUUID();
  await admin.post(`calendar-feeds/${phoneFeedId(admin.householdId, admin.id, key)}/snapshot`, {
    phoneId: randomUUID(),
    claim: { key, name: 'Choir' },
    from: '2027-01-01',
    to: '2027-02-01',
    events: [{ title: 'Rehearsal', startAt: '2027-01-07', endAt: '2027-01-08' }],
  });
  const page = await device(admin);
  await page.goto('/calendar/settings');
  await expect(words(page, 'This is for the phone app.')).toBeVisible();
  await row(page, 'Choir Only me').click();
  await radio(page, 'Everyone').click();
  await button(page, 'Save').click();
  await expect.poll(() => member.list('events')).toMatchObject([{ title: 'Rehearsal', source: 'device' }]);
  await row(page, 'Import from Google Calendar').click();
  await expect(heading(page, 'No calendars yet')).toBeVisible();
});
