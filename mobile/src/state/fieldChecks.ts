import { createContext, useState } from 'react';

/** For what is typed in a field but isn't a value yet. Each check shows its own complaint. */
export interface FieldChecks {
  /** Returns a function that takes the check away again. */
  add(check: () => boolean): () => void;
  pass(): boolean;
}

export const FieldChecksContext = createContext<FieldChecks | undefined>(undefined);

export function useFieldChecks(): FieldChecks {
  return useState((): FieldChecks => {
    const all = new Set<() => boolean>();
    return {
      add(check) {
        all.add(check);
        return () => void all.delete(check);
      },
      pass: () => [...all].every((check) => check()),
    };
  })[0];
}
