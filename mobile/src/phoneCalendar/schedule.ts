import { events } from '@porchlight/domain/calendar/event';
import { MINUTE } from '@porchlight/domain/time/zones';
import { shallow } from 'zustand/vanilla/shallow';
import type { Device } from '../device/device';
import type { Spaces } from '../offline/spaces';
import type { PhoneCalendarSync } from './sync';

/** Long enough for the app to have started, or for a run of edits to have ended. */
const SETTLE_MS = 2000;
/** The phone doesn't say when its calendars change. */
const LOOK_AGAIN_MS = 15 * MINUTE;

/** Syncs at the start, on each return, now and then, and after events change. Returns a function that stops it. */
export function keepSyncing(
  sync: PhoneCalendarSync,
  spaces: Spaces,
  { clock, watchPresence }: Pick<Device, 'clock' | 'watchPresence'>,
): () => void {
  const timers: Partial<Record<'bothWays' | 'out', () => void>> = {};

  function planBothWays(delay: number): void {
    timers.bothWays?.();
    timers.bothWays = clock.after(delay, () => {
      planBothWays(LOOK_AGAIN_MS);
      void sync.syncBothWays();
    });
  }

  const look = (): unknown[] => spaces.households().flatMap((home) => [home.peek(events), home.cache.isWhole]);
  let seen = look();
  function noteChange(): void {
    if (shallow(seen, look())) return;
    seen = look();
    timers.out?.();
    timers.out = clock.after(SETTLE_MS, () => void sync.syncOut());
  }

  planBothWays(SETTLE_MS);
  const watches = [
    spaces.subscribe(noteChange),
    watchPresence({ onReturn: () => planBothWays(SETTLE_MS), onNetworkLost: () => undefined }),
  ];
  return () => [...watches, ...Object.values(timers)].forEach((stop) => stop());
}
