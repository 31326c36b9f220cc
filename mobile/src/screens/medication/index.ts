import type { Section } from '../../navigation/section';

declare module '../../navigation/section' {
  interface RouteParams {
    Medication: undefined;
  }
}

export const medicationSection: Section = {
  module: 'medication',
  title: 'Medication',
  icon: 'medkit',
  pages: [{ name: 'Medication', path: 'medication', page: () => () => null }],
};
