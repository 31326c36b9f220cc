import { compareText, fold } from '../core/text';
import type { LoyaltyCard } from './card';

export const CARD_COLOURS = {
  Green: '#047857',
  Teal: '#0E7490',
  Blue: '#1D5FA8',
  Violet: '#5B3FA8',
  Rose: '#BE185D',
  Plum: '#7A3E48',
  Orange: '#B93C0B',
} as const;

/** The same for "Bell’s Pharmacy", "bells pharmacy" and "BellsPharmacy". */
export function storeKey(store: string): string {
  return fold(store).replace(/[\s'.-]/g, '');
}

function beginsWithWords(name: string, start: string): boolean {
  const words = name.split(/\s+/);
  return words.some((_word, index) => storeKey(words.slice(0, index + 1).join('')) === storeKey(start));
}

/** Those of that name or, failing that, with words added to it or left off: "Greens Club" is a card for "Greens". */
export function cardsForStore(cards: readonly LoyaltyCard[], store: string): LoyaltyCard[] {
  const exact = cards.filter((card) => storeKey(card.store) === storeKey(store));
  if (exact.length > 0) return exact;
  return cards.filter((card) => beginsWithWords(card.store, store) || beginsWithWords(store, card.store));
}

export function byStore(a: LoyaltyCard, b: LoyaltyCard): number {
  return compareText(storeKey(a.store), storeKey(b.store)) || compareText(a.code, b.code);
}

/** The colour that fewest of these cards have, so that a new one stands apart. */
export function freshColour(cards: readonly LoyaltyCard[]): string {
  const uses = (colour: string): number => cards.filter((card) => card.colour === colour).length;
  return Object.values(CARD_COLOURS).reduce((best, colour) => (uses(colour) < uses(best) ? colour : best));
}
