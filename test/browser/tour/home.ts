import type { Page } from '@playwright/test';
import { START } from '../../support/clock';
import { button, checkbox } from '../controls';
import type { Stop } from './stop';

/** Puts the clock back afterwards, for the stops that follow. */
async function ringReminders(page: Page) {
  await page.clock.fastForward('07:10:00');
  await page
    .getByRole('alert')
    .first()
    .waitFor()
    .finally(() => page.clock.setSystemTime(START));
}

async function refuseNotifications(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(Notification, 'permission', { value: 'denied' });
    dispatchEvent(new Event('online'));
  });
  await button(page, 'Hide this warning').waitFor();
}

export const HOME_STOPS: Stop[] = [
  ['home-refused', '/', refuseNotifications],
  ['home-refused-help', '/', refuseNotifications, 'Turn on'],
  ['home-reminders', '/', ringReminders],
  ['home-dose', '/', /^Folic acid/],
  ['home-notices', '/', /^Notices/],
  ['home-notices-clear', '/notices', 'Clear all'],
  ['home-tiles', '/', 'Arrange tiles'],
  ['home-notifications', '/notices', 'Notification settings'],
  [
    'home-event-reminded',
    '/calendar/events/new',
    /^Reminders/,
    (page) => checkbox(page, '1 hour before').click(),
    'Done',
  ],
];
