import { DOUBLE_TAP_MS } from '../../components/TapShield';
import type { Clock } from '../../offline/ports';
import { useDevice } from '../../state/contexts';

const lastTaps = new WeakMap<Clock, number>();

/** Nobody answers for two doses in one instant, wherever the second tap or key lands. */
export function useSingleTap(): (run: () => unknown) => void {
  const { clock } = useDevice();
  return (run) => {
    if (Math.abs(clock.now() - (lastTaps.get(clock) ?? 0)) < DOUBLE_TAP_MS) return;
    lastTaps.set(clock, clock.now());
    run();
  };
}
