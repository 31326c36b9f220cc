import type { Section } from '../../navigation/section';

declare module '../../navigation/section' {
  interface RouteParams {
    Recipes: undefined;
  }
}

export const recipesSection: Section = {
  module: 'recipes',
  title: 'Recipes',
  icon: 'restaurant',
  pages: [{ name: 'Recipes', path: 'recipes', page: () => () => null }],
};
