import { unique } from '../core/lists';
import { fold } from '../core/text';

const letterOf = (text = '', place = 0): string => [...text][place] ?? '';

/** Ways to find a second letter, the most natural first. */
const SECOND_LETTERS: ((name: string) => string)[] = [
  () => '',
  (name) => letterOf(name, 1).trim(),
  (name) => letterOf(name.split(/\s+/).slice(1).at(-1)).toUpperCase(),
  (name) => letterOf(name, 2).trim(),
  (name) => letterOf(name, 3).trim(),
];

/** One letter for a person, or two where that tells them from others with the same initial. */
export function initialsAmong(names: readonly string[], name: string): string {
  const alike = unique([name, ...names.filter((other) => fold(letterOf(other)) === fold(letterOf(name)))]);
  const secondLetter = SECOND_LETTERS.find((way) => unique(alike.map(way)).length === alike.length);
  return letterOf(name).toUpperCase() + (secondLetter?.(name) ?? '');
}
