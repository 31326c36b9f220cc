/** The GS1 check that ends EAN and UPC numbers: from the right, digits weigh 1, 3, 1, 3… and total a multiple of ten. */
export function addsUp(digits: string): boolean {
  const total = [...digits].reverse().reduce((sum, digit, place) => sum + Number(digit) * (place % 2 ? 3 : 1), 0);
  return total % 10 === 0;
}

/** A UPC-E is a UPC-A with a run of zeros left out. Its seventh digit says where they were. */
export function lengthenUpcE(short: string): string {
  const [place, check] = [Number(short[6]), short.slice(7)];
  if (place <= 2) return `${short.slice(0, 3)}${place}0000${short.slice(3, 6)}${check}`;
  if (place <= 4) return `${short.slice(0, place + 1)}00000${short.slice(place + 1, 6)}${check}`;
  return `${short.slice(0, 6)}0000${place}${check}`;
}

/** The UPC-E for a UPC-A, if it has one. */
export function shortenUpcA(long: string): string | undefined {
  return [
    long.slice(0, 3) + long.slice(8, 11) + long.slice(3, 4),
    `${long.slice(0, 4)}${long.slice(9, 11)}3`,
    `${long.slice(0, 5)}${long.slice(10, 11)}4`,
    long.slice(0, 6) + long.slice(10, 11),
  ]
    .map((start) => start + long.slice(11))
    .find((short) => lengthenUpcE(short) === long);
}
