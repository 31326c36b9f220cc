import type { Page } from '@playwright/test';
import { addItem, button, field, offlineBanner, row, words } from '../controls';
import type { Stop } from './stop';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

const FLAWED_CALENDAR = `BEGIN:VCALENDAR
X-WR-CALNAME:Allotment society
BEGIN:VEVENT
UID:swap
SUMMARY:Seed swap
DTSTART:soon
END:VEVENT
BEGIN:VEVENT
UID:dig
SUMMARY:Digging day
DTSTART:20270206T100000
END:VEVENT
END:VCALENDAR`;

async function chooseFlawedCalendar(page: Page) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), row(page, 'Choose a file').click()]);
  await chooser.setFiles({ name: 'allotment.ics', mimeType: 'text/calendar', buffer: Buffer.from(FLAWED_CALENDAR) });
  await row(page, 'allotment.ics').waitFor();
}

/** The next stop loads a page, and is online again. */
async function shopOffline(page: Page) {
  let isCutOff = true;
  page.once('load', () => (isCutOff = false));
  await page.route('**/households/**', (route) => (isCutOff ? route.abort() : route.continue()));
  await addItem(page, 'Candles');
  await offlineBanner(page).waitFor();
}

async function haveItemRefused(page: Page) {
  const json = { error: { code: 'forbidden', message: 'You can’t change the shopping list any more.' } };
  await page.route('**/shopping-items', (route) => route.fulfill({ status: 403, json }), { times: 1 });
  await addItem(page, 'Birthday candles');
  await words(page, json.error.message).waitFor();
}

export const TROUBLE_STOPS: Stop[] = [
  ['trouble-form', '/tasks/new', /^Save$/],
  ['trouble-discard', '/tasks', 'Add task', (page) => field(page, 'Title').fill('Sweep up'), /^Back$/],
  ['trouble-discard-in-sheet', '/chat', 'New poll', (page) => field(page, 'Question').fill('Tea?'), /^Close$/],
  ['trouble-half-date', '/tasks/new', (page) => field(page, 'Due').pressSequentially('0202'), /^Save$/],
  ['trouble-no-matches', '/tasks', (page) => field(page, 'Search tasks').fill('zebra')],
  ['trouble-gone', `/pets/${MISSING_ID}`],
  ['trouble-skipped', '/calendar/imports', 'Import a file', chooseFlawedCalendar, /^Import$/, 'See why'],
  ['trouble-imported', '/calendar/imports'],
  ['trouble-undo', '/shopping', /^Apples/, /^(Remove|Delete)/, (page) => button(page, 'Undo').waitFor()],
  ['trouble-warning', '/shopping', haveItemRefused],
  ['trouble-refused', '/more', 'Unsent changes', 'Birthday candles'],
  ['trouble-offline', '/shopping', shopOffline],
  ['trouble-unsent', '/shopping', shopOffline, /^Offline/, (page) => words(page, 'Waiting to send').waitFor()],
];
