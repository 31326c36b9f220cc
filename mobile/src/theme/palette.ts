import { NAMED_EVENT_COLOURS } from '@porchlight/domain/calendar/colours';

/** A colour for text and marks, and the tint that it reads well on. */
export interface Hue {
  strong: string;
  tint: string;
}

export type Scheme = 'light' | 'dark';

const hue = (light: string, lightTint: string, dark: string, darkTint: string): Record<Scheme, Hue> => ({
  light: { strong: light, tint: lightTint },
  dark: { strong: dark, tint: darkTint },
});

export const GROUNDS = {
  light: {
    page: '#FAF7F2',
    card: '#FFFFFF',
    inset: '#F3EEE6',
    line: '#E7DFD3',
    raised: '#FFFFFF',
    ink: '#27231F',
    soft: '#625A50',
    faint: '#70675C',
    onAccent: '#FFFFFF',
    scrim: '#27231F73',
  },
  dark: {
    page: '#15130F',
    card: '#211E19',
    inset: '#2B2721',
    line: '#3A352D',
    raised: '#453F36',
    ink: '#F5F0E8',
    soft: '#C0B7AA',
    faint: '#9C9386',
    onAccent: '#0F2624',
    scrim: '#000000A6',
  },
};

export const HUES = {
  porch: hue('#1F5F5B', '#DDEDEA', '#8FD3CA', '#1D3835'),
  good: hue('#15733A', '#E7F6EC', '#4ADE80', '#123320'),
  warning: hue('#9A4A08', '#FDF0DC', '#FBBF24', '#3A2C10'),
  danger: hue('#C22626', '#FDECEC', '#F87171', '#3A1B1B'),
  birthday: hue('#A21CAF', '#F6E6F7', '#F0ABFC', '#3A2140'),
  quiet: hue('#625A50', '#EFE9DF', '#C0B7AA', '#2F2B24'),
  tasks: hue('#4F46E5', '#EEF0FE', '#A5B4FC', '#24264A'),
  shopping: hue('#047857', '#E3F5EC', '#6EE7B7', '#12332A'),
  calendar: hue('#B93C0B', '#FCEDE6', '#FDBA74', '#3A2517'),
  mood: hue('#8F5606', '#FAF2E1', '#FCD34D', '#332B10'),
  chat: hue('#0369A1', '#E4F1F9', '#7DD3FC', '#152B3A'),
  notes: hue('#8F5606', '#FAF2E1', '#FCD34D', '#332B10'),
  medication: hue('#BE185D', '#FCE8F0', '#F9A8D4', '#3A1B2B'),
  parcels: hue('#7C4A21', '#F4E9DE', '#E3B98F', '#35281C'),
  cards: hue('#6D28D9', '#F1EAFE', '#C4B5FD', '#2A2140'),
  bins: hue('#44700C', '#EEF5E0', '#BEF264', '#242F12'),
  pets: hue('#0E7490', '#E0F3F7', '#67E8F9', '#123139'),
  recipes: hue('#B91C1C', '#FDECEC', '#FCA5A5', '#3A1B1B'),
};
export type HueName = keyof typeof HUES;

export const LAMP = '#F2B544';
/** A favourite's star, dark enough to be seen on white. */
export const STAR: Record<Scheme, string> = { light: '#C27F06', dark: LAMP };

/** A colour that people can choose. `value` is what is stored, and is its light form. */
export interface NamedColour {
  name: string;
  value: string;
}

export const ACCENTS: (NamedColour & { dark: string })[] = [
  { name: 'Teal', value: '#1F5F5B', dark: '#8FD3CA' },
  { name: 'Plum', value: '#7A3E48', dark: '#E5A3AC' },
  { name: 'Rust', value: '#A2461F', dark: '#F5B08F' },
  { name: 'Blue', value: '#1D5FA8', dark: '#9CC5F5' },
  { name: 'Violet', value: '#5B3FA8', dark: '#C4B5FD' },
  { name: 'Moss', value: '#44700C', dark: '#B5D98A' },
];

export const EVENT_COLOURS: NamedColour[] = Object.entries(NAMED_EVENT_COLOURS).map(([name, value]) => ({
  name,
  value,
}));

/** In the order that members are given them. */
export const PEOPLE_HUES: HueName[] = [
  'cards',
  'chat',
  'medication',
  'bins',
  'calendar',
  'pets',
  'notes',
  'tasks',
  'shopping',
  'parcels',
  'recipes',
  'quiet',
];
