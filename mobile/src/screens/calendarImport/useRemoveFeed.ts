import type { CalendarFeed } from '@porchlight/domain/calendar/feed';
import { feedActions } from '@porchlight/domain/calendar/feedActions';
import { counted } from '@porchlight/domain/core/text';
import { confirmFirst } from '../../components/ask';
import { useAct } from '../../state/actions';

export function useRemoveFeed(): (feed: CalendarFeed) => Promise<unknown> {
  const act = useAct();
  return async ({ id, name, eventCount }) => {
    const message = `“${name}” and its ${counted(eventCount, 'event')} will leave Porchlight. The original calendar isn’t touched.`;
    return (await confirmFirst('Remove this calendar?', message, 'Remove')) && act(feedActions.delete, id);
  };
}
