import { checkbox } from '../controls';
import type { Stop } from './stop';

export const HOME_STOPS: Stop[] = [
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
