import type { Basics } from '../../backend';

export type PushGateway = object;

export function storedNotices(_basics: Basics): PushGateway {
  return {};
}
