import { binsSection } from '../screens/bins';
import { calendarSection } from '../screens/calendar';
import { cardsSection } from '../screens/cards';
import { chatSection } from '../screens/chat';
import { homeSection } from '../screens/home';
import { medicationSection } from '../screens/medication';
import { moreSection } from '../screens/more';
import { notesSection } from '../screens/notes';
import { parcelsSection } from '../screens/parcels';
import { petsSection } from '../screens/pets';
import { recipesSection } from '../screens/recipes';
import { shoppingSection } from '../screens/shopping';
import { tasksSection } from '../screens/tasks';
import type { Section } from './section';

/** In the menu's default order. */
export const SECTIONS: readonly Section[] = [
  homeSection,
  tasksSection,
  shoppingSection,
  calendarSection,
  chatSection,
  notesSection,
  medicationSection,
  cardsSection,
  binsSection,
  parcelsSection,
  petsSection,
  recipesSection,
  moreSection,
];
