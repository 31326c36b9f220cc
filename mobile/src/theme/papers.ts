import type { Look } from './look';
import { HUES, type NamedColour, type Scheme } from './palette';

/** The colours of notes. `value` is what is stored and picked, and the note is drawn on its pastel. */
export const PAPERS: (NamedColour & Record<Scheme, string>)[] = [
  { name: 'Butter', value: HUES.notes.light.strong, light: '#FAF0CC', dark: '#352D14' },
  { name: 'Sage', value: HUES.bins.light.strong, light: '#E0EDDA', dark: '#223020' },
  { name: 'Sky', value: HUES.chat.light.strong, light: '#DCE9F3', dark: '#1B2C38' },
  { name: 'Peach', value: HUES.calendar.light.strong, light: '#FDE8D0', dark: '#3A2818' },
  { name: 'Lilac', value: HUES.cards.light.strong, light: '#E8E0F2', dark: '#2C253C' },
  { name: 'Rose', value: HUES.medication.light.strong, light: '#FAE1E6', dark: '#3A2129' },
];

export function paperOf({ colour }: { colour: string | null }, { scheme, hues, hueOf }: Look): string {
  if (colour === null) return hues.quiet.tint;
  return PAPERS.find(({ value }) => value === colour)?.[scheme] ?? hueOf(colour).tint;
}
