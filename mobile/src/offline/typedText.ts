import { shorten } from '@porchlight/domain/core/text';

/** The fields that hold a person's own words, the most telling first. */
// prettier-ignore
const WORDY_FIELDS = [
  'title', 'name', 'question', 'label', 'text', 'store', 'displayName', 'body', 'notes', 'note', 'location', 'qty', 'category', 'room',
  'dose', 'species', 'code', 'trackingNo', 'options', 'items', 'ingredients', 'steps', 'changes',
];

/** The words typed into a record or a change, in reading order. */
export function typedText(value: unknown): string[] {
  if (typeof value === 'string') return value.trim() ? [value] : [];
  if (Array.isArray(value)) return value.flatMap(typedText);
  return value instanceof Object ? WORDY_FIELDS.flatMap((field) => typedText(Reflect.get(value, field))) : [];
}

export function labelOf(record: unknown): string {
  return shorten(typedText(record)[0] ?? '', 60);
}
