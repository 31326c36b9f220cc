import { PLAIN_EVENT } from '@porchlight/domain/calendar/actions';
import { events, type CalendarEvent } from '@porchlight/domain/calendar/event';
import { calendarFeeds, type CalendarFeed } from '@porchlight/domain/calendar/feed';
import { dressedBy } from '@porchlight/domain/calendar/feedActions';
import type { Draft } from '@porchlight/domain/core/draft';
import { derivedId } from '@porchlight/domain/core/ids';
import { LIMITS } from '@porchlight/domain/core/limits';
import { groupBy, sameValue, unique } from '@porchlight/domain/core/lists';
import { compareText } from '@porchlight/domain/core/text';
import { Pacer } from '../pacing';
import type { SourceEvent } from './families';
import { tooSlowToRead } from './problems';
import type { SourceCalendar } from './readCalendar';

const MOST_SKIPS_LISTED = 200;

/** `marked` is the record whose reminders and birthday flag a person may have set. */
function asRecord(
  feed: CalendarFeed,
  id: string,
  { part, ...source }: SourceEvent,
  marked: CalendarEvent | undefined,
): CalendarEvent {
  const isChosen = marked?.remindersFrom === 'person';
  const ours = {
    id,
    householdId: feed.householdId,
    ownerId: feed.ownerId,
    feedId: feed.id,
    source: feed.kind === 'device' ? 'device' : 'google',
    seriesId: part === '' ? null : derivedId(feed.id, source.externalId, ''),
    isBirthday: marked?.isBirthday ?? false,
    reminders: isChosen ? marked.reminders : source.reminders,
    remindersFrom: isChosen ? 'person' : source.reminders.length > 0 ? 'source' : 'calendar',
  } as const;
  // Several times faster than spreading, which tells over 50,000 events.
  return dressedBy(feed, Object.assign({}, PLAIN_EVENT, source, ours));
}

/** Makes a calendar's events match its source, writing only those that differ. Returns its updated record. */
export async function reconcile(draft: Draft, feed: CalendarFeed, source: SourceCalendar): Promise<CalendarFeed> {
  const pacer = new Pacer(LIMITS.calendarSeconds, tooSlowToRead);
  const summary = { added: 0, updated: 0, removed: 0, unchanged: 0, skipped: source.skipped.length };
  const stored = new Map((await draft.where(events, { feedId: feed.id })).map((event) => [event.id, event]));
  const incoming = new Map<string, SourceEvent>();
  await pacer.each(source.events, (event) => incoming.set(derivedId(feed.id, event.externalId, event.part), event));

  const brokenUids = new Set(source.skipped.map((skip) => skip.uid));
  const brokenTitles = new Set(source.skipped.flatMap((skip) => (skip.uid === null ? skip.title : [])));
  const kept: CalendarEvent[] = [];
  for (const event of stored.values()) {
    if (incoming.has(event.id)) continue;
    if (source.covers?.(event) === false || brokenUids.has(event.externalId) || brokenTitles.has(event.title)) {
      kept.push(event);
    } else {
      draft.remove(events, event);
      summary.removed += 1;
    }
  }
  const keptByUid = groupBy(kept, (event) => event.externalId);
  for (const { uid } of source.skipped.filter((skip) => skip.isPrivate)) {
    for (const event of keptByUid.get(uid) ?? []) draft.put(events, dressedBy(feed, { ...event, sourcePrivate: true }));
  }

  await pacer.each(incoming, ([id, event]) => {
    const before = stored.get(id);
    const marked = before ?? (event.part === '' ? undefined : stored.get(derivedId(feed.id, event.externalId, '')));
    const record = asRecord(feed, id, event, marked);
    // The earlier copy of a changed occurrence still stands in for the series' own.
    const standIns = keptByUid.get(event.externalId)?.flatMap((copy) => copy.recurrenceId ?? []);
    if (standIns && record.repeatsFrom !== null)
      record.excludedDates = unique([...record.excludedDates, ...standIns]).sort();
    const outcome = !before ? 'added' : sameValue(before, record) ? 'unchanged' : 'updated';
    summary[outcome] += 1;
    if (outcome !== 'unchanged') draft.put(events, record);
  });

  const skips = [...source.skipped]
    .sort((a, b) => compareText(a.title, b.title))
    .slice(0, MOST_SKIPS_LISTED)
    .map(({ title, isPrivate, reason }) => ({ title: isPrivate ? null : title, reason }));
  return draft.put(calendarFeeds, { ...feed, summary, skips, eventCount: incoming.size + kept.length, problem: null });
}
