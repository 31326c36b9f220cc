import type { Display } from '../../src/device/display/port';

/** `held` says how many pages are keeping the screen awake, and bright, just now. */
export function standInDisplay(): Display & { held: { awake: number; bright: number } } {
  const held = { awake: 0, bright: 0 };
  const hold = (what: keyof typeof held) => () => {
    held[what] += 1;
    return () => void (held[what] -= 1);
  };
  return { held, keepAwake: hold('awake'), brighten: hold('bright') };
}
