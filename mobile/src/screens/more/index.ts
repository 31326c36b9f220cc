import type { Section } from '../../navigation/section';
import { ChangesPage } from '../changes/ChangesPage';
import { HouseholdsPage } from '../households/HouseholdsPage';
import { MembersPage } from '../members/MembersPage';
import { MorePage } from './MorePage';

declare module '../../navigation/section' {
  interface RouteParams {
    More: undefined;
    Members: undefined;
    Households: undefined;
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
    { name: 'Households', path: 'switch', page: () => HouseholdsPage },
    { name: 'Changes', path: 'unsent', page: () => ChangesPage, coversTabs: true },
  ],
};
