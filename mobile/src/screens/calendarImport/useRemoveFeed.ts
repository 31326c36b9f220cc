import type { CalendarFeed } from '@porchlight/domain/calendar/feed';
import { feedActions } from '@porchlight/domain/calendar/feedActions';
import { counted } from '@porchlight/domain/core/text';
import { confirmFirst } from '../../components/ask';
import { useAct } from '../../state/actions';

export function useRemoveFeed(feed: CalendarFeed): () => Promise<unknown> {
  const act = useAct();
  const message = `“${feed.name}” and its ${counted(feed.eventCount, 'event')} will leave Porchlight. The original calendar isn’t touched.`;
  return async () =>
    (await confirmFirst('Remove this calendar?', message, 'Remove')) && act(feedActions.delete, feed.id);
}
