import { entryOf } from './lists';

/** For comparing what people type: no case, accents or stray spaces. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** A test of folded text for every word of the query, in any order. */
export function searchFor(query: string): (folded: string) => boolean {
  const words = fold(query).split(' ');
  return (folded) => words.every((word) => folded.includes(word));
}

/** Counts as PostgreSQL does, so an emoji is one character and not two. */
export function fitsIn(text: string, max: number): boolean {
  return text.length <= max || (text.length <= max * 2 && [...text].length <= max);
}

export function shorten(text: string, max: number): string {
  if (fitsIn(text, max)) return text;
  const kept = [...text.slice(0, max * 2)].slice(0, max - 1).join('');
  return `${kept.trimEnd()}…`;
}

/** "2,000". Intl is slow, and has nothing to add below a thousand. */
export function inFigures(count: number): string {
  return count < 1000 ? String(count) : count.toLocaleString('en-GB');
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${inFigures(count)} ${count === 1 ? one : many}`;
}

/** "a", "a and b", "a, b and c". */
export function listed(parts: readonly string[]): string {
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Orders by code unit: right for ISO dates and ids, and the same on every device. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

const foldedNames = new WeakMap<object, string>();

export function foldedName(named: { name: string }): string {
  return entryOf(foldedNames, named, () => fold(named.name));
}

export function byName(a: { name: string }, b: { name: string }): number {
  return compareText(foldedName(a), foldedName(b));
}
