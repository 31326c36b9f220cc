import type { Look } from './look';

/** Carries the look to what the browser draws: pickers, scroll bars, focus rings and its own toolbar. */
export function dressSystem({ scheme, colours }: Look): void {
  const { style } = document.documentElement;
  style.colorScheme = scheme;
  style.background = colours.page;
  style.setProperty('--accent', colours.accent);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', colours.page);
}
