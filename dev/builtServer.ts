import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const BUILT_SERVER = path.join(__dirname, '../backend/dist/server.js');

export interface BuiltServer {
  origin: string;
  child: ChildProcess;
  /** Resolves to its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The production build in a process of its own, on loopback and out of reach of any .env file. */
export async function startBuiltServer(settings: Record<string, string>): Promise<BuiltServer> {
  const child = spawn(process.execPath, [BUILT_SERVER], {
    cwd: tmpdir(),
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code as number | null);
  const firstLine = await Promise.race([once(child.stdout, 'data'), exited]);
  const port = /"port":(\d+)/.exec(String(firstLine))?.[1];
  if (!port) throw new Error('The built server didn’t start. Run `npm run build` first.');
  child.stdout.resume();
  return {
    origin: `http://127.0.0.1:${port}`,
    child,
    stop(signal) {
      child.kill(signal);
      return exited;
    },
  };
}
