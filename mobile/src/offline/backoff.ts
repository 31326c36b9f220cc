const FIRST_MS = 400;
const LONGEST_MS = 10_000;

/** Doubles with each failure, and is scattered so that devices don't all return together after an outage. */
export function backoff(failures: number): number {
  return Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);
}
