import { createContext, use } from 'react';
import type { Spaces } from '../offline/spaces';
import { useEngine } from './contexts';

/** Set by a part of the app that hears of changes at its own pace. */
export const SpaceChangesContext = createContext<Spaces['subscribe'] | null>(null);

export function useSpaceChanges(): Spaces['subscribe'] {
  const { spaces } = useEngine();
  return use(SpaceChangesContext) ?? spaces.subscribe;
}
