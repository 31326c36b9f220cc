import { shorten } from '@porchlight/domain/core/text';

const LONGEST = 24;

/** A name as it goes into a sentence, where a long one would push out the words after it. */
export function briefly(name: string): string {
  return shorten(name, LONGEST);
}
