import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useDevice, useEngine, useGate } from '../state/contexts';
import { keepSyncing } from './schedule';
import type { PhoneCalendarSync } from './sync';
import { usePhoneSync } from './usePhoneSync';

function Keeper({ sync }: { sync: PhoneCalendarSync }): ReactNode {
  const [device, gate, { spaces }] = [useDevice(), useGate(), useEngine()];
  const isOn = useStore(sync.state, (state) => state.isOn);
  useEffect(() => (isOn ? keepSyncing(sync, spaces, device) : undefined), [isOn, sync, spaces, device]);
  useEffect(
    () =>
      gate.state.subscribe(({ phase }) => {
        // Signing out goes ahead whether or not the phone lets us tidy up.
        if (phase === 'outside') sync.clearPhone().catch(() => undefined);
      }),
    [gate, sync],
  );
  return null;
}

export function PhoneCalendarKeeper(): ReactNode {
  const sync = usePhoneSync();
  return sync && <Keeper sync={sync} />;
}
