import { BIN_DEFAULTS } from '@porchlight/domain/bins/binType';
import { blend, contrast } from './colourMaths';
import type { NamedColour } from './palette';

/** The colours that real bins and lids come in. They stay the same in the dark, as the bins do. */
export const BIN_COLOURS: NamedColour[] = [
  { name: 'Grey', value: BIN_DEFAULTS.colour },
  { name: 'Blue', value: '#1D5FA8' },
  { name: 'Green', value: '#44700C' },
  { name: 'Brown', value: '#7C4A21' },
  { name: 'Black', value: '#1F2328' },
  { name: 'Red', value: '#B91C1C' },
  { name: 'Yellow', value: '#F5C518' },
  { name: 'Orange', value: '#C2500A' },
  { name: 'Purple', value: '#5B3FA8' },
];

const [WHITE, BLACK] = ['#FFFFFF', '#000000'];

/** For drawing on a bin's colour, whatever it is: an ink that reads on it, and a panel that it reads even better on. */
export function paintOf(colour: string): { ink: string; panel: string } {
  return contrast(WHITE, colour) >= 4.5
    ? { ink: WHITE, panel: blend(BLACK, colour, 0.22) }
    : { ink: BLACK, panel: blend(WHITE, colour, 0.4) };
}
