import { appointment, startCalendarHost, vcalendar } from '../support/calendars';
import { button, checkbox, field, heading, openTab, radio, row, sheet, toggle, words } from './controls';
import { expect, test } from './fixtures';

test('a repeating event asks which ones to change or delete, and shows in all three views', async ({
  device,
  family,
}) => {
  await family.admin.post('events', { title: 'Swim', startAt: '2027-01-04T17:00:00Z', rrule: 'FREQ=DAILY' });
  const page = await device(family.admin);
  await openTab(page, 'Calendar');
  await row(page, 'Swim').click();
  await field(page, 'Title').fill('Gala');
  await field(page, 'Start time').fill('14:00');
  await button(page, 'Save').click();
  await button(page, 'This one').click();
  await radio(page, 'Day').click();
  await expect(button(page, 'Gala, 14:00 – 15:00')).toBeVisible();
  await button(page, 'Next day').click();
  await row(page, 'Swim').click();
  await button(page, 'Delete event').click();
  await button(page, 'This and following').click();
  await radio(page, 'Week').click();
  await expect(row(page, /Swim|Gala/)).toHaveText(['17:00 Swim', '17:00 Swim', '17:00 Swim', '14:00 Gala']);

  await row(page, 'Swim').first().click();
  await row(page, /^Repeat Daily.*until 7 Jan/).click();
  await radio(page, 'Weekly').click();
  await radio(page, 'No end').click();
  for (const weekday of ['Saturday', 'Monday']) await checkbox(page, weekday).click();
  await button(page, 'Done').click();
  await expect(field(page, 'Starts')).toHaveValue('2027-01-09');
  await button(page, 'Save').click();
  await button(page, 'All of them').click();
  await expect(row(page, /Swim|Gala/)).toHaveText(['14:00 Gala', '17:00 Swim']);
});

test('a birthday is on the same date next year on a device in another zone, and a personal event isn’t there at all', async ({
  device,
  family,
}) => {
  await family.admin.post('events', { title: 'Secret', startAt: '2028-01-07', visibility: 'personal' });
  const [page, away] = [await device(family.admin), await device(family.member, { timezoneId: 'Pacific/Honolulu' })];
  await page.goto('/calendar/events/new');
  await field(page, 'Title').fill('Gran');
  await toggle(page, 'Birthday').click();
  await button(page, 'Save').click();
  await away.goto('/calendar?day=2028-01-07');
  await expect(row(away, 'All day Gran Birthday')).toBeVisible();
  await expect(words(away, 'Secret')).toBeHidden();
});

test('a pasted address brings events to a second device, follows its source, and leaves them alone when it fails', async ({
  device,
  family,
}) => {
  const host = await startCalendarHost();
  const source = host.publish(
    vcalendar('X-WR-CALNAME:School', appointment('Concert', 'LOCATION:Main hall'), appointment('Odd', 'DTSTART:soon')),
  );
  const [page, other] = [await device(family.admin), await device(family.member)];
  await other.goto('/calendar?day=2027-01-12');
  await openTab(page, 'Calendar');
  await button(page, 'Calendar settings').click();
  await row(page, 'Import from Google Calendar').click();
  await button(page, 'Add calendar').click();
  await expect(radio(page, 'Only me')).toBeChecked();
  await page.getByLabel('Secret address').fill(` ${source.url} `);
  await radio(page, 'Everyone').click();
  await button(page, 'Import').click();
  await expect(field(page, '1 added')).toBeVisible();
  await expect(row(other, 'Concert Main hall Imported')).toBeVisible();
  await button(page, 'See why').click();
  await expect(sheet(page)).toContainText('Its start isn’t a real date.');
  await button(page, 'Close').click();

  const [{ colour }] = await family.admin.list('calendar-feeds');
  await button(page, 'Add calendar').click();
  await page.getByLabel('Secret address').fill(source.url);
  await button(page, 'Import').click();
  await expect(words(page, 'You already had this calendar')).toBeVisible();
  expect(await family.admin.list('calendar-feeds')).toMatchObject([{ colour, visibility: 'shared' }]);

  source.answer = vcalendar(appointment('Play'));
  await button(page, 'Refresh').click();
  await expect(row(other, /Concert|Play/)).toHaveText([/Play/]);

  source.answer = (_request, response) => response.writeHead(404).end();
  await button(page, 'Refresh').click();
  await expect(button(page, 'Paste a new address')).toBeVisible();
  await expect(words(page, 'Its 1 event is still here.')).toBeVisible();
  await row(other, 'Play').click();
  await expect(words(other, 'From Ada’s calendar “School”.')).toBeVisible();
  host.stop();
});

test('a zip is told to be unzipped, and the file inside can be imported and removed', async ({ device, family }) => {
  const page = await device(family.admin);
  await page.goto('/calendar/imports');
  await row(page, 'Import a file instead').click();
  async function upload(name: string, text: string) {
    const chooser = page.waitForEvent('filechooser');
    await row(page, /Choose a file|export\./).click();
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });
    await row(page, name).waitFor();
    await button(page, 'Import').click();
  }
  await upload('export.zip', 'PK\x03\x04');
  await expect(page.getByRole('alert')).toContainText('Unzip it');
  await upload('export.ics', vcalendar(appointment('Concert')));
  await expect(field(page, '1 added')).toBeVisible();
  await button(page, 'Options').click();
  await button(page, 'Remove calendar').click();
  await button(page, 'Remove').click();
  await expect(heading(page, 'No calendars yet')).toBeVisible();
});
