import { useEffect } from 'react';
import { useStore } from 'zustand';
import { checksCarriers } from '../../api/parcels';
import { useEngine } from '../../state/contexts';
import { useRemembered } from '../../state/useRemembered';

export type Tracking = 'automatic' | 'byHand' | 'unknown';

/** Whether the server asks carriers for news. Its last answer serves while it is out of reach. */
export function useTracking(): Tracking {
  const engine = useEngine();
  const isOffline = useStore(engine.health, (health) => health.isRetrying);
  const [tracking, setTracking] = useRemembered<Tracking>('parcels.tracking', 'unknown');
  useEffect(() => {
    if (isOffline) return;
    checksCarriers(engine).then(
      (isAutomatic) => setTracking(isAutomatic ? 'automatic' : 'byHand'),
      () => undefined,
    );
  }, [engine, isOffline, setTracking]);
  return tracking;
}
