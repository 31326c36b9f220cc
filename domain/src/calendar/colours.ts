import * as field from '../core/fields';

export const BIRTHDAY_COLOUR = '#A21CAF';
export const NAMED_EVENT_COLOURS = {
  Blue: '#0369A1',
  Jade: '#047857',
  Moss: '#44700C',
  Amber: '#8F5606',
  Orange: '#B93C0B',
  Rose: '#BE185D',
  Violet: '#6D28D9',
};
export const DEFAULT_EVENT_COLOUR = NAMED_EVENT_COLOURS.Blue;

/** For a new calendar, so that it stands apart from ordinary events and from the calendars that its owner sees. */
export function unusedFeedColour(feeds: readonly { colour: string }[]): string {
  const taken = [DEFAULT_EVENT_COLOUR, ...feeds.map(({ colour }) => colour)];
  return Object.values(NAMED_EVENT_COLOURS).find((colour) => !taken.includes(colour)) ?? DEFAULT_EVENT_COLOUR;
}

export const eventColour = field.colour.refine(
  (colour) => colour !== BIRTHDAY_COLOUR,
  'That colour is kept for birthdays.',
);
