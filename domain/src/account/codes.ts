import { z } from 'zod';

/** For copying by hand. No 0 or O, 1, I or L, 2 or Z, 5 or S, 8 or B, U or V, and no vowel to spell a word. */
export const CODE_ALPHABET = 'CDFGHJKMNPQRTWXY34679';

/** A code in any case, with any spaces or dashes. */
export function typedCode(noun: string, length: number): z.ZodString {
  const wrongShape = `The ${noun} has ${length} letters and numbers.`;
  return z
    .string(`Enter the ${noun}.`)
    .max(100, wrongShape)
    .overwrite((typed) => typed.replace(/[\s\u200b-\u200f\u2010-\u2015-]/g, '').toUpperCase())
    .regex(new RegExp(`^[A-Z0-9]{${length}}$`), wrongShape);
}

/** `K7QM 4XRD` */
export function spacedCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1 ');
}
