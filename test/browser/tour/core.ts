import { SAMPLE_CALENDAR_ADDRESS } from '../../../dev/sampleCalendar';
import { field, heading } from '../controls';
import type { Stop } from './stop';

export const CORE_STOPS: Stop[] = [
  ['home', '/'],
  ['tasks', '/tasks'],
  ['shopping', '/shopping', (page) => field(page, 'Add an item').fill('2 m')],
  ['calendar-month', '/calendar', /^Month$/],
  ['calendar-week', '/calendar', /^Week$/],
  ['calendar-day', '/calendar', /^Day$/],
  ['task-editor', '/tasks', 'Pack the PE kit'],
  ['task-repeat', '/tasks', 'Pack the PE kit', /^Repeat/],
  ['task-reminder', '/tasks/new', /^Reminder/],
  ['tasks-filter', '/tasks', 'Filter tasks'],
  ['tasks-pending', '/tasks?show=pending'],
  ['shopping-item', '/shopping', /^Apples/],
  ['shopping-favourites', '/shopping', 'Favourites'],
  ['event-editor', '/calendar/events/new'],
  ['event-delete', '/', 'Judo', 'Delete event'],
  ['calendar-settings', '/calendar/settings'],
  ['import-help', '/calendar/imports', 'Where do I find'],
  ['import-file', '/calendar/imports/new?from=file'],
  ['import-address', '/calendar/imports/new'],
  [
    'import-done',
    '/calendar/imports',
    'Add calendar',
    (page) => page.getByLabel('Secret address').fill(SAMPLE_CALENDAR_ADDRESS),
    /^Import$/,
    (page) => heading(page, 'Brookfield School').waitFor(),
  ],
  ['import-options', '/calendar/imports', 'Options'],
  ['import-event', '/calendar?day=2027-01-18', /^Month$/, 'Parents’ evening'],
  ['more', '/more'],
  ['households', '/switch'],
  ['households-join', '/switch', 'Join a household'],
  ['unsent', '/unsent'],
];
