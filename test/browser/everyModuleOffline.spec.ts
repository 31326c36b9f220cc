import type { Page } from '@playwright/test';
import { MODULES, type ModuleName } from '@porchlight/domain/core/modules';
import { addItem, button, field, goOffline, goOnline, heading, openTab, radio, row, sheet, words } from './controls';
import { expect, test } from './fixtures';

/** How a person works a module. Each step starts and ends on the page that `open` leads to. */
interface Handling {
  open(page: Page): Promise<void>;
  create(page: Page, name: string): Promise<void>;
  rename(page: Page, name: string, to: string): Promise<void>;
  remove(page: Page, name: string): Promise<void>;
  /** What a device shows in the end, where that isn't a list holding only the renamed record. */
  check?(page: Page): Promise<void>;
}

const [DOOMED, DRAFT, KEPT] = ['Doomed', 'Draft', 'Kept'];
const ANY_OF_THEM = new RegExp(`${DOOMED}|${DRAFT}|${KEPT}`);

async function press(page: Page, ...labels: string[]) {
  for (const label of labels) await button(page, label).click();
}

async function save(page: Page, values: Record<string, string>, label = 'Save') {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
  await press(page, label);
  await button(page, label).waitFor({ state: 'hidden' });
}

const inTab = (title: string) => (page: Page) => openTab(page, title);
const underMore = (title: string) => async (page: Page) => {
  await (page.url().endsWith('/chat') ? button(page, 'Back').click() : openTab(page, 'More'));
  await row(page, new RegExp(`^${title}`)).click();
};

interface Editor {
  noun: string;
  nameField: string;
  /** What else a new one needs. */
  needs?: Record<string, string>;
  /** A row leads to the record's own page, and the editor opens from there. */
  hasPage?: boolean;
  asksFirst?: boolean;
}

function withEditor(open: Handling['open'], { noun, nameField, needs, hasPage, asksFirst }: Editor): Handling {
  async function edit(page: Page, name: string) {
    await row(page, name).last().click();
    if (hasPage) await press(page, `Edit ${noun}`);
  }
  return {
    open,
    create: (page, name) => press(page, `Add ${noun}`).then(() => save(page, { [nameField]: name, ...needs })),
    async rename(page, name, to) {
      await edit(page, name);
      await save(page, { [nameField]: to });
      if (hasPage) await press(page, 'Back');
    },
    async remove(page, name) {
      await edit(page, name);
      await press(page, `Delete ${noun}`, ...(asksFirst ? ['Delete'] : []));
    },
  };
}

const withPage = (title: string, noun: string, nameField: string, needs?: Editor['needs']) =>
  withEditor(underMore(title), { noun, nameField, needs, hasPage: true, asksFirst: true });

const shopping: Handling = {
  open: inTab('Shopping'),
  create: addItem,
  rename: (page, name, to) => press(page, name).then(() => save(page, { Name: to })),
  remove: (page, name) => press(page, name, 'Remove from the list'),
};

const mood: Handling = {
  open: inTab('Home'),
  async create(page, note) {
    await press(page, 'Share your mood');
    await radio(page, 'Good').click();
    await save(page, { Note: note });
  },
  rename: (page, _note, to) => press(page, 'Your mood: Good').then(() => save(page, { Note: to })),
  remove: (page) => press(page, 'Your mood: Good', 'Remove my mood'),
  async check(page) {
    await press(page, 'Your mood: Good');
    await expect(field(page, 'Note')).toHaveValue(KEPT);
    await press(page, 'Close');
  },
};

const chat: Handling = {
  open: underMore('Chat'),
  create: (page, text) => field(page, 'Message').pressSequentially(`${text}\n`),
  // A message's words can't be changed, but its reactions can.
  async rename(page, text) {
    await row(page, `Options for “${text}`).click();
    await sheet(page).getByRole('checkbox', { name: '👍' }).click();
  },
  async remove(page, text) {
    await row(page, `Options for “${text}`).click();
    await press(page, 'Delete', 'Delete for everyone');
  },
  async check(page) {
    await expect(page.getByRole('article').filter({ hasText: DRAFT })).toContainText('👍');
    await expect(page.getByRole('article').filter({ hasNotText: DRAFT })).toContainText('Message deleted');
  },
};

