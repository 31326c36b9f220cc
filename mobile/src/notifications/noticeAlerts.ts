import type { Link } from '@porchlight/domain/alerts/alert';
import { newestFirst, NOTICE_LIMITS, noticeActions, notices } from '@porchlight/domain/alerts/notice';
import { sameValue, unique } from '@porchlight/domain/core/lists';
import { z } from 'zod';
import type { Visit } from '../auth/gate';
import type { Notifier } from '../device/notifier/port';
import type { SyncEngine } from '../offline/engine';
import { readJson } from '../offline/stored';

const MEMORY = 'shownNotices';
/** `shown` outlasts the notices, since a copy that wasn't saved in time is pulled again. */
const memorySchema = z.object({ unread: z.array(z.string()), shown: z.array(z.string()) });
/** After a long time away the rest are only in the list. */
const MOST_AT_ONCE = 5;
const THE_LIST: Link = { householdId: null, page: 'Notices', params: {} };

/** Shows each unread notice once on this device, and takes it away once it has been read on any. */
export async function showNewNotices(notifier: Notifier, { engine, store }: Visit): Promise<number> {
  const { own } = engine.spaces;
  if (!own.cache.isWhole) return 0;
  const unread = newestFirst(await own.read(notices)).filter((notice) => !notice.read);
  const ids = unread.map(({ id }) => id);
  const before = readJson(memorySchema, (await store.getMany([MEMORY]))[0]);
  if (sameValue(before?.unread, ids)) return 0;
  // What was there before this device signed in is old news.
  const shown = before?.shown ?? ids;
  const fresh = unread.filter(({ id }) => !shown.includes(id)).slice(0, MOST_AT_ONCE);
  const everShown = unique([...ids, ...shown]).slice(0, 2 * NOTICE_LIMITS.perPerson);
  await store.set(MEMORY, JSON.stringify({ unread: ids, shown: everShown }));
  for (const id of before?.unread ?? []) if (!ids.includes(id)) await notifier.dismiss(id);
  for (const { id, kind, title, body, link } of fresh.reverse())
    await notifier.show({ key: id, kind, title, body, link: link ?? THE_LIST });
  return fresh.length;
}

/** Does nothing for a notification that isn't a notice's. */
export async function markNoticeRead(engine: SyncEngine, key: string): Promise<void> {
  const isUnread = (await engine.spaces.own.read(notices)).some(({ id, read }) => id === key && !read);
  if (isUnread) await engine.submit(engine.userId, noticeActions.read, null, { ids: [key] });
}
