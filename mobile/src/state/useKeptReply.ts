import { entryOf, sameValue } from '@porchlight/domain/core/lists';
import { useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';
import { useStore } from 'zustand';
import { callFor } from '../api/online';
import type { Visit } from '../auth/gate';
import { useVisit } from './contexts';

const fetches = new WeakMap<Visit, Map<string, Promise<void>>>();

function fetchOnce(visit: Visit, path: string, schema: z.ZodType): Promise<void> {
  const { engine, remembered } = visit;
  const started = entryOf(fetches, visit, () => new Map());
  return entryOf(started, path, async () => {
    try {
      const reply = await callFor(schema, engine, { method: 'get', path });
      if (!sameValue(reply, remembered.getState()[path])) remembered.setState({ [path]: reply });
    } catch (error) {
      started.delete(path);
      throw error;
    }
  });
}

export interface KeptReply<Reply> {
  reply: Reply | undefined;
  hasFailed: boolean;
  retry(): void;
}

/** A small reply that rarely changes. It is kept for offline use, and fetched afresh once in each run of the app. */
export function useKeptReply<Schema extends z.ZodType>(
  path: string | null,
  schema: Schema,
): KeptReply<z.output<Schema>> {
  const visit = useVisit();
  const kept = useStore(visit.remembered, (all) => (path === null ? undefined : all[path]));
  // Only so that a fetch that failed is tried again when the connection comes back.
  const isRetrying = useStore(visit.engine.health, (health) => health.isRetrying);
  const [tries, setTries] = useState(0);
  const [failed, setFailed] = useState<string>();
  const attempt = `${path} ${isRetrying} ${tries}`;
  useEffect(() => {
    if (path !== null) fetchOnce(visit, path, schema).catch(() => setFailed(attempt));
  }, [visit, path, schema, attempt]);
  return {
    reply: useMemo(() => schema.safeParse(kept).data, [schema, kept]),
    hasFailed: failed === attempt,
    retry: () => setTries(tries + 1),
  };
}
