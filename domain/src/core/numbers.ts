/** A number as people type one: `4,5`, `.5` and `1 000`. NaN for anything else, which a schema then refuses. */
export function typedNumber(typed: string): number {
  const plain = typed
    .normalize('NFKC')
    .trim()
    .replace(/ (?=\d{3}(\D|$))/g, '')
    .replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}
