import { typedNumber } from '../src/core/numbers';

it.each([
  ['4,5', 4.5],
  [' .5 ', 0.5],
  ['1 000', 1000],
  ['１２', 12],
  ['', NaN],
  ['4 5', NaN],
  ['1e3', NaN],
  ['1,2,3', NaN],
])('reads the typed number “%s” as %d', (typed, value) => expect(typedNumber(typed)).toBe(value));
