import type { Page } from '@playwright/test';
import { DAY, HOUR } from '@porchlight/domain/time/zones';
import { extractText } from 'unpdf';
import { logMissedDoses } from '../../backend/src/jobs/logMissedDoses';
import { sendNotices } from '../../backend/src/jobs/sendNotices';
import { signInOn } from '../../dev/chromium';
import { button, field, goOffline, goOnline, heading, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

const IRON = { name: 'Iron', dose: '1 tablet', times: ['10:00'], stock: 30, lowStock: 2 };

async function printedPages(page: Page) {
  const { text } = await extractText(new Uint8Array(await page.pdf({ format: 'A4' })));
  return text.map((each) => each.replace(/\s+/g, ' '));
}

test('Taken leaves 2 of 3 in stock, says Refill and adds to the history, offline and on two devices at once', async ({
  device,
  family: { member },
  server,
}) => {
  const [page, other] = [await device(member), await device(member)];
  await row(page, 'No medication due').click();
  await button(page, 'Add medication').click();
  await field(page, 'Name').fill('Iron');
  await field(page, 'Time 1').fill('09:30');
  await field(page, 'Stock').fill('-3');
  await field(page, 'Low stock').fill('2');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter 0 or more.');
  await field(page, 'Stock').fill('3');
  await button(page, 'Save').click();
  await expect(row(page, '3 left · about 3 days')).toBeVisible();
  await expect(button(page, 'Refill Iron')).toHaveCount(0);
  await expect(button(other, 'Taken')).toBeVisible();

  await goOffline(page);
  await button(page, 'Taken').click();
  await expect(row(page, '2 left')).toBeVisible();
  await expect(button(page, 'Refill Iron')).toBeVisible();
  await button(other, 'Taken').click();
  await expect(row(other, /No medication due.*Refill Iron/)).toBeVisible();
  await goOnline(page);
  await radio(page, 'History').click();
  await expect(row(page, /Iron 09:30 · taken at 10:0/)).toHaveCount(1);
  await expect(words(page, '100% taken')).toBeVisible();
  await expect.poll(() => member.list('/me/medications')).toMatchObject([{ stock: 2 }]);
  await sendNotices(server.backend);
  expect((server.backend.push as any).sent).toMatchObject([{ userId: member.id, title: 'Refill Iron' }]);

  await radio(page, 'Today').click();
  await button(page, 'Refill Iron').click();
  await field(page, 'Doses to add').fill('28');
  await button(page, 'Add to stock').click();
  await expect(row(page, '30 left · about 4 weeks')).toBeVisible();

  await member.post('/me/medications', { name: 'Aspirin', stock: 12 });
  await button(page, 'Log a dose of Aspirin').dblclick({ delay: 20 });
  await expect(row(page, 'Aspirin 11 left')).toBeVisible();
  await row(page, /Aspirin.*taken/).click();
  await button(page, 'Clear this answer').click();
  await expect(row(page, 'Aspirin 12 left')).toBeVisible();
});

test('the PDF lists all 10 logs with dates and actions, and a long history over many pages', async ({
  device,
  family: { member },
}) => {
  const { id } = await member.post('/me/medications', { ...IRON, name: '<b>A&B</b>', stock: 500 });
  const log = (at: number, action: string) =>
    member.post(`/me/medications/${id}/log`, {
      scheduledAt: new Date(at),
      at: new Date(at),
      action: action.toLowerCase(),
    });
  const actions = Array.from({ length: 10 }, (_, index) => ['Taken', 'Skipped', 'Missed'][index % 3]);
  const first = Date.parse('2026-12-11T10:00Z');
  for (const [index, action] of actions.entries()) await log(first + index * DAY, action);
  const page = await device(member, { colorScheme: 'dark' });
  await page.goto('/medication');
  await button(page, 'Export for a doctor').click();
  await expect(words(page, '40% of 10 doses taken.')).toBeVisible();
  // A real print dialog would stay open for ever here, so the PDF is asked for directly.
  await page.evaluate(() => void (window.print = () => void (document.body.dataset.printed = document.title)));
  await button(page, 'Print or save as PDF').click();
  await expect(page.locator('body')).toHaveAttribute('data-printed', 'Medication report');

  const text = (await printedPages(page)).join(' ');
  expect(text).toMatch(/^Medication report Ben 11 Dec 2026 to 7 Jan 2027/);
  expect(text).not.toContain('Print or save');
  for (const [index, action] of actions.entries())
    expect(text).toContain(`${11 + index} Dec 2026 10:00 <b>A&B</b> 1 tablet ${action}`);

  await Promise.all(Array.from({ length: 140 }, (_, index) => log(first - (index + 1) * DAY, 'Taken')));
  await expect(words(page, '150 doses on these dates')).toBeVisible();
  const lines = (pages: string[]) => pages.join(' ').match(/2026 1[01]:00 <b>A&B<\/b>/g);
  const pages = await printedPages(page);
  expect(pages.length).toBeGreaterThan(3);
  expect(lines(pages)).toHaveLength(150);
  await field(page, 'From').fill('2026-12-12');
  await field(page, 'To').fill('2026-12-14');
  await expect(words(page, '3 doses on these dates')).toBeVisible();
  expect(lines(await printedPages(page))).toHaveLength(3);
});

test('a missed dose can be corrected, and stopping a medication keeps its history', async ({
  device,
  family: { member },
  server,
  passTime,
}) => {
  await member.post('/me/medications', IRON);
  await passTime(3 * HOUR);
  await logMissedDoses(server.backend);
  const page = await device(member);
  await button(page, 'All medication').click();
  await row(page, '30 left').click();
  await row(page, '10:00 · missed').click();
  await field(page, 'If you took it, when?').fill('10:20');
  await button(sheet(page), 'Taken').click();
  await expect(words(page, '29 left')).toBeVisible();
  await row(page, 'taken at 10:20').click();
  await button(sheet(page), 'Skipped').click();
  await expect(words(page, '30 left')).toBeVisible();
  await expect(words(page, 'Skipped: Iron')).toBeVisible();
  await button(page, 'Undo').click();

  await button(page, 'Edit medication').click();
  await button(page, 'Add a time').click();
  await button(page, 'Save').click();
  await expect(words(page, '10:00 and 20:00')).toBeVisible();
  await button(page, 'Stop taking').click();
  await expect(button(page, 'Start taking again')).toBeVisible();
  await expect(row(page, 'taken at 10:20')).toBeVisible();
  await button(page, 'Edit medication').click();
  await button(page, 'Delete medication').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'No medication yet')).toBeVisible();
});

