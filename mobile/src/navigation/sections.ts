import { calendarSection } from '../screens/calendar';
import { homeSection } from '../screens/home';
import { moreSection } from '../screens/more';
import { shoppingSection } from '../screens/shopping';
import { tasksSection } from '../screens/tasks';
import type { Section } from './section';
import { chatSection } from '../screens/chat';
import { notesSection } from '../screens/notes';
import { medicationSection } from '../screens/medication';
import { cardsSection } from '../screens/cards';
import { binsSection } from '../screens/bins';
import { parcelsSection } from '../screens/parcels';
import { petsSection } from '../screens/pets';
import { recipesSection } from '../screens/recipes';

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
