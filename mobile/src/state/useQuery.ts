import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { FieldBinding } from './useForm';

/** What to search for, and the binding for its field. The first key counts at once, and a quick burst only at its end. */
export function useQuery(): [query: string, field: FieldBinding<string>] {
  const [value, onChange] = useState('');
  const [query] = useDebounce(value.trim(), 40, { leading: true });
  return [value === '' ? '' : query, { value, onChange }];
}
