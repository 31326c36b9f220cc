export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;
export const reach = { least: 44, usual: 48, large: 56 } as const;

/** From this width the tabs become a side rail. */
export const WIDE_FROM = 700;
/** Under this width a page's title is set smaller, to fit between its buttons. */
export const NARROW_UNDER = 350;
export const pageWidth = { form: 560, usual: 720, broad: 1120 } as const;

export const shadow = {
  resting: '0 1px 2px rgba(39, 35, 31, 0.05)',
  lifted: '0 1px 3px rgba(39, 35, 31, 0.16)',
  floating: '0 6px 18px rgba(20, 18, 15, 0.24)',
} as const;

/** How far text follows the phone's own size setting. */
export const MOST_SYSTEM_SCALE = 1.6;

export const TYPE_SCALE = {
  display: { size: 32, line: 38, weight: 'heavy' },
  title: { size: 28, line: 34, weight: 'heavy' },
  heading: { size: 22, line: 28, weight: 'heavy' },
  narrowTitle: { size: 24, line: 30, weight: 'heavy' },
  narrowHeading: { size: 20, line: 25, weight: 'heavy' },
  subheading: { size: 18, line: 24, weight: 'bold' },
  strong: { size: 16, line: 22, weight: 'bold' },
  body: { size: 16, line: 22, weight: 'regular' },
  label: { size: 14, line: 19, weight: 'bold' },
  small: { size: 14, line: 19, weight: 'regular' },
  tag: { size: 12, line: 16, weight: 'bold' },
  fine: { size: 12, line: 16, weight: 'regular' },
  micro: { size: 10.5, line: 14, weight: 'bold' },
} as const;
export type TypeName = keyof typeof TYPE_SCALE;
