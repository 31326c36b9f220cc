import { MINUTE } from '@porchlight/domain/time/zones';
import { useEffect, useState, type ReactNode } from 'react';
import { useDevice } from './contexts';
import { Dates, DatesContext } from './dates';

/** Moves every screen on at each minute, and on coming back to the app, perhaps in another time zone. */
export function DatesProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock, region, watchPresence } = useDevice();
  const [dates, setDates] = useState(() => new Dates(clock.now(), region()));
  useEffect(() => {
    const atNextMinute = (): (() => void) => clock.after(MINUTE - (clock.now() % MINUTE), tick);
    let cancel = atNextMinute();
    function tick(): void {
      cancel();
      cancel = atNextMinute();
      setDates(new Dates(clock.now(), region()));
    }
    const stopWatching = watchPresence({ onReturn: tick, onNetworkLost: () => undefined });
    return () => {
      cancel();
      stopWatching();
    };
  }, [clock, region, watchPresence]);
  return <DatesContext value={dates}>{children}</DatesContext>;
}
