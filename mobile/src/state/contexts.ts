import type { Gate, Visit } from '../auth/gate';
import type { Device } from '../device/device';
import type { SyncEngine } from '../offline/engine';
import { requiredContext } from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('device');
export const [GateContext, useGate] = requiredContext<Gate>('gate');
export const [VisitContext, useVisit] = requiredContext<Visit>('signed-in person');

export function useEngine(): SyncEngine {
  return useVisit().engine;
}
