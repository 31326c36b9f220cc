import type { Section } from '../../navigation/section';
import { CardPage } from './CardPage';
import { CardsPage, StoreCardsPage, useCardSummary } from './CardsPage';
import { EditCardPage } from './EditCardPage';
import { LazyBarcodePicture, LazyCodeCamera } from './lazyParts';
import { NewCardPage } from './NewCardPage';

declare module '../../navigation/section' {
  interface RouteParams {
    Cards: undefined;
    StoreCards: { store?: string };
    NewCard: { store?: string } | undefined;
    Card: { id: string };
    EditCard: { id: string };
  }
}

export const cardsSection: Section = {
  module: 'cards',
  title: 'Loyalty cards',
  shortTitle: 'Cards',
  icon: 'card',
  pages: [
    { name: 'Cards', path: 'cards', page: () => CardsPage },
    { name: 'StoreCards', path: 'cards/for', page: () => StoreCardsPage, coversTabs: true },
    { name: 'NewCard', path: 'cards/new', page: () => NewCardPage, coversTabs: true },
    { name: 'Card', path: 'cards/:id', page: () => CardPage, coversTabs: true },
    { name: 'EditCard', path: 'cards/:id/edit', page: () => EditCardPage, coversTabs: true },
  ],
  useSummary: useCardSummary,
  preloads: () => [LazyBarcodePicture, LazyCodeCamera],
};
