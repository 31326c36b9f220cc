/** A reference number without the spaces, invisible marks and wide digits that typing or pasting brings along. */
export function withoutSpaces(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '');
}
