import { randomUUID } from 'node:crypto';
import { profiles } from '@porchlight/domain/account/profile';
import type { Alert } from '@porchlight/domain/alerts/alert';
import { newestFirst, NOTICE_LIMITS, notices } from '@porchlight/domain/alerts/notice';
import * as field from '@porchlight/domain/core/fields';
import { shorten } from '@porchlight/domain/core/text';
import type { Basics } from '../../backend';
import { Ledger } from '../ledger';
import { ownSpace } from '../spaces';

export interface NoticeDetails extends Pick<Alert, 'kind' | 'link'> {
  /** The same if a crash makes the server send it again. */
  id: string;
}

/** How the server reaches a person's devices. */
export interface PushGateway {
  register(deviceToken: string, userId?: string): Promise<void>;
  send(userId: string, title: string, body: string, details?: NoticeDetails): Promise<void>;
}

/** The gateway with no vendor: a notice is a record in the person's own space, and reaches their devices as any does. */
export function storedNotices(basics: Basics): PushGateway {
  const gateway: PushGateway = {
    // Every signed-in device syncs that space already, so there is no use for its token, and none is kept.
    register: () => Promise.resolve(),

    send: (userId, title, body, details) =>
      ledger.write([ownSpace(userId)], async ({ spaces, now }) => {
        const draft = spaces.get(userId)?.draft;
        if (!draft || !(await draft.get(profiles, userId))) return;
        const id = details?.id ?? randomUUID();
        const earlier = newestFirst(await draft.where(notices, {}));
        if (earlier.some((notice) => notice.id === id)) return;
        for (const oldest of earlier.slice(NOTICE_LIMITS.perPerson - 1)) draft.remove(notices, oldest);
        draft.put(notices, {
          id,
          userId,
          kind: details?.kind ?? null,
          link: details?.link ?? null,
          title: shorten(title, NOTICE_LIMITS.title),
          body: shorten(body, NOTICE_LIMITS.body),
          aboutHousehold: details?.link.householdId ?? null,
          aboutRecord: field.id.safeParse(details?.link.params.id).data ?? null,
          createdAt: now,
          read: false,
        });
      }),
  };
  const ledger = new Ledger({ ...basics, push: gateway });
  return gateway;
}
