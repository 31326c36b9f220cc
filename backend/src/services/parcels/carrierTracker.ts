export type CarrierTracker = object;

export function trackerAt(_url: string): CarrierTracker {
  return {};
}
