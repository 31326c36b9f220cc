import type { CalendarFeed } from '@porchlight/domain/calendar/feed';
import { byName } from '@porchlight/domain/core/text';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/Button';
import { Rows } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Heading } from '../../components/Heading';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { go } from '../../navigation/go';
import { useDates } from '../../state/dates';
import { useHousehold } from '../../state/household';
import { useLook } from '../../theme/look';
import { useAudience } from './feedLooks';
import { useRemoveFeed } from './useRemoveFeed';

/** Phones' calendars that this device can't fill. Their owners can still share or remove them here. */
export function OtherPhonesCalendars({ feeds }: { feeds: CalendarFeed[] }): ReactNode {
  const [dates, audienceOf, remove] = [useDates(), useAudience(), useRemoveFeed()];
  const { hueOf } = useLook();
  const { me } = useHousehold();
  if (feeds.length === 0) return null;

  function rowFor(feed: CalendarFeed): ReactNode {
    const isMine = feed.ownerId === me.id;
    const bin = <IconButton icon="trash-outline" label={`Remove ${feed.name}`} onPress={() => remove(feed)} />;
    return (
      <Row
        key={feed.id}
        leading={<IconTile name="calendar" hue={hueOf(feed.colour)} />}
        title={feed.name}
        detail={<Facts facts={[audienceOf(feed), `updated ${dates.ago(feed.refreshedAt)}`]} />}
        onPress={isMine ? () => go('CalendarOptions', { id: feed.id }) : undefined}
        after={!isMine && me.role === 'admin' && bin}
      />
    );
  }

  return (
    <>
      <Heading title="Calendars from phones" />
      <Rows>{[...feeds].sort(byName).map(rowFor)}</Rows>
    </>
  );
}
