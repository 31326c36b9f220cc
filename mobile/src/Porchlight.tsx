import { DEFAULT_PREFS } from '@porchlight/domain/account/profile';
import { useEffect, useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Gate } from './auth/gate';
import { AppFrame } from './components/AppFrame';
import { EmptyView } from './components/EmptyView';
import type { Device } from './device/device';
import { SignedInApp } from './navigation/SignedInApp';
import { announceRefusal } from './screens/changes/changeWords';
import { SignInPage } from './screens/entrance/SignInPage';
import { DeviceContext, GateContext, VisitContext } from './state/contexts';
import { LookProvider } from './theme/LookProvider';

export function Porchlight({ device }: { device: Device }): ReactNode {
  const [gate] = useState(() => new Gate(device, announceRefusal));
  const [hasFailed, setFailed] = useState(false);
  const state = useStore(gate.state);

  useEffect(() => {
    if (hasFailed) return;
    const open = (): void => void gate.open().catch(() => setFailed(true));
    const stopWatching = device.secret.watch?.(open);
    open();
    return () => {
      stopWatching?.();
      gate.close();
    };
  }, [device, gate, hasFailed]);

  function content(): ReactNode {
    if (state.phase === 'inside' && !hasFailed) {
      return (
        <VisitContext key={state.visit.account.token} value={state.visit}>
          <SignedInApp />
        </VisitContext>
      );
    }
    if (state.phase === 'opening' && !hasFailed) return null;
    return (
      <LookProvider prefs={DEFAULT_PREFS}>
        <AppFrame>
          {state.phase === 'outside' ? (
            <SignInPage lapsed={state.lapsed} />
          ) : (
            <EmptyView
              icon="server-outline"
              title="Porchlight can’t use this device’s storage"
              hint="Free some space, or allow this site to store data."
              action={{ label: 'Try again', icon: 'refresh', onPress: () => setFailed(false) }}
            />
          )}
        </AppFrame>
      </LookProvider>
    );
  }

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DeviceContext value={device}>
        <GateContext value={gate}>{content()}</GateContext>
      </DeviceContext>
    </SafeAreaProvider>
  );
}
