import { SAMPLE_PASSWORD } from '../../../dev/sample/family';
import { button, field, row } from '../controls';
import type { Stop } from './stop';

export const SETTINGS_STOPS: Stop[] = [
  ['members', '/members'],
  ['members-invite-child', '/members', 'As a child', (page) => button(page, 'New code').waitFor()],
  ['members-revoke', '/members', 'Revoke'],
  ['members-child', '/members', /^Nell/],
  ['members-role', '/members', /^Dan/, 'Administrator'],
  ['members-remove', '/members', /^Nell/, 'Remove from household'],
  ['members-self', '/members', /\(you\)/],
  ['members-leave', '/members', 'Leave household'],
  ['settings-household', '/household'],
  ['settings-household-name', '/household', /^Name/],
  ['settings-household-zone', '/household', 'Time zone', (page) => page.getByRole('searchbox').waitFor()],
  ['settings-household-delete', '/household', 'Delete household'],
  ['settings', '/settings'],
  ['settings-appearance', '/settings/appearance'],
  ['settings-menu', '/settings/menu'],
  ['account-nudge', '/', (page) => row(page, 'Make a recovery code').scrollIntoViewIfNeeded()],
  ['account', '/settings/account'],
  ['account-name', '/settings/account', /^Name/],
  ['account-password', '/settings/account', 'Password'],
  ['account-delete', '/settings/account', 'Delete my account'],
  ['account-recovery', '/settings/account', 'Recovery code'],
  [
    'account-recovery-code',
    '/settings/account',
    'Recovery code',
    (page) => field(page, 'Your password').fill(SAMPLE_PASSWORD),
    'Make my code',
    (page) => button(page, 'Copy').waitFor(),
  ],
];
