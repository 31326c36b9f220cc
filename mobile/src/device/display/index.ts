import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { oneAtATime } from '../../offline/stored';
import type { Display, ScreenHold } from './port';

type Undo = () => Promise<void>;

/** Steps run in turn, so that a hold which starts as another ends can't take the other's setting for the usual one. */
function holding(start: () => Promise<Undo>): ScreenHold {
  const inTurn = oneAtATime();
  // A browser on plain HTTP, or a phone saving its battery, refuses. The page is still of use.
  const attempt = (step: () => Promise<unknown>): void => void inTurn(step).catch(() => undefined);
  return () => {
    let undo: Undo | undefined;
    attempt(async () => (undo = await start()));
    return () => attempt(async () => undo?.());
  };
}

async function stayAwake(): Promise<Undo> {
  await activateKeepAwakeAsync();
  return () => deactivateKeepAwake();
}

async function turnUp(): Promise<Undo> {
  const usual = await getBrightnessAsync();
  await setBrightnessAsync(1);
  // Android overrides the window's brightness, and iOS moves the phone's own slider.
  return Platform.OS === 'android' ? restoreSystemBrightnessAsync : () => setBrightnessAsync(usual);
}

export const display: Display = {
  keepAwake: holding(stayAwake),
  brighten: Platform.OS === 'web' ? undefined : holding(turnUp),
};