const notes: Handling = {
  open: underMore('Notes'),
  async create(page, name) {
    await press(page, 'Add group');
    await field(page, 'Name').pressSequentially(`${name}\n`);
    await heading(page, name).waitFor();
    await press(page, 'Add note');
    await save(page, { Title: 'Wi-Fi' }, 'Start writing');
    await save(page, { Note: `${name} words` }, 'Done');
    await press(page, 'Back');
  },
  async rename(page, name, to) {
    await row(page, name).first().click();
    await row(page, 'Wi-Fi').click();
    await save(page, { Note: `${to} words` }, 'Done');
    await press(page, 'Edit group');
    await save(page, { Name: to });
    await press(page, 'Back');
  },
  async remove(page, name) {
    await row(page, name).first().click();
    await row(page, 'Wi-Fi').click();
    await press(page, 'Note options', 'Delete note', 'Delete', 'Edit group', 'Delete group', 'Delete');
  },
  async check(page) {
    await expect(row(page, new RegExp(`${DOOMED}|${DRAFT}`))).toHaveCount(0);
    await row(page, KEPT).first().click();
    await expect(row(page, 'Wi-Fi')).toContainText(`${KEPT} words`);
    await press(page, 'Back');
  },
};

const card = withPage('Loyalty cards', 'card', 'Store', { 'Card number': '9638 5074' });
const cards: Handling = {
  ...card,
  async create(page, name) {
    await card.create(page, name);
    await expect(page.getByRole('img', { name: 'EAN-8 for 96385074' })).toBeVisible();
    await press(page, 'Back');
  },
};

const bin = withEditor(underMore('Bins'), { noun: 'bin', nameField: 'Name', asksFirst: true });
const amongBins =
  (step: (page: Page, ...names: string[]) => Promise<void>) =>
  async (page: Page, ...names: string[]) => {
    await press(page, 'Edit bins');
    await step(page, ...names);
    await bin.open(page);
  };
const bins: Handling = {
  ...bin,
  rename: amongBins(bin.rename),
  remove: amongBins(bin.remove),
  check: amongBins(listsOnlyTheKeptOne),
};

const HANDLINGS: Record<ModuleName, Handling> = {
  tasks: withEditor(inTab('Tasks'), { noun: 'task', nameField: 'Title' }),
  shopping,
  calendar: withEditor(inTab('Calendar'), { noun: 'event', nameField: 'Title' }),
  mood,
  chat,
  notes,
  medication: withPage('Medication', 'medication', 'Name', { Stock: '30' }),
  cards,
  bins,
  parcels: withPage('Parcels', 'parcel', 'Label', { 'Tracking number': 'RB123456785GB' }),
  pets: withPage('Pets', 'pet', 'Name'),
  recipes: withPage('Recipes', 'recipe', 'Title', { 'Add an ingredient': '200 g flour' }),
};

async function listsOnlyTheKeptOne(page: Page) {
  await expect(words(page, KEPT).first()).toBeVisible();
  await expect(words(page, ANY_OF_THEM).filter({ hasNotText: KEPT })).toHaveCount(0);
}

async function checkEveryModule(page: Page, where: string) {
  for (const name of MODULES) {
    const { open, check = listsOnlyTheKeptOne } = HANDLINGS[name];
    await test.step(`${name} ${where}`, () => open(page).then(() => check(page)));
  }
}

test('what is created, edited and deleted offline in every module outlasts a restart and reaches a second device', async ({
  device,
  family,
}) => {
  test.slow();
  // Both are one person's, since nobody else may see their medication.
  const [page, other] = [await device(family.admin, { serviceWorkers: 'allow' }), await device(family.admin)];
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  await goOffline(page);
  for (const name of MODULES) {
    const { open, create, rename, remove } = HANDLINGS[name];
    await test.step(`${name} offline`, async () => {
      await open(page);
      await create(page, DOOMED);
      await remove(page, DOOMED);
      await create(page, DRAFT);
      await rename(page, DRAFT, KEPT);
    });
  }
  await page.reload();
  await checkEveryModule(page, 'after a restart offline');
  await openTab(page, 'More');
  await expect(row(page, 'Unsent changes')).toBeVisible();
  expect(await family.admin.list('tasks')).toEqual([]);

  await goOnline(page);
  await expect(row(page, 'Unsent changes')).toBeHidden();
  await checkEveryModule(other, 'on the second device');
});
