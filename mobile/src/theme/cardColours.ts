import { CARD_COLOURS } from '@porchlight/domain/cards/stores';
import { readableOn } from './colourMaths';
import type { NamedColour } from './palette';

/** A till needs black on white, whatever the theme. */
export const PRINT = { paper: '#FFFFFF', ink: '#000000' } as const;

export const CARD_PALETTE: NamedColour[] = Object.entries(CARD_COLOURS).map(([name, value]) => ({ name, value }));

/** A card keeps its colour in both themes, darkened if white lettering needs it. */
export function cardGround(colour: string): string {
  return readableOn(PRINT.paper, colour, PRINT.ink);
}
