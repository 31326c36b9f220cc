import { setTimeout } from 'node:timers/promises';
import { HOUR, MINUTE } from '@porchlight/domain/time/zones';
import type { Backend } from '../backend';
import { closePolls } from './closePolls';
import { logMissedDoses } from './logMissedDoses';
import { pollParcels } from './pollParcels';
import { refreshDueFeeds } from './refreshFeeds';
import { sendNotices } from './sendNotices';
import { sweepPhotos } from './sweepPhotos';
import { tidyUp } from './tidyUp';

/** Does whatever is due by the backend's clock. It must be safe to run on two servers at once. */
type Job = (backend: Backend, stopping?: AbortSignal) => Promise<void>;

const SCHEDULE: [job: Job, everyMs: number][] = [
  [refreshDueFeeds, MINUTE],
  [closePolls, 2000],
  [sendNotices, MINUTE],
  [logMissedDoses, MINUTE],
  [pollParcels, MINUTE],
  [sweepPhotos, HOUR],
  [tidyUp, 6 * HOUR],
];

/** Runs each job now and then again after its pause. Returns a function that stops them and waits for them. */
export function startJobs(backend: Backend): () => Promise<unknown> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = SCHEDULE.map(async ([job, everyMs]) => {
    while (!signal.aborted) {
      await job(backend, signal).catch((fault: unknown) => backend.log.error({ fault, job: job.name }, 'A job failed'));
      await setTimeout(everyMs, undefined, { signal }).catch(() => undefined);
    }
  });
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
