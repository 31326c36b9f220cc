import { LATELY, type Plan } from '@porchlight/domain/alerts/planner';
import type { Booking } from '@porchlight/domain/alerts/reminder';
import { sameValue } from '@porchlight/domain/core/lists';
import { toWall, type Wall, type Zone } from '@porchlight/domain/time/zones';
import type { Notifier } from '../device/notifier/port';
import type { Clock } from '../offline/ports';

/** What is remembered of a reminder that was handed to the device, which itself forgets one once it has rung. */
export interface Trace {
  key: string;
  at: number;
  wall: Wall;
  hasRung: boolean;
}

interface Occasion {
  clock: Pick<Clock, 'now'>;
  zone: Zone;
  /** When the change that led to this plan was noticed. What has fallen due since then is still owed. */
  since: number;
  traces: readonly Trace[];
}

/** Makes the device hold what the plan says, touching only what differs. Returns the traces to keep for next time. */
export async function matchPlan(
  notifier: Notifier,
  plan: Plan,
  { clock, zone, since, traces }: Occasion,
): Promise<Trace[]> {
  const held = new Map((await notifier.booked()).map((booking) => [booking.key, booking]));
  // Read afterwards, or one that rang in between would seem to be missing, and be booked again.
  const now = clock.now();
  const rung = traces.filter(({ key, at, hasRung }) => (hasRung || (at <= now && !held.has(key))) && at > now - LATELY);
  // A clock that is put back meets the same instant again, and a journey west the same time of day.
  const isStillToRing = ({ key, at }: Booking): boolean =>
    !rung.some((trace) => trace.key === key && (trace.at === at || trace.wall === toWall(at, zone)));

  const planned = [...plan.passed, ...plan.ahead];
  const unrung = planned.filter(isStillToRing);
  const ahead = unrung.filter(({ at }) => at > now);
  // Overtaken by a clock that went forward or a journey east, or held back by the system.
  const owed = unrung.filter(({ key, at }) => at <= now && (held.has(key) || at > since));
  const standing = new Set(planned.map(({ key }) => key));
  const wanted = new Set(ahead.map(({ key }) => key));

  // Room is made first, since a full device drops what it is given.
  await Promise.all([...held.keys()].filter((key) => !wanted.has(key)).map((key) => notifier.unbook(key)));
  await Promise.all([
    ...rung.filter(({ key }) => !standing.has(key)).map(({ key }) => notifier.dismiss(key)),
    ...owed.map((booking) => notifier.show(booking)),
    ...ahead.filter((booking) => !sameValue(booking, held.get(booking.key))).map((booking) => notifier.book(booking)),
  ]);
  return [
    ...rung.filter(({ key }) => standing.has(key)).map((trace) => ({ ...trace, hasRung: true })),
    ...[...owed, ...ahead].map(({ key, at }) => ({ key, at, wall: toWall(at, zone), hasRung: at <= now })),
  ];
}
