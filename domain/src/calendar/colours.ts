import * as field from '../core/fields';

export const BIRTHDAY_COLOUR = '#A21CAF';
export const DEFAULT_EVENT_COLOUR = '#0369A1';

export const eventColour = field.colour.refine(
  (colour) => colour !== BIRTHDAY_COLOUR,
  'That colour is kept for birthdays.',
);
