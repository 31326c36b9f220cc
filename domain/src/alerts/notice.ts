import { z } from 'zod';
import { ActionsOn } from '../core/action';
import { inOwnSpace, type Collection } from '../core/collection';
import type { Draft } from '../core/draft';
import * as field from '../core/fields';
import { LIMITS } from '../core/limits';
import { compareText } from '../core/text';
import { ALERT_KINDS, linkSchema } from './alert';

export const NOTICE_LIMITS = { title: 200, body: 500, perPerson: 100, days: 30, deviceToken: 4096 } as const;

const noticeSchema = z.object({
  ...inOwnSpace,
  /** Both null for one that was sent as bare words. */
  kind: z.enum(ALERT_KINDS).nullable(),
  link: linkSchema.nullable(),
  title: field.text(NOTICE_LIMITS.title),
  body: field.text(NOTICE_LIMITS.body),
  /** A notice quotes these, so it goes when the person leaves the one or the other is deleted. */
  aboutHousehold: field.id.nullable(),
  aboutRecord: field.id.nullable(),
  createdAt: field.instant,
  read: z.boolean(),
});
export type Notice = z.output<typeof noticeSchema>;

export const notices: Collection<Notice> = {
  name: 'notices',
  noun: 'notice',
  space: 'user',
  module: null,
  schema: noticeSchema,
  event: () => 'notice.changed',
};

export function newestFirst(all: readonly Notice[]): Notice[] {
  return [...all].sort((a, b) => compareText(b.createdAt, a.createdAt) || compareText(a.id, b.id));
}

// By id, so that one which arrives while the person is looking, or is offline, isn't swept up unseen.
const someNotices = z.object({ ids: z.array(field.id, 'Say which notices.').max(LIMITS.idsPerRequest) });

async function among(draft: Draft, ids: readonly string[]): Promise<Notice[]> {
  return (await draft.where(notices, {})).filter((notice) => ids.includes(notice.id));
}

const on = new ActionsOn(notices);

export const noticeActions = {
  read: on.list('read', someNotices, async ({ ids }, { draft }) => {
    for (const notice of await among(draft, ids)) draft.put(notices, { ...notice, read: true });
    return null;
  }),

  clear: on.list('clear', someNotices, async ({ ids }, { draft }) => {
    for (const notice of await among(draft, ids)) draft.remove(notices, notice);
    return null;
  }),

  delete: on.delete(),
};
