import type { Page } from '@playwright/test';
import { words } from '../controls';
import type { Stop } from './stop';

/** From a medication's own page, to where a button on its reminder leads. */
const answerReminder = (time: string) => async (page: Page) => {
  await page.waitForURL(/medication\/[\w-]{36}/);
  const id = page.url().slice(-36);
  await page.goto(`/medication/dose?medicationId=${id}&scheduledAt=2027-01-07T${time}:00.000Z&answer=taken`);
  await words(page, /logged as/i).waitFor();
};

async function flyToNewYork(page: Page) {
  await page.evaluate(() => {
    const { DateTimeFormat } = Intl;
    Intl.DateTimeFormat = function (locale, options) {
      return new DateTimeFormat(locale, { timeZone: 'America/New_York', ...options });
    } as typeof DateTimeFormat;
    dispatchEvent(new Event('online'));
  });
  await words(page, 'Keep London time').waitFor();
}

export const MEDICATION_STOPS: Stop[] = [
  ['medication', '/medication'],
  ['medication-history', '/medication', 'History'],
  ['medication-correct', '/medication', 'History', /Metformin.*missed/],
  ['medication-details', '/medication', /^Metformin.* \d+ left/],
  ['medication-editor', '/medication', /^Metformin.* \d+ left/, 'Edit medication'],
  ['medication-refill', '/medication', 'Refill Metformin'],
  ['medication-stopped', '/medication', 'Cetirizine'],
  ['medication-delete', '/medication', /^Metformin.* \d+ left/, 'Edit medication', 'Delete medication'],
  ['medication-new', '/medication/new'],
  ['medication-report', '/medication/report'],
  ['medication-nothing-due', '/medication/dose'],
  ['medication-already-logged', '/medication', /^Metformin.* \d+ left/, answerReminder('07:30')],
  ['medication-answered', '/medication', /^Folic acid.* \d+ left/, answerReminder('12:30')],
  ['medication-zone', '/medication', flyToNewYork],
];
