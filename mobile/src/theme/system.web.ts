import type { Prefs } from '@porchlight/domain/account/profile';
import type { Look } from './look';

/** Read by public/theme.js before the first paint. */
const FIRST_PAINT = 'porchlight.page-colour';

/** Carries the look to what the browser draws: pickers, scroll bars, focus rings and its own toolbar. */
export function dressSystem({ scheme, colours }: Look, theme: Prefs['theme']): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.background = colours.page;
  style.setProperty('--accent', colours.accent);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', colours.page);
  try {
    if (theme === 'system') localStorage.removeItem(FIRST_PAINT);
    else localStorage.setItem(FIRST_PAINT, colours.page);
  } catch {
    // A browser that blocks storage must still show the page that says so.
  }
}
