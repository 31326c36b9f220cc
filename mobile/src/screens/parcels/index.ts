import type { Section } from '../../navigation/section';

declare module '../../navigation/section' {
  interface RouteParams {
    Parcels: undefined;
  }
}

export const parcelsSection: Section = {
  module: 'parcels',
  title: 'Parcels',
  icon: 'cube',
  pages: [{ name: 'Parcels', path: 'parcels', page: () => () => null }],
};
