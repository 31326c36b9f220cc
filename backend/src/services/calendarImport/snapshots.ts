import { hash } from 'node:crypto';
import { calendarFeeds, type CalendarFeed, type ImportReply } from '@porchlight/domain/calendar/feed';
import {
  fallsIn,
  mayFill,
  phoneFeedId,
  snapshotRequest,
  type Snapshot,
  type SnapshotEvent,
} from '@porchlight/domain/calendar/snapshot';
import { LIMITS } from '@porchlight/domain/core/limits';
import { groupBy } from '@porchlight/domain/core/lists';
import { invalid, parseInput, refusal } from '@porchlight/domain/core/refusal';
import { counted } from '@porchlight/domain/core/text';
import { isDay } from '@porchlight/domain/time/moments';
import type { Backend } from '../../backend';
import type { Asker } from '../spaces';
import { tidyLocation, tidyNotes, tidyTitle } from './eventDetails';
import { ONE_OFF, type SourceEvent } from './families';
import { newFeed } from './feedRecords';
import { ownFeed, replyWith, underLock } from './feedWrites';
import type { SourceCalendar } from './readCalendar';
import { reconcile } from './reconcile';

const notFromAPhone = refusal(409, 'feed_not_from_phone', 'That calendar doesn’t come from a phone.');
const filledElsewhere = refusal(409, 'feed_other_phone', 'Another of your phones keeps that calendar up to date.');
const outgrown = refusal(
  413,
  'feed_outgrown',
  `That calendar has grown past ${counted(LIMITS.calendarEvents, 'event')}. Switch it off and on to drop the old ones.`,
);

function asSourceEvent(event: SnapshotEvent, externalId: string, timeZone: string): SourceEvent {
  return {
    ...ONE_OFF,
    externalId,
    part: '',
    recurrenceId: null,
    title: tidyTitle(event.title),
    location: tidyLocation(event.location),
    notes: tidyNotes(event.notes),
    allDay: isDay(event.startAt),
    startAt: event.startAt,
    endAt: event.endAt,
    timeZone,
    // The phone rings its own alarms.
    reminders: [],
    sourcePrivate: event.isPrivate,
  };
}

/** Events are known by title and times, which every phone agrees on. Twins are numbered, so that both are kept. */
function asCalendar(snapshot: Snapshot, timeZone: string): SourceCalendar {
  const twins = groupBy(
    snapshot.events.filter((event) => fallsIn(snapshot, event)),
    ({ title, startAt, endAt }) => hash('sha256', JSON.stringify([title, startAt, endAt])).slice(0, 32),
  );
  const events = [...twins].flatMap(([digest, group]) =>
    group.map((event, index) => asSourceEvent(event, `${digest}-${index + 1}`, timeZone)),
  );
  return { name: null, events, skipped: [], covers: (event) => fallsIn(snapshot, event) };
}

/** Makes a window of a phone's calendar match what the phone holds. Events outside the window stay as they are. */
export async function takeSnapshot(
  backend: Backend,
  asker: Asker,
  id: string | null,
  body: unknown,
): Promise<ImportReply> {
  return underLock(backend, asker, async (write, context) => {
    const snapshot = parseInput(snapshotRequest, body ?? {});
    const { phoneId, claim } = snapshot;
    const source = asCalendar(snapshot, context.household?.timeZone ?? 'UTC');

    async function claimed({ key, ...choices }: NonNullable<typeof claim>): Promise<CalendarFeed> {
      if (id !== phoneFeedId(asker.space.id, asker.userId, key))
        throw invalid('claim', 'That id isn’t the one that this calendar’s key gives.');
      const known = await context.draft.get(calendarFeeds, id);
      return known ?? { ...(await newFeed(write, asker, 'device', source)), ...choices, id };
    }

    const feed = claim ? await claimed(claim) : await ownFeed(context, id);
    if (feed.kind !== 'device') throw notFromAPhone();
    if (!claim && !mayFill(feed, phoneId, Date.parse(write.now))) throw filledElsewhere();
    const filled = await reconcile(context.draft, { ...feed, filledBy: phoneId, refreshedAt: write.now }, source);
    if (filled.eventCount > LIMITS.calendarEvents) throw outgrown();
    return replyWith(filled);
  });
}
