import type { RuleContext } from '../core/action';
import { mayOpen } from '../core/modules';
import { compareText, fold } from '../core/text';
import { currentMembers } from '../households/household';
import { WEEK } from '../time/zones';
import { PARCEL_LIMITS, type Parcel, type ParcelEvent } from './parcel';
import { STAGE_NAMES, STAGE_STEPS, stageOf, standingAt, type Stage } from './stages';

/** A carrier's answer. Its events may come in any order, and may repeat those that it gave before. */
export interface CarrierReport {
  status: Stage;
  events: Omit<ParcelEvent, 'by'>[];
}

/** Some carriers call a parcel delivered as soon as it reaches a locker or a shop. */
const AWAITS_COLLECTION = /\b(ready|available|waiting|awaiting) (for |to )?(you to |be )?(collect|pick(ed)?[ -]?up)/i;

export function withEvents(timeline: readonly ParcelEvent[], added: readonly ParcelEvent[]): ParcelEvent[] {
  return [...timeline, ...added].sort((a, b) => compareText(a.at, b.at)).slice(-PARCEL_LIMITS.events);
}

function unheardOf(timeline: readonly ParcelEvent[], { events }: CarrierReport): ParcelEvent[] {
  const keyOf = ({ at, text, location }: Omit<ParcelEvent, 'by'>): string => JSON.stringify([at, text, location]);
  const known = new Set(timeline.filter(({ by }) => by === null).map(keyOf));
  return events
    .filter((event) => !known.has(keyOf(event)) && known.add(keyOf(event)))
    .map(({ at, text, location }) => ({ at, text, location, by: null }));
}

/** A status set by hand stands until the carrier has something later, or something further on, to tell. */
function yieldsToCarrier(parcel: Parcel, stage: Stage, news: ParcelEvent | undefined): boolean {
  if (parcel.statusBy === null || (news && news.at > parcel.statusAt)) return true;
  return stage !== parcel.reportedStage && STAGE_STEPS[stage] > STAGE_STEPS[stageOf(parcel)];
}

export function withReport(parcel: Parcel, report: CarrierReport, now: string): Parcel {
  const events = withEvents(parcel.events, unheardOf(parcel.events, report));
  const latest = events.findLast(({ by }) => by === null);
  const news = latest && !parcel.events.includes(latest) ? latest : undefined;
  const isWaiting = report.status === 'delivered' && AWAITS_COLLECTION.test(latest?.text ?? '');
  const stage = isWaiting ? 'ready_to_collect' : report.status;
  const checked = { ...parcel, events, reportedStage: stage, lastCheckedAt: now };
  if (stage === stageOf(parcel) || !yieldsToCarrier(parcel, stage, news)) return checked;
  return { ...checked, ...standingAt(stage), statusBy: null, statusAt: news && news.at < now ? news.at : now };
}

/** A week after delivery there is nothing more to ask the carrier. */
export function isLongDelivered(parcel: Parcel, now: number): boolean {
  return parcel.status === 'delivered' && now - Date.parse(parcel.statusAt) >= WEEK;
}

/** Tells everyone who may see parcels of a new status, except whoever set it. */
export function announceStage(parcel: Parcel, { draft, members }: Pick<RuleContext, 'draft' | 'members'>): void {
  const hearers = currentMembers(members).filter((each) => mayOpen(each, 'parcels') && each.id !== parcel.statusBy);
  const setter = members.find(({ id }) => id === parcel.statusBy);
  const stage = STAGE_NAMES[stageOf(parcel)];
  const cause = parcel.events.findLast(({ at, text }) => at === parcel.statusAt && fold(text) !== fold(stage));
  draft.notify(
    hearers.map(({ id }) => id),
    {
      kind: 'parcel',
      title: parcel.label,
      body: [stage, setter ? `set by ${setter.displayName}` : cause?.text].filter(Boolean).join(' · '),
      link: { householdId: parcel.householdId, page: 'Parcel', params: { id: parcel.id } },
    },
  );
}
