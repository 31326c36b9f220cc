import { randomUUID } from 'node:crypto';
import { profiles } from '@porchlight/domain/account/profile';
import type { Alert } from '@porchlight/domain/alerts/alert';
import { memberships } from '@porchlight/domain/households/household';
import { isoInstant } from '@porchlight/domain/time/moments';
import { DAY, MINUTE } from '@porchlight/domain/time/zones';
import type { Basics, Surroundings } from '../../backend';
import { put, remove, table, UpTo, type Reader } from '../../models/storage';
import { recordsOf } from '../../models/tables';
import type { Write } from '../write';

export type NoticeWorld = Omit<Basics, 'settings'> & Pick<Surroundings, 'push'>;

interface PendingNotice extends Alert {
  id: string;
  userId: string;
  createdAt: string;
  nextTryAt: string;
}
export const pendingNotices = table<PendingNotice>(
  'pending_notices',
  ['id'],
  ['userId', 'kind', 'title', 'body', 'link', 'createdAt', 'nextTryAt'],
);

const TRY_AGAIN_AFTER = MINUTE;
const GIVE_UP_AFTER = DAY;

/** Adds the drafts' notices to the write, so that they are stored if and only if it is. Returns whether there were any. */
export function stageNotices({ spaces, edits, now }: Write): boolean {
  const staged = [...spaces.values()]
    .flatMap((space) => space.draft.notices)
    .map((notice) => ({ ...notice, id: randomUUID(), createdAt: now, nextTryAt: now }));
  if (staged.length > 0) edits.push(put(pendingNotices, staged));
  return staged.length > 0;
}

async function isWanted(reader: Reader, { userId, kind, link }: PendingNotice): Promise<boolean> {
  const own = recordsOf(reader, userId);
  const [profile] = await own.where(profiles, {});
  if (!profile || profile.prefs.mutedAlerts.includes(kind)) return false;
  return link.householdId === null || (await own.where(memberships, { id: link.householdId })).length > 0;
}

/** Claims each by moving its next try forward, so that another server takes it only if this one fails. */
export async function deliverPending({ storage, clock, push, log }: NoticeWorld): Promise<void> {
  for (;;) {
    const now = clock.now();
    const isDue = { nextTryAt: new UpTo(isoInstant(now)) };
    const [notice] = await storage.update(pendingNotices, isDue, { nextTryAt: isoInstant(now + TRY_AGAIN_AFTER) }, 1);
    if (!notice) return;
    const { id, userId, kind, title, body, link } = notice;
    try {
      if (await isWanted(storage, notice)) await push.send(userId, title, body, { id, kind, link });
    } catch (fault) {
      log.error({ fault, noticeId: id }, 'A notice could not be sent');
      if (now - Date.parse(notice.createdAt) < GIVE_UP_AFTER) continue;
    }
    await storage.apply([remove(pendingNotices, { id })]);
  }
}
