import { unique } from '../core/lists';
import { DAY, WEEK } from '../time/zones';
import type { Booking } from './reminder';

const JUST_AFTER_MS = 5000;

/** Doses go first: all of the next two days', and the rest of the week's while they take no more than half the room. */
function protectedDoses(all: readonly Booking[], cap: number, now: number): Booking[] {
  return all
    .filter(({ kind }) => kind === 'dose')
    .filter(({ at }, place) => at <= now + 2 * DAY || (at <= now + WEEK && place < cap / 2));
}

function askToOpen(at: number): Booking {
  return {
    kind: null,
    key: `top-up/${at}`,
    at: at + JUST_AFTER_MS,
    title: 'Open Porchlight to keep reminders coming',
    body: 'This device can hold only so many at a time.',
    link: { householdId: null, page: 'Home', params: {} },
  };
}

/**
 * Fits reminders, which are in time order, into what a device will hold. The person is asked to open the app where
 * the first is left out and, if doses carry on past that, again after the last of those.
 */
export function withinCap(all: readonly Booking[], cap: number, now: number): Booking[] {
  if (all.length <= cap) return [...all];
  const ranked = unique([...protectedDoses(all, cap, now), ...all]);
  function keeping(count: number): Booking[] {
    const kept = ranked.slice(0, count);
    const times = kept.map(({ at }) => at).sort((a, b) => a - b);
    const firstGap = all.find((reminder) => !kept.includes(reminder))?.at ?? now;
    const ends = [times.filter((at) => at <= firstGap), times].map((some) => some.at(-1) ?? firstGap);
    return [...kept, ...unique(ends).map(askToOpen)].sort((a, b) => a.at - b.at);
  }
  const fullest = keeping(cap - 1);
  return fullest.length <= cap ? fullest : keeping(cap - 2);
}
