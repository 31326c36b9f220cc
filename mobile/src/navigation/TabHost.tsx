import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { useDevice, useEngine } from '../state/contexts';
import { SpaceChangesContext } from '../state/useSpaceChanges';

const HIDDEN_TAB_LAG_MS = 300;

/** A tab that isn't showing hears of changes a little later, so that redrawing it never holds up a tap. */
export function TabHost({ children }: { children: ReactNode }): ReactNode {
  const tabs = useNavigation();
  const { key } = useRoute();
  const { spaces } = useEngine();
  const { clock } = useDevice();
  const [changes] = useState(() => createStore(() => 0));
  useEffect(() => {
    let cancelLag: (() => void) | undefined;
    function tell(): void {
      cancelLag?.();
      cancelLag = undefined;
      changes.setState((count) => count + 1);
    }
    function hear(): void {
      const state = tabs.getState();
      if (state?.routes[state.index]?.key === key) tell();
      else cancelLag ??= clock.after(HIDDEN_TAB_LAG_MS, tell);
    }
    const stops = [spaces.subscribe(hear), tabs.addListener('focus', tell), () => cancelLag?.()];
    return () => stops.forEach((stop) => stop());
  }, [tabs, key, spaces, clock, changes]);
  return <SpaceChangesContext value={changes.subscribe}>{children}</SpaceChangesContext>;
}
