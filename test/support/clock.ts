/** A Thursday, in winter. */
export const START = '2027-01-07T10:00:00.000Z';

/** A clock that moves only when it is told to. */
export class TestClock {
  private time: number;
  private readonly timers = new Set<{ at: number; run: () => void }>();

  constructor(start = START) {
    this.time = Date.parse(start);
  }

  now = () => this.time;

  after = (delay: number, run: () => void) => {
    const timer = { at: this.time + delay, run };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  advance(span: number) {
    const end = this.time + span;
    for (;;) {
      const [next] = [...this.timers].filter((timer) => timer.at <= end).sort((a, b) => a.at - b.at);
      if (!next) break;
      this.timers.delete(next);
      this.time = Math.max(this.time, next.at);
      next.run();
    }
    this.time = end;
  }

  set(instant: string) {
    this.advance(Date.parse(instant) - this.time);
  }
}
