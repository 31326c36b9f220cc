import type { Locator, Page } from '@playwright/test';
import { addSampleHousehold } from '../../dev/sample';
import type { TestServer } from '../support/server';
import { field, heading, row, sheet, words } from './controls';
import { expect, test } from './fixtures';
import { TOUR } from './tour';
import { lengthenNames, PADDINGS } from './tour/longNames';
import { misfitsOn } from './tour/misfits';
import { visit } from './tour/stop';

const SMALLEST_PHONE = { viewport: { width: 320, height: 640 } };
const SMALL_TABLET = { viewport: { width: 700, height: 900 } };
const LAPTOP = { viewport: { width: 1100, height: 760 } };
const LARGEST_TEXT = { prefs: { font: 'serif', fontScale: 1.4 } };

/** The whole tour would take minutes. */
const CROWDED_STOPS = `home tasks shopping calendar-week task-repeat tasks-filter shopping-item event-repeating more
  members settings-household-zone settings-appearance account notes-group medication medication-editor bins
  pet-vaccines recipe cards parcel`.split(/\s+/);

function stopNamed(name: string) {
  const stop = Object.values(TOUR)
    .flat()
    .find(([each]) => each === name);
  if (!stop) throw new Error(`The tour has no stop called ${name}.`);
  return stop;
}

async function longNamedAdmin(server: TestServer, padding = PADDINGS.spaced) {
  const { priya } = await addSampleHousehold(server.origin, server.clock.now(), 'Europe/London');
  await lengthenNames(server.backend.storage, padding);
  return priya;
}

async function misfitsAt(page: Page, stopNames: string[]) {
  const faults: string[] = [];
  for (const name of stopNames) {
    await visit(page, stopNamed(name));
    faults.push(...(await misfitsOn(page)).map((misfit) => `${name}: ${misfit}`));
  }
  return faults;
}

const linesOf = (controls: Locator) =>
  controls.evaluateAll((all) => new Set(all.map((each) => each.getBoundingClientRect().top)).size);

for (const [kind, padding] of Object.entries(PADDINGS)) {
  test(`nothing sticks out or splits a word on the smallest phone, with the largest text and ${kind} long names`, async ({
    device,
    server,
  }) => {
    const admin = await longNamedAdmin(server, padding);
    await admin.ok('PATCH', '/me', LARGEST_TEXT);
    expect(await misfitsAt(await device(admin, SMALLEST_PHONE), CROWDED_STOPS)).toEqual([]);
  });
}

test('a small tablet gives up its columns when the text is too large for them', async ({ device, server }) => {
  const admin = await longNamedAdmin(server);
  await admin.ok('PATCH', '/me', LARGEST_TEXT);
  const page = await device(admin, SMALL_TABLET);
  expect(await misfitsAt(page, ['home', 'calendar-week'])).toEqual([]);
  await expect(words(page, 'Nothing planned').first()).toBeVisible();
});

test('a long name leaves room for the words beside it and after it', async ({ device, server }) => {
  const page = await device(await longNamedAdmin(server));
  await visit(page, stopNamed('shopping-favourites'));
  await words(page, 'On the list').first().waitFor();
  expect(await misfitsOn(page)).toEqual([]);

  await visit(page, stopNamed('bins'));
  await expect(words(page, /^Dan .{1,20}… puts it out tonight$/)).toBeVisible();
  await visit(page, stopNamed('members-role'));
  await expect(heading(page, /^Make Dan .{1,20}… an administrator\?$/)).toBeVisible();
});

test('a long title can be read whole in its editor, and stays one line of text', async ({ device, family }) => {
  const page = await device(family.admin);
  await page.goto('/tasks/new');
  const title = field(page, 'Title');
  await title.fill(`Ring the school\nabout the trip${PADDINGS.spaced}`);
  await expect(title).toHaveValue(`Ring the school about the trip${PADDINGS.spaced}`);
  const hidden = await title.evaluate((box) => [
    box.scrollWidth - box.clientWidth,
    box.scrollHeight - box.clientHeight,
  ]);
  expect(hidden).toEqual([0, 0]);
  await title.press('Enter');
  await expect(title).toBeHidden();
});

test('the colours and the days of the week each keep to one line on the smallest phone', async ({ device, family }) => {
  const page = await device(family.admin, SMALLEST_PHONE);
  await page.goto('/calendar/events/new');
  await expect.poll(() => linesOf(page.getByRole('radiogroup', { name: 'Colour' }).getByRole('radio'))).toBe(1);
  await row(page, /^Repeat/).click();
  await words(sheet(page), 'Weekly').click();
  await expect.poll(() => linesOf(sheet(page).getByRole('checkbox'))).toBe(1);
});

test('every suggestion is within reach of a mouse on a wide screen', async ({ device, family }) => {
  const page = await device(family.admin, LAPTOP);
  await page.goto('/pets/new');
  await expect(page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
});
