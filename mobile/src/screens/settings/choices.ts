import type { Prefs } from '@porchlight/domain/account/profile';
import type { Option } from '../../components/Segments';

export const THEMES: Option<Prefs['theme']>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

export const FONTS: Option<Prefs['font']>[] = [
  { value: 'rounded', label: 'Rounded' },
  { value: 'system', label: 'System' },
  { value: 'legible', label: 'Easy to read' },
  { value: 'serif', label: 'Serif' },
];

export const TEXT_SIZES: Option<Prefs['fontScale']>[] = [
  { value: 0.9, label: 'Small' },
  { value: 1, label: 'Default' },
  { value: 1.2, label: 'Large' },
  { value: 1.4, label: 'Largest' },
];
