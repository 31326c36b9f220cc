import { randomInt } from 'node:crypto';
import { CODE_ALPHABET } from '@porchlight/domain/account/codes';

export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}
