import type { Section } from '../../navigation/section';
import { ChangesPage } from '../changes/ChangesPage';
import { HouseholdsPage } from '../households/HouseholdsPage';
import { HouseholdSettingsPage } from '../households/HouseholdSettingsPage';
import { LazyZoneList } from '../households/lazyParts';
import { TimeZonePage } from '../households/TimeZonePage';
import { MemberPage } from '../members/MemberPage';
import { MembersPage } from '../members/MembersPage';
import { AccountPage } from '../settings/AccountPage';
import { AppearancePage } from '../settings/AppearancePage';
import { MenuOrderPage } from '../settings/MenuOrderPage';
import { SettingsPage } from '../settings/SettingsPage';
import { MorePage } from './MorePage';

declare module '../../navigation/section' {
  interface RouteParams {
    More: undefined;
    Members: undefined;
    Member: { id: string };
    Households: undefined;
    HouseholdSettings: undefined;
    TimeZone: undefined;
    Settings: undefined;
    Appearance: undefined;
    MenuOrder: undefined;
    Account: undefined;
    Changes: undefined;
  }
}

export const moreSection: Section = {
  module: null,
  title: 'More',
  icon: 'grid',
  pages: [
    { name: 'More', path: 'more', page: () => MorePage },
    { name: 'Members', path: 'members', page: () => MembersPage },
    { name: 'Member', path: 'members/:id', page: () => MemberPage },
    { name: 'Households', path: 'switch', page: () => HouseholdsPage },
    { name: 'HouseholdSettings', path: 'household', page: () => HouseholdSettingsPage },
    { name: 'TimeZone', path: 'household/time-zone', page: () => TimeZonePage },
    { name: 'Settings', path: 'settings', page: () => SettingsPage },
    { name: 'Appearance', path: 'settings/appearance', page: () => AppearancePage },
    { name: 'MenuOrder', path: 'settings/menu', page: () => MenuOrderPage },
    { name: 'Account', path: 'settings/account', page: () => AccountPage },
    { name: 'Changes', path: 'unsent', page: () => ChangesPage, coversTabs: true },
  ],
  preloads: () => [LazyZoneList],
};
