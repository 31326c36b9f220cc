import type { Page } from '@playwright/test';
import { field } from '../controls';
import type { Stop } from './stop';

const drawn = (page: Page) => page.getByRole('img', { name: / for / }).waitFor();

/** The viewfinder stays up for as long as the browser's question about the camera is unanswered. */
const leaveCameraUnanswered = (page: Page) =>
  page.evaluate('navigator.mediaDevices.getUserMedia = () => new Promise(() => {}); null');

export const CARDS_STOPS: Stop[] = [
  ['cards', '/cards'],
  ['card', '/cards', 'Harvest Foods', drawn],
  ['card-square', '/cards', 'Kiln Coffee', drawn],
  ['card-scan', '/cards', leaveCameraUnanswered, 'Add card'],
  ['card-new', '/cards/new', (page) => field(page, 'Card number').fill('9638 5074'), drawn],
  ['card-editor', '/cards', 'Brookfield Library', 'Edit card', drawn],
  ['card-format', '/cards', 'Harvest Foods', 'Edit card', /^Format/],
  ['card-delete', '/cards', 'Harvest Foods', 'Edit card', 'Delete card'],
  ['cards-for-store', '/cards/for?store=Hardware%20Barn'],
  ['cards-in-shopping', '/shopping', /^Category$/],
];
