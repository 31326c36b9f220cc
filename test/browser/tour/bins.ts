import { field } from '../controls';
import type { Stop } from './stop';

export const BINS_STOPS: Stop[] = [
  ['bins', '/bins'],
  ['bins-move', '/bins', /^Glass.* Fri 15 Jan/],
  ['bins-cancelled', '/bins', 'cancelled'],
  ['bins-list', '/bins/all'],
  ['bins-editor', '/bins/all', /^Paper.* Every/],
  ['bins-new', '/bins/new'],
  ['bins-together', '/bins', 'Move or cancel', (page) => field(page, 'Move to').fill('2027-01-11'), 'Move collection'],
];
