import { entryOf } from '../core/lists';
import { fold } from '../core/text';

/** Plurals that aren't more of the same: peppers aren't pepper. */
const THINGS_APART = /(^(peppers|sweets)|\b(glasses|greens|shorts))$/;

/** One spelling for a thing and its plural. It is only ever compared: "berry" and "berries" both give "berrie". */
export function thingNamed(name: string): string {
  const folded = fold(name);
  if (THINGS_APART.test(folded)) return folded;
  return folded
    .replace(/(loa|lea|hal)ves$/, '$1f')
    .replace(/([a-z]{2}[a-rt-z])s$/, '$1')
    .replace(/([a-z]{2}(?:ch|sh|ss|x|o))e$/, '$1')
    .replace(/([a-z][^aeiou ])[yi]$/, '$1ie');
}

const things = new WeakMap<object, string>();

export function thingOf(named: { name: string }): string {
  return entryOf(things, named, () => thingNamed(named.name));
}
