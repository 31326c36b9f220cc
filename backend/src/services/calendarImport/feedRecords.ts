import { mayRead } from '@porchlight/domain/core/collection';
import { hash, randomUUID } from 'node:crypto';
import { unusedFeedColour } from '@porchlight/domain/calendar/colours';
import { events } from '@porchlight/domain/calendar/event';
import { calendarFeeds, type CalendarFeed } from '@porchlight/domain/calendar/feed';
import type { Draft } from '@porchlight/domain/core/draft';
import { LIMITS } from '@porchlight/domain/core/limits';
import { limitReached } from '@porchlight/domain/core/refusal';
import type { Reader } from '../../models/storage';
import { tableOf } from '../../models/tables';
import type { Asker } from '../spaces';
import type { Write } from '../write';
import type { SourceCalendar } from './readCalendar';

const sourceKeyOf = ({ name }: SourceCalendar): string | null => name && hash('sha256', name).slice(0, 16);

export async function mustHaveRoom(reader: Reader, ownerId: string): Promise<void> {
  if ((await reader.find(tableOf(calendarFeeds), { ownerId })).length >= LIMITS.calendarsPerPerson) {
    throw limitReached(`You can import up to ${LIMITS.calendarsPerPerson} calendars. Remove one first.`);
  }
}

export async function newFeed(
  write: Write,
  { userId, space }: Asker,
  kind: CalendarFeed['kind'],
  source: SourceCalendar,
): Promise<CalendarFeed> {
  await mustHaveRoom(write.reader, userId);
  const { actor, draft } = write.contextFor(space, userId);
  const seen = (await draft.where(calendarFeeds, {})).filter((feed) => mayRead(actor, calendarFeeds, feed));
  return {
    id: randomUUID(),
    householdId: space.id,
    ownerId: userId,
    kind,
    name: source.name ?? 'Imported calendar',
    colour: unusedFeedColour(seen),
    visibility: 'personal',
    defaultReminder: null,
    sourceKey: kind === 'file' ? sourceKeyOf(source) : null,
    filledBy: null,
    refreshedAt: write.now,
    eventCount: 0,
    summary: { added: 0, updated: 0, removed: 0, unchanged: 0, skipped: 0 },
    skips: [],
    problem: null,
  };
}

/**
 * The calendar that an earlier export of this file made. A name alone won't do: two files called "Calendar" would
 * wipe each other out. So they must share events too, and most of them when neither has a name.
 */
export async function earlierImportOf(
  draft: Draft,
  ownerId: string,
  source: SourceCalendar,
): Promise<CalendarFeed | undefined> {
  const uids = new Set([...source.events.map((event) => event.externalId), ...source.skipped.map((skip) => skip.uid)]);
  let best: { feed: CalendarFeed; shared: number } | undefined;
  for (const feed of await draft.where(calendarFeeds, { ownerId, kind: 'file' })) {
    const stored = new Set((await draft.where(events, { feedId: feed.id })).map((event) => event.externalId));
    const shared = [...stored].filter((uid) => uids.has(uid)).length;
    const hasSameName = feed.sourceKey === sourceKeyOf(source);
    const needed = hasSameName && source.name !== null ? 1 : stored.size / 2;
    const isSame =
      stored.size === 0 ? hasSameName : hasSameName ? shared >= needed : shared > needed && shared > uids.size / 2;
    if (isSame && shared >= (best?.shared ?? 0)) best = { feed, shared };
  }
  return best?.feed;
}
