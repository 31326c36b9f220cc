import type { PushGateway } from '../backend/src/services/notices/pushGateway';

export function recordingGateway(real: PushGateway): PushGateway {
  return real;
}
