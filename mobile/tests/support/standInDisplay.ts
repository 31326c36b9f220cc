import type { Display } from '../../src/device/display/port';

export function standInDisplay(): Display {
  return {};
}
