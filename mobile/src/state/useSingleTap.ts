import type { Clock } from '../offline/ports';
import { useDevice } from './contexts';

const DOUBLE_TAP_MS = 350;
const lastTaps = new WeakMap<Clock, number>();

/** For a control whose row makes way for the next, on which a double tap would then act too. */
export function useSingleTap(): (run: () => unknown) => void {
  const { clock } = useDevice();
  return (run) => {
    if (Math.abs(clock.now() - (lastTaps.get(clock) ?? 0)) < DOUBLE_TAP_MS) return;
    lastTaps.set(clock, clock.now());
    run();
  };
}
