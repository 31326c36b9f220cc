import { NOTICE_LIMITS } from '@porchlight/domain/alerts/notice';
import { isoInstant } from '@porchlight/domain/time/moments';
import { DAY } from '@porchlight/domain/time/zones';
import type { Backend } from '../backend';
import { UpTo } from '../models/storage';
import { deliverPending } from '../services/notices/pending';
import { withdrawNotices } from '../services/notices/withdrawal';

/** Sends the notices that a crash or a failed try left pending, and lets old ones go. */
export async function sendNotices(backend: Backend): Promise<void> {
  const { ledger, storage, clock } = backend;
  await ledger.settled();
  await deliverPending(backend);
  await withdrawNotices(storage, ledger, { createdAt: new UpTo(isoInstant(clock.now() - NOTICE_LIMITS.days * DAY)) });
}
