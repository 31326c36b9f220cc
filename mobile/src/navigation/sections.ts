import { calendarSection } from '../screens/calendar';
import { homeSection } from '../screens/home';
import { moreSection } from '../screens/more';
import { shoppingSection } from '../screens/shopping';
import { tasksSection } from '../screens/tasks';
import type { Section } from './section';

/** In the menu's default order. */
// prettier-ignore
export const SECTIONS: readonly Section[] = [
  homeSection,
  tasksSection,
  shoppingSection,
  calendarSection,
  moreSection,
];
