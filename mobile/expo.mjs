// Runs Expo's command line in this folder, with nothing fetched from or reported to the internet.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const quiet = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

const expo = spawn(process.execPath, [cli, ...process.argv.slice(2)], {
  cwd: import.meta.dirname,
  env: { ...quiet, ...process.env },
  stdio: 'inherit',
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
expo.on('exit', (code) => process.exit(code ?? 1));
