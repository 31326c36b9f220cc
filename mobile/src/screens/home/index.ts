import type { Section } from '../../navigation/section';
import { AlertSettingsPage } from './AlertSettingsPage';
import { HomePage } from './HomePage';
import { HomeTilesPage } from './HomeTilesPage';
import { NoticesPage } from './NoticesPage';

declare module '../../navigation/section' {
  interface RouteParams {
    Notices: undefined;
    HomeTiles: undefined;
    AlertSettings: undefined;
  }
}

export const homeSection: Section = {
  module: null,
  title: 'Home',
  icon: 'home',
  pages: [
    { name: 'Home', path: '', page: () => HomePage },
    { name: 'Notices', path: 'notices', title: 'Notices', page: () => NoticesPage },
    // Above the tabs, so that Back returns to Settings or to Home, whichever led here.
    { name: 'HomeTiles', path: 'home-tiles', title: 'Home tiles', page: () => HomeTilesPage, coversTabs: true },
    {
      name: 'AlertSettings',
      path: 'notifications',
      title: 'Notifications',
      page: () => AlertSettingsPage,
      coversTabs: true,
    },
  ],
};
