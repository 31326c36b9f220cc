import type { Section } from '../../navigation/section';
import { EditPetPage, NewPetPage } from './PetEditor';
import { PetPage } from './PetPage';
import { PetsPage } from './PetsPage';
import { usePetSummary } from './usePetSummary';

declare module '../../navigation/section' {
  interface RouteParams {
    Pets: undefined;
    NewPet: undefined;
    Pet: { id: string };
    EditPet: { id: string };
  }
}

export const petsSection: Section = {
  module: 'pets',
  title: 'Pets',
  icon: 'paw',
  pages: [
    { name: 'Pets', path: 'pets', page: () => PetsPage },
    { name: 'NewPet', path: 'pets/new', page: () => NewPetPage, coversTabs: true },
    { name: 'Pet', path: 'pets/:id', page: () => PetPage },
    { name: 'EditPet', path: 'pets/:id/edit', page: () => EditPetPage, coversTabs: true },
  ],
  useSummary: usePetSummary,
};
