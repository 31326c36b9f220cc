import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useVisit } from './contexts';

/** State that this device keeps for this person between runs. */
export function useRemembered<Value>(name: string, otherwise: Value): [Value, (value: Value) => void] {
  const { remembered } = useVisit();
  const value = useStore(remembered, (all) => all[name] as Value | undefined);
  return [value ?? otherwise, useCallback((next: Value) => remembered.setState({ [name]: next }), [remembered, name])];
}
