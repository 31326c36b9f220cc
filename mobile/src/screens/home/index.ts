import type { Section } from '../../navigation/section';
import { HomePage } from './HomePage';

export const homeSection: Section = {
  module: null,
  title: 'Home',
  icon: 'home',
  pages: [{ name: 'Home', path: '', page: () => HomePage }],
};
