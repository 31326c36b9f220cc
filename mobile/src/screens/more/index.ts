import type { Section } from '../../navigation/section';
import { ChangesPage } from '../changes/ChangesPage';
import { HouseholdSettingsPage } from '../households/HouseholdSettingsPage';
import { HouseholdsPage } from '../households/HouseholdsPage';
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
    { name: 'Members', path: 'members', title: 'Members', page: () => MembersPage },
    { name: 'Member', path: 'members/:id', title: 'Members', page: () => MemberPage },
    // Above the tabs, so that Back returns to Home or to More, whichever led here.
    { name: 'Households', path: 'switch', title: 'Your households', page: () => HouseholdsPage, coversTabs: true },
    { name: 'HouseholdSettings', path: 'household', title: 'Settings', page: () => HouseholdSettingsPage },
    { name: 'TimeZone', path: 'household/time-zone', title: 'Settings', page: () => TimeZonePage },
    { name: 'Settings', path: 'settings', title: 'Settings', page: () => SettingsPage },
    { name: 'Appearance', path: 'settings/appearance', title: 'Appearance', page: () => AppearancePage },
    { name: 'MenuOrder', path: 'settings/menu', title: 'Menu order', page: () => MenuOrderPage },
    { name: 'Account', path: 'settings/account', title: 'Account', page: () => AccountPage },
    { name: 'Changes', path: 'unsent', title: 'Unsent changes', page: () => ChangesPage, coversTabs: true },
  ],
  preloads: () => [LazyZoneList],
};
