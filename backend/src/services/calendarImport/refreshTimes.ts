import type { Refusal } from '@porchlight/domain/core/refusal';
import { isoInstant } from '@porchlight/domain/time/moments';
import { DAY, HOUR, WEEK } from '@porchlight/domain/time/zones';
import { AskedToWait } from './problems';

/** Retry-After is a number of seconds or a date. */
function waitAskedFor(problem: Refusal | undefined, now: number): number {
  if (!(problem instanceof AskedToWait)) return 0;
  const { retryAfter } = problem;
  return Math.min(WEEK, (/^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : Date.parse(retryAfter) - now) || 0);
}

/** About an hour on, doubled for each failure in a row up to a day, and scattered so that calendars don't fall due together. */
export function nextRefresh(now: number, failures = 0, problem?: Refusal): string {
  const pause = Math.min(DAY, HOUR * 2 ** failures) * (0.9 + Math.random() * 0.2);
  return isoInstant(now + Math.max(pause, waitAskedFor(problem, now)));
}
