import type { Section } from '../../navigation/section';

declare module '../../navigation/section' {
  interface RouteParams {
    Pets: undefined;
  }
}

export const petsSection: Section = {
  module: 'pets',
  title: 'Pets',
  icon: 'paw',
  pages: [{ name: 'Pets', path: 'pets', page: () => () => null }],
};
