import type { Section } from '../../navigation/section';
import { LazyFavouritesSheet } from './lazyParts';
import { ShoppingPage } from './ShoppingPage';
import { useShoppingSummary } from './useShoppingSummary';

declare module '../../navigation/section' {
  interface RouteParams {
    Shopping: undefined;
  }
}

export const shoppingSection: Section = {
  module: 'shopping',
  title: 'Shopping',
  icon: 'cart',
  pages: [{ name: 'Shopping', path: 'shopping', page: () => ShoppingPage }],
  useSummary: useShoppingSummary,
  preloads: () => [LazyFavouritesSheet],
};
