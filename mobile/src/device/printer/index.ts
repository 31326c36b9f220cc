import type { Printer } from './port';

export const printer: Printer = {};
