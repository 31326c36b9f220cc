import { createContext, use, type Context } from 'react';

/** A context, and a hook that reads it where it is sure to have been provided. */
export function requiredContext<Value>(what: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = use(context);
    if (value === null) throw new Error(`There is no ${what} here.`);
    return value;
  }
  return [context, useValue];
}
