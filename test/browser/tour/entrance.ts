import type { Page } from '@playwright/test';
import { SAMPLE_PASSWORD } from '../../../dev/sample/family';
import { button, field, heading } from '../controls';
import type { Stop } from './stop';

async function signUp(page: Page) {
  await field(page, 'Your name').fill('Marguerite');
  await field(page, 'Email').fill('marguerite@porchlight.test');
  await field(page, 'Password').fill(SAMPLE_PASSWORD);
  await button(page, 'Create account').click();
  await heading(page, 'Welcome, Marguerite').waitFor();
}

/** For someone with no account, in a browser of their own. */
export const ENTRANCE_STOPS: Stop[] = [
  ['sign-in', '/'],
  ['sign-up-errors', '/', 'Create account', 'Create account'],
  ['sign-in-recovery', '/', 'Forgot your password?'],
  ['sign-up-welcome', '/', 'Create account', signUp],
];
