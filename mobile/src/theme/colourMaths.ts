const channelsOf = (hex: string): number[] => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

/** `share` of one colour laid over another. */
export function blend(colour: string, ground: string, share: number): string {
  const under = channelsOf(ground);
  const mixed = channelsOf(colour).map((value, index) => Math.round(value * share + (under[index] ?? 0) * (1 - share)));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's ratio, from 1 to 21. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The colour, moved towards the ink only as far as it takes to read on the ground. */
export function readableOn(ground: string, colour: string, ink: string): string {
  for (let share = 1; share > 0; share -= 0.05) {
    const tried = blend(colour, ink, share);
    if (contrast(tried, ground) >= 4.5) return tried;
  }
  return ink;
}
