import type { Printable, Printer } from '../../src/device/printer/port';

export function standInPrinter(): Printer & { exported: Printable[] } {
  const exported: Printable[] = [];
  return { exported, exportPdf: async (printable) => void exported.push(printable) };
}
