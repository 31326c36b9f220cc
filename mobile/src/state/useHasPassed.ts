import { MINUTE } from '@porchlight/domain/time/zones';
import { useCallback, useSyncExternalStore } from 'react';
import { useDevice, useEngine } from './contexts';

/** Whether the server's clock has reached a moment. It turns at that moment, offline too. */
export function useHasPassed(moment: number): boolean {
  const engine = useEngine();
  const { clock } = useDevice();
  const watch = useCallback(
    (onChange: () => void) => {
      let cancel: (() => void) | undefined;
      function check(): void {
        cancel?.();
        const left = moment - engine.serverNow();
        // A long timer overflows, and stands still while the device sleeps.
        if (left > 0) cancel = clock.after(Math.min(left, MINUTE), check);
        onChange();
      }
      check();
      // Each pull sets the server's time afresh.
      const stopListening = engine.spaces.subscribe(check);
      return () => {
        cancel?.();
        stopListening();
      };
    },
    [engine, clock, moment],
  );
  return useSyncExternalStore(watch, () => engine.serverNow() >= moment);
}
