import type { Printer } from '../../src/device/printer/port';

export function standInPrinter(): Printer {
  return {};
}