test('a child denied Medication in another household can’t open it, but answers a reminder from a cold start, once', async ({
  device,
  family: { child },
  server,
}) => {
  const { id } = await child.post('/me/medications', IRON);
  const page = await device(child);
  const strict = await (await server.person()).found('Other home', 'Europe/London');
  await child.join(strict, 'child');
  await strict.ok('PATCH', `members/${child.id}`, { allowedModules: [] });
  await page.goto('/medication');
  await expect(heading(page, 'Not available')).toBeVisible();

  const pressOnReminder = (answer: string, time = '10:00') =>
    page.goto(`/medication/dose?medicationId=${id}&scheduledAt=2027-01-07T${time}:00.000Z&answer=${answer}`);
  await pressOnReminder('taken');
  await expect(heading(page, 'Logged as taken')).toBeVisible();
  await expect(page).not.toHaveURL(/answer/);
  await pressOnReminder('skipped');
  await expect(heading(page, 'Already logged as taken')).toBeVisible();
  await pressOnReminder('taken', '11:00');
  await expect(words(page, 'since been moved, stopped or deleted')).toBeVisible();
  await expect
    .poll(() => child.ok('GET', '/me/changes'))
    .toMatchObject({ changed: { medications: [{ stock: 29 }], 'dose-logs': [{ action: 'taken' }] } });
});

test('in another time zone the app asks, once, whether dose times should follow', async ({
  device,
  family: { member },
}) => {
  await member.post('/me/medications', IRON);
  const arriveIn = async (timezoneId: string) => {
    const page = await device(undefined, { timezoneId });
    await signInOn(page, member.email, member.password);
    return page;
  };
  const inParis = await arriveIn('Europe/Paris');
  await expect(words(inParis, 'Your 10:00 dose is on London time, which is 11:00 here.')).toBeVisible();
  await button(inParis, 'Keep London time').click();
  await row(inParis, /3 people/).click();
  await expect(words(inParis, /1 tablet · 11:00/)).toBeVisible();
  await button(await arriveIn('America/New_York'), 'Use New York time').click();
  await expect(words(inParis, '1 tablet · due 16:00')).toBeVisible();
  await expect(inParis.getByRole('dialog')).toHaveCount(0);
});
