import type { Section } from '../../navigation/section';

declare module '../../navigation/section' {
  interface RouteParams {
    Cards: undefined;
  }
}

export const cardsSection: Section = {
  module: 'cards',
  title: 'Loyalty cards',
  icon: 'card',
  pages: [{ name: 'Cards', path: 'cards', page: () => () => null }],
};
