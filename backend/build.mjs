import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

// The shared rules are TypeScript source, so they are compiled in. Every other dependency stays a package.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/server.ts', 'src/recoveryCode.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  external: Object.keys(dependencies).filter((name) => name !== '@porchlight/domain'),
});
