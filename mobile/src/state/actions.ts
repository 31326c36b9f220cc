import type { Action } from '@porchlight/domain/core/action';
import type { Row } from '@porchlight/domain/core/collection';
import { useCallback } from 'react';
import type { z } from 'zod';
import { toastProblem } from '../components/toast';
import { useEngine } from './contexts';
import { useHousehold } from './household';

interface Runner<WhenRefused> {
  <R extends Row, Input extends z.ZodType>(
    action: Action<R, Input, 'list'>,
    input: z.input<Input>,
  ): Promise<R | null | WhenRefused>;
  <R extends Row, Input extends z.ZodType>(
    action: Action<R, Input, 'record'>,
    id: string,
    input?: z.input<Input>,
  ): Promise<R | null | WhenRefused>;
}

function useRunner<WhenRefused>(onRefusal?: (error: unknown) => WhenRefused): Runner<WhenRefused> {
  const engine = useEngine();
  const householdId = useHousehold().household.id;
  return useCallback(
    <R extends Row>(action: Action<R>, first: unknown, second?: unknown) => {
      const spaceId = action.collection.space === 'user' ? engine.userId : householdId;
      const [id, input] = action.target === 'list' ? [null, first] : [first as string, second];
      return engine.submit(spaceId, action, id, input).catch(onRefusal);
    },
    [engine, householdId, onRefusal],
  );
}

/** Makes a change, offline too. A refusal is thrown, for a form to show beside its fields. */
export function useSubmit(): Runner<never> {
  return useRunner<never>();
}

/** Makes a change, offline too. A refusal becomes a toast, and the result is then undefined. */
export function useAct(): Runner<undefined> {
  return useRunner(toastProblem);
}
