import { Gate } from '../auth/gate';
import type { Device } from '../device/device';
import { syncCalendarUnseen } from '../phoneCalendar/forVisit';
import { announceMessages } from './announcer';
import { bellringerFor, type Bellringer } from './bellringer';

let inOpenApp: Bellringer | undefined;
let ownGate: Gate | undefined;

/** While the app is open, background turns use its engine, since two must not write one cache. */
export function lendToBackground(ringer: Bellringer): () => void {
  ownGate?.close();
  inOpenApp = ringer;
  return () => (inOpenApp = undefined);
}

async function syncAndRing(device: Device, ringer: Bellringer): Promise<void> {
  const { engine } = ringer.visit;
  // First from what the device has, in case the system ends the turn while the network keeps it waiting.
  await ringer.catchUp();
  await engine.syncNow();
  if (engine.health.getState().isSignedOut) return ringer.silence();
  await (inOpenApp ?? ringer).catchUp();
  // An open app announces messages as they arrive.
  if (!inOpenApp) await announceMessages(ringer.visit, device.notifier);
  await syncCalendarUnseen(device, (inOpenApp ?? ringer).visit);
}

/** Syncs, shows new notices and tops up the reminders, with or without a screen. */
export async function takeBackgroundTurn(device: Device): Promise<void> {
  if (inOpenApp) return syncAndRing(device, inOpenApp);
  // A refused change is kept in the list of unsent ones, where the person will find it.
  const gate = (ownGate = new Gate(device, () => undefined));
  try {
    await gate.open();
    const state = gate.state.getState();
    await (state.phase === 'inside'
      ? syncAndRing(device, bellringerFor(device, state.visit))
      : device.notifier.clear());
  } finally {
    gate.close();
  }
}
