import { groupBy, unique } from '../core/lists';
import { byName, compareText, listed } from '../core/text';
import { addDays, dayOf, daysBetween, type Day } from '../time/moments';
import { HOUR, type Zone } from '../time/zones';
import type { BinType } from './binType';

type Rhythm = Pick<BinType, 'startDate' | 'intervalWeeks'>;
export type BinSchedule = Rhythm & Pick<BinType, 'rotation' | 'moves'>;

/** One collection of one bin. It isn't called a collection here, since that is a type of record. */
export interface Pickup<Bin = BinType> {
  bin: Bin;
  day: Day;
  /** Where the formula puts it, which differs from `day` once it has been moved. */
  usualDay: Day;
  isCancelled: boolean;
  onDuty: string | null;
}

/** Bins that go out together, or that would have. */
export interface BinDay {
  id: string;
  day: Day;
  isCancelled: boolean;
  pickups: [Pickup, ...Pickup[]];
}

const WEEKS_SHOWN = 8;

export function isUsualDay({ startDate, intervalWeeks }: Rhythm, day: Day): boolean {
  return day >= startDate && daysBetween(startDate, day) % (7 * intervalWeeks) === 0;
}

function usualDayFrom({ startDate, intervalWeeks }: Rhythm, from: Day): Day {
  const period = 7 * intervalWeeks;
  return addDays(startDate, Math.max(0, Math.ceil(daysBetween(startDate, from) / period)) * period);
}

function pickupOf<Bin extends BinSchedule>(bin: Bin, usualDay: Day): Pickup<Bin> {
  const { startDate, intervalWeeks, rotation, moves } = bin;
  const index = daysBetween(startDate, usualDay) / (7 * intervalWeeks);
  const onDuty = rotation[index % rotation.length] ?? null;
  return { bin, usualDay, day: moves[usualDay] ?? usualDay, isCancelled: moves[usualDay] === null, onDuty };
}

/** In order, with both days included, and cancelled ones too. A move shifts no other date and nobody's turn. */
export function pickupsBetween<Bin extends BinSchedule>(bin: Bin, from: Day, to: Day): Pickup<Bin>[] {
  const usualDays = new Set(Object.keys(bin.moves).filter((day) => isUsualDay(bin, day)));
  const first = usualDayFrom(bin, from);
  const span = daysBetween(first, to);
  for (let days = 0; days <= span; days += 7 * bin.intervalWeeks) usualDays.add(addDays(first, days));
  return [...usualDays]
    .map((usualDay) => pickupOf(bin, usualDay))
    .filter(({ day }) => from <= day && day <= to)
    .sort((a, b) => compareText(a.day, b.day));
}

/** The next day that someone puts this bin out, within two rounds of its rota. */
export function nextTurnOf(userId: string, bin: BinSchedule, today: Day): Day | undefined {
  const until = addDays(usualDayFrom(bin, today), 2 * 7 * bin.intervalWeeks * bin.rotation.length);
  return pickupsBetween(bin, today, until).find(({ onDuty, isCancelled }) => onDuty === userId && !isCancelled)?.day;
}

function binDaysFrom(bins: readonly BinType[], from: Day): BinDay[] {
  const [soonest = from] = bins.map((bin) => usualDayFrom(bin, from)).sort();
  const until = addDays(soonest, 7 * Math.max(WEEKS_SHOWN, ...bins.map((bin) => 2 * bin.intervalWeeks)));
  const pickups = [...bins].sort(byName).flatMap((bin) => pickupsBetween(bin, from, until));
  return [...groupBy(pickups, ({ day, isCancelled }) => (isCancelled ? `${day} cancelled` : day))]
    .flatMap(([id, [first, ...rest]]): BinDay | [] =>
      first ? { id, day: first.day, isCancelled: first.isCancelled, pickups: [first, ...rest] } : [],
    )
    .sort((a, b) => compareText(a.id, b.id));
}

/** The next bin day, and the others for some weeks. From noon, bins that go out tonight come before this morning's. */
export function binOutlook(
  bins: readonly BinType[],
  { now, zone }: { now: number; zone: Zone },
): { next: BinDay | undefined; others: BinDay[] } {
  const days = binDaysFrom(bins, dayOf(now, zone));
  const going = days.filter(({ isCancelled }) => !isCancelled);
  const next = going.find(({ day }) => day === dayOf(now + 12 * HOUR, zone)) ?? going[0];
  return { next, others: days.filter((each) => each !== next) };
}

export function binNames(pickups: readonly Pickup[]): string {
  return listed(pickups.map(({ bin }) => bin.name));
}

export function peopleOnDuty(pickups: readonly Pickup[]): string[] {
  return unique(pickups.flatMap(({ onDuty }) => onDuty ?? []));
}
