import { field } from '../controls';
import type { Stop } from './stop';

export const DAYS_STOPS: Stop[] = [
  ['days-mood-picker', '/', /your mood/i, /^Good$/],
  ['days-mood-change', '/', /your mood/i, /^Okay$/, /^Save$/, 'Your mood: Okay'],
  ['days-month-moods', '/calendar?day=2027-01-06', /^Month$/],
  ['days-mood-notes', '/calendar?day=2027-01-06', /^Month$/, /^Moods:/],
  ['days-month-holiday', '/calendar?day=2027-12-27', /^Month$/],
  ['days-week-holiday', '/calendar?day=2027-01-01', /^Week$/],
  ['days-day-holiday', '/calendar?day=2027-01-01', /^Day$/],
  ['days-countries', '/calendar/holidays'],
  ['days-regions', '/calendar/holidays', (page) => field(page, 'Search countries').fill('uk'), 'United Kingdom'],
];
