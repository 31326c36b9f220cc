import { calendarFeeds, type CalendarFeed, type ImportReply } from '@porchlight/domain/calendar/feed';
import { mustOwnFeed } from '@porchlight/domain/calendar/feedActions';
import { mustFind, type RuleContext } from '@porchlight/domain/core/action';
import { mayOpen } from '@porchlight/domain/core/modules';
import { moduleOff } from '@porchlight/domain/core/refusal';
import type { Backend } from '../../backend';
import { ownSpace, type Asker } from '../spaces';
import type { Write } from '../write';

export async function ownFeed(context: Pick<RuleContext, 'actor' | 'draft'>, id: string | null): Promise<CalendarFeed> {
  const feed = await mustFind(context, calendarFeeds, id);
  mustOwnFeed(feed, context.actor);
  return feed;
}

/** The asker's own space is locked too, since their number of calendars is counted across households. */
export function underLock<Result>(
  { ledger }: Backend,
  { userId, space }: Asker,
  work: (write: Write, context: Omit<RuleContext, 'newId'>) => Promise<Result>,
): Promise<Result> {
  return ledger.write([space, ownSpace(userId)], (write) => {
    const context = write.contextFor(space, userId);
    if (!mayOpen(context.actor, 'calendar')) throw moduleOff();
    return work(write, context);
  });
}

export const replyWith = (record: CalendarFeed): ImportReply => ({ record, summary: record.summary });
