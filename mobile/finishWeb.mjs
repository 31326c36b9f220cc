// Makes the exported browser app installable, and able to open with no network.
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';

const dist = path.join(import.meta.dirname, 'dist');
const page = path.join(dist, 'index.html');
cpSync(path.join(import.meta.dirname, 'web'), dist, { recursive: true });

const firstFonts = readdirSync(dist, { recursive: true }).filter((file) => /(Nunito|Ionicons).*\.ttf$/.test(file));
const head = [
  ...firstFonts.map((file) => `<link rel="preload" as="font" crossorigin href="/${file.replaceAll(path.sep, '/')}" />`),
  '<link rel="manifest" href="/manifest.webmanifest" />',
  '<link rel="apple-touch-icon" href="/icon-512.png" />',
  '<script src="/warm.js" defer></script>',
  '<script src="/install.js" defer></script>',
];
writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${head.join('')}</head>`));

const { warnings } = await generateSW({
  swDest: path.join(dist, 'worker.js'),
  globDirectory: dist,
  globPatterns: ['**/*.{html,js,ttf,png,ico,wasm,webmanifest}'],
  // Expo keeps the fonts under a folder named node_modules, which Workbox would leave out.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 10 * 2 ** 20,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(auth|health|households|me|media)\b/],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
