import path from 'node:path';
import sharp from 'sharp';

const MOBILE = path.join(__dirname, '../mobile');

/** The file, its size, its ground's corner radius out of 100 (null for no ground), and the share that the mark fills. */
const ICONS: [file: string, size: number, radius: number | null, share: number][] = [
  ['assets/icon.png', 1024, 0, 1],
  ['assets/adaptive-icon.png', 1024, null, 0.625],
  // Android uses only its outline.
  ['assets/notification-icon.png', 96, null, 1],
  ['assets/logo.png', 384, 24, 1],
  ['web/icon-192.png', 192, 24, 1],
  ['web/icon-512.png', 512, 0, 0.875],
];

for (const [file, size, radius, share] of ICONS) {
  const ground = radius === null ? '' : `<rect width="100" height="100" rx="${radius}" fill="#1F5F5B"/>`;
  void sharp(Buffer.from(`<svg width="${size}" height="${size}" viewBox="0 0 100 100">${ground}</svg>`))
    .composite([{ input: path.join(MOBILE, 'assets/mark.svg'), density: (72 * size * share) / 100 }])
    .png({ palette: true })
    .toFile(path.join(MOBILE, file));
}
