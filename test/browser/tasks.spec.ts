import { isoInstant } from '@porchlight/domain/time/moments';
import { HOUR } from '@porchlight/domain/time/zones';
import { button, checkbox, field, heading, openTab, radio, row, sheet } from './controls';
import { expect, test } from './fixtures';

test('completing a weekly task makes next Monday’s, and “Hide completed” hides the done one', async ({
  device,
  family,
}) => {
  const [page, other] = [await device(family.admin), await device(family.member)];
  await openTab(page, 'Tasks');
  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Hoover');
  await checkbox(page, 'Ben').click();
  await field(page, 'Due').fill('2027-01-11');
  await row(page, 'Repeat').click();
  await radio(page, 'Weekly').click();
  await button(page, 'Done').click();
  await expect(row(page, 'Every Monday')).toBeVisible();
  await button(page, 'Save').click();

  await checkbox(page, 'Hoover').click();
  await expect(row(page, 'Hoover Done by Ada')).toBeVisible();
  await checkbox(page, 'Hide completed').click();
  await expect(row(page, 'Hoover')).toHaveText([/Mon 18 Jan/]);
  await openTab(other, 'Tasks');
  await expect(row(other, 'Hoover Mon 18 Jan')).toBeVisible();
  await page.reload();
  await expect(checkbox(page, 'Hide completed')).toBeChecked();
});

test('tasks can be searched and filtered', async ({ device, family: { admin, member } }) => {
  await admin.post('tasks', { title: 'Book the café', dueAt: '2027-01-01', assignees: [admin.id] });
  await admin.post('tasks', { title: 'Wash the car', dueAt: '2027-01-09', assignees: [member.id] });
  const page = await device(admin);
  await openTab(page, 'Tasks');
  const shown = row(page, / the ca/);
  await field(page, 'Search tasks').fill('CAFE');
  await expect(shown).toHaveText([/café/]);
  await field(page, 'Search tasks').fill('zebra');
  await expect(heading(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Clear search').click();
  for (const [choice, title] of [
    ['Ben', /car/],
    ['Overdue', /café/],
    ['Next 7 days', /car/],
  ] as const) {
    await button(page, 'Filter tasks').click();
    await radio(sheet(page), choice).click();
    await button(page, 'Show tasks').click();
    await expect(shown).toHaveText([title]);
    await button(page, 'Clear filters').click();
  }
});

test('the editor shows an error under its field, asks before losing text, and saves once', async ({
  device,
  family,
}) => {
  const page = await device(family.admin);
  await openTab(page, 'Tasks');
  await button(page, 'Add task').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Give the task a title.');
  await field(page, 'Title').fill('Dust');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await field(page, 'Title').focus();
  await Promise.all([page.keyboard.press('Enter'), page.keyboard.press('Enter')]);
  await expect(row(page, 'Dust')).toHaveCount(1);
});

test('a repeating task can be skipped, and a deleted one put back', async ({ device, family }) => {
  await family.admin.post('tasks', { title: 'Bins', dueAt: '2027-01-07', rrule: 'FREQ=DAILY' });
  const page = await device(family.admin);
  await openTab(page, 'Tasks');
  await row(page, 'Bins Today').click();
  await button(page, 'Skip this time').click();
  await row(page, 'Bins Tomorrow').click();
  await button(page, 'Delete task').click();
  await expect(heading(page, 'No tasks yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(row(page, 'Bins Tomorrow')).toBeVisible();
});

test('a long list still draws only what is near the screen after its rows have moved', async ({
  device,
  family,
  server,
}) => {
  const dues = Array.from({ length: 150 }, (_, index) => isoInstant(server.clock.now() + (index - 10) * 5 * HOUR));
  await Promise.all(dues.map((dueAt, index) => family.admin.post('tasks', { title: `Chore ${index}`, dueAt })));
  const page = await device(family.admin);
  await page.goto('/tasks');
  const ticks = page.getByRole('checkbox', { name: /^Chore/ });
  const drawn: number[] = [];
  async function watch() {
    for (let batch = 0; batch < 15; batch += 1) drawn.push(await page.clock.runFor(60).then(() => ticks.count()));
  }
  await ticks.nth(10).waitFor();
  await watch();
  await ticks.first().click();
  for (const height of [800, 760, 720]) await page.setViewportSize({ width: 390, height }).then(watch);
  expect(Math.max(...drawn)).toBeLessThan(25);
});
