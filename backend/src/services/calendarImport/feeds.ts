import {
  calendarFeeds,
  feedAddress,
  feedChoices,
  type CalendarFeed,
  type ImportReply,
} from '@porchlight/domain/calendar/feed';
import { Draft } from '@porchlight/domain/core/draft';
import * as field from '@porchlight/domain/core/fields';
import { parseInput, Refusal, refusal } from '@porchlight/domain/core/refusal';
import { households } from '@porchlight/domain/households/household';
import { isoInstant } from '@porchlight/domain/time/moments';
import { z } from 'zod';
import type { Backend } from '../../backend';
import { put } from '../../models/storage';
import { feedAddresses, recordsOf } from '../../models/tables';
import { profileIn } from '../accounts';
import { readAll, visiting, type Visit } from '../reading';
import type { Asker } from '../spaces';
import type { Write } from '../write';
import { ownerNamedIn, tidyAddress } from './address';
import { earlierImportOf, mustHaveRoom, newFeed } from './feedRecords';
import { ownFeed, replyWith, underLock } from './feedWrites';
import { readCalendar, type ReadingHints, type SourceCalendar } from './readCalendar';
import { reconcile } from './reconcile';
import { nextRefresh } from './refreshTimes';

const hasNoAddress = refusal(
  409,
  'feed_has_no_address',
  'That calendar has no address to refresh from. Import its file again.',
);
const comesFromAPhone = refusal(409, 'feed_from_phone', 'That calendar comes from a phone, which keeps it up to date.');
const addressInUse = refusal(409, 'feed_address_in_use', 'Another of your calendars already has that address.');

const addRequest = feedChoices.extend({ url: feedAddress });
const refreshRequest = z.object({ url: feedAddress.optional() });
const fileQuery = feedChoices.extend({
  id: field.id.optional(),
  defaultReminder: z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(field.reminderOffset.nullable())
    .optional(),
});

/** Checks the asker and gathers what reading needs, before anything is fetched or locked. */
function prepare<Found>(
  backend: Backend,
  asker: Asker,
  check: (visit: Visit) => Promise<Found>,
): Promise<[ReadingHints, Found]> {
  return visiting(backend, { ...asker, module: 'calendar' }, async (visit) => {
    const [household] = await readAll(visit, households);
    const { email } = await profileIn(recordsOf(visit.reader, asker.userId));
    return [{ householdZone: household?.timeZone ?? 'UTC', importerEmail: email }, await check(visit)];
  });
}

function keepAddress(write: Write, feed: CalendarFeed, url: string, failures = 0, problem?: Refusal): void {
  const nextRefreshAt = nextRefresh(Date.parse(write.now), failures, problem);
  write.edits.push(
    put(feedAddresses, [
      { feedId: feed.id, householdId: feed.householdId, ownerId: feed.ownerId, url, failures, nextRefreshAt },
    ]),
  );
}

async function download({ fetchFeed }: Backend, url: string, hints: ReadingHints): Promise<SourceCalendar> {
  return readCalendar(await fetchFeed(url), { ...hints, owner: ownerNamedIn(url) });
}

/** The answer when a newer fetch has already been stored. */
function overtaken(record: CalendarFeed): ImportReply {
  return { record, summary: { ...record.summary, added: 0, updated: 0, removed: 0, unchanged: record.eventCount } };
}

export async function addFeed(backend: Backend, asker: Asker, body: unknown): Promise<ImportReply> {
  const mine = { householdId: asker.space.id, ownerId: asker.userId };
  const [hints, { url, ...choices }] = await prepare(backend, asker, async ({ reader }) => {
    const request = parseInput(addRequest, body ?? {});
    const address = tidyAddress(request.url);
    const [known] = await reader.find(feedAddresses, { ...mine, url: address });
    if (!known) await mustHaveRoom(reader, asker.userId);
    return { ...request, url: address };
  });
  const refreshedAt = isoInstant(backend.clock.now());
  const source = await download(backend, url, hints);
  return underLock(backend, asker, async (write, context) => {
    const [known] = await write.reader.find(feedAddresses, { ...mine, url });
    const feed = known ? await ownFeed(context, known.feedId) : await newFeed(write, asker, 'address', source);
    if (known && feed.refreshedAt > refreshedAt) return overtaken(feed);
    keepAddress(write, feed, url);
    return replyWith(await reconcile(context.draft, { ...feed, ...choices, refreshedAt }, source));
  });
}

/** Fetches a calendar again, from a new address if one is given. A new address is kept only if it works. */
export async function refreshFeed(
  backend: Backend,
  asker: Asker,
  id: string | null,
  body: unknown = {},
): Promise<ImportReply> {
  const [hints, { url, isNew }] = await prepare(backend, asker, async ({ reader, actor }) => {
    const feed = await ownFeed({ actor, draft: new Draft(recordsOf(reader, asker.space.id)) }, id);
    const [stored] = await reader.find(feedAddresses, { feedId: feed.id });
    if (!stored) throw feed.kind === 'device' ? comesFromAPhone() : hasNoAddress();
    const address = tidyAddress(parseInput(refreshRequest, body).url ?? stored.url);
    return { url: address, isNew: address !== stored.url };
  });
  const refreshedAt = isoInstant(backend.clock.now());
  const fetched = await download(backend, url, hints).catch((error: unknown) => {
    if (error instanceof Refusal && !isNew) return error;
    throw error;
  });
  const reply = await underLock(backend, asker, async (write, context) => {
    const feed = await ownFeed(context, id);
    const [holder] = await write.reader.find(feedAddresses, {
      householdId: feed.householdId,
      ownerId: feed.ownerId,
      url,
    });
    if (isNew && holder && holder.feedId !== feed.id) throw addressInUse();
    if (!isNew && (holder?.feedId !== feed.id || feed.refreshedAt > refreshedAt)) return overtaken(feed);
    if (fetched instanceof Refusal) {
      keepAddress(write, feed, url, (holder?.failures ?? 0) + 1, fetched);
      return replyWith(
        context.draft.put(calendarFeeds, { ...feed, problem: { code: fetched.code, message: fetched.message } }),
      );
    }
    keepAddress(write, feed, url);
    return replyWith(await reconcile(context.draft, { ...feed, refreshedAt }, fetched));
  });
  if (fetched instanceof Refusal) throw fetched;
  return reply;
}

export async function importFile(backend: Backend, asker: Asker, bytes: Buffer, query: unknown): Promise<ImportReply> {
  const [hints, { id, ...choices }] = await prepare(backend, asker, () =>
    Promise.resolve(parseInput(fileQuery, query)),
  );
  const source = await readCalendar(bytes, hints);
  return underLock(backend, asker, async (write, context) => {
    const earlier =
      id === undefined ? await earlierImportOf(context.draft, asker.userId, source) : await ownFeed(context, id);
    if (earlier?.kind === 'device') throw comesFromAPhone();
    const feed = earlier ?? (await newFeed(write, asker, 'file', source));
    return replyWith(await reconcile(context.draft, { ...feed, ...choices, refreshedAt: write.now }, source));
  });
}
