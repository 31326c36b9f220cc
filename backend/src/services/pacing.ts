import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 10;

/** Long work done in slices, so that other requests are answered meanwhile, and given up when it has run too long. */
export class Pacer {
  private sliceEnds = performance.now() + SLICE_MS;
  private readonly deadline: number;

  constructor(
    seconds: number,
    private readonly tooLong: () => Error,
  ) {
    this.deadline = performance.now() + seconds * 1000;
  }

  async each<Item>(items: Iterable<Item>, work: (item: Item) => void): Promise<void> {
    for (const item of items) {
      work(item);
      const now = performance.now();
      if (now < this.sliceEnds) continue;
      if (now > this.deadline) throw this.tooLong();
      await setImmediate();
      this.sliceEnds = performance.now() + SLICE_MS;
    }
  }
}
