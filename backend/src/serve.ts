import { buildApi } from './app';
import type { Surroundings } from './backend';
import { CannotStart } from './config/settings';
import { startJobs } from './jobs/schedule';
import { preparePhotoFolder } from './services/photos/disk';

/** Listens and runs the jobs until the process is told to stop, and then finishes what it was doing. */
export async function serve(surroundings: Surroundings): Promise<{ port: number }> {
  const { settings, storage } = surroundings;
  await preparePhotoFolder(settings.MEDIA_DIR).catch((error: NodeJS.ErrnoException) => {
    throw new CannotStart(`Can’t keep photos in ${settings.MEDIA_DIR} (${error.code}). Check MEDIA_DIR.`);
  });
  const api = buildApi(surroundings);
  const port = await api.listen().catch((error: NodeJS.ErrnoException) => {
    throw new CannotStart(`Can’t listen on ${settings.HOST}:${settings.PORT} (${error.code}). Check HOST and PORT.`);
  });
  const stopJobs = startJobs(api.backend);
  let stopping: Promise<void> | undefined;
  const stop = (): void => {
    stopping ??= Promise.all([api.close(), stopJobs()])
      .then(() => storage.close())
      .finally(() => process.exit());
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
  return { port };
}

export function exitWithReason(error: unknown): never {
  console.error(`Porchlight can’t start. ${error instanceof Error ? error.message : String(error)}`);
  process.exit(1);
}
