import type { Section } from '../../navigation/section';

declare module '../../navigation/section' {
  interface RouteParams {
    Bins: undefined;
  }
}

export const binsSection: Section = {
  module: 'bins',
  title: 'Bins',
  icon: 'trash',
  pages: [{ name: 'Bins', path: 'bins', page: () => () => null }],
};
