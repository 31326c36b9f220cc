import type { Grouping } from '@porchlight/domain/shopping/item';
import type { Option } from '../../components/Segments';

export const GROUPINGS: Option<Grouping>[] = [
  { value: 'store', label: 'Store' },
  { value: 'category', label: 'Category' },
  { value: 'room', label: 'Room' },
];

/** The heading for the items that have none. */
export const UNLABELLED: Record<Grouping, string> = { store: 'Any store', category: 'Other', room: 'No room' };
